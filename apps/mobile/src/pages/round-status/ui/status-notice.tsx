import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RecordStatusNotice } from '@/entities/record'
import { KeyLostNotice, QueuedAnswersNotice, VerificationFailureNotice } from '@/entities/round'
import { Notice, type IconName, type NoticeVariant } from '@/shared/ui'
import { getRoundStatus } from '../model/round-status'
import { ConsentNotices } from './consent-notices'

const NOTICE_STYLES = {
  not_answered: { icon: 'create-outline' },
  answered: { variant: 'success' },
  reveal_queued: { icon: 'cloud-upload-outline' },
  revealed: { variant: 'success' },
  revealing: { icon: 'extension-puzzle-outline' },
  too_few_members: { variant: 'warning', icon: 'people-outline' },
  reveal_timeout: { variant: 'warning', icon: 'hourglass-outline' },
  replaced: { variant: 'accent', icon: 'refresh' },
  verifying: { icon: 'shield-checkmark-outline' },
  decided: { variant: 'accent', icon: 'checkmark-circle' },
  signing: { variant: 'accent', icon: 'create-outline' },
  sealed: { variant: 'accent' },
} satisfies Record<string, { variant?: NoticeVariant; icon?: IconName }>

export function StatusNotice({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation('roundStatus')
  const { verificationFailure } = round
  const status = getRoundStatus(round)

  switch (status) {
    case 'key_lost':
      return <KeyLostNotice />
    case 'verification_failed':
      return verificationFailure && <VerificationFailureNotice failure={verificationFailure} />
    case 'commit_queued':
      return <QueuedAnswersNotice round={round} />
    case 'consent':
      return <ConsentNotices reasons={round.pendingConsentReasons} />
    case 'record_flagged':
      return <RecordStatusNotice round={round} />
    default:
      return (
        <Notice
          title={t(`notices.${status}.title`)}
          description={t(`notices.${status}.description`)}
          {...NOTICE_STYLES[status]}
        />
      )
  }
}
