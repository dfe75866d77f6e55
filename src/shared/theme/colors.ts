import type { PaperBackground } from '@/core/canvas/canvas-types';
import type { Mood } from '@/core/entries/entry-types';
import type { Appearance } from '@/core/settings/settings-types';

const GREEN_COLORS = {
  background: '#F3F2EC',
  surface: '#FAF9F5',
  surfaceMuted: '#ECECE4',
  textPrimary: '#1D2420',
  textSecondary: '#4F5C54',
  textTertiary: '#5D6A62',
  border: '#E4E3DA',
  controlOutline: '#87938B',
  accent: '#1E5C45',
  accentContainer: '#E1EEE6',
  accentBorder: '#C3DACB',
  onAccent: '#FAF9F5',
  secondary: '#D4A84F',
  secondaryContainer: '#F1E8CA',
  onSecondaryContainer: '#7A5A18',
  danger: '#A84A3F',
  dangerContainer: '#F6E6E2',
  dangerBorder: '#E6C3BC',
  inverseSurface: '#1D2420',
  onInverseSurface: '#FAF9F5',
  inverseAccent: '#9BDDB6',
  scrim: 'rgba(29, 36, 32, 0.4)',
  // The backdrop of a full-screen photo and the controls on top of one, in every theme.
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(0, 0, 0, 0.55)',
};

export type ColorName = keyof typeof GREEN_COLORS;
type Colors = Readonly<Record<ColorName, string>>;

const SAND_COLORS: Colors = {
  ...GREEN_COLORS,
  background: '#F3EDE2',
  surface: '#FBF7F0',
  surfaceMuted: '#ECE4D8',
  textPrimary: '#2E261F',
  textSecondary: '#584B40',
  textTertiary: '#6A5C4F',
  border: '#E4DACD',
  controlOutline: '#978878',
  accent: '#8F5335',
  accentContainer: '#EFE0D3',
  accentBorder: '#D7BCA7',
  onAccent: '#FBF7F0',
  secondary: '#C58B2B',
  secondaryContainer: '#F2E2B9',
  onSecondaryContainer: '#6F4E14',
  dangerContainer: '#F7E4DE',
  inverseSurface: '#2E261F',
  onInverseSurface: '#FBF7F0',
  inverseAccent: '#EDBF9F',
  scrim: 'rgba(46, 38, 31, 0.4)',
};

const DARK_COLORS: Colors = {
  ...GREEN_COLORS,
  background: '#111713',
  surface: '#1A211C',
  surfaceMuted: '#232C25',
  textPrimary: '#F0F2EB',
  textSecondary: '#C4CEC4',
  textTertiary: '#9BA79E',
  border: '#2E3931',
  controlOutline: '#6C7970',
  accent: '#78C99A',
  accentContainer: '#22352A',
  accentBorder: '#355442',
  onAccent: '#102019',
  secondary: '#E0B95E',
  secondaryContainer: '#3D3521',
  onSecondaryContainer: '#E0B95E',
  danger: '#E0877C',
  dangerContainer: '#3B2523',
  dangerBorder: '#5C3732',
  inverseSurface: '#F0F2EB',
  onInverseSurface: '#111713',
  inverseAccent: '#1E5C45',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeName = Exclude<Appearance, 'system'>;

export interface Theme {
  readonly name: ThemeName;
  readonly isDark: boolean;
  readonly colors: Colors;
  readonly moodColors: Readonly<Record<Mood, string>>;
  /** A `boxShadow` value. Only floating layers have one. */
  readonly shadow: string;
}

const LIGHT_THEME_BASE = {
  isDark: false,
  moodColors: { 1: '#6B5B95', 2: '#4F7CAC', 3: '#8A8570', 4: '#4C9168', 5: '#B87A14' },
  shadow: '0px 4px 16px rgba(29, 36, 32, 0.08)',
};

export const THEMES: Readonly<Record<ThemeName, Theme>> = {
  green: { ...LIGHT_THEME_BASE, name: 'green', colors: GREEN_COLORS },
  sand: { ...LIGHT_THEME_BASE, name: 'sand', colors: SAND_COLORS },
  dark: {
    name: 'dark',
    isDark: true,
    colors: DARK_COLORS,
    moodColors: { 1: '#A99BD3', 2: '#8AB2DC', 3: '#B8B39C', 4: '#78C99A', 5: '#E0B95E' },
    shadow: '0px 4px 16px rgba(0, 0, 0, 0.32)',
  },
};

/** In this list and the next, `name` is the accessible name of the swatch. */
export const CATEGORY_COLORS = [
  { name: 'Sage', value: '#5B7669' },
  { name: 'Walnut', value: '#836C5F' },
  { name: 'Slate', value: '#627186' },
  { name: 'Mauve', value: '#836973' },
  { name: 'Teal', value: '#5B7576' },
  { name: 'Ochre', value: '#847250' },
  { name: 'Brick', value: '#A8574A' },
  { name: 'Blue', value: '#4F7CAC' },
] as const;

export const PEN_COLORS = [
  { name: 'Black', value: '#1D2420' },
  { name: 'Blue', value: '#2F5D8C' },
  { name: 'Green', value: '#1E5C45' },
  { name: 'Red', value: '#C8553D' },
  { name: 'Gold', value: '#D19A2A' },
  { name: 'Purple', value: '#7B4B94' },
  { name: 'Pink', value: '#D9789B' },
  { name: 'White', value: '#FFFFFF' },
] as const;

export const PAPER_COLORS: Readonly<Record<PaperBackground, string>> = {
  cream: '#F8F0DC',
  white: '#FFFFFF',
  ivory: '#FFFDF0',
  kraft: '#D2B48C',
  mint: '#DFF0E3',
  sky: '#DDEBF7',
};
