import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useClient } from '@/shared/services'
import { ActionError, Button, ErrorText } from '@/shared/ui'
import type { StartForm, StartFormValues } from '../model/start-form'

interface StartButtonProps {
  roundId: string
  startForm: StartForm
}

export function StartButton({ roundId, startForm }: StartButtonProps): ReactNode {
  const { t } = useTranslation('sign')
  const client = useClient()
  const { errors, isSubmitting } = useFormState({ control: startForm.control })
  const startSigning = useMutation({
    mutationFn: (values: StartFormValues) => client.startSigning(roundId, values),
    onSuccess: () => startForm.reset(),
  })

  return (
    <>
      <ErrorText message={errors.chosenOptionId?.message} />
      <ActionError error={startSigning.error} />
      <Button
        label={t('start.submit')}
        isBusy={isSubmitting || startSigning.isPending}
        onPress={startForm.handleSubmit((values) => startSigning.mutate(values))}
        testID="start-signing"
      />
    </>
  )
}
