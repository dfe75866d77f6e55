import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { MaterialSymbols_400Regular } from '@expo-google-fonts/material-symbols/400Regular';
import { useFonts } from 'expo-font';

export const FONT_FAMILIES = {
  serif: 'Literata_400Regular',
  serifBold: 'Literata_600SemiBold',
  sans: 'Inter_400Regular',
  sansBold: 'Inter_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
  handwriting: 'Caveat_600SemiBold',
  icons: 'MaterialSymbols_400Regular',
} as const;

/** Skia keeps its own font registry, so the canvas loads this asset a second time. */
export const HANDWRITING_FONT_ASSET = Caveat_600SemiBold;

const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: Literata_400Regular,
  [FONT_FAMILIES.serifBold]: Literata_600SemiBold,
  [FONT_FAMILIES.sans]: Inter_400Regular,
  [FONT_FAMILIES.sansBold]: Inter_600SemiBold,
  [FONT_FAMILIES.mono]: IBMPlexMono_400Regular,
  [FONT_FAMILIES.handwriting]: Caveat_600SemiBold,
  [FONT_FAMILIES.icons]: MaterialSymbols_400Regular,
};

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
