// Each weight is a family of its own. Adding fontWeight makes Android fall back to Roboto.
const FONT = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

// The lines are tall enough for Devanagari's marks above and below.
export const TYPE = {
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 34 },
  subtitle: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 18 },
} as const;
export type TypeVariant = keyof typeof TYPE;
