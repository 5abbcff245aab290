import type { ComponentProps, ReactNode } from 'react'
import { estimateTextWidth, useCardContentWidth } from '@/shared/lib/text-width'
import { Text, useFontStyle } from './text'

interface AmountTextProps extends Omit<ComponentProps<typeof Text>, 'style' | 'isTabular'> {
  /** A formatted amount, or a sentence that holds some. */
  children: string
}

/**
 * Shrinks until its longest word fits the width of a card, so that no amount breaks across lines.
 * `adjustsFontSizeToFit` cannot do this for a sentence, because it needs a fixed line count.
 */
export function AmountText({ children, ...textProps }: AmountTextProps): ReactNode {
  const { fontSize, lineHeight } = useFontStyle(textProps.variant ?? 'body')
  // The spaces inside a formatted amount are non-breaking, so it stays one word.
  const words = children.split(' ')
  const longestWordWidth = Math.max(...words.map((word) => estimateTextWidth(word, fontSize)))
  const scale = Math.min(1, useCardContentWidth() / longestWordWidth)

  return (
    <Text
      isTabular={words.length === 1}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      {...textProps}
    >
      {children}
    </Text>
  )
}
