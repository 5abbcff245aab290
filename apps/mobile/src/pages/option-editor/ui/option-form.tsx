import { zodResolver } from '@hookform/resolvers/zod'
import type { CareOption } from '@kinpact/decision'
import type { Draft, OptionInput } from '@kinpact/sync'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { navigateBack } from '@/shared/lib/navigation'
import { useClient, useDevicePreferences } from '@/shared/services'
import {
  ActionError,
  Button,
  Columns,
  ConfirmSheet,
  IconButton,
  Screen,
  UnsavedChangesGuard,
} from '@/shared/ui'
import { convertToFormValues, createOptionSchema } from '../model/option-form'
import { LiveCost } from './live-cost'
import { OptionFields } from './option-fields'

interface OptionFormProps {
  draft: Draft
  /** Undefined for a new option. */
  option: CareOption | undefined
}

export function OptionForm({ draft, option }: OptionFormProps): ReactNode {
  const { t } = useTranslation(['optionEditor', 'common'])
  const client = useClient()
  const amountContext = { locale: useDevicePreferences().locale, currency: draft.currency }
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)

  const { control, formState, handleSubmit, setFocus } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createOptionSchema(amountContext)),
    defaultValues: convertToFormValues(option, amountContext),
  })
  const saveOption = useMutation({
    mutationFn: (input: OptionInput) => client.saveOption(draft.id, { ...input, id: option?.id }),
  })
  const deleteOption = useMutation({
    mutationFn: (optionId: string) => client.deleteOption(draft.id, optionId),
  })

  // Navigates in an effect, after the render that lifts UnsavedChangesGuard.
  const isFinished = saveOption.isSuccess || deleteOption.isSuccess
  useEffect(() => {
    if (isFinished) navigateBack()
  }, [isFinished])

  return (
    <Screen
      testID="screen-option-editor"
      title={option ? t('editTitle') : t('newTitle')}
      headerAction={
        option && (
          <IconButton
            icon="trash-outline"
            label={t('deleteOption')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={
        <>
          <ActionError error={saveOption.error} />
          <Columns>
            <LiveCost control={control} currency={draft.currency} />
            <Button
              label={t('common:save')}
              isBusy={formState.isSubmitting || saveOption.isPending || isFinished}
              onPress={handleSubmit((input) => saveOption.mutate(input))}
              testID="save-option"
            />
          </Columns>
        </>
      }
    >
      <OptionFields control={control} currency={draft.currency} onFocusField={setFocus} />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !isFinished} />
      {option && (
        <ConfirmSheet
          isDestructive
          isOpen={isConfirmingDelete}
          title={t('deleteTitle')}
          description={t('deleteDescription', { name: option.name })}
          confirmLabel={t('common:delete')}
          isBusy={deleteOption.isPending}
          error={deleteOption.error}
          onConfirm={() => deleteOption.mutate(option.id)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  )
}
