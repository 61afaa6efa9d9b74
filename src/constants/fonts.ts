/** Each value is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  light: 'Inter-Light',
  normal: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  italic: 'Inter-MediumItalic',
} as const;
