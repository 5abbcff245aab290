import type { Snapshot } from '@kinpact/api'
import {
  calculateCostComponents,
  calculateCosts,
  COST_COMPONENTS,
  type CareOption,
  type CostComponent,
} from '@kinpact/decision'
import { i18n } from '@/shared/i18n'
import type { AmountFormatter } from '@/shared/lib/use-format-amount'

export const COST_COLUMNS = ['firstMonthCost', 'laterMonthCost', 'totalCost'] as const

export interface Figure {
  label: string
  value: string
}

/** One cost component, summed over the period. */
export interface CostLine extends Figure {
  component: CostComponent
  /** What the family entered, such as "$600.00 a month". */
  rate: string
  /** The line's share of the highest total among all options, from 0 to 1. */
  barFraction: number
}

/** One option as the screen and the PDF show it. */
export interface OptionFigures {
  option: CareOption
  costs: Record<(typeof COST_COLUMNS)[number], Figure>
  /** Leaves out components that cost nothing. */
  lines: CostLine[]
  /** Presence days and the room. */
  requirements: Figure[]
}

export function listOptionFigures(
  { options, periodMonths }: Snapshot,
  formatAmount: AmountFormatter,
): OptionFigures[] {
  const highestTotal = Math.max(
    ...options.map((option) => calculateCosts(option, periodMonths).totalCost),
  )

  return options.map((option) => {
    const amounts = calculateCostComponents(option, periodMonths)
    return {
      option,
      costs: formatCosts(option, periodMonths, formatAmount),
      lines: COST_COMPONENTS.filter((component) => amounts[component] > 0).map((component) => ({
        component,
        label: i18n.t(`costs:components.${component}`),
        value: formatAmount(amounts[component]),
        rate: formatRate(option, component, formatAmount),
        barFraction: amounts[component] / highestTotal,
      })),
      requirements: listRequirements(option),
    }
  })
}

/** Returns the components that appear in at least one bar. */
export function listChartComponents(optionFigures: OptionFigures[]): CostComponent[] {
  const lines = optionFigures.flatMap((figures) => figures.lines)
  return COST_COMPONENTS.filter((component) => lines.some((line) => line.component === component))
}

export function formatSpokenSummary({ name }: CareOption, figures: Figure[]): string {
  const parts = figures.map(({ label, value }) => i18n.t('costs:labelledFigure', { label, value }))
  return [name, ...parts].join(', ')
}

function formatCosts(
  option: CareOption,
  periodMonths: number,
  formatAmount: AmountFormatter,
): OptionFigures['costs'] {
  const costs = calculateCosts(option, periodMonths)
  const formatColumn = (column: keyof typeof costs): Figure => ({
    label: i18n.t(`costs:columns.${column}`),
    value: formatAmount(costs[column]),
  })
  return {
    firstMonthCost: formatColumn('firstMonthCost'),
    laterMonthCost: formatColumn('laterMonthCost'),
    totalCost: formatColumn('totalCost'),
  }
}

function formatRate(
  option: CareOption,
  component: CostComponent,
  formatAmount: AmountFormatter,
): string {
  switch (component) {
    case 'monthly':
      return i18n.t('costs:rate.monthly', { amount: formatAmount(option.monthly) })
    case 'travel':
      return i18n.t('costs:rate.monthly', { amount: formatAmount(option.travelMonthly) })
    case 'foodStay':
      return i18n.t('costs:rate.monthly', { amount: formatAmount(option.foodStayMonthly) })
    case 'lostEarnings':
      return i18n.t('costs:rate.daily', {
        amount: formatAmount(option.lostEarningsPerDay),
        count: option.presenceDays,
      })
    case 'upfront':
      return i18n.t('costs:rate.once')
  }
}

function listRequirements({ presenceDays, roomNeeded }: CareOption): Figure[] {
  return [
    {
      label: i18n.t('costs:presence'),
      value: i18n.t('costs:presenceDays', { count: presenceDays }),
    },
    {
      label: i18n.t('costs:room'),
      value: roomNeeded ? i18n.t('costs:roomNeeded') : i18n.t('costs:roomNotNeeded'),
    },
  ]
}
