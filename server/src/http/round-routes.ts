import { Router, type Request, type Response } from 'express'
import { ApiError } from '../domain/api-error.js'
import type { CreateRoundRequest } from '../domain/documents.js'
import { joinRound } from '../service/join-round.js'
import { isRoundStored, openRound } from '../service/open-round.js'
import { publishDocument } from '../service/publish-document.js'
import {
  getInvitation,
  getRoundView,
  listCommitments,
  listPartialSums,
  listRecordEntries,
} from '../service/read-round.js'
import type { RoundRequest, ServiceContext, WriteResult } from '../service/service-context.js'
import type { RateLimits } from './rate-limits.js'

/** Requests reach these routes authenticated, and valid under openapi.yaml. */
export function createRoundRoutes(context: ServiceContext, rateLimits: RateLimits): Router {
  const router = Router()

  router.post('/rounds', async (request, response) => {
    const body: CreateRoundRequest = request.body
    if (!(await isRoundStored(context, body.round.id))) await rateLimits.countOpenedRound(request)
    sendWriteResult(response, await openRound(context, response.locals.senderKey, body))
  })

  router.get('/rounds/by-code/:code', async (request, response) => {
    const invitation = await rateLimits.limitFailedLookups(request, () =>
      getInvitation(context, response.locals.senderKey, request.params.code),
    )
    response.json(invitation)
  })

  router.get('/rounds/:id', async (request, response) => {
    response.json(await getRoundView(context, getRoundRequest(request, response)))
  })

  router.post('/rounds/:id/members', async (request, response) => {
    const result = await rateLimits.limitFailedLookups(request, () =>
      joinRound(context, getRoundRequest(request, response), request.body),
    )
    sendWriteResult(response, result)
  })

  for (const collection of ['commitments', 'grades', 'partials', 'records'] as const) {
    router.post(`/rounds/:id/${collection}`, async (request, response) => {
      const roundRequest = getRoundRequest(request, response)
      sendWriteResult(response, await publishDocument(context, roundRequest, request.body))
    })
  }

  router.get('/rounds/:id/commitments', async (request, response) => {
    const commitments = await listCommitments(context, getRoundRequest(request, response))
    response.json({ commitments })
  })

  router.get('/rounds/:id/partials', async (request, response) => {
    const offset = parseCountParameter(request, 'offset')
    response.json(await listPartialSums(context, getRoundRequest(request, response), offset))
  })

  router.get('/rounds/:id/records', async (request, response) => {
    const afterSeq = parseCountParameter(request, 'after')
    const entries = await listRecordEntries(context, getRoundRequest(request, response), afterSeq)
    response.json({ entries })
  })

  return router
}

function getRoundRequest(request: Request<{ id: string }>, response: Response): RoundRequest {
  return { roundId: request.params.id, senderKey: response.locals.senderKey }
}

/** The validator checks the range, but its coercion also lets "Infinity" through. */
function parseCountParameter(request: Request, name: string): number {
  const text = String(request.query[name] ?? 0)
  if (!/^\d+$/.test(text))
    throw new ApiError('invalid_request', `${name} must be a decimal integer.`)
  return Number(text)
}

function sendWriteResult(response: Response, { isCreated, body }: WriteResult<unknown>): void {
  response.status(isCreated ? 201 : 200).json(body)
}
