import type { OptionInput } from '@kinpact/sync'

export interface SampleDecision {
  title: string
  periodMonths: number
  currency: string
  options: readonly OptionInput[]
}

export const SAMPLE_DECISION = {
  title: 'Care for Mom after the fall',
  periodMonths: 12,
  currency: 'USD',
  options: [
    {
      name: 'Home aide, mornings',
      upfront: 400_00,
      monthly: 2100_00,
      travelMonthly: 120_00,
      foodStayMonthly: 60_00,
      presenceDays: 4,
      lostEarningsPerDay: 100_00,
      roomNeeded: false,
    },
    {
      name: 'Move in with family',
      upfront: 3000_00,
      monthly: 600_00,
      travelMonthly: 80_00,
      foodStayMonthly: 220_00,
      presenceDays: 10,
      lostEarningsPerDay: 100_00,
      roomNeeded: true,
    },
    {
      name: 'Assisted living',
      upfront: 2500_00,
      monthly: 4200_00,
      travelMonthly: 100_00,
      foodStayMonthly: 0,
      presenceDays: 2,
      lostEarningsPerDay: 100_00,
      roomNeeded: false,
    },
  ],
} as const satisfies SampleDecision
