import { useDevicePreferences, type DevicePreferences } from '@/shared/services'

const TIME_FIELDS = { hour: 'numeric', minute: '2-digit' } as const
const DATE_FIELDS = { year: 'numeric', month: 'long', day: 'numeric' } as const
const DEADLINE_FIELDS = { weekday: 'long', month: 'long', day: 'numeric', ...TIME_FIELDS } as const

const DATE_FORMATS = {
  /** Friday, January 15 at 6:00 PM */
  deadline: DEADLINE_FIELDS,
  /** Friday, January 15 at 6:00 PM EST, for a message that may be read in another time zone. */
  zonedDeadline: { ...DEADLINE_FIELDS, timeZoneName: 'short' },
  /** Jan 16, 2027, 9:12 AM */
  timestamp: { ...DATE_FIELDS, month: 'short', ...TIME_FIELDS },
  /** January 16, 2027 */
  date: DATE_FIELDS,
  /** For a value such as `2027-07-15`, which is the same day in every time zone. */
  calendarDate: { ...DATE_FIELDS, timeZone: 'UTC' },
} as const

/** Creating a formatter costs far more than using one. */
const formatterCache = new Map<string, Intl.DateTimeFormat>()

type DateFormat = keyof typeof DATE_FORMATS
export type DateFormatter = (date: string | number | Date, format: DateFormat) => string

export function createDateFormatter({
  locale,
  timeZone,
}: Pick<DevicePreferences, 'locale' | 'timeZone'>): DateFormatter {
  return (date, format) =>
    getFormatter(locale, { timeZone, ...DATE_FORMATS[format] }).format(new Date(date))
}

export function useFormatDate(): DateFormatter {
  return createDateFormatter(useDevicePreferences())
}

function getFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options])
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options)
  formatterCache.set(cacheKey, formatter)
  return formatter
}
