import { isSupportedCurrency } from '@kinpact/money'
import type { Draft, KinpactClient } from '@kinpact/sync'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { router } from 'expo-router'
import { isBlankDraft } from '@/entities/draft'
import { useClient, useDevicePreferences } from '@/shared/services'

const DEFAULT_PERIOD_MONTHS = 12
const FALLBACK_CURRENCY = 'USD'

/** Opens the editor on a blank draft. */
export function useCreateDecision(): UseMutationResult<Draft, Error, void> {
  const client = useClient()
  const { regionCurrency } = useDevicePreferences()
  const currency =
    regionCurrency && isSupportedCurrency(regionCurrency) ? regionCurrency : FALLBACK_CURRENCY

  return useMutation({
    // Mutations with one scope run in sequence, so a second tap finds the draft of the first.
    scope: { id: 'create-decision' },
    mutationFn: () => findOrCreateBlankDraft(client, currency),
    onSuccess: (draft) => router.navigate(`/decision/${draft.id}`),
  })
}

async function findOrCreateBlankDraft(client: KinpactClient, currency: string): Promise<Draft> {
  const { drafts } = await client.listDecisions()
  return (
    drafts.find(isBlankDraft) ??
    client.createDraft({ title: '', periodMonths: DEFAULT_PERIOD_MONTHS, currency })
  )
}
