import type { KinpactClient } from '@kinpact/sync'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useUpdateSettings } from '@/entities/settings'
import { hasErrorCode } from '@/shared/lib/error-message'
import { navigateHome } from '@/shared/lib/navigation'
import { useClient } from '@/shared/services'
import { createPresetDeadline, type Deadline } from './deadline'
import type { OpeningValues } from './opening-form'

/** Opens the round, then shows its invitation directly above Home, since the draft is gone. */
export function useOpenRound(draftId: string): UseMutationResult<string, Error, OpeningValues> {
  const client = useClient()
  const updateSettings = useUpdateSettings()

  return useMutation({
    mutationFn: (values) => openRound(client, draftId, values),
    onMutate: ({ displayName }) => updateSettings.mutate({ displayName }),
    onSuccess: (roundId) => {
      navigateHome()
      router.push(`/round/${roundId}/invitation`)
    },
  })
}

async function openRound(
  client: KinpactClient,
  draftId: string,
  { displayName, deadline }: OpeningValues,
): Promise<string> {
  const sendRequest = ({ date }: Deadline): Promise<string> =>
    client.openRound({ draftId, displayName, deadline: date.toISOString() })

  try {
    return await sendRequest(deadline)
  } catch (error) {
    if (deadline.choice === 'custom' || !hasErrorCode(error, 'deadline_out_of_range')) throw error
    // The preset was based on a wrong device clock. The response has corrected the offset.
    return sendRequest(createPresetDeadline(deadline.choice, client.getServerTime()))
  }
}
