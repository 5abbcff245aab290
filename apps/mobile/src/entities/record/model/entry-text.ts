import type { RecordEntryBody, Snapshot } from '@kinpact/api'
import type { VerifiedRecordEntry } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'

export const AGREEMENT_SEQ = 1

export function getEntryTitle(
  { entry: { body }, signerName }: VerifiedRecordEntry,
  snapshot: Snapshot,
): string {
  if (body.kind !== 'agreement') return i18n.t(`record:entry.${body.kind}`, { name: signerName })

  const option = snapshot.options.find(({ id }) => id === body.chosenOptionId)
  return i18n.t('record:entry.agreement', { option: option?.name ?? '' })
}

/** Returns the text that the author of `body` typed, if any. */
export function findTypedText(body: RecordEntryBody): string | undefined {
  if (body.kind === 'agreement') return body.note
  return body.kind === 'correction' ? body.text : undefined
}
