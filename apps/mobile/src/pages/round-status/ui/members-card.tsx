import type { RoundDetails, RoundMember } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  calculateMemberProgress,
  MemberRow,
  type MemberFlag,
  type RoundStep,
} from '@/entities/round'
import { Card, Heading, SplitRow, Text } from '@/shared/ui'
import { getCurrentStep } from '../model/round-status'
import { ProgressBar } from './progress-bar'

/** The field of `RoundMember` that earns a tick in each step. */
const FLAG_BY_STEP: Record<RoundStep, MemberFlag> = {
  answer: 'hasCommitted',
  combine: 'hasRevealed',
  result: 'hasCommitted',
  sign: 'hasSigned',
}

export function MembersCard({ round }: { round: RoundDetails }): ReactNode {
  const { t } = useTranslation(['roundStatus', 'round'])
  const flag = FLAG_BY_STEP[getCurrentStep(round)]
  const { completedCount, totalCount, summary } = calculateMemberProgress(round, flag)

  function getStatusLabel(member: RoundMember): string {
    if (member[flag]) return t(`members.${flag}`)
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
