import express, { type RequestHandler } from 'express'
import { ApiError } from '../domain/api-error.js'

export const MAX_BODY_BYTES = 65_536
const MAX_NESTING_DEPTH = 8

const utf8Decoder = new TextDecoder('utf-8', { fatal: true })

/** Reads the bytes as they were sent, since the request signature covers them. */
export const readRawBody = express.raw({ type: () => true, limit: MAX_BODY_BYTES, inflate: false })

/** Replaces the raw body with its JSON value. It runs once the signature has been verified. */
export const parseJsonBody: RequestHandler = (request, _response, next) => {
  const bytes: Buffer | undefined = request.body
  request.body = bytes?.length ? parseJson(bytes) : undefined
  if (exceedsDepth(request.body, MAX_NESTING_DEPTH)) {
    throw new ApiError('invalid_request', `The body nests deeper than ${MAX_NESTING_DEPTH} levels.`)
  }
  next()
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8Decoder.decode(bytes))
  } catch {
    throw new ApiError('invalid_request', 'The body is not JSON in UTF-8.')
  }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1))
}
