import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { countSignatures, RecordStatusNotice } from '@/entities/record'
import { KeyLostNotice } from '@/entities/round'
import { useFormatDate } from '@/shared/lib/format-date'
import { Notice } from '@/shared/ui'
import type { SignState } from '../model/sign-state'

export function SignNotice({ round, state }: { round: RoundDetails; state: SignState }): ReactNode {
  const { t } = useTranslation(['sign', 'common'])
  const formatDate = useFormatDate()
  const { signedCount, signerCount } = countSignatures(round)
  const organizer = round.members.find((member) => member.isOrganizer)

  switch (state) {
    case 'can_start':
    case 'can_sign':
    case 'verification_failed':
      return null
    case 'waiting_to_start':
      return (
        <Notice
          icon="time-outline"
          title={t('waiting_to_start.title', { name: organizer?.displayName ?? '' })}
          description={t('waiting_to_start.description', {
            time: formatDate(round.revealWindowEnd, 'deadline'),
          })}
        />
      )
    case 'queued':
      return (
        <Notice
          icon="cloud-upload-outline"
          title={t('common:notYetSent')}
          description={round.record.agreement ? t('queued.signature') : t('queued.agreement')}
        />
      )
    case 'signed':
      return (
        <Notice
          variant="success"
          title={t('signed.title')}
          description={t('signed.description', { count: signerCount - signedCount })}
        />
      )
    case 'sealed':
    case 'flagged':
    case 'mismatch':
    case 'replaced':
      return <RecordStatusNotice round={round} />
    case 'key_lost':
      return <KeyLostNotice />
    case 'did_not_answer':
    case 'no_result':
    case 'nothing_fits':
      return <Notice title={t(`${state}.title`)} description={t(`${state}.description`)} />
  }
}
