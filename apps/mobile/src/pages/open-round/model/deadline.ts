import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { roundToNearestHours } from 'date-fns/roundToNearestHours'

const MIN_OFFSET_MS = millisecondsInHour
const MAX_OFFSET_MS = 30 * millisecondsInDay
const PRESET_DAY_COUNTS = { oneDay: 1, threeDays: 3, oneWeek: 7 }

export const DEADLINE_CHOICES = ['oneDay', 'threeDays', 'oneWeek', 'custom'] as const
export type DeadlineChoice = (typeof DEADLINE_CHOICES)[number]

export interface Deadline {
  choice: DeadlineChoice
  date: Date
}

/** Rounds up to a full hour, which is easier to remember. */
export function createPresetDeadline(
  choice: keyof typeof PRESET_DAY_COUNTS,
  serverTime: number,
): Deadline {
  const exactTime = serverTime + PRESET_DAY_COUNTS[choice] * millisecondsInDay
  return { choice, date: roundToNearestHours(exactTime, { roundingMethod: 'ceil' }) }
}

export function getDeadlineRange(serverTime: number): { start: Date; end: Date } {
  return { start: new Date(serverTime + MIN_OFFSET_MS), end: new Date(serverTime + MAX_OFFSET_MS) }
}
