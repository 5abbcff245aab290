import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Heading, InfoRow } from '@/shared/ui'

const LIMITS = [
  { key: 'suggestions', icon: 'medkit-outline' },
  { key: 'money', icon: 'wallet-outline' },
  { key: 'advice', icon: 'chatbubbles-outline' },
] as const

export function LimitsCard(): ReactNode {
  const { t } = useTranslation('settings')
  return (
    <Card>
      <Heading>{t('limits.title')}</Heading>
      {LIMITS.map(({ key, icon }) => (
        <InfoRow
          key={key}
          icon={icon}
          iconTone="muted"
          title={t(`limits.${key}.title`)}
          description={t(`limits.${key}.description`)}
        />
      ))}
    </Card>
  )
}
