import { zodResolver } from '@hookform/resolvers/zod'
import { MAX_RECORD_ENTRY_COUNT } from '@kinpact/protocol'
import type { RoundDetails } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { CorrectionsCard, useNewCorrections } from '@/entities/record'
import { i18n } from '@/shared/i18n'
import { navigateBack } from '@/shared/lib/navigation'
import { useClient } from '@/shared/services'
import {
  ActionError,
  Button,
  FormTextField,
  Notice,
  Screen,
  UnsavedChangesGuard,
} from '@/shared/ui'
import {
  createCorrectionSchema,
  getDefaultValues,
  type CorrectionParams,
  type CorrectionValues,
} from '../model/correction-form'
import { EntryPicker } from './entry-picker'

interface CorrectionFormProps {
  round: RoundDetails
  params: CorrectionParams
}

export function CorrectionForm({ round, params }: CorrectionFormProps): ReactNode {
  const { t } = useTranslation('record')
  const client = useClient()
  const { record } = round
  const newCorrections = useNewCorrections(round)
  const unavailableReason = findUnavailableReason(round)
  const restoresOnlyDiscardedEntry =
    params.discardedIndex !== undefined && record.discardedEntries.length === 1

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createCorrectionSchema()),
    defaultValues: getDefaultValues(record, params),
  })
  // Separate from addCorrection, since a retry after its failure would add the correction twice.
  const dismissEntries = useMutation({ mutationFn: () => client.dismissDiscardedEntries(round.id) })
  const addCorrection = useMutation({
    mutationFn: (values: CorrectionValues) =>
      client.addCorrection(round.id, { ...values, readSeq: record.entries.length }),
    onSuccess: () => {
      if (restoresOnlyDiscardedEntry) dismissEntries.mutate()
    },
  })

  // Navigates in an effect, after the render that lifts UnsavedChangesGuard.
  const isFinished = addCorrection.isSuccess
  useEffect(() => {
    if (isFinished) navigateBack()
  }, [isFinished])

  return (
    <Screen
      testID="screen-correction"
      title={t('correction.title')}
      subtitle={t('correction.subtitle')}
      footer={
        <>
          <ActionError error={addCorrection.error} />
          <Button
            label={t('correction.submit')}
            isDisabled={unavailableReason !== undefined}
            isBusy={formState.isSubmitting || addCorrection.isPending || isFinished}
            onPress={handleSubmit((values) => addCorrection.mutate(values))}
            testID="submit-correction"
          />
        </>
      }
    >
      {unavailableReason !== undefined && (
        <Notice
          variant="warning"
          title={t('correction.unavailableTitle')}
          description={unavailableReason}
        />
      )}
      <Controller
        control={control}
        name="correctsSeq"
        render={({ field }) => (
          <EntryPicker round={round} selectedSeq={field.value} onSelect={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        layout="paragraph"
        label={t('correction.text')}
        hint={t('correction.textHint')}
      />
      <CorrectionsCard
        heading={t('correction.newCorrections')}
        round={round}
        corrections={newCorrections}
      />
      <UnsavedChangesGuard hasUnsavedChanges={formState.dirtyFields.text === true && !isFinished} />
    </Screen>
  )
}

function findUnavailableReason({ canAddCorrection, record }: RoundDetails): string | undefined {
  if (!canAddCorrection) return i18n.t('record:correction.unavailableDescription')
  if (record.entries.length < MAX_RECORD_ENTRY_COUNT) return undefined
  return i18n.t('record:discarded.cause.record_full', { maximum: MAX_RECORD_ENTRY_COUNT })
}
