import { FONT_FAMILIES, TYPE_SCALE, type FontWeight, type TextVariant } from '@kinpact/tokens'
import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useDevicePreferences } from '@/shared/services'
import { TONE_CLASS_NAMES, type Tone } from './tone'

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] }

interface FontStyle {
  fontFamily: string
  fontSize: number
  lineHeight: number
}

/** The result includes the system font scale, so its consumer sets `allowFontScaling={false}`. */
export function useFontStyle(variant: TextVariant, weight?: FontWeight): FontStyle {
  const typeStyle = TYPE_SCALE[variant]
  const scale = Math.min(useDevicePreferences().fontScale, typeStyle.maxScale)
  return {
    fontFamily: FONT_FAMILIES[weight ?? typeStyle.weight],
    fontSize: typeStyle.fontSize * scale,
    lineHeight: typeStyle.lineHeight * scale,
  }
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  weight?: FontWeight
  /** Defaults to `muted` for the `secondary` variant. */
  tone?: Tone
  /** Gives all digits one width, for amounts and countdowns. */
  isTabular?: boolean
}

export function Text({
  variant = 'body',
  weight,
  tone = variant === 'secondary' ? 'muted' : 'default',
  isTabular = false,
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const fontStyle = useFontStyle(variant, weight)
  return (
    <NativeText
      allowFontScaling={false}
      className={cn('max-w-full', TONE_CLASS_NAMES[tone].text, className)}
      style={[fontStyle, isTabular && TABULAR_FIGURES, style]}
      {...textProps}
    />
  )
}

export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" variant="heading" {...props} />
}
