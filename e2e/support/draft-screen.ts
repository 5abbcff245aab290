import { createSimulatedMember, SAMPLE_DECISION, type SampleDecision } from '@kinpact/simulation'
import type { TestFixtures } from './fixtures'

/** Opens `/decision/<id><subpath>` on a device that holds the sample decision as a draft. */
export async function openDraftScreen(
  { server, openDevice }: TestFixtures,
  overrides: Partial<SampleDecision> = {},
  subpath = '',
) {
  const member = createSimulatedMember({ apiUrl: server.url, displayName: 'Ana' })
  const draftId = await member.createDraft({ ...SAMPLE_DECISION, ...overrides })
  return openDevice({ member, path: `/decision/${draftId}${subpath}` })
}
