import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { GRADES, listSuccessiveMedians, rankOptions } from './majority-judgment'

const ballotsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...GRADES), fc.constantFrom(...GRADES)),
  { minLength: 1, maxLength: 30 },
)

describe('rankOptions', () => {
  it('ranks by the median and not by the mean', () => {
    expect(
      rankOptions({ first: ['Excellent', 'Fair', 'Fair'], second: ['Reject', 'Good', 'Good'] }),
    ).toEqual([
      { optionId: 'second', rank: 1, median: 'Good' },
      { optionId: 'first', rank: 2, median: 'Fair' },
    ])
  })

  it('takes the worse of the two middle grades', () => {
    expect(
      rankOptions({
        first: ['Excellent', 'Excellent', 'Reject', 'Reject'],
        second: ['Fair', 'Fair', 'Fair', 'Fair'],
      }),
    ).toEqual([
      { optionId: 'second', rank: 1, median: 'Fair' },
      { optionId: 'first', rank: 2, median: 'Reject' },
    ])
  })

  it('breaks a tie by removing one median grade', () => {
    expect(
      rankOptions({ first: ['Excellent', 'Good', 'Poor'], second: ['Good', 'Good', 'Fair'] }),
    ).toEqual([
      { optionId: 'second', rank: 1, median: 'Good' },
      { optionId: 'first', rank: 2, median: 'Good' },
    ])
  })

  it('repeats the tie-break down to the last grade', () => {
    const ranking = rankOptions({
      first: ['VeryGood', 'Good', 'Fair'],
      second: ['Excellent', 'Good', 'Fair'],
    })

    expect(ranking[0].optionId).toBe('second')
  })

  it('gives options with identical grades one rank', () => {
    expect(
      rankOptions({ first: ['Poor', 'Poor'], second: ['Good', 'Fair'], third: ['Fair', 'Good'] }),
    ).toMatchObject([
      { optionId: 'second', rank: 1 },
      { optionId: 'third', rank: 1 },
      { optionId: 'first', rank: 3 },
    ])
  })

  it('ties two options only if they have the same grades', () => {
    fc.assert(
      fc.property(ballotsArbitrary, (ballots) => {
        const [first, second] = [0, 1].map((index) => ballots.map((ballot) => ballot[index]))
        const isTied = rankOptions({ first, second }).every(({ rank }) => rank === 1)

        expect(isTied).toBe(first.toSorted().join() === second.toSorted().join())
      }),
      { seed: 1, numRuns: 1000 },
    )
  })
})

describe('listSuccessiveMedians', () => {
  it('works outwards from the middle, the worse grade first', () => {
    expect(listSuccessiveMedians(GRADES)).toEqual([
      'Fair',
      'Good',
      'Poor',
      'VeryGood',
      'Reject',
      'Excellent',
    ])
  })
})
