import type { Capacity, Grade } from '@kinpact/decision'

export interface Answers {
  capacity: Capacity
  /** One grade for each option. Empty for answers that were recovered after a reinstall. */
  gradeByOptionId: Record<string, Grade>
}

/** The Declare & Grade form before it is committed. */
export interface AnswerDraft {
  moneyText: string
  days: number
  room: boolean
  gradeByOptionId: Partial<Record<string, Grade>>
}
