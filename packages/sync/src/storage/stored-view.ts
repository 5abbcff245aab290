import { roundViewSchema, type RoundView } from '@kinpact/api'
import { z } from 'zod'

const memberSchema = z.object({
  publicKey: z.string(),
  displayName: z.string(),
  hasCommitted: z.boolean(),
  hasGrades: z.boolean(),
  hasRevealed: z.boolean(),
})

/** The server's latest claims. They say what to fetch, and are no proof. */
export const storedViewSchema = roundViewSchema
  .omit({ round: true, serverTime: true })
  .extend({ members: z.array(memberSchema) })

export type StoredView = z.infer<typeof storedViewSchema>
export type StoredMember = z.infer<typeof memberSchema>

export function toStoredView(view: RoundView): StoredView {
  const { joinCode, revealWindowEnd, state, stalledReason, nextJoinCode, recordCount } = view
  const members = view.members.map((member) => ({
    publicKey: member.publicKey,
    displayName: member.displayName,
    hasCommitted: member.committedAt !== undefined,
    hasGrades: member.hasGrades,
    hasRevealed: member.revealedAt !== undefined,
  }))
  return { joinCode, revealWindowEnd, state, stalledReason, nextJoinCode, recordCount, members }
}
