import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Divider, InfoRow } from '@/shared/ui'

export function JoinIntroduction(): ReactNode {
  const { t } = useTranslation('join')
  return (
    <Card>
      <InfoRow
        icon="person-outline"
        title={t('noAccountTitle')}
        description={t('noAccountDescription')}
      />
      <Divider />
      <InfoRow
        icon="lock-closed-outline"
        title={t('privacyTitle')}
        description={t('privacyDescription')}
      />
    </Card>
  )
}
