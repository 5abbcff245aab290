import type { RecordFlag, RoundDetails, VerifiedRecordEntry } from '@kinpact/sync'
import { useRecyclingState } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { getEntryTitle, isCorrected } from '@/entities/record'
import { useFormatDate } from '@/shared/lib/format-date'
import { EntryDetails } from './entry-details'
import { EntryHeader } from './entry-header'
import { FlagCause } from './flag-cause'

interface StoredEntryProps {
  round: RoundDetails
  verifiedEntry: VerifiedRecordEntry
  flag: RecordFlag | undefined
}

export function StoredEntry({ round, verifiedEntry, flag }: StoredEntryProps): ReactNode {
  const { t } = useTranslation('record')
  const formatDate = useFormatDate()
  const { seq, body, createdAt } = verifiedEntry.entry
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [seq])

  const status = flag ? 'flagged' : 'verified'
  const title = getEntryTitle(verifiedEntry, round.snapshot)
  const time = formatDate(createdAt, 'timestamp')
  const caption = body.kind === 'agreement' ? `${verifiedEntry.signerName} · ${time}` : time
  const badge = isCorrected(round.record, seq) ? t('entry.corrected') : undefined

  return (
    <>
      <Pressable
        role="button"
        aria-label={[title, caption, badge, t(`entry.${status}`)].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        testID={`record-entry-${seq}`}
        className="active:opacity-60"
      >
        <EntryHeader
          status={status}
          title={title}
          preview={body.kind === 'correction' && !isExpanded ? body.text : undefined}
          caption={caption}
          badge={badge}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        />
      </Pressable>
      {flag && <FlagCause flag={flag} record={round.record} />}
      {isExpanded && <EntryDetails round={round} verifiedEntry={verifiedEntry} />}
    </>
  )
}
