/** Android resolves each name to the font file of that name in the assets. */
export const FONTS = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export type FontWeight = keyof typeof FONTS;

interface TextStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
}

export const TEXT_STYLES = {
  display: {size: 26, lineHeight: 33, weight: 'bold'},
  heading: {size: 21, lineHeight: 28, weight: 'bold'},
  appBar: {size: 20, lineHeight: 28, weight: 'semibold'},
  largeTitle: {size: 18, lineHeight: 24, weight: 'semibold'},
  title: {size: 16, lineHeight: 22, weight: 'semibold'},
  label: {size: 16, lineHeight: 22, weight: 'medium'},
  smallTitle: {size: 15, lineHeight: 20, weight: 'semibold'},
  body: {size: 15, lineHeight: 22, weight: 'regular'},
  smallLabel: {size: 14, lineHeight: 20, weight: 'medium'},
  caption: {size: 13, lineHeight: 18, weight: 'regular'},
  footnote: {size: 11, lineHeight: 16, weight: 'medium'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
