import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useUpdateSettings } from '@/entities/settings'
import { createTextSchema } from '@/shared/lib/field-schemas'
import { useAnnouncement } from '@/shared/lib/use-announcement'
import { ActionError, Button, Card, FormDisplayNameField, UnsavedChangesGuard } from '@/shared/ui'

const formSchema = z.object({ displayName: createTextSchema('displayName') })

export function DisplayNameForm({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation('settings')
  const updateSettings = useUpdateSettings()
  const { control, formState, handleSubmit, reset } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  })
  const { isDirty } = formState
  const savedMessage = updateSettings.isSuccess && !isDirty ? t('displayName.saved') : undefined
  useAnnouncement(savedMessage)

  const handleSave = handleSubmit((values) =>
    updateSettings.mutate(values, { onSuccess: () => reset(values) }),
  )

  return (
    <Card>
      <FormDisplayNameField
        control={control}
        name="displayName"
        hint={savedMessage ?? t('displayName.hint')}
        onSubmitEditing={handleSave}
      />
      <ActionError error={updateSettings.error} />
      {isDirty && (
        <Button
          label={t('displayName.save')}
          isBusy={updateSettings.isPending}
          onPress={handleSave}
          testID="save-display-name"
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} />
    </Card>
  )
}
