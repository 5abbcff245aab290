import { createMemberSteps } from '@kinpact/simulation'
import type { RoundDetails } from '@kinpact/sync'
import { createPreviewClient } from '../services/create-preview-client'

export const PHONE_FRAME_NAME = 'phone'

/** Restarts the app in the phone's frame at `path`, as a link does on a cold start. */
export function openOnPhone(path: string): void {
  window.open(path, PHONE_FRAME_NAME)
}

/** Reads the phone's newest round through a new client, since a client caches its storage. */
export async function readPhoneRound(): Promise<RoundDetails | null> {
  const client = createPreviewClient()
  const [newestRound] = (await client.listDecisions()).rounds
  return newestRound ? client.getRound(newestRound.id) : null
}

export async function createSampleDraft(): Promise<void> {
  const draftId = await createMemberSteps(createPreviewClient(), 'Phone').createDraft()
  openOnPhone(`/decision/${draftId}`)
}
