import type { DevServer } from '@kinpact/dev-server'
import { createDecidedFamily } from './family'

/** A decided family whose organizer has started the signing with a note and a review date. */
export async function createSigningFamily(
  server: DevServer,
  options?: Parameters<typeof createDecidedFamily>[1],
  note = 'Ben handles the move. We call every Sunday.',
) {
  const family = await createDecidedFamily(server, options)
  const reviewDate = `${new Date(family.round.deadline).getUTCFullYear() + 1}-07-15`
  await family.organizer.startSigning(family.round.id, { note, reviewDate })
  return family
}

export const LONGEST_NOTE = 'We talk again if the nights get harder. दादी की देखभाल 🏡\n'.repeat(17)
