import type { VerificationFailure } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice, Text } from '@/shared/ui'

interface VerificationFailureNoticeProps {
  failure: VerificationFailure
}

export function VerificationFailureNotice({ failure }: VerificationFailureNoticeProps): ReactNode {
  const { t } = useTranslation('round')
  return (
    <Notice variant="warning" title={t('verification.title')} testID="verification-failure-notice">
      <Text tone="warning">{t(`verification.causes.${failure}`)}</Text>
      <Text variant="secondary" tone="warning">
        {t('verification.advice')}
      </Text>
    </Notice>
  )
}
