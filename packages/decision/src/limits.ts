export const MIN_OPTION_COUNT = 2
export const MAX_OPTION_COUNT = 6
export const MIN_PERIOD_MONTHS = 1
export const MAX_PERIOD_MONTHS = 60
export const MAX_DAYS_PER_MONTH = 31
