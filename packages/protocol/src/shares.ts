import { MAX_DAYS_PER_MONTH, type Capacity, type Totals } from '@kinpact/decision'
import { MAX_AMOUNT_MINOR_UNITS } from '@kinpact/money'
import { bytesToNumberBE } from '@noble/curves/utils.js'
import type { GenerateRandomBytes } from './random'

/** 2^61 - 1. As 61 set bits, it is also the mask for a random element. */
export const SHARE_MODULUS = (1n << 61n) - 1n

/** One additive share of a capacity, or a sum of shares: three elements modulo `SHARE_MODULUS`. */
export interface Share {
  money: bigint
  days: bigint
  room: bigint
}

export function generateRandomShare(generateRandomBytes: GenerateRandomBytes): Share {
  return createShare(() => generateRandomElement(generateRandomBytes))
}

/** Returns the share that, added to `randomShares`, gives `capacity`. */
export function calculateBalancingShare(capacity: Capacity, randomShares: readonly Share[]): Share {
  const secret = createShare((component) => BigInt(capacity[component]))
  if (!convertToTotals(secret, 1)) {
    // The values are private, so the message omits them.
    throw new RangeError('capacity.money or capacity.days is out of range')
  }
  const randomSum = sumShares(randomShares)
  return createShare(
    (component) => (secret[component] - randomSum[component] + SHARE_MODULUS) % SHARE_MODULUS,
  )
}

export function sumShares(shares: readonly Share[]): Share {
  return createShare(
    (component) => shares.reduce((sum, share) => sum + share[component], 0n) % SHARE_MODULUS,
  )
}

/** Returns null unless `memberCount` valid capacities can add up to `sum`. */
export function convertToTotals(sum: Share, memberCount: number): Totals | null {
  const isInRange = (value: bigint, memberLimit: number): boolean =>
    value >= 0n && value <= BigInt(memberLimit * memberCount)

  if (!isInRange(sum.money, MAX_AMOUNT_MINOR_UNITS)) return null
  if (!isInRange(sum.days, MAX_DAYS_PER_MONTH)) return null
  if (!isInRange(sum.room, 1)) return null
  return { money: Number(sum.money), days: Number(sum.days), rooms: Number(sum.room) }
}

function createShare(getElement: (component: keyof Share) => bigint): Share {
  return { money: getElement('money'), days: getElement('days'), room: getElement('room') }
}

/** Rejection sampling keeps the distribution uniform, which reducing 64 bits would not. */
function generateRandomElement(generateRandomBytes: GenerateRandomBytes): bigint {
  const candidate = bytesToNumberBE(generateRandomBytes(8)) & SHARE_MODULUS
  return candidate < SHARE_MODULUS ? candidate : generateRandomElement(generateRandomBytes)
}
