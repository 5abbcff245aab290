import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { AmountText } from '../amount-text'
import { ErrorText } from '../error-text'
import { Text, useFontStyle } from '../text'

export interface TextFieldProps extends Omit<
  TextInputProps,
  'multiline' | 'onBlur' | 'onFocus' | 'style'
> {
  label: string
  /** `wrapping` grows with its text and takes no line break. `paragraph` takes line breaks. */
  layout?: 'line' | 'wrapping' | 'paragraph'
  errorMessage?: string
  /** Shown below the input while it has no error. */
  hint?: string
  prefix?: string
  suffix?: string
  onBlur?(): void
  /** Turns the return key into "next", which calls this and keeps the keyboard open. */
  onNext?(): void
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  layout = 'line',
  errorMessage,
  hint,
  prefix,
  suffix,
  onBlur,
  onNext,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  const { fontFamily, fontSize } = useFontStyle('body')

  function handleBlur(): void {
    setIsFocused(false)
    onBlur?.()
  }

  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        className={cn(
          'flex-row items-center gap-2 rounded-control border border-input bg-card px-3.5',
          isFocused && 'border-primary outline-1 outline-primary',
          errorMessage && 'border-destructive outline-destructive',
        )}
      >
        {prefix !== undefined && <Text tone="muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={errorMessage !== undefined}
          allowFontScaling={false}
          multiline={layout !== 'line'}
          scrollEnabled={layout === 'line'}
          placeholderTextColorClassName="accent-muted-foreground"
          textAlignVertical={layout === 'paragraph' ? 'top' : 'center'}
          className={cn(
            'min-h-12 min-w-0 flex-1 px-0 py-3.5 text-foreground outline-0',
            layout === 'paragraph' && 'min-h-28',
            className,
          )}
          style={{ fontFamily, fontSize }}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...(layout !== 'paragraph' && getReturnKeyProps(onNext))}
          {...inputProps}
        />
        {suffix !== undefined && <Text tone="muted">{suffix}</Text>}
      </View>
      <ErrorText message={errorMessage} />
      {hint !== undefined && !errorMessage && <AmountText variant="secondary">{hint}</AmountText>}
    </View>
  )
}

function getReturnKeyProps(onNext: (() => void) | undefined): TextInputProps {
  if (!onNext) return { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' }
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
}
