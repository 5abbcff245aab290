import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useServices } from '@/shared/services'
import { ActionError, Button, Text } from '@/shared/ui'

/** Shows typed text that did not reach the record, and copies it on request. */
export function UnsentText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('record')
  const { clipboard } = useServices()
  const copyText = useMutation({ mutationFn: () => clipboard.writeText(text) })

  return (
    <View className="gap-0.5 rounded-control bg-card px-3 pt-3">
      <Text variant="caption" tone="muted">
        {t('discarded.unsentText')}
      </Text>
      <Text>{text}</Text>
      <ActionError error={copyText.error} />
      <Button
        label={copyText.isSuccess ? t('discarded.copied') : t('discarded.copy')}
        icon={copyText.isSuccess ? 'checkmark' : 'copy-outline'}
        variant="link"
        onPress={copyText.mutate}
      />
    </View>
  )
}
