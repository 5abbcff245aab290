import type { RoundSummary } from '@kinpact/sync'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { countSignatures } from '@/entities/record'
import { MemberRow } from '@/entities/round'
import { Card, Heading, SplitRow, Text } from '@/shared/ui'

export function SignerList({ round }: { round: RoundSummary }): ReactNode {
  const { t } = useTranslation(['sign', 'record', 'round'])
  const unsignedLabel = round.successor ? t('signers.notSigned') : t('round:member.pending')

  return (
    <Card testID="signer-list">
      <SplitRow>
        <Heading>{t('signers.heading')}</Heading>
        <Text variant="secondary">{t('record:status.signing', countSignatures(round))}</Text>
      </SplitRow>
      {round.members.map(
        (member, index) =>
          member.hasCommitted && (
            <MemberRow
              key={member.publicKey}
              member={member}
              memberIndex={index}
              isDone={member.hasSigned}
              statusLabel={member.hasSigned ? t('signers.signed') : unsignedLabel}
            />
          ),
      )}
    </Card>
  )
}
