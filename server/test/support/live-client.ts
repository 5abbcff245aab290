import { onTestFinished } from 'vitest'
import { WebSocket, type ClientOptions } from 'ws'
import type { LiveEvent } from '../../src/domain/documents.js'
import { readResponse, type TestResponse, type TestTarget } from './api-client.js'
import { validateSchema } from './response-validation.js'

/** Requests an upgrade. `response.status` is 101 if the socket opened. */
export async function openSocket({ port }: TestTarget, path: string, options?: ClientOptions) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}${path}`, options)
  onTestFinished(() => socket.terminate())

  const events: LiveEvent[] = []
  socket.on('message', (data) => {
    const event = JSON.parse(String(data))
    validateSchema('#/components/schemas/LiveEvent', event)
    events.push(event)
  })
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve))

  const response = await new Promise<TestResponse>((resolve, reject) => {
    socket.on('error', reject)
    socket.on('open', () => resolve({ status: 101, headers: {}, body: undefined }))
    socket.on('unexpected-response', (_request, incoming) => {
      resolve(readResponse(incoming, { method: 'GET', path }))
    })
  })
  return { socket, response, events, closeCode }
}
