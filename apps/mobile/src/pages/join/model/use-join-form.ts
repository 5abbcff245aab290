import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useForm, type Control } from 'react-hook-form'
import { z } from 'zod'
import { useSettings, useUpdateSettings } from '@/entities/settings'
import { i18n } from '@/shared/i18n'
import { getErrorMessage, hasErrorCode } from '@/shared/lib/error-message'
import { createTextSchema } from '@/shared/lib/field-schemas'
import { useClient } from '@/shared/services'

const joinSchema = z.object({
  displayName: createTextSchema('displayName', i18n.t('common:displayName.required')),
})

interface JoinFormCallbacks {
  onJoin(roundId: string): void
  /** Called for every failure but a taken name, which shows at the name field. */
  onError(error: Error): void
}

interface JoinForm {
  control: Control<z.input<typeof joinSchema>>
  isJoining: boolean
  submitForm(joinCode: string): void
}

export function useJoinForm({ onJoin, onError }: JoinFormCallbacks): JoinForm {
  const client = useClient()
  const updateSettings = useUpdateSettings()
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { displayName: useSettings().data?.displayName ?? '' },
  })
  const joinRound = useMutation({
    mutationFn: (input: { joinCode: string; displayName: string }) => client.joinRound(input),
    onSuccess: (_, { displayName }) => updateSettings.mutate({ displayName }),
  })

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'duplicate_display_name')) {
      setError('displayName', { message: getErrorMessage(error) }, { shouldFocus: true })
    } else {
      onError(error)
    }
  }

  function submitForm(joinCode: string): void {
    void handleSubmit(({ displayName }) =>
      joinRound.mutate({ joinCode, displayName }, { onSuccess: onJoin, onError: handleError }),
    )()
  }

  const isJoining = formState.isSubmitting || joinRound.isPending || joinRound.isSuccess
  return { control, isJoining, submitForm }
}
