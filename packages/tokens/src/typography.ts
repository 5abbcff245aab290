export const FONT_FAMILIES = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semibold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
} as const

export type FontWeight = keyof typeof FONT_FAMILIES

interface TypeStyle {
  fontSize: number
  lineHeight: number
  weight: FontWeight
  /** The upper bound for the system font scale. Large type grows less than body text. */
  maxScale: number
}

export const TYPE_SCALE = {
  title: { fontSize: 32, lineHeight: 38, weight: 'bold', maxScale: 1.25 },
  headline: { fontSize: 24, lineHeight: 30, weight: 'semibold', maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'semibold', maxScale: 1.85 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 17, weight: 'semibold', maxScale: 2 },
} satisfies Record<string, TypeStyle>

export type TextVariant = keyof typeof TYPE_SCALE
