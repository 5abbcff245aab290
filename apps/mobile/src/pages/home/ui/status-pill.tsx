import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { RecordStatus } from '@/entities/record'
import { Pill, type PillProps } from '@/shared/ui'
import type { RoundStatus } from '../model/round-status'

type Status = RoundStatus | RecordStatus | 'draft'

const PILL_STYLES: Record<Status, Omit<PillProps, 'label'>> = {
  draft: { tone: 'muted' },
  open: { tone: 'accent' },
  revealing: { tone: 'accent' },
  decided: { tone: 'accent' },
  signing: { tone: 'accent' },
  sealed: { tone: 'accent', icon: 'shield-checkmark' },
  stalled: { tone: 'warning' },
  flagged: { tone: 'warning', icon: 'alert-circle' },
  mismatch: { tone: 'warning', icon: 'alert-circle' },
  replaced: { tone: 'muted' },
}

export function StatusPill({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation('home')
  return <Pill label={t(`statuses.${status}`)} {...PILL_STYLES[status]} />
}

export function QueuedPill(): ReactNode {
  const { t } = useTranslation()
  return <Pill label={t('notYetSent')} tone="warning" icon="cloud-offline-outline" />
}
