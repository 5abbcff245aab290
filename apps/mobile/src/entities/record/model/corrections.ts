import type { RoundDetails, RoundRecord } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'
import { getEntryTitle } from './entry-text'

export interface Correction {
  seq: number
  authorKey: string
  authorName: string
  createdAt: string
  correctsSeq: number
  text: string
}

export function listCorrections(round: RoundDetails, afterSeq = 0): Correction[] {
  return round.record.entries.slice(afterSeq).flatMap(({ entry, signerName }) => {
    const { seq, signerKey, createdAt, body } = entry
    if (body.kind !== 'correction') return []
    return {
      seq,
      authorKey: signerKey,
      authorName: signerName,
      createdAt,
      correctsSeq: body.correctsSeq,
      text: body.text,
    }
  })
}

export function describeCorrectionTarget(
  { record, snapshot }: RoundDetails,
  correctsSeq: number,
): string {
  const target = record.entries[correctsSeq - 1]
  return i18n.t('record:corrections.target', {
    seq: correctsSeq,
    entry: target ? getEntryTitle(target, snapshot) : '',
  })
}

export function isCorrected({ entries }: RoundRecord, seq: number): boolean {
  return entries.some(
    ({ entry: { body } }) => body.kind === 'correction' && body.correctsSeq === seq,
  )
}
