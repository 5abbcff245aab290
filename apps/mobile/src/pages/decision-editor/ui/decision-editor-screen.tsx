import type { Draft } from '@kinpact/sync'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useDraft } from '@/entities/draft'
import { QueryBoundary } from '@/shared/ui'
import { useDecisionForm } from '../model/use-decision-form'
import { DecisionForm } from './decision-form'

export function DecisionEditorScreen(): ReactNode {
  const { id, origin } = useLocalSearchParams<{ id: string; origin?: 'duplicate' }>()
  return (
    <QueryBoundary query={useDraft(id)} testID="screen-decision-editor">
      {(draft) => <DraftEditor key={draft.id} draft={draft} isCopy={origin === 'duplicate'} />}
    </QueryBoundary>
  )
}

/** Each saved keystroke changes `draft`, so the memoized form gets only its other fields. */
function DraftEditor({ draft, isCopy }: { draft: Draft; isCopy: boolean }): ReactNode {
  const { form, autosaveStore } = useDecisionForm(draft)
  return (
    <DecisionForm
      form={form}
      autosaveStore={autosaveStore}
      draftId={draft.id}
      currency={draft.currency}
      options={draft.options}
      isRerun={draft.previousRoundId !== undefined}
      isCopy={isCopy}
    />
  )
}
