import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/shared/ui'

export function KeyLostNotice(): ReactNode {
  const { t } = useTranslation('round')
  return (
    <Notice
      variant="warning"
      icon="key-outline"
      title={t('keyLost.title')}
      description={t('keyLost.description')}
      testID="key-lost-notice"
    />
  )
}
