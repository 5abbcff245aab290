import { GRADES, type Capacity, type Grade } from '@kinpact/decision'
import type { Answers, RoundSummary } from '@kinpact/sync'

export interface SampleAnswers {
  capacity: Capacity
  /** In option order. Any further option is graded Fair. */
  grades: readonly Grade[]
}

export interface SampleRelative extends SampleAnswers {
  displayName: string
}

/** Totals of 3,000.00, 14 days and 1 room. In `SAMPLE_DECISION`, "Move in with family" wins. */
export const SAMPLE_FAMILY = [
  {
    displayName: 'Ana',
    capacity: { money: 900_00, days: 5, room: true },
    grades: ['Good', 'Excellent', 'Poor'],
  },
  {
    displayName: 'Ben',
    capacity: { money: 1200_00, days: 2, room: false },
    grades: ['Good', 'VeryGood', 'Good'],
  },
  {
    displayName: 'Carla',
    capacity: { money: 700_00, days: 4, room: false },
    grades: ['Poor', 'VeryGood', 'Reject'],
  },
  {
    displayName: 'Dev',
    capacity: { money: 200_00, days: 3, room: false },
    grades: ['VeryGood', 'Fair', 'Fair'],
  },
] as const satisfies SampleRelative[]

/** Totals of 2,400.00, 8 days and no room. No option of `SAMPLE_DECISION` is feasible. */
export const LOW_CAPACITY_FAMILY: readonly SampleRelative[] = SAMPLE_FAMILY.map((relative) => ({
  ...relative,
  capacity: { money: 600_00, days: 2, room: false },
}))

/** Continues `SAMPLE_FAMILY` to any size, with unique names. */
export function getSampleRelative(index: number): SampleRelative {
  return (
    SAMPLE_FAMILY[index] ?? {
      displayName: `Cousin ${index - SAMPLE_FAMILY.length + 1}`,
      capacity: { money: 50_00 * (index % 5), days: index % 3, room: false },
      grades: GRADES.slice(index % GRADES.length),
    }
  )
}

export function createAnswers({ snapshot }: RoundSummary, sample: SampleAnswers): Answers {
  const entries = snapshot.options.map(({ id }, index) => [id, sample.grades[index] ?? 'Fair'])
  return { capacity: sample.capacity, gradeByOptionId: Object.fromEntries(entries) }
}
