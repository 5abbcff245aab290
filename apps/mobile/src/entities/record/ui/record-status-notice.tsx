import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { i18n } from '@/shared/i18n'
import { Notice, type IconName, type NoticeVariant } from '@/shared/ui'
import { getRecordStatus, getRecordStatusTitle, type RecordStatus } from '../model/record-status'

const STYLES: Record<RecordStatus, { variant: NoticeVariant; icon?: IconName }> = {
  signing: { variant: 'info', icon: 'create-outline' },
  sealed: { variant: 'accent' },
  replaced: { variant: 'info', icon: 'repeat-outline' },
  mismatch: { variant: 'warning' },
  flagged: { variant: 'warning', icon: 'flag' },
}

interface RecordStatusNoticeProps {
  round: RoundDetails
  children?: ReactNode
}

export function RecordStatusNotice({ round, children }: RecordStatusNoticeProps): ReactNode {
  return (
    <Notice
      {...STYLES[getRecordStatus(round)]}
      title={getRecordStatusTitle(round)}
      description={describeStatus(round)}
      testID="record-status"
    >
      {children}
    </Notice>
  )
}

function describeStatus(round: RoundDetails): string {
  const { entries, flags } = round.record
  const status = getRecordStatus(round)
  switch (status) {
    case 'signing':
    case 'sealed':
      return i18n.t('record:statusDescription.verified', { count: entries.length })
    case 'flagged':
      return i18n.t('record:statusDescription.flagged', {
        count: flags.length,
        seq: flags[0]?.seq ?? 1,
      })
    case 'replaced':
    case 'mismatch':
      return i18n.t(`record:statusDescription.${status}`)
  }
}
