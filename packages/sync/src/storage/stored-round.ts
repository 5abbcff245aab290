import {
  gradeSchema,
  partialSumSchema,
  recordEntryBodySchema,
  recordEntrySchema,
  roundDocumentSchema,
} from '@kinpact/api'
import { z } from 'zod'
import { storedViewSchema } from './stored-view'

const revealSchema = z.object({
  partialSum: partialSumSchema,
  validGrades: z.array(z.object({ optionId: z.string(), value: gradeSchema })).optional(),
})

const outcomeSchema = z.object({
  result: recordEntryBodySchema.options[0].shape.result,
  gradesByOptionId: z.record(z.string(), z.array(gradeSchema)),
  invalidGradesCount: z.number(),
})

const queuedEntrySchema = z.object({
  body: recordEntryBodySchema,
  /** The last entry that the member had been shown. */
  readSeq: z.number(),
  /** Stored before it is sent, so that it is recognized after a lost response. */
  signedEntry: recordEntrySchema.optional(),
})

const outboxSchema = z.object({
  /** The answers and the salt of a queued commit are in `encryptedSecrets`. */
  commit: z
    .object({ isRecommit: z.boolean(), sentRecipientCount: z.number().optional() })
    .optional(),
  entries: z.array(queuedEntrySchema),
})

const heldEntrySchema = z.object({ entry: recordEntrySchema, hash: z.string() })

const recordSchema = z.object({
  entries: z.array(heldEntrySchema),
  /** Held entries that no longer match their stored hash. */
  corruptSeqs: z.array(z.number()),
  /** The result of the latest comparison with the server's copy. */
  flags: z.array(
    z.object({
      seq: z.number(),
      cause: z.enum([
        'invalid_signature',
        'broken_chain',
        'signer_not_allowed',
        'differs_from_copy',
        'missing_on_server',
      ]),
    }),
  ),
  discardedEntries: z.array(
    z.object({
      body: recordEntryBodySchema,
      cause: z.enum([
        'agreement_exists',
        'room_taken',
        'unread_correction',
        'round_replaced',
        'record_full',
        'refused',
      ]),
    }),
  ),
})

export const storedRoundSchema = z.object({
  kind: z.literal('round'),
  id: z.string(),
  /** The device key that joined the round. */
  ownKey: z.string(),
  joinedAt: z.string(),
  /** The draft that this round replaces, if this phone opened it. */
  openedDraftId: z.string().optional(),
  document: roundDocumentSchema,
  roundHash: z.string(),
  view: storedViewSchema,
  outbox: outboxSchema,
  encryptedSecrets: z.string().optional(),
  hasLockedAnswers: z.boolean(),
  /** The number of recipients of the own commitment that the server holds. */
  recipientCount: z.number().optional(),
  /** Identifies the commitment that this phone sent last, which then needs no verification. */
  ownCommitmentHash: z.string().optional(),
  consentedReasons: z.array(z.enum(['two_members', 'members_changed', 'reveal_timeout'])),
  /** What remains of the final commitments once they are verified. */
  commitmentSet: z
    .object({ hash: z.string(), gradesHashByMemberKey: z.record(z.string(), z.string()) })
    .optional(),
  /** The only partial sum that this phone ever signs for the round. */
  ownPartialSum: partialSumSchema.optional(),
  /** Verified, in publication order, and emptied when `outcome` is set. */
  reveals: z.array(revealSchema),
  outcome: outcomeSchema.optional(),
  record: recordSchema,
  /** Absent while the member may still join the round that replaced this one. */
  successorStatus: z.enum(['joined', 'closed']).optional(),
  verificationFailure: z
    .enum([
      'round_changed',
      'members_changed',
      'invalid_commitment',
      'missing_commitment',
      'invalid_partial_sum',
      'missing_partial_sum',
      'commitment_set_mismatch',
      'missing_grades',
      'totals_out_of_range',
    ])
    .optional(),
})

export type StoredRound = z.infer<typeof storedRoundSchema>
export type QueuedEntry = z.infer<typeof queuedEntrySchema>
export type Reveal = z.infer<typeof revealSchema>
export type HeldEntry = z.infer<typeof heldEntrySchema>
