import {
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants'
import { useSyncExternalStore } from 'react'
import { i18n } from '@/shared/i18n'
import { useClient } from '@/shared/services'

/**
 * Returns the time until `deadline` by the server's clock, such as "2 days 4 hours".
 * The caller renders again only when that text changes.
 */
export function useTimeRemaining(deadline: string): string {
  const client = useClient()
  return useSyncExternalStore(subscribeToSeconds, () =>
    formatTimeRemaining(Date.parse(deadline) - client.getServerTime()),
  )
}

export function formatTimeRemaining(remainingMs: number): string {
  const totalMinutes = Math.floor(remainingMs / millisecondsInMinute)
  if (totalMinutes < 1) return i18n.t('round:duration.underMinute')

  const days = Math.floor(totalMinutes / minutesInDay)
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour)
  const minutes = totalMinutes % minutesInHour

  const parts: string[] = []
  if (days > 0) parts.push(i18n.t('round:duration.days', { count: days }))
  if (hours > 0) parts.push(i18n.t('round:duration.hours', { count: hours }))
  if (minutes > 0 && days === 0) parts.push(i18n.t('round:duration.minutes', { count: minutes }))
  return parts.join(' ')
}

function subscribeToSeconds(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, millisecondsInSecond)
  return () => clearInterval(intervalId)
}
