import {
  listSelectableOptionIds,
  listSuccessiveMedians,
  rankOptions,
  type CareOption,
  type Grade,
} from '@kinpact/decision'
import type { RoundOutcome } from '@kinpact/sync'

/** The grades are the first successive medians in which the two best options differ. */
interface GradeComparison {
  kind: 'best_median' | 'tie_break'
  runnerUp: CareOption
  winnerGrade: Grade
  runnerUpGrade: Grade
}

export type WinReason = GradeComparison | { kind: 'only_feasible' | 'chosen_from_tie' }

/** `median` is undefined with no valid grades. */
export type Verdict =
  | { kind: 'winner'; options: [CareOption]; median: Grade | undefined; reason: WinReason }
  | { kind: 'tie'; options: CareOption[]; median: Grade | undefined }

/** Returns the feasible options, best first, and then the others in their own order. */
export function sortOptionsByRank(options: CareOption[], outcome: RoundOutcome): CareOption[] {
  const { result, gradesByOptionId } = outcome
  const feasibleOptions = options.filter(({ id }) => result.feasible[id])
  const ranking = rankOptions(
    Object.fromEntries(feasibleOptions.map(({ id }) => [id, gradesByOptionId[id] ?? []])),
  )
  return [
    ...ranking.flatMap(({ optionId }) => options.filter(({ id }) => id === optionId)),
    ...options.filter(({ id }) => !result.feasible[id]),
  ]
}

/** Returns undefined if no option is feasible. `chosenOptionId` comes from the agreement. */
export function findVerdict(
  options: CareOption[],
  outcome: RoundOutcome,
  chosenOptionId: string | undefined,
): Verdict | undefined {
  const { feasible, medians } = outcome.result
  const [best, runnerUp] = sortOptionsByRank(options, outcome).filter(({ id }) => feasible[id])
  if (!best) return undefined

  const median = medians[best.id]
  const reason = findWinReason(best, runnerUp, outcome)
  if (reason) return { kind: 'winner', options: [best], median, reason }

  const tiedOptionIds = listSelectableOptionIds(outcome.result)
  const tiedOptions = options.filter(({ id }) => tiedOptionIds.includes(id))
  const chosenOption = tiedOptions.find(({ id }) => id === chosenOptionId)
  return chosenOption
    ? { kind: 'winner', options: [chosenOption], median, reason: { kind: 'chosen_from_tie' } }
    : { kind: 'tie', options: tiedOptions, median }
}

/** Returns undefined if the two options are tied. */
function findWinReason(
  best: CareOption,
  runnerUp: CareOption | undefined,
  { gradesByOptionId }: RoundOutcome,
): WinReason | undefined {
  if (!runnerUp) return { kind: 'only_feasible' }

  const bestMedians = listSuccessiveMedians(gradesByOptionId[best.id] ?? [])
  const runnerUpMedians = listSuccessiveMedians(gradesByOptionId[runnerUp.id] ?? [])
  const decidingIndex = bestMedians.findIndex((median, index) => median !== runnerUpMedians[index])
  const winnerGrade = bestMedians[decidingIndex]
  const runnerUpGrade = runnerUpMedians[decidingIndex]

  if (!winnerGrade || !runnerUpGrade) return undefined
  const kind = decidingIndex === 0 ? 'best_median' : 'tie_break'
  return { kind, runnerUp, winnerGrade, runnerUpGrade }
}
