import { useWindowDimensions } from 'react-native'

/** The screen gutter, card border and card padding, on both sides. */
const CARD_INSET_WIDTH = 2 * (20 + 1 + 16)

export function useCardContentWidth(): number {
  return useWindowDimensions().width - CARD_INSET_WIDTH
}

/** Slightly overestimates, so that a layout can be chosen without a measuring render. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text, getGlyphWidth).reduce((sum, width) => sum + width, 0) * fontSize
}

/** In ems, for Outfit's bold weight with tabular figures. */
function getGlyphWidth(character: string): number {
  if (/[\s.,'’il]/.test(character)) return 0.3
  if (/[\da-z$€£]/.test(character)) return 0.6
  return 0.8
}
