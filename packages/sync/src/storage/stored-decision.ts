import { roundDocumentSchema } from '@kinpact/api'
import { z } from 'zod'
import { storedRoundSchema } from './stored-round'
import { createVersionedFormat } from './versioned-format'

export const DECISION_KEY_PREFIX = 'kinpact.decision.'

const optionSchema = roundDocumentSchema.shape.snapshot.shape.options.element

export const storedDraftSchema = z.object({
  kind: z.literal('draft'),
  id: z.string(),
  createdAt: z.string(),
  title: z.string(),
  periodMonths: z.number().nullable(),
  currency: z.string(),
  options: z.array(optionSchema),
  decisionId: z.string(),
  /** Every attempt to open the draft posts this round ID, so the server accepts only one. */
  reservedRoundId: z.string(),
  previousRoundId: z.string().optional(),
})

/** Outlives a deleted round, so that joining it again leads to no second key or partial sum. */
const tombstoneSchema = storedRoundSchema
  .pick({ id: true, ownKey: true, ownPartialSum: true })
  .extend({ kind: z.literal('tombstone') })

const storedDecisionSchema = z.discriminatedUnion('kind', [
  storedDraftSchema,
  storedRoundSchema,
  tombstoneSchema,
])

export type StoredDraft = z.infer<typeof storedDraftSchema>
export type StoredDecision = z.infer<typeof storedDecisionSchema>

export const decisionFormat = createVersionedFormat(storedDecisionSchema, [])
