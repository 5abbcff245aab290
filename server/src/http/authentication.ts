import type { RequestHandler } from 'express'
import type { Clock } from '../domain/clock.js'
import { authenticateRequest } from '../domain/request-signature.js'

declare global {
  namespace Express {
    interface Locals {
      /** The public key that signed the request. */
      senderKey: string
    }
  }
}

export function requireSignature(clock: Clock): RequestHandler {
  return async (request, response, next) => {
    const signedRequest = {
      method: request.method,
      path: request.originalUrl,
      body: request.body,
      publicKey: request.get('Kinpact-Key'),
      timestamp: request.get('Kinpact-Timestamp'),
      signature: request.get('Kinpact-Signature'),
    }
    response.locals.senderKey = await authenticateRequest(signedRequest, clock.now())
    next()
  }
}
