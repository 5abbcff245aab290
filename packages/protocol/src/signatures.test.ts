import { base64 } from '@scure/base'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { verifyDocumentSignature } from './signatures'

const { round, commitments, grades, partialSums, recordEntries } = vectors.documents
const documents = [
  round,
  commitments[1],
  grades[0],
  partialSums[0],
  recordEntries[0],
  recordEntries[5],
]

/** Returns one copy of `value` for each leaf, with that leaf changed by `offset`. */
function listMutations(value, offset) {
  if (typeof value === 'boolean') return [!value]
  if (typeof value === 'number') return [value + offset]
  if (typeof value === 'string') {
    const index = offset % value.length
    return [value.slice(0, index) + (value[index] === '1' ? '2' : '1') + value.slice(index + 1)]
  }
  return Object.entries(value).flatMap(([key, child]) =>
    listMutations(child, offset).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  )
}

describe('verifyDocumentSignature', () => {
  it.each(documents)('detects a change to any field of $type document %#', (document) => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1000 }), (offset) => {
        expect(listMutations(document, offset).filter(verifyDocumentSignature)).toEqual([])
      }),
      { seed: 1, numRuns: 5 },
    )
  })

  it('detects the removal of any field of a record entry', () => {
    const [entry] = recordEntries
    const incompleteEntries = Object.keys(entry).map((key) => ({ ...entry, [key]: undefined }))

    expect(incompleteEntries.filter(verifyDocumentSignature)).toEqual([])
  })

  it('detects an added field', () => {
    expect(verifyDocumentSignature({ ...recordEntries[1], note: 'Added later' })).toBe(false)
  })

  it.each(['', 'AAAA', 'not base64'])('rejects the malformed signature "%s"', (signature) => {
    expect(verifyDocumentSignature({ ...round, signature })).toBe(false)
  })

  it('rejects the signature that a small-order key makes valid for every message', () => {
    const signature = base64.encode(Uint8Array.of(1, ...new Uint8Array(63)))
    const organizerKey = '01'.padEnd(64, '0')

    expect(verifyDocumentSignature({ ...round, organizerKey, signature })).toBe(false)
  })
})
