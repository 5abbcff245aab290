import { STATUS_CODES, type IncomingMessage } from 'node:http'
import type { Duplex } from 'node:stream'
import { validateRoundId } from '../domain/input-rules.js'
import { authenticateRequest } from '../domain/request-signature.js'
import { createRouteNotFoundError, type ErrorResponse } from '../http/error-map.js'
import { getRoundView } from '../service/read-round.js'
import type { RoundRequest, ServiceContext } from '../service/service-context.js'

const LIVE_URL_PATTERN = /^(?<path>\/rounds\/(?<roundId>[^/?]+)\/live)(?<query>\?.*)?$/

/** Resolves if a member of the round has signed the upgrade request. */
export async function authorizeUpgrade(
  context: ServiceContext,
  { method, url = '' }: IncomingMessage,
): Promise<RoundRequest> {
  const { path, roundId, query } = LIVE_URL_PATTERN.exec(url)?.groups ?? {}
  if (method !== 'GET' || !path || !roundId) throw createRouteNotFoundError()

  const { publicKey, timestamp, signature } = Object.fromEntries(new URLSearchParams(query))
  const signedRequest = { method, path, publicKey, timestamp, signature }
  const senderKey = await authenticateRequest(signedRequest, context.clock.now())
  validateRoundId(roundId)
  // Whoever may read the round may follow it.
  await getRoundView(context, { roundId, senderKey })
  return { roundId, senderKey }
}

/** An upgrade has no `ServerResponse`, so its refusal is written to the socket. */
export function refuseUpgrade(socket: Duplex, { status, headers, body }: ErrorResponse): void {
  const content = JSON.stringify(body)
  const headerLines = Object.entries({
    ...headers,
    Connection: 'close',
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(content),
  }).map(([name, value]) => `${name}: ${value}`)

  const lines = [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...headerLines, '', content]
  socket.end(lines.join('\r\n'), () => socket.destroy())
}
