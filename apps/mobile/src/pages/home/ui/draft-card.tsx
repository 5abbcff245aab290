import type { Draft } from '@kinpact/sync'
import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PressableCard, SplitRow, Text } from '@/shared/ui'
import { describeDraft } from '../model/card-descriptions'
import { CardBody } from './card-body'
import { StatusPill } from './status-pill'

export const DraftCard = memo(function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation()
  return (
    <PressableCard onPress={() => router.navigate(`/decision/${draft.id}`)} testID="draft-card">
      <SplitRow>
        <StatusPill status="draft" />
      </SplitRow>
      <CardBody title={draft.title.trim() || t('untitledDecision')}>
        <Text variant="secondary">{describeDraft(draft)}</Text>
      </CardBody>
    </PressableCard>
  )
})
