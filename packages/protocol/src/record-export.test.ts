import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { verifyRecordExport } from './record-export'

const { round, recordEntries: entries } = vectors.documents
const file = { version: 1, round, entries }

describe('verifyRecordExport', () => {
  it('returns the final hash of a sealed record', () => {
    expect(verifyRecordExport(file)).toEqual({
      ok: true,
      isSealed: true,
      finalHash: vectors.finalRecordHash,
    })
  })

  it('reports a record that lacks a signature as not sealed', () => {
    expect(verifyRecordExport({ ...file, entries: entries.slice(0, 3) })).toMatchObject({
      ok: true,
      isSealed: false,
    })
  })

  it('rejects an unknown version', () => {
    expect(verifyRecordExport({ ...file, version: 2 })).toEqual({
      ok: false,
      error: 'unsupported_version',
    })
  })

  it('rejects a changed round', () => {
    const changedRound = { ...round, snapshot: { ...round.snapshot, periodMonths: 24 } }

    expect(verifyRecordExport({ ...file, round: changedRound })).toEqual({
      ok: false,
      error: 'invalid_round',
    })
  })

  it('names the entry that was changed', () => {
    const changedEntries = entries.with(2, { ...entries[2], createdAt: round.deadline })

    expect(verifyRecordExport({ ...file, entries: changedEntries })).toEqual({
      ok: false,
      error: 'invalid_signature',
      seq: 3,
    })
  })

  it('names the entry that was removed', () => {
    expect(verifyRecordExport({ ...file, entries: entries.toSpliced(1, 1) })).toEqual({
      ok: false,
      error: 'broken_chain',
      seq: 2,
    })
  })
})
