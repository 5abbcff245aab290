import { describe, expect, it } from 'vitest'
import { expectCreated, sendRequest } from './support/api-client.js'
import { commitMembers, createOpenRound, revealAll, sealRecord } from './support/round-fixtures.js'
import { holdRoundLock } from './support/round-lock.js'
import { startServerProcess } from './support/server-process.js'
import { createSigner } from './support/signer.js'
import { createTestDatabase } from './support/test-server.js'

describe('two server processes', () => {
  it('deliver each event of a round once to the members of both', async () => {
    const { url } = await createTestDatabase()
    const [firstServer, secondServer] = await Promise.all([
      startServerProcess(url),
      startServerProcess(url),
    ])
    const round = await createOpenRound(firstServer, 2)
    round.serversByMember.set(round.getMember(1), secondServer)
    const sockets = await Promise.all(round.members.map((member) => round.openSocket(member)))

    await commitMembers(round)
    await round.postMember(createSigner('Cousin'))
    await round.reachDeadline()
    await expect
      .poll(() => sockets[0]!.events)
      .toContainEqual({ type: 'state_changed', state: 'revealing' })
    await revealAll(round)
    await sealRecord(round)

    const expectedEvents = [
      { type: 'member_joined', displayName: 'Cousin' },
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

    const exit = server.kill('SIGTERM')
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
