import { isWithinInterval } from 'date-fns/isWithinInterval'
import { startOfMinute } from 'date-fns/startOfMinute'
import { z } from 'zod'
import { i18n } from '@/shared/i18n'
import { createTextSchema } from '@/shared/lib/field-schemas'
import { DEADLINE_CHOICES, getDeadlineRange, type Deadline } from './deadline'

export interface OpeningValues {
  displayName: string
  deadline: Deadline
}

export function createOpeningSchema(
  getServerTime: () => number,
): z.ZodType<OpeningValues, OpeningValues> {
  function isInRange({ date }: Deadline): boolean {
    const { start, end } = getDeadlineRange(getServerTime())
    // A picker has no seconds, so its earliest value precedes `start`.
    return isWithinInterval(date, { start: startOfMinute(start), end })
  }

  return z.object({
    displayName: createTextSchema('displayName', i18n.t('common:displayName.required')),
    deadline: z
      .object({ choice: z.enum(DEADLINE_CHOICES), date: z.date() })
      .refine(isInRange, i18n.t('errors:deadline_out_of_range')),
  })
}
