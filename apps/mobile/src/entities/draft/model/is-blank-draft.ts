import type { Draft } from '@kinpact/sync'

/** Home hides a blank draft and "New decision" reuses it, so abandoned ones never accumulate. */
export function isBlankDraft({ title, options, previousRoundId }: Draft): boolean {
  return title.trim() === '' && options.length === 0 && previousRoundId === undefined
}
