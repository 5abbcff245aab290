import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createTestClient, documents, roundId, roundView } from '../test/client-fixture'

const [entry] = documents.recordEntries

function createClientWithResponse(responseText) {
  return createTestClient({ fetch: async () => new Response(responseText) }).client
}

describe('response validation', () => {
  it.each([
    ['a malformed signature', { signature: 'AAAA' }],
    ['a changed hash', { prevHash: 'changed' }],
    ['an added field', { body: { ...entry.body, addendum: 'Added later' } }],
  ])('passes a document with %s on to the verifier unchanged', async (_, overrides) => {
    const entries = [{ ...entry, ...overrides }]
    const client = createClientWithResponse(JSON.stringify({ entries }))

    await expect(client.listRecordEntries(roundId, 0)).resolves.toStrictEqual(entries)
  })

  it.each([
    ['a missing field', '"members"', '"people"'],
    ['an unknown state', '"open"', '"paused"'],
    ['an impossible date', '2027-01-15', '2027-02-30'],
    ['a fractional amount', '"upfront":100000', '"upfront":0.5'],
    ['a period above the limit', '"periodMonths":12', '"periodMonths":1000000000'],
    ['a lone surrogate', 'Asha', '\\ud83c'],
    ['an infinite number', '"version"', '"extra":1e999,"version"'],
    ['deep nesting', '"version"', `"extra":${'['.repeat(100)}${']'.repeat(100)},"version"`],
  ])('rejects a round view with %s', async (_, originalText, replacementText) => {
    const client = createClientWithResponse(
      JSON.stringify(roundView).replace(originalText, replacementText),
    )

    await expect(client.getRound(roundId)).rejects.toMatchObject({ code: 'network_failure' })
  })

  it('rejects arbitrary JSON in place of a record entry body', async () => {
    await fc.assert(
      fc.asyncProperty(fc.jsonValue(), async (body) => {
        const client = createClientWithResponse(JSON.stringify({ entries: [{ ...entry, body }] }))

        await expect(client.listRecordEntries(roundId, 0)).rejects.toMatchObject({
          code: 'network_failure',
        })
      }),
      { seed: 1, numRuns: 300 },
    )
  })
})
