import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import {
  createTestClient,
  credentials,
  deviceTime,
  documents,
  roundId,
  roundView,
} from '../test/client-fixture'

const laterTime = '2027-01-14T09:40:00.000Z'

async function respondWithClockSkew() {
  return Response.json(
    { code: 'clock_skew', message: 'Skewed', serverTime: laterTime },
    { status: 401 },
  )
}

describe('request signing', () => {
  it('sends the key, timestamp and signature as headers', async () => {
    const { client, fetch } = createTestClient()

    await client.getRound(roundId)

    expect(Object.fromEntries(fetch.mock.lastCall[0].headers)).toEqual({
      'kinpact-key': credentials.publicKey,
      'kinpact-timestamp': deviceTime,
      'kinpact-signature': credentials.signature,
    })
  })

  it('signs the body exactly as it is sent', async () => {
    const { client, fetch, signRequest } = createTestClient()

    await client.joinRound(roundId, { joinCode: '7KQ4M2XD', displayName: 'मीरा 🌻' })

    expect(signRequest.mock.lastCall[0].body).toBe(await fetch.mock.lastCall[0].text())
  })

  it('signs the path with its query and without the prefix of apiUrl', async () => {
    const { client, fetch, signRequest } = createTestClient({
      apiUrl: 'https://rounds.example.org:443/api/',
    })
    fetch.mockResolvedValue(Response.json({ entries: [] }))

    await client.listRecordEntries(roundId, 3)

    expect(signRequest).toHaveBeenCalledWith({
      method: 'GET',
      path: `/rounds/${roundId}/records?after=3`,
      timestamp: deviceTime,
      body: '',
    })
  })

  it("rejects with the signer's own error", async () => {
    const { client, signRequest } = createTestClient()
    const error = new Error('The keychain is locked')
    signRequest.mockRejectedValue(error)

    await expect(client.getRound(roundId)).rejects.toBe(error)
  })
})

describe('server time', () => {
  it('takes the offset from a response', async () => {
    const { client, fetch } = createTestClient()
    fetch.mockResolvedValue(Response.json({ ...roundView, serverTime: laterTime }))

    await client.getRound(roundId)

    expect(client.serverClock.getOffsetMs()).toBe(600_000)
  })

  it('signs with a restored offset', async () => {
    const { client, signRequest } = createTestClient()
    client.serverClock.setOffsetMs(600_000)

    await client.getRound(roundId)

    expect(signRequest.mock.lastCall[0].timestamp).toBe(laterTime)
  })

  it('signs again with the server time after clock_skew', async () => {
    const { client, fetch, signRequest } = createTestClient()
    fetch.mockImplementationOnce(respondWithClockSkew)

    await client.getRound(roundId)

    expect(signRequest.mock.calls.map(([request]) => request.timestamp)).toEqual([
      deviceTime,
      laterTime,
    ])
  })

  it('retries clock_skew only once', async () => {
    const { client, fetch } = createTestClient()
    fetch.mockImplementation(respondWithClockSkew)

    await expect(client.getRound(roundId)).rejects.toMatchObject({ code: 'clock_skew' })
    expect(fetch).toHaveBeenCalledTimes(2)
  })
})

describe('failures', () => {
  it.each([
    [404, 'not_found'],
    [409, 'closed'],
    [409, 'recipients_changed'],
    [503, 'unavailable'],
  ])('maps a %i response to its code %s', async (status, code) => {
    const { client, fetch } = createTestClient()
    fetch.mockResolvedValueOnce(Response.json({ code, message: 'Refused' }, { status }))

    await expect(client.getRound(roundId)).rejects.toMatchObject({ name: 'ApiError', code })
  })

  it('maps any error of fetch to network_failure', async () => {
    const { client, fetch } = createTestClient()
    const cause = new Error('The Internet connection appears to be offline')
    fetch.mockRejectedValue(cause)

    await expect(client.getRound(roundId)).rejects.toMatchObject({ code: 'network_failure', cause })
  })

  it.each([
    [200, '<html>Sign in to Wi-Fi</html>'],
    [200, ''],
    [200, 'null'],
    [200, '{"status":"ok"}'],
    [200, '{"serverTime":"2027-13-45T09:30:00.000Z"}'],
    [200, '{"code":"closed","message":"Closed"}'],
    [204, null],
    [404, '{"code":404,"message":"Not found"}'],
    [502, '<html>Bad gateway</html>'],
  ])('maps a %i response with the body %j to network_failure', async (status, body) => {
    const { client, fetch } = createTestClient()
    fetch.mockResolvedValue(new Response(body, { status }))

    await expect(client.publishCommitment(documents.commitments[0])).rejects.toMatchObject({
      code: 'network_failure',
    })
  })
})

describe('timeout', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  })

  afterEach(() => {
    vi.useRealTimers()
  })

  it.each([
    ['no response arrives', () => new Promise(() => {})],
    ['the body never ends', async () => new Response(new ReadableStream())],
  ])('aborts the request after 10 s when %s', async (_, respond) => {
    const { client, fetch } = createTestClient()
    fetch.mockImplementation(respond)
    const failure = client.getRound(roundId).catch((error) => error)

    await vi.advanceTimersByTimeAsync(9999)
    const [{ signal }] = fetch.mock.lastCall
    expect(signal.aborted).toBe(false)
    await vi.advanceTimersByTimeAsync(1)

    expect(signal.aborted).toBe(true)
    await expect(failure).resolves.toMatchObject({ code: 'network_failure' })
  })

  it('leaves no timer after a response', async () => {
    await createTestClient().client.getRound(roundId)

    expect(vi.getTimerCount()).toBe(0)
  })
})
