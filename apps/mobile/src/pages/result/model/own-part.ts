import type { Capacity } from '@kinpact/decision'
import type { RoundDetails } from '@kinpact/sync'

/** Consecutive months with one payment. Months count from 1. */
interface PaymentRange {
  firstMonth: number
  lastMonth: number
  payment: number
}

export function groupPayments(monthlyPayments: number[]): PaymentRange[] {
  const ranges: PaymentRange[] = []
  for (const [index, payment] of monthlyPayments.entries()) {
    const month = index + 1
    const currentRange = ranges.at(-1)
    if (currentRange?.payment === payment) currentRange.lastMonth = month
    else ranges.push({ firstMonth: month, lastMonth: month, payment })
  }
  return ranges
}

/** Returns undefined if the member offered no room, or if another member provides it. */
export function findOwnRoomStatus(
  { record, members }: RoundDetails,
  capacity: Capacity,
): 'offered' | 'accepted' | undefined {
  const provider = members.find(({ publicKey }) => publicKey === record.roomProviderKey)
  if (provider) return provider.isSelf ? 'accepted' : undefined
  return capacity.room ? 'offered' : undefined
}
