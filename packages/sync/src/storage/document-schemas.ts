import type { PartialSum, RecordEntry, RecordEntryBody, RoundDocument } from '@kinpact/api'
import { GRADES } from '@kinpact/decision'
import { z } from 'zod'

// Signed documents are parsed strictly: dropping an unknown field would change their hash.

export const gradeSchema = z.enum(GRADES)

export const optionSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  upfront: z.number(),
  monthly: z.number(),
  travelMonthly: z.number(),
  foodStayMonthly: z.number(),
  presenceDays: z.number(),
  lostEarningsPerDay: z.number(),
  roomNeeded: z.boolean(),
  position: z.number(),
})

export const roundDocumentSchema: z.ZodType<RoundDocument> = z.strictObject({
  version: z.literal(1),
  type: z.literal('round'),
  id: z.string(),
  decisionId: z.string(),
  organizerKey: z.string(),
  deadline: z.string(),
  snapshot: z.strictObject({
    title: z.string(),
    periodMonths: z.number(),
    currency: z.string(),
    options: z.array(optionSchema),
  }),
  optionsSnapshotHash: z.string(),
  previousRoundId: z.string().optional(),
  previousMemberKeys: z.array(z.string()).optional(),
  signature: z.string(),
})

export const partialSumSchema: z.ZodType<PartialSum> = z.strictObject({
  version: z.literal(1),
  type: z.literal('partial_sum'),
  roundId: z.string(),
  memberKey: z.string(),
  commitmentSetHash: z.string(),
  hasGrades: z.boolean(),
  moneySum: z.string(),
  daysSum: z.string(),
  roomSum: z.string(),
  signature: z.string(),
})

export const resultSchema = z.strictObject({
  totals: z.strictObject({ money: z.number(), days: z.number(), rooms: z.number() }),
  feasible: z.record(z.string(), z.boolean()),
  reasons: z.record(z.string(), z.array(z.enum(['money', 'days', 'room']))),
  medians: z.record(z.string(), gradeSchema),
  winnerId: z.string().optional(),
  tiedOptionIds: z.array(z.string()).optional(),
})

export const recordEntryBodySchema: z.ZodType<RecordEntryBody> = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('agreement'),
    members: z.array(z.strictObject({ publicKey: z.string(), displayName: z.string() })),
    result: resultSchema,
    chosenOptionId: z.string(),
    note: z.string().optional(),
    reviewDate: z.string().optional(),
  }),
  z.strictObject({ kind: z.literal('signature') }),
  z.strictObject({ kind: z.literal('room_acceptance') }),
  z.strictObject({ kind: z.literal('correction'), correctsSeq: z.number(), text: z.string() }),
])

export const recordEntrySchema: z.ZodType<RecordEntry> = z.strictObject({
  version: z.literal(1),
  type: z.literal('record_entry'),
  roundId: z.string(),
  seq: z.number(),
  prevHash: z.string(),
  body: recordEntryBodySchema,
  signerKey: z.string(),
  createdAt: z.string(),
  signature: z.string(),
})
