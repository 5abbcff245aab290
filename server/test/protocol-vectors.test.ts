import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { hashCanonicalJson, isPrimeOrderKey } from '../src/domain/crypto.js'
import type {
  Commitment,
  GradesDocument,
  MemberDocument,
  PartialSum,
  RecordEntry,
  RoundDocument,
} from '../src/domain/documents.js'
import { authenticateRequest } from '../src/domain/request-signature.js'
import { expectCreated } from './support/api-client.js'
import { postRoundDocument } from './support/round-fixtures.js'
import { createSigner } from './support/signer.js'
import { TestRound } from './support/test-round.js'
import { startTestServer } from './support/test-server.js'

interface Vectors {
  canonicalJson: { name: string; value: object; hash: string }[]
  members: { secretKey: string; publicKey: string; displayName: string }[]
  requests: Record<'method' | 'path' | 'timestamp' | 'body' | 'publicKey' | 'signature', string>[]
  invalidPublicKeys: { name: string; publicKey: string }[]
  documents: {
    round: RoundDocument
    commitments: Commitment[]
    grades: GradesDocument[]
    partialSums: PartialSum[]
    recordEntries: RecordEntry[]
  }
}

const vectors: Vectors = JSON.parse(
  readFileSync(new URL('protocol-vectors.json', import.meta.url), 'utf8'),
)

describe('with the vectors that the app also tests, the server', () => {
  it.each(vectors.canonicalJson)('hashes $name', ({ value, hash }) => {
    expect(hashCanonicalJson(value)).toBe(hash)
  })

  it.each(vectors.requests)('authenticates $method $path', async (request) => {
    const signedRequest = { ...request, body: Buffer.from(request.body) }

    expect(await authenticateRequest(signedRequest, new Date(request.timestamp))).toBe(
      request.publicKey,
    )
  })

  it.each(vectors.invalidPublicKeys)('refuses $name as a member key', ({ publicKey }) => {
    expect(isPrimeOrderKey(publicKey)).toBe(false)
  })

  it('seals the round from its documents', async () => {
    const { round: document, commitments, grades, partialSums, recordEntries } = vectors.documents
    const signers = vectors.members.map(({ displayName, secretKey }) =>
      createSigner(displayName, secretKey),
    )
    const getSigner = (publicKey: string) =>
      signers.find((signer) => signer.publicKey === publicKey)!
    const organizer = getSigner(document.organizerKey)
    const server = await startTestServer()
    const { body } = await postRoundDocument(server, organizer, document)
    const round = new TestRound(server, organizer, document, body.joinCode)

    async function postDocuments(subpath: string, documents: MemberDocument[]) {
      for (const document of documents) {
        const authorKey = document.type === 'record_entry' ? document.signerKey : document.memberKey
        expectCreated(await round.sendPost(getSigner(authorKey), subpath, document))
      }
    }

    for (const signer of signers) await round.postMember(signer)
    await postDocuments('/commitments', commitments)
    await round.reachDeadline()
    await postDocuments('/grades', grades)
    await postDocuments('/partials', partialSums)
    await postDocuments('/records', recordEntries)

    expect((await round.getView()).state).toBe('sealed')
  })
})
