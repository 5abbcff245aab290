import type { PartialSum } from '@kinpact/api'
import type { Totals } from '@kinpact/decision'
import type { KeyPair } from './keys'
import { convertToTotals, SHARE_MODULUS, sumShares, type Share } from './shares'
import { signDocument, verifyDocumentSignature } from './signatures'

export type PartialSumFailure = 'invalid_partial_sum' | 'commitment_set_mismatch'

interface PartialSumInputs extends Pick<PartialSum, 'roundId' | 'commitmentSetHash' | 'hasGrades'> {
  /** The result of `sumReceivedShares`. */
  shareSum: Share
}

/**
 * Call this at most once per round: two partial sums over different commitment sets disclose
 * their difference. One curve operation.
 */
export function createPartialSum(inputs: PartialSumInputs, keyPair: KeyPair): PartialSum {
  const { roundId, commitmentSetHash, hasGrades, shareSum } = inputs
  return signDocument(
    {
      type: 'partial_sum',
      roundId,
      memberKey: keyPair.publicKey,
      commitmentSetHash,
      hasGrades,
      moneySum: shareSum.money.toString(),
      daysSum: shareSum.days.toString(),
      roomSum: shareSum.room.toString(),
    },
    keyPair,
  )
}

/** Returns null for a valid partial sum. One curve operation. */
export function findPartialSumFailure(
  partialSum: PartialSum,
  expected: Pick<PartialSum, 'roundId' | 'commitmentSetHash'>,
): PartialSumFailure | null {
  const isValid =
    partialSum.roundId === expected.roundId &&
    [partialSum.moneySum, partialSum.daysSum, partialSum.roomSum].every(isFieldElement) &&
    verifyDocumentSignature(partialSum)
  if (!isValid) return 'invalid_partial_sum'
  if (partialSum.commitmentSetHash !== expected.commitmentSetHash) return 'commitment_set_mismatch'
  return null
}

/**
 * `partialSums` must hold exactly one verified partial sum of each committed member.
 * Returns null if a total exceeds what that many members can declare.
 */
export function calculateTotals(
  partialSums: readonly Pick<PartialSum, 'moneySum' | 'daysSum' | 'roomSum'>[],
): Totals | null {
  const shareSums = partialSums.map(({ moneySum, daysSum, roomSum }) => ({
    money: BigInt(moneySum),
    days: BigInt(daysSum),
    room: BigInt(roomSum),
  }))
  return convertToTotals(sumShares(shareSums), partialSums.length)
}

function isFieldElement(text: string): boolean {
  return /^(0|[1-9]\d{0,18})$/.test(text) && BigInt(text) < SHARE_MODULUS
}
