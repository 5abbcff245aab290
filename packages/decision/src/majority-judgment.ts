/** Ordered from best to worst. */
export const GRADES = ['Excellent', 'VeryGood', 'Good', 'Fair', 'Poor', 'Reject'] as const
export type Grade = (typeof GRADES)[number]

/** Every option has the same number of grades: one from each member whose grades are valid. */
export type GradesByOptionId = Record<string, readonly Grade[]>

export interface RankedOption {
  optionId: string
  /** Starts at 1. Tied options share a rank: 1, 1, 3. */
  rank: number
  /** Undefined for an option with no grades. */
  median: Grade | undefined
}

/** Ranks best first. Tied options keep their order in `gradesByOptionId`. */
export function rankOptions(gradesByOptionId: GradesByOptionId): RankedOption[] {
  const candidates = Object.entries(gradesByOptionId).map(([optionId, grades]) => ({
    optionId,
    medians: listSuccessiveMedians(grades),
  }))

  return candidates
    .map(({ optionId, medians }) => {
      const betterCandidates = candidates.filter(
        (other) => compareMedianSequences(other.medians, medians) < 0,
      )
      return { optionId, rank: betterCandidates.length + 1, median: medians[0] }
    })
    .sort((left, right) => left.rank - right.rank)
}

/** Returns the lower median, then the lower median of the remaining grades, and so on. */
export function listSuccessiveMedians(grades: readonly Grade[]): Grade[] {
  const remainingGrades = [...grades].sort(compareGrades)
  const medians: Grade[] = []
  while (remainingGrades.length > 0) {
    const lowerMedianIndex = Math.floor(remainingGrades.length / 2)
    medians.push(...remainingGrades.splice(lowerMedianIndex, 1))
  }
  return medians
}

/** Negative if `left` is the better grade. */
export function compareGrades(left: Grade, right: Grade): number {
  return GRADES.indexOf(left) - GRADES.indexOf(right)
}

function compareMedianSequences(left: Grade[], right: Grade[]): number {
  for (const [index, leftMedian] of left.entries()) {
    const rightMedian = right[index]
    if (rightMedian && rightMedian !== leftMedian) return compareGrades(leftMedian, rightMedian)
  }
  return 0
}
