import { MAX_PERIOD_MONTHS, MIN_PERIOD_MONTHS } from '@kinpact/decision'

/** A draft stores its period as typed, so it can be missing or out of range. */
export function isValidPeriod(periodMonths: number | null): periodMonths is number {
  return (
    periodMonths !== null && periodMonths >= MIN_PERIOD_MONTHS && periodMonths <= MAX_PERIOD_MONTHS
  )
}
