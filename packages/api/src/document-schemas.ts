import { z } from 'zod'
import type {
  Commitment,
  GradesDocument,
  PartialSum,
  RecordEntry,
  RecordEntryBody,
  RoundDocument,
} from './documents'

// These schemas constrain what callers calculate with, display or use as a property name.
// Hashes, signatures, ciphertexts and sums are any string: judging them is the verifier's job.

export const publicKeySchema = z.string().regex(/^[0-9a-f]{64}$/)
export const timestampSchema = z.iso.datetime()
export const gradeSchema = z.enum(['Excellent', 'VeryGood', 'Good', 'Fair', 'Poor', 'Reject'])

const idSchema = z.guid()
const countSchema = z.int().nonnegative()
const amountSchema = countSchema.max(999_999_999_999)
const signedDocumentShape = { version: z.literal(1), signature: z.string() }
const memberDocumentShape = {
  ...signedDocumentShape,
  roundId: idSchema,
  memberKey: publicKeySchema,
}

const careOptionSchema = z.object({
  id: idSchema,
  name: z.string(),
  upfront: amountSchema,
  monthly: amountSchema,
  travelMonthly: amountSchema,
  foodStayMonthly: amountSchema,
  presenceDays: countSchema.max(31),
  lostEarningsPerDay: amountSchema,
  roomNeeded: z.boolean(),
  position: countSchema,
})

export const roundDocumentSchema = z.object({
  ...signedDocumentShape,
  type: z.literal('round'),
  id: idSchema,
  decisionId: idSchema,
  organizerKey: publicKeySchema,
  deadline: timestampSchema,
  snapshot: z.object({
    title: z.string(),
    periodMonths: z.int().min(1).max(60),
    currency: z.string(),
    options: z.array(careOptionSchema).min(2).max(6),
  }),
  optionsSnapshotHash: z.string(),
  previousRoundId: idSchema.optional(),
  previousMemberKeys: z.array(publicKeySchema).optional(),
}) satisfies z.ZodType<RoundDocument>

export const commitmentSchema = z.object({
  ...memberDocumentShape,
  type: z.literal('commitment'),
  roundHash: z.string(),
  gradesHash: z.string(),
  shares: z.array(z.object({ toMemberKey: publicKeySchema, ciphertext: z.string() })),
}) satisfies z.ZodType<Commitment>

export const gradesDocumentSchema = z.object({
  ...memberDocumentShape,
  type: z.literal('grades'),
  salt: z.string(),
  grades: z.array(z.object({ optionId: idSchema, value: gradeSchema })),
}) satisfies z.ZodType<GradesDocument>

export const partialSumSchema = z.object({
  ...memberDocumentShape,
  type: z.literal('partial_sum'),
  commitmentSetHash: z.string(),
  hasGrades: z.boolean(),
  moneySum: z.string(),
  daysSum: z.string(),
  roomSum: z.string(),
}) satisfies z.ZodType<PartialSum>

const resultSchema = z.object({
  totals: z.object({ money: countSchema, days: countSchema, rooms: countSchema }),
  feasible: z.record(z.string(), z.boolean()),
  reasons: z.record(z.string(), z.array(z.enum(['money', 'days', 'room']))),
  medians: z.record(z.string(), gradeSchema),
  winnerId: idSchema.optional(),
  tiedOptionIds: z.array(idSchema).optional(),
})

export const recordEntryBodySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('agreement'),
    members: z.array(z.object({ publicKey: publicKeySchema, displayName: z.string() })),
    result: resultSchema,
    chosenOptionId: idSchema,
    note: z.string().optional(),
    reviewDate: z.iso.date().optional(),
  }),
  z.object({ kind: z.literal('signature') }),
  z.object({ kind: z.literal('room_acceptance') }),
  z.object({ kind: z.literal('correction'), correctsSeq: countSchema, text: z.string() }),
]) satisfies z.ZodType<RecordEntryBody>

export const recordEntrySchema = z.object({
  ...signedDocumentShape,
  type: z.literal('record_entry'),
  roundId: idSchema,
  seq: countSchema,
  prevHash: z.string(),
  body: recordEntryBodySchema,
  signerKey: publicKeySchema,
  createdAt: timestampSchema,
}) satisfies z.ZodType<RecordEntry>
