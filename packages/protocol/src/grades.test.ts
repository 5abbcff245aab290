import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { areGradesValid, groupGradesByOptionId, hashGrades, listOptionGrades } from './grades'

const { options } = vectors.documents.round.snapshot
const [firstOptionId, secondOptionId] = options.map((option) => option.id)
const [document] = vectors.documents.grades
const [firstGrade, secondGrade] = document.grades
const [{ gradesHash }] = vectors.documents.commitments

describe('listOptionGrades', () => {
  it('orders the grades as the options', () => {
    expect(
      listOptionGrades(options, { [secondOptionId]: 'Poor', [firstOptionId]: 'Good' }),
    ).toEqual([
      { optionId: firstOptionId, value: 'Good' },
      { optionId: secondOptionId, value: 'Poor' },
    ])
  })

  it('throws for an option without a grade', () => {
    expect(() => listOptionGrades(options, { [firstOptionId]: 'Good' })).toThrow(secondOptionId)
  })
})

describe('areGradesValid', () => {
  it('accepts the committed grades', () => {
    expect(areGradesValid(document, { gradesHash, options })).toBe(true)
  })

  it.each([
    ['grade', { grades: [{ ...firstGrade, value: 'Reject' }, secondGrade] }],
    ['salt', { salt: '0'.repeat(64) }],
    ['author', { memberKey: vectors.members[1].publicKey }],
  ])('rejects a %s that differs from the committed one', (_, overrides) => {
    expect(areGradesValid({ ...document, ...overrides }, { gradesHash, options })).toBe(false)
  })

  it.each([
    ['omit an option', [firstGrade]],
    ['repeat an option', [firstGrade, firstGrade]],
    ['are out of order', [secondGrade, firstGrade]],
  ])('rejects committed grades that %s', (_, grades) => {
    const malformedDocument = { ...document, grades }

    expect(
      areGradesValid(malformedDocument, { gradesHash: hashGrades(malformedDocument), options }),
    ).toBe(false)
  })
})

describe('groupGradesByOptionId', () => {
  it("sorts each option's grades best first", () => {
    const gradesOfEachMember = vectors.documents.grades.map(({ grades }) => grades)

    expect(groupGradesByOptionId(options, gradesOfEachMember)).toEqual({
      [firstOptionId]: ['Excellent', 'Good', 'Fair'],
      [secondOptionId]: ['Excellent', 'VeryGood', 'Good'],
    })
  })
})
