import { z } from 'zod'
import {
  commitmentSchema,
  gradesDocumentSchema,
  partialSumSchema,
  publicKeySchema,
  recordEntrySchema,
  roundDocumentSchema,
  timestampSchema,
} from './document-schemas'
import type { components } from './schema.generated'

type SchemaOf<Name extends keyof components['schemas']> = z.ZodType<components['schemas'][Name]>

export const MAX_MEMBER_COUNT = 30

const joinCodeSchema = z.string().regex(/^[0-9A-Z]{8}$/)

const memberSchema = z.object({
  publicKey: publicKeySchema,
  displayName: z.string(),
  committedAt: timestampSchema.optional(),
  hasGrades: z.boolean(),
  revealedAt: timestampSchema.optional(),
})

export const roundViewSchema = z.object({
  round: roundDocumentSchema,
  joinCode: joinCodeSchema,
  revealWindowEnd: timestampSchema,
  state: z.enum(['open', 'revealing', 'decided', 'stalled', 'sealed']),
  stalledReason: z.enum(['too_few_members', 'reveal_timeout', 'replaced']).optional(),
  nextJoinCode: joinCodeSchema.optional(),
  recordCount: z.int().nonnegative(),
  serverTime: timestampSchema,
  members: z.array(memberSchema).max(MAX_MEMBER_COUNT),
}) satisfies SchemaOf<'RoundView'>

export const roundInvitationSchema = z.object({
  round: roundDocumentSchema,
  organizerName: z.string(),
  serverTime: timestampSchema,
}) satisfies SchemaOf<'RoundInvitation'>

export const writeReceiptSchema = z.object({
  serverTime: timestampSchema,
}) satisfies SchemaOf<'WriteReceipt'>

export const commitmentListSchema = z.object({
  commitments: z.array(commitmentSchema).max(MAX_MEMBER_COUNT),
}) satisfies SchemaOf<'CommitmentList'>

export const partialSumListSchema = z.object({
  partialSums: z.array(partialSumSchema).max(MAX_MEMBER_COUNT),
  grades: z.array(gradesDocumentSchema).max(MAX_MEMBER_COUNT),
}) satisfies SchemaOf<'PartialSumList'>

export const recordEntryListSchema = z.object({
  entries: z.array(recordEntrySchema),
}) satisfies SchemaOf<'RecordEntryList'>

export const errorBodySchema = z.object({
  code: z.enum([
    'invalid_request',
    'body_too_large',
    'rate_limited',
    'unavailable',
    'invalid_signature',
    'clock_skew',
    'forbidden',
    'not_found',
    'closed',
    'recipients_changed',
    'commitment_locked',
    'duplicate_display_name',
    'member_limit_reached',
    'invalid_state',
    'conflict',
    'broken_chain',
    'internal_error',
  ]),
  message: z.string(),
  serverTime: timestampSchema.optional(),
}) satisfies SchemaOf<'ErrorBody'>
