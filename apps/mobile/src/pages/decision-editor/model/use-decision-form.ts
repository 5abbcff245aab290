import { zodResolver } from '@hookform/resolvers/zod'
import type { Draft } from '@kinpact/sync'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useClient } from '@/shared/services'
import { createAutosaveStore, type AutosaveStore } from './autosave-store'
import {
  convertToDraftFields,
  convertToFormValues,
  createDecisionSchema,
  type DecisionFormMethods,
} from './decision-form'

export interface DecisionFormModel {
  form: DecisionFormMethods
  autosaveStore: AutosaveStore
}

/** Starts from `draft`, and writes each change back. Both members keep their identity. */
export function useDecisionForm(draft: Draft): DecisionFormModel {
  const client = useClient()
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createDecisionSchema()),
    defaultValues: convertToFormValues(draft),
  })
  const [autosaveStore] = useState(() =>
    createAutosaveStore(() => client.updateDraft(draft.id, convertToDraftFields(form.getValues()))),
  )

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => void autosaveStore.getState().saveDraft(),
      }),
    [form, autosaveStore],
  )

  return { form, autosaveStore }
}
