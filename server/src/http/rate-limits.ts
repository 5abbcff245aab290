import type { Request } from 'express'
import ipaddr from 'ipaddr.js'
import type {
  IRateLimiterOptions,
  RateLimiterAbstract,
  RateLimiterRes,
} from 'rate-limiter-flexible'
import type { LimitsConfig } from '../config.js'
import { ApiError } from '../domain/api-error.js'

const HOUR_SECONDS = 60 * 60

export type RateLimiterFactory = (options: IRateLimiterOptions) => RateLimiterAbstract

export interface RateLimits {
  countOpenedRound(request: Request): Promise<void>
  /** Runs `lookUp` if the address is within its limit, and counts it if it ends in `not_found`. */
  limitFailedLookups<Result>(request: Request, lookUp: () => Promise<Result>): Promise<Result>
}

export function createRateLimits(
  createLimiter: RateLimiterFactory,
  limits: LimitsConfig,
): RateLimits {
  const openedRounds = createLimiter({
    keyPrefix: 'rounds',
    points: limits.roundsPerHour,
    duration: HOUR_SECONDS,
  })
  const failedLookups = createLimiter({
    keyPrefix: 'lookups',
    points: limits.failedLookupsPerHour,
    duration: HOUR_SECONDS,
  })

  return {
    countOpenedRound: (request) => consumePoint(openedRounds, getAddressKey(request), 'new rounds'),

    // The point is taken first and refunded afterwards, so that parallel guesses cannot pass the limit.
    async limitFailedLookups(request, lookUp) {
      const addressKey = getAddressKey(request)
      await consumePoint(failedLookups, addressKey, 'failed look-ups')
      let isFailedLookup = false
      try {
        return await lookUp()
      } catch (error) {
        isFailedLookup = error instanceof ApiError && error.code === 'not_found'
        throw error
      } finally {
        if (!isFailedLookup) await failedLookups.reward(addressKey).catch(rethrowStoreError)
      }
    },
  }
}

async function consumePoint(
  limiter: RateLimiterAbstract,
  addressKey: string,
  subject: string,
): Promise<void> {
  await limiter.consume(addressKey).catch((rejection: RateLimiterRes | Error) => {
    if (rejection instanceof Error) rethrowStoreError(rejection)
    throw new ApiError(
      'rate_limited',
      `An address is limited to ${limiter.points} ${subject} an hour.`,
      {
        retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
      },
    )
  })
}

function rethrowStoreError(cause: unknown): never {
  throw new ApiError('unavailable', 'The rate limit store is unavailable. Retry later.', { cause })
}

/** An IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber holds all of it. */
function getAddressKey({ ip }: Request): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown'
  const address = ipaddr.process(ip)
  if (address instanceof ipaddr.IPv4) return address.toString()
  return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()
}
