import type {ColorScheme} from '@/models/ColorScheme';

/** Drawn on a background that is the same in both schemes. */
const FIXED_COLORS = {
  white: '#FFFFFF',
  marker: '#1463E6',
  markerInactive: '#858B9B',
  north: '#E5384F',
  premiumCard: '#0D2A63',
  premiumCardRing: '#1146A4',
  premiumCardAccent: '#FFC15E',
  premiumCardText: '#D3E1FA',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  backgroundTranslucent: '#FFFFFFE0',
  surface: '#F4F5F8',
  surfaceElevated: '#FFFFFF',
  border: '#E4E7EE',
  outline: '#14161B29',
  track: '#BCC1CC',
  badge: '#24262B',
  text: '#14161B',
  textSecondary: '#5B6070',
  textDisabled: '#858B9B',
  brand: '#1463E6',
  onBrand: '#FFFFFF',
  brandContainer: '#E9F1FE',
  success: '#0A7850',
  successContainer: '#E3F7EE',
  warning: '#8F5400',
  warningContainer: '#FFF3DC',
  error: '#C81C32',
  errorContainer: '#FDECEE',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0F1115',
  backgroundTranslucent: '#0F1115E0',
  surface: '#1A1D24',
  surfaceElevated: '#2E333F',
  border: '#2A2E38',
  outline: '#FFFFFF33',
  track: '#4A5160',
  badge: '#414859',
  text: '#F3F4F7',
  textSecondary: '#A2A8B7',
  textDisabled: '#737A8B',
  brand: '#5B9DFF',
  onBrand: '#06142B',
  brandContainer: '#14233D',
  success: '#45D39A',
  successContainer: '#11291F',
  warning: '#FFC15E',
  warningContainer: '#30240D',
  error: '#FF7A88',
  errorContainer: '#351519',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
