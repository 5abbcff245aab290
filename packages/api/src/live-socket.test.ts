import { once } from 'node:events'
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'
import { WebSocket, WebSocketServer } from 'ws'
import { createTestClient, deviceTime, roundId } from '../test/client-fixture'

describe('openLiveSocket', () => {
  beforeEach(() => {
    vi.useFakeTimers()
  })

  afterEach(() => {
    vi.useRealTimers()
    vi.restoreAllMocks()
  })

  async function openSocket(testClient = createTestClient()) {
    const onChange = vi.fn()
    const closeSocket = testClient.client.openLiveSocket(roundId, onChange)
    await vi.advanceTimersByTimeAsync(0)
    const getSocket = () => testClient.createWebSocket.mock.results.at(-1).value
    return { ...testClient, onChange, closeSocket, getSocket }
  }

  async function measureReconnectionDelay(socket) {
    const startTimeMs = Date.now()
    socket.onclose()
    await vi.advanceTimersToNextTimerAsync()
    return Date.now() - startTimeMs
  }

  it('puts the percent-encoded credentials in the query', async () => {
    const { createWebSocket } = await openSocket()

    expect(createWebSocket).toHaveBeenCalledWith(
      `wss://api.example.org/rounds/${roundId}/live?publicKey=key&timestamp=2027-01-14T09%3A30%3A00.000Z&signature=a%2Bb%2Fc%3D%3D`,
    )
  })

  it('signs the path without the query', async () => {
    const { signRequest } = await openSocket()

    expect(signRequest).toHaveBeenCalledWith({
      method: 'GET',
      path: `/rounds/${roundId}/live`,
      timestamp: deviceTime,
      body: '',
    })
  })

  it('signs each reconnection with the current server time', async () => {
    const { client, getSocket, signRequest } = await openSocket()
    client.serverClock.setOffsetMs(600_000)

    getSocket().onerror()
    await vi.advanceTimersToNextTimerAsync()

    expect(signRequest.mock.lastCall[0].timestamp).toBe('2027-01-14T09:40:00.000Z')
  })

  it.each([
    [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
    [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  ])(
    'doubles the delay up to a limit, with a jitter of %i',
    async (randomValue, expectedDelaysMs) => {
      vi.spyOn(Math, 'random').mockReturnValue(randomValue)
      const { getSocket } = await openSocket()

      for (const expectedDelayMs of expectedDelaysMs) {
        expect(await measureReconnectionDelay(getSocket())).toBe(expectedDelayMs)
      }
    },
  )

  it.each([
    ['resets', 10_000, 1000],
    ['keeps', 100, 2000],
  ])('%s the backoff after a connection of %i ms', async (_, durationMs, expectedDelayMs) => {
    vi.spyOn(Math, 'random').mockReturnValue(1)
    const { getSocket } = await openSocket()
    await measureReconnectionDelay(getSocket())

    getSocket().onopen()
    await vi.advanceTimersByTimeAsync(durationMs)

    expect(await measureReconnectionDelay(getSocket())).toBe(expectedDelayMs)
  })

  it('replaces a socket that does not connect within 10 s', async () => {
    const { getSocket } = await openSocket()
    const firstSocket = getSocket()

    await vi.advanceTimersByTimeAsync(11_000)

    expect(firstSocket.close).toHaveBeenCalled()
    expect(getSocket()).not.toBe(firstSocket)
  })

  it('reports a change when the socket is refused', async () => {
    const { getSocket, onChange } = await openSocket()

    getSocket().onerror()

    expect(onChange).toHaveBeenCalledTimes(1)
  })

  it('reports no change when an open socket drops', async () => {
    const { getSocket, onChange } = await openSocket()
    getSocket().onopen()
    onChange.mockClear()

    getSocket().onclose()

    expect(onChange).not.toHaveBeenCalled()
  })

  it('retries after the signer fails', async () => {
    const testClient = createTestClient()
    testClient.signRequest.mockRejectedValueOnce(new Error('The keychain is locked'))
    const { createWebSocket } = await openSocket(testClient)

    await vi.advanceTimersToNextTimerAsync()

    expect(createWebSocket).toHaveBeenCalledTimes(1)
  })

  it('closes the socket when stopped', async () => {
    const { closeSocket, getSocket } = await openSocket()

    closeSocket()

    expect(getSocket().close).toHaveBeenCalled()
  })

  it('cancels a scheduled reconnection when stopped', async () => {
    const { closeSocket, getSocket } = await openSocket()
    getSocket().onclose()

    closeSocket()

    expect(vi.getTimerCount()).toBe(0)
  })

  it('opens no socket when stopped during signing', async () => {
    const { client, createWebSocket } = createTestClient()

    const closeSocket = client.openLiveSocket(roundId, vi.fn())
    closeSocket()
    await vi.runAllTimersAsync()

    expect(createWebSocket).not.toHaveBeenCalled()
  })
})

describe('openLiveSocket against a server', () => {
  async function connectToServer() {
    const server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
    await once(server, 'listening')
    const apiUrl = `http://127.0.0.1:${server.address().port}`
    const { client } = createTestClient({ apiUrl, createWebSocket: (url) => new WebSocket(url) })
    const onChange = vi.fn()
    const closeSocket = client.openLiveSocket(roundId, onChange)
    onTestFinished(() => {
      closeSocket()
      server.close()
    })

    const [serverSocket] = await once(server, 'connection')
    await expectCallCount(onChange, 1)
    return { onChange, serverSocket }
  }

  async function expectCallCount(mock, callCount) {
    await vi.waitFor(() => expect(mock).toHaveBeenCalledTimes(callCount), { timeout: 30_000 })
  }

  it('reports a change for an event', async () => {
    const { onChange, serverSocket } = await connectToServer()

    serverSocket.send('{"type":"committed","displayName":"Asha"}')

    await expectCallCount(onChange, 2)
  })

  it('reports a change after it reconnects', async () => {
    const { onChange, serverSocket } = await connectToServer()

    serverSocket.terminate()

    await expectCallCount(onChange, 2)
  })
})
