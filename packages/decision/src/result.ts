import { findInfeasibilityReasons, type InfeasibilityReason } from './feasibility'
import { rankOptions, type Grade, type GradesByOptionId } from './majority-judgment'
import type { CareOption, Totals } from './types'

/** Each map is keyed by option ID. With no feasible option, both optional fields are absent. */
export interface DecisionResult {
  totals: Totals
  feasible: Record<string, boolean>
  reasons: Record<string, InfeasibilityReason[]>
  /** Covers the feasible options, and is empty with no valid grades. */
  medians: Record<string, Grade>
  winnerId?: string
  /** In option order. */
  tiedOptionIds?: string[]
}

interface ResultInputs {
  options: readonly CareOption[]
  periodMonths: number
  totals: Totals
  gradesByOptionId: GradesByOptionId
}

export function calculateResult(inputs: ResultInputs): DecisionResult {
  const { options, periodMonths, totals, gradesByOptionId } = inputs
  const result: DecisionResult = { totals, feasible: {}, reasons: {}, medians: {} }
  const feasibleOptionGrades: GradesByOptionId = {}

  for (const option of options) {
    const reasons = findInfeasibilityReasons(option, totals, periodMonths)
    result.reasons[option.id] = reasons
    result.feasible[option.id] = reasons.length === 0
    if (reasons.length === 0) feasibleOptionGrades[option.id] = gradesByOptionId[option.id] ?? []
  }

  const ranking = rankOptions(feasibleOptionGrades)
  for (const { optionId, median } of ranking) {
    if (median) result.medians[optionId] = median
  }

  const bestOptionIds = ranking.filter(({ rank }) => rank === 1).map(({ optionId }) => optionId)
  if (bestOptionIds.length === 1) result.winnerId = bestOptionIds[0]
  if (bestOptionIds.length > 1) result.tiedOptionIds = bestOptionIds
  return result
}

/** Returns the options that an agreement may name: the winner, the tied options, or none. */
export function listSelectableOptionIds(result: DecisionResult): string[] {
  if (result.winnerId) return [result.winnerId]
  return result.tiedOptionIds ?? []
}
