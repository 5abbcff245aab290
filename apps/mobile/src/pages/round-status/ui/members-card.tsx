import type { RoundDetails, RoundMember } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MemberRow } from '@/entities/round'
import { Card, Heading, SplitRow, Text } from '@/shared/ui'
import { calculateMemberProgress } from '../model/member-progress'
import { ProgressBar } from './progress-bar'

export function MembersCard({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation(['roundStatus', 'round'])
  const { flag, completedCount, totalCount } = calculateMemberProgress(round)
  const summary = t(`members.${flag}.count`, { count: completedCount, total: totalCount })

  function getStatusLabel(member: RoundMember): string {
    if (member[flag]) return t(`members.${flag}.done`)
    const isExcluded = round.state !== 'open' && !member.hasCommitted
    return isExcluded ? t('members.excluded') : t('round:member.pending')
  }

  return (
    <Card>
      <SplitRow>
        <Heading>{t('members.heading')}</Heading>
        <Text variant="secondary">{summary}</Text>
      </SplitRow>
      {flag === 'hasRevealed' && (
        <ProgressBar label={summary} completedCount={completedCount} totalCount={totalCount} />
      )}
      {round.members.map((member, index) => (
        <MemberRow
          key={member.publicKey}
          member={member}
          memberIndex={index}
          statusLabel={getStatusLabel(member)}
          isDone={member[flag]}
        />
      ))}
    </Card>
  )
}
