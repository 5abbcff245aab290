import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { createRoundDocument, verifyRoundDocument } from './round-document'
import { signDocument } from './signatures'

const { round } = vectors.documents
const [organizer] = vectors.members

function createRound(snapshotOverrides) {
  const { id, decisionId, deadline } = round
  const snapshot = { ...round.snapshot, ...snapshotOverrides }
  return createRoundDocument({ id, decisionId, deadline, snapshot }, organizer)
}

describe('verifyRoundDocument', () => {
  it('accepts a round that its organizer created', () => {
    expect(verifyRoundDocument(createRound({ title: 'Care for Dad' }))).toBe(true)
  })

  it('rejects a changed deadline', () => {
    expect(verifyRoundDocument({ ...round, deadline: '2027-01-16T18:00:00.000Z' })).toBe(false)
  })

  it('rejects a signed round with the wrong snapshot hash', () => {
    const fields = { ...round, optionsSnapshotHash: '0'.repeat(64), signature: undefined }

    expect(verifyRoundDocument(signDocument(fields, organizer))).toBe(false)
  })

  it('rejects an unknown currency', () => {
    expect(verifyRoundDocument(createRound({ currency: 'ZZZ' }))).toBe(false)
  })

  it('rejects two options with one ID', () => {
    const [option] = round.snapshot.options

    expect(
      verifyRoundDocument(createRound({ options: [option, { ...option, position: 1 }] })),
    ).toBe(false)
  })
})
