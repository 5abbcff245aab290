import type { RoundRecord } from '@kinpact/sync'
import { z } from 'zod'
import { AGREEMENT_SEQ, findTypedText } from '@/entities/record'
import { i18n } from '@/shared/i18n'
import { createTextSchema } from '@/shared/lib/field-schemas'

export interface CorrectionValues {
  correctsSeq: number
  text: string
}

export type CorrectionParams = {
  /** Preselects this entry. */
  seq?: string
  /** Restores the text at this index of `record.discardedEntries`. */
  discardedIndex?: string
}

export function createCorrectionSchema(): z.ZodType<CorrectionValues, CorrectionValues> {
  return z.object({
    correctsSeq: z.number(),
    text: createTextSchema('note', i18n.t('record:correction.textRequired')),
  })
}

export function getDefaultValues(record: RoundRecord, params: CorrectionParams): CorrectionValues {
  const discardedBody = record.discardedEntries[Number(params.discardedIndex)]?.body
  const seq = discardedBody?.kind === 'correction' ? discardedBody.correctsSeq : Number(params.seq)
  return {
    correctsSeq: record.entries[seq - 1] ? seq : AGREEMENT_SEQ,
    text: (discardedBody && findTypedText(discardedBody)) ?? '',
  }
}
