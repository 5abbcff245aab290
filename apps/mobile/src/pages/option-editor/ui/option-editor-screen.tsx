import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useDraft } from '@/entities/draft'
import { QueryBoundary } from '@/shared/ui'
import { OptionForm } from './option-form'

/** An `optionId` that the draft does not hold, such as `new`, adds an option. */
export function OptionEditorScreen(): ReactNode {
  const { id, optionId } = useLocalSearchParams<{ id: string; optionId: string }>()
  return (
    <QueryBoundary query={useDraft(id)} testID="screen-option-editor">
      {(draft) => (
        <OptionForm draft={draft} option={draft.options.find((option) => option.id === optionId)} />
      )}
    </QueryBoundary>
  )
}
