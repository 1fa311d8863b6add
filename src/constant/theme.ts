import type {ColorScheme} from '@/models/ColorScheme';

import type {Colors} from './color';
import {COLORS} from './color';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

declare module 'styled-components/native' {
  interface DefaultTheme extends Theme {}
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {colorScheme: 'light', colors: COLORS.light},
  dark: {colorScheme: 'dark', colors: COLORS.dark},
};
