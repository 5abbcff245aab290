import type { ConsentReason } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice, Text, type IconName } from '@/shared/ui'
import { hasDisclosureRisk } from '../model/round-actions'

const ICONS: Record<ConsentReason, IconName> = {
  two_members: 'eye-outline',
  members_changed: 'people-outline',
  reveal_timeout: 'hourglass-outline',
}

export function ConsentNotices({ reasons }: { reasons: ConsentReason[] }): ReactNode {
  const { t } = useTranslation('roundStatus')
  return (
    <>
      {reasons.map((reason) => (
        <Notice
          key={reason}
          variant="warning"
          icon={ICONS[reason]}
          title={t(`consent.${reason}.title`)}
          description={t(`consent.${reason}.description`)}
        />
      ))}
      {hasDisclosureRisk(reasons) && <Text variant="secondary">{t('consent.alternative')}</Text>}
    </>
  )
}
