import { formatJoinCode, parseJoinCode } from '@kinpact/protocol'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useServices } from '@/shared/services'
import { Button, Text, TextField } from '@/shared/ui'
import { describeCodeError, type CodeError } from '../model/code-error'

interface JoinCodeFieldProps {
  initialText: string
  error: CodeError | null
  hasPasteButton: boolean
  /** `joinCode` is null while the text holds no code. */
  onChange(joinCode: string | null): void
  onPasteError(error: CodeError): void
  onSubmit(): void
}

export function JoinCodeField({
  initialText,
  error,
  hasPasteButton,
  onChange,
  onPasteError,
  onSubmit,
}: JoinCodeFieldProps): ReactNode {
  const { t } = useTranslation('join')
  const { clipboard } = useServices()
  const [text, setText] = useState(() => reduceToCode(initialText))
  const readClipboard = useMutation({
    mutationFn: () => clipboard.readText(),
    onSuccess: (copiedText) => {
      if (parseJoinCode(copiedText)) updateText(reduceToCode(copiedText))
      else onPasteError({ message: t('noCodeInClipboard') })
    },
    onError: (cause) => onPasteError(describeCodeError(cause)),
  })

  function updateText(nextText: string): void {
    setText(nextText)
    onChange(parseJoinCode(nextText))
  }

  /** Typed text stays as it is, since rewriting it would move the cursor. */
  function handleChangeText(nextText: string): void {
    const isPasted = nextText.length > text.length + 1
    updateText(isPasted ? reduceToCode(nextText) : nextText)
  }

  return (
    <View className="gap-1.5">
      <TextField
        label={t('code')}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
        errorMessage={error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        className="tracking-[2px]"
        testID="field-joinCode"
      />
      {error?.advice !== undefined && <Text variant="secondary">{error.advice}</Text>}
      {hasPasteButton && (
        <Button
          label={t('paste')}
          variant="secondary"
          icon="clipboard-outline"
          onPress={readClipboard.mutate}
          className="mt-1.5"
          testID="paste-code"
        />
      )}
    </View>
  )
}

/** Returns the formatted code that `text` holds, or `text` itself if it holds none. */
function reduceToCode(text: string): string {
  const joinCode = parseJoinCode(text)
  return joinCode ? formatJoinCode(joinCode) : text
}
