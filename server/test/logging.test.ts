import { DrizzleQueryError } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { createLogger } from '../src/observability/logger.js'
import { sendRequest } from './support/api-client.js'
import { createSealedRound } from './support/round-fixtures.js'
import { connectClient } from './support/round-lock.js'
import { ALL_ROUTES, buildSampleRequest } from './support/route-samples.js'
import { createRequestHeaders, createSigner } from './support/signer.js'
import type { TestRound } from './support/test-round.js'
import { createTestDatabase, startTestServer } from './support/test-server.js'

/** Matches signatures and ciphertexts in base64, percent-encoded or not, and keys and hashes in hex. */
const ENCODED_BYTES_PATTERN = /[\w+/%]{40,}(==|%3D%3D)|[0-9a-f]{64}/

/** Uses `fetch`, since the test client refuses the 500 responses that one test provokes. */
async function requestEveryRoute(round: TestRound) {
  for (const route of ALL_ROUTES) {
    const { method, path, body: json } = buildSampleRequest(round, route)
    const body = json ? Buffer.from(JSON.stringify(json)) : undefined
    const headers = createRequestHeaders(round.organizer, {
      method,
      path,
      body,
      now: round.server.getTime(),
    })
    const url = `http://127.0.0.1:${round.server.port}${path}`
    await (await fetch(url, { method, body, headers })).text()
    await (await fetch(url, { method, body })).text()
  }
}

function expectNoRoundData(logLines: string[], round: TestRound) {
  const log = logLines.join('')
  const { id, snapshot } = round.document
  const texts = [
    id,
    round.joinCode,
    snapshot.title,
    round.buildAgreement().note,
    ...snapshot.options.map(({ name }) => name),
    ...round.members.map(({ displayName }) => displayName),
  ]
  for (const text of texts) expect(log).not.toContain(text)
  expect(log).not.toMatch(ENCODED_BYTES_PATTERN)
}

describe('the log', () => {
  it("has a JSON line with the response's request ID", async () => {
    const server = await startTestServer()

    const { headers } = await sendRequest(server, { method: 'GET', path: '/healthz' })

    await expect
      .poll(() => server.logLines.map((line) => JSON.parse(line)))
      .toMatchObject([
        { requestId: headers['x-request-id'], method: 'GET', route: '/healthz', status: 200 },
      ])
  })

  it('holds no data of a whole round, or of its refused requests', async () => {
    const server = await startTestServer()
    const round = await createSealedRound(server)

    await requestEveryRoute(round)
    await round.postMember(createSigner(round.organizer.displayName))
    await round.openSocket(createSigner())
    await round.openSocket(round.organizer)

    expect(server.logLines.length).toBeGreaterThan(30)
    expectNoRoundData(server.logLines, round)
  })

  it('holds no data of a round whose statements fail', async () => {
    const database = await createTestDatabase()
    const server = await startTestServer({ DATABASE_URL: database.url })
    const round = await createSealedRound(server)
    const client = await connectClient(database.url)
    await client.query('alter table rounds rename to renamed_rounds')

    await requestEveryRoute(round)

    expect(server.logLines.join('')).toContain('"status":500,"code":"internal_error"')
    expectNoRoundData(server.logLines, round)
  })

  it("omits an error's message and properties, and its cause's", () => {
    const logLines: string[] = []
    const logger = createLogger('info', { write: (line) => logLines.push(line) })
    const cause = Object.assign(new Error('Grandmother'), { code: '23505', detail: 'Grandmother' })

    logger.error(
      { error: new DrizzleQueryError('insert', ['a\n    at Grandmother'], cause) },
      'failed',
    )

    expect(logLines[0]).toContain('"code":"23505"')
    expect(logLines[0]).not.toContain('Grandmother')
  })
})
