import { describe, expect, it } from 'vitest'
import { createOption } from '../test/option-fixture'
import { calculateResult, listSelectableOptionIds } from './result'

const options = [
  createOption({ id: 'home', monthly: 500_00 }),
  createOption({ id: 'relative', monthly: 300_00, roomNeeded: true }),
]
const totals = { money: 1000_00, days: 0, rooms: 1 }
const inputs = {
  options,
  periodMonths: 12,
  totals,
  gradesByOptionId: { home: ['Reject', 'Reject'], relative: ['Excellent', 'Good'] },
}
const tiedInputs = {
  ...inputs,
  gradesByOptionId: { relative: ['Good', 'Fair'], home: ['Fair', 'Good'] },
}
const infeasibleInputs = { ...inputs, totals: { money: 0, days: 0, rooms: 0 } }

describe('calculateResult', () => {
  it('names the best feasible option as the winner', () => {
    expect(calculateResult(inputs)).toStrictEqual({
      totals,
      feasible: { home: true, relative: true },
      reasons: { home: [], relative: [] },
      medians: { home: 'Reject', relative: 'Good' },
      winnerId: 'relative',
    })
  })

  it('ranks only feasible options, however poorly they are graded', () => {
    expect(calculateResult({ ...inputs, totals: { ...totals, rooms: 0 } })).toStrictEqual({
      totals: { ...totals, rooms: 0 },
      feasible: { home: true, relative: false },
      reasons: { home: [], relative: ['room'] },
      medians: { home: 'Reject' },
      winnerId: 'home',
    })
  })

  it('lists tied options in option order instead of a winner', () => {
    const result = calculateResult(tiedInputs)

    expect(result.tiedOptionIds).toEqual(['home', 'relative'])
    expect(result).not.toHaveProperty('winnerId')
  })

  it('ties every feasible option when no grades are valid', () => {
    const result = calculateResult({ ...inputs, gradesByOptionId: {} })

    expect(result.tiedOptionIds).toEqual(['home', 'relative'])
    expect(result.medians).toStrictEqual({})
  })

  it('has neither a winner nor a tie when no option is feasible', () => {
    expect(calculateResult(infeasibleInputs)).toStrictEqual({
      totals: infeasibleInputs.totals,
      feasible: { home: false, relative: false },
      reasons: { home: ['money'], relative: ['money', 'room'] },
      medians: {},
    })
  })
})

describe('listSelectableOptionIds', () => {
  it.each([
    ['the winner', inputs, ['relative']],
    ['the tied options', tiedInputs, ['home', 'relative']],
    ['no option when none is feasible', infeasibleInputs, []],
  ])('lists %s', (_, resultInputs, expectedIds) => {
    expect(listSelectableOptionIds(calculateResult(resultInputs))).toEqual(expectedIds)
  })
})
