import type { RoundDetails } from '@kinpact/sync'
import type { ReactNode } from 'react'
import {
  AGREEMENT_SEQ,
  AgreementText,
  getRecordStatus,
  isCorrected,
  type AgreementTerms,
} from '@/entities/record'
import { i18n } from '@/shared/i18n'
import { Card, Heading, Pill, SplitRow } from '@/shared/ui'

interface AgreementCardProps {
  round: RoundDetails
  terms: AgreementTerms | undefined
}

export function AgreementCard({ round, terms }: AgreementCardProps): ReactNode {
  if (!terms) return null
  return (
    <Card className="gap-2">
      <SplitRow>
        <Heading variant="label" weight="semibold" tone="muted">
          {getHeading(round)}
        </Heading>
        {isCorrected(round.record, AGREEMENT_SEQ) && (
          <Pill label={i18n.t('record:entry.corrected')} />
        )}
      </SplitRow>
      <AgreementText round={round} terms={terms} />
    </Card>
  )
}

function getHeading(round: RoundDetails): string {
  const status = getRecordStatus(round)
  if (status === 'mismatch' || status === 'replaced') return i18n.t('sign:unsignableHeading')
  return i18n.t(round.record.agreement ? 'record:summary.heading' : 'sign:proposalHeading')
}
