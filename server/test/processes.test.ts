import { describe, expect, it } from 'vitest'
import { expectCreated, sendRequest } from './support/api-client.js'
import { openSocket } from './support/live-client.js'
import { commitMembers, createOpenRound, revealAll, sealRecord } from './support/round-fixtures.js'
import { holdRoundLock } from './support/round-lock.js'
import { startServerProcess } from './support/server-process.js'
import { createLivePath, createSigner } from './support/signer.js'
import { createTestDatabase } from './support/test-server.js'

describe('two server processes', () => {
  it('seal a round whose members they share, and both deliver each event once', async () => {
    const { url } = await createTestDatabase()
    const [firstServer, secondServer] = await Promise.all([
      startServerProcess(url),
      startServerProcess(url),
    ])
    const round = await createOpenRound(firstServer, 1)
    const livePath = createLivePath(round.organizer, round.document.id, firstServer.getTime())
    const sockets = [
      await openSocket(firstServer, livePath),
      await openSocket(secondServer, livePath),
    ]
    const relative = createSigner('Relative 1')
    round.serversByMember.set(relative, secondServer)

    await round.postMember(relative)
    await commitMembers(round)
    await round.reachDeadline()
    await expect
      .poll(() => sockets[0]!.events)
      .toContainEqual({ type: 'state_changed', state: 'revealing' })
    await revealAll(round)
    await sealRecord(round)

    const expectedEvents = [
      { type: 'member_joined', displayName: 'Relative 1' },
      { type: 'committed', displayName: 'Relative 0' },
      { type: 'committed', displayName: 'Relative 1' },
      { type: 'state_changed', state: 'revealing' },
      { type: 'partial_published', displayName: 'Relative 0' },
      { type: 'partial_published', displayName: 'Relative 1' },
      { type: 'state_changed', state: 'decided' },
      { type: 'record_appended', seq: 1 },
      { type: 'record_appended', seq: 2 },
      { type: 'record_appended', seq: 3 },
      { type: 'state_changed', state: 'sealed' },
    ]
    for (const { events } of sockets) {
      await expect.poll(() => sortEvents(events)).toEqual(sortEvents(expectedEvents))
    }
  })
})

describe('a server process', () => {
  it('finishes a running write, closes its sockets and exits on SIGTERM', async () => {
    const { url } = await createTestDatabase()
    const server = await startServerProcess(url, { SHUTDOWN_TIMEOUT_MS: '60000' })
    const round = await createOpenRound(server, 1)
    const { closeCode } = await round.openSocket(round.organizer)
    const lock = await holdRoundLock(round, url)
    const response = round.postCommitment(round.organizer)
    await lock.waitForWaiter()

    const exit = server.killProcess('SIGTERM')
    await server.waitForLog('server draining')
    await lock.release()

    expectCreated(await response)
    expect(await closeCode).toBe(1012)
    expect(await exit).toMatchObject({ exitCode: 0 })
  })

  it('serves metrics on a separate port', async () => {
    const { url } = await createTestDatabase()
    const server = await startServerProcess(url, { METRICS_PORT: '0' })
    const round = await createOpenRound(server, 1)
    await round.openSocket(round.organizer)

    const { body } = await sendRequest<string>(
      { port: server.metricsPort },
      { method: 'GET', path: '/metrics' },
    )

    expect(body.split('\n')).toEqual(
      expect.arrayContaining([
        'kinpact_http_request_duration_seconds_count{method="POST",route="/rounds",status="201"} 1',
        'kinpact_open_sockets 1',
        expect.stringMatching(/^process_resident_memory_bytes \d+$/),
      ]),
    )
  })
})

/** Events from different instances can overtake each other. */
function sortEvents(events: object[]) {
  return events.map((event) => JSON.stringify(event)).sort()
}
