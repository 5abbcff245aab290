import type { RoundDetails, VerifiedRecordEntry } from '@kinpact/sync'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AGREEMENT_SEQ, AgreementText, describeCorrectionTarget } from '@/entities/record'
import { Button, Text } from '@/shared/ui'
import { formatHash } from '../model/format-hash'

interface EntryDetailsProps {
  round: RoundDetails
  verifiedEntry: VerifiedRecordEntry
}

export function EntryDetails({ round, verifiedEntry }: EntryDetailsProps): ReactNode {
  const { t } = useTranslation('record')
  const { seq, prevHash } = verifiedEntry.entry
  return (
    <View className="gap-3 pb-3">
      <EntryContent round={round} verifiedEntry={verifiedEntry} />
      <View className="gap-2 rounded-control border border-border p-3">
        <LabeledHash label={t('entry.hash', { seq })} hash={verifiedEntry.hash} />
        <LabeledHash
          label={seq === AGREEMENT_SEQ ? t('entry.roundHash') : t('entry.prevHash')}
          hash={prevHash}
        />
        <Text variant="secondary">{t('entry.hashHint')}</Text>
      </View>
      {round.canAddCorrection && (
        <Button
          label={t('entry.correct')}
          variant="link"
          onPress={() => router.navigate(`/round/${round.id}/correction?seq=${seq}`)}
        />
      )}
    </View>
  )
}

function EntryContent({ round, verifiedEntry }: EntryDetailsProps): ReactNode {
  const { t } = useTranslation('record')
  const { body } = verifiedEntry.entry
  switch (body.kind) {
    case 'agreement':
      return <AgreementText round={round} terms={body} />
    case 'signature':
      return <Text>{t('entry.signatureContent')}</Text>
    case 'room_acceptance':
      return <Text>{t('entry.roomContent', { name: verifiedEntry.signerName })}</Text>
    case 'correction':
      return (
        <View className="gap-1">
          <Text>{body.text}</Text>
          <Text variant="secondary">{describeCorrectionTarget(round, body.correctsSeq)}</Text>
        </View>
      )
  }
}

function LabeledHash({ label, hash }: { label: string; hash: string }): ReactNode {
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <Text selectable isTabular variant="secondary">
        {formatHash(hash)}
      </Text>
    </View>
  )
}
