import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '@/core/settings/settings-types';

import { THEMES, type Theme } from './colors';

const ThemeContext = createContext<Theme>(THEMES.green);

interface ThemeProviderProps {
  readonly appearance?: Appearance;
  readonly children: ReactNode;
}

export function ThemeProvider({
  appearance = 'system',
  children,
}: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'green';
  const theme = THEMES[appearance === 'system' ? systemThemeName : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
