import type { AgreementBody } from '@kinpact/api'
import { calculateCosts, calculateUpfrontMonthCount, type CareOption } from '@kinpact/decision'
import type { RoundDetails } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'
import type { DateFormatter } from '@/shared/lib/format-date'
import type { AmountFormatter } from '@/shared/lib/use-format-amount'
import { getEntryTitle } from './entry-text'

/** Marks the position of the option name. A title cannot contain a control character. */
const OPTION_PLACEHOLDER = '\u0001'

export type AgreementTerms = Pick<
  AgreementBody,
  'chosenOptionId' | 'result' | 'note' | 'reviewDate'
>

export interface SummaryFormatters {
  formatAmount: AmountFormatter
  formatDate: DateFormatter
}

export interface AgreementSummary {
  /** Split so that `optionName` can be emphasized. */
  choice: { prefix: string; optionName: string; suffix: string }
  /** The money and days that the option takes. */
  requirements: string
  /** Absent if the option needs no room. */
  room?: string
  review?: string
  note?: string
}

/** The text that members sign. Undefined if `terms` names no option of the round. */
export function summarizeAgreement(
  round: RoundDetails,
  terms: AgreementTerms,
  { formatAmount, formatDate }: SummaryFormatters,
): AgreementSummary | undefined {
  const { title, periodMonths, options } = round.snapshot
  const { chosenOptionId, result, note, reviewDate } = terms
  const option = options.find(({ id }) => id === chosenOptionId)
  if (!option) return undefined

  const choiceSentences = [
    i18n.t('record:summary.choice', { option: OPTION_PLACEHOLDER, title }),
    result.tiedOptionIds !== undefined && i18n.t('record:summary.tie'),
  ]
  const [prefix = '', suffix = ''] = joinSentences(choiceSentences).split(OPTION_PLACEHOLDER)
  const monthCount = calculateUpfrontMonthCount(option, result.totals)

  return {
    choice: { prefix, optionName: option.name, suffix },
    requirements: joinSentences([
      describeCosts(option, periodMonths, formatAmount),
      monthCount !== null && i18n.t('record:summary.upfrontMonths', { monthCount }),
      option.presenceDays > 0 && i18n.t('record:summary.presence', { count: option.presenceDays }),
      i18n.t('record:summary.cap'),
    ]),
    room: option.roomNeeded ? describeRoom(round) : undefined,
    review:
      reviewDate &&
      i18n.t('record:summary.review', { date: formatDate(reviewDate, 'calendarDate') }),
    note,
  }
}

/** True if the agreed option needs a room that nobody has taken. */
export function isRoomUnassigned({ snapshot, record }: RoundDetails): boolean {
  const option = snapshot.options.find(({ id }) => id === record.agreement?.chosenOptionId)
  return option?.roomNeeded === true && record.roomProviderKey === undefined
}

function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ')
}

function describeCosts(
  option: CareOption,
  periodMonths: number,
  formatAmount: AmountFormatter,
): string {
  const costs = calculateCosts(option, periodMonths)
  return i18n.t(option.upfront > 0 ? 'record:summary.cost' : 'record:summary.evenCost', {
    count: periodMonths,
    firstMonth: formatAmount(costs.firstMonthCost),
    laterMonth: formatAmount(costs.laterMonthCost),
    total: formatAmount(costs.totalCost),
  })
}

function describeRoom({ snapshot, record }: RoundDetails): string {
  const acceptance = record.entries.find(({ entry }) => entry.body.kind === 'room_acceptance')
  return acceptance ? getEntryTitle(acceptance, snapshot) : i18n.t('record:summary.roomOpen')
}
