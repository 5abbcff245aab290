import type { GradesDocument, OptionGrade } from '@kinpact/api'
import { compareGrades, type CareOption, type Grade } from '@kinpact/decision'
import { hashCanonicalJson } from './canonical-json'
import type { KeyPair } from './keys'
import { signDocument } from './signatures'

type GradesFields = Pick<GradesDocument, 'roundId' | 'memberKey' | 'salt' | 'grades'>
type Options = readonly Pick<CareOption, 'id'>[]

/** Returns the grades in option order. Throws if an option has no grade. */
export function listOptionGrades(
  options: Options,
  gradeByOptionId: Readonly<Record<string, Grade>>,
): OptionGrade[] {
  return options.map(({ id }) => {
    const value = gradeByOptionId[id]
    if (!value) throw new Error(`gradeByOptionId has no entry for option ${id}`)
    return { optionId: id, value }
  })
}

export function hashGrades({ roundId, memberKey, salt, grades }: GradesFields): string {
  return hashCanonicalJson({ roundId, memberKey, salt, grades })
}

/** One curve operation. */
export function createGradesDocument(
  { roundId, salt, grades }: Omit<GradesFields, 'memberKey'>,
  keyPair: KeyPair,
): GradesDocument {
  return signDocument(
    { type: 'grades', roundId, memberKey: keyPair.publicKey, salt, grades },
    keyPair,
  )
}

/**
 * True if `document` matches the committed `gradesHash` and grades each option once, in order.
 * The caller verifies the signature separately: invalid grades are the member's doing and are
 * left out of the result, whereas an invalid signature is the server's and blocks the result.
 */
export function areGradesValid(
  document: GradesFields,
  { gradesHash, options }: { gradesHash: string; options: Options },
): boolean {
  return (
    document.grades.length === options.length &&
    document.grades.every((grade, index) => grade.optionId === options[index]?.id) &&
    hashGrades(document) === gradesHash
  )
}

/** Sorts each option's grades best first, so that their order identifies no member. */
export function groupGradesByOptionId(
  options: Options,
  gradesOfEachMember: readonly (readonly OptionGrade[])[],
): Record<string, Grade[]> {
  const allGrades = gradesOfEachMember.flat()
  return Object.fromEntries(
    options.map(({ id }) => {
      const optionGrades = allGrades.filter((grade) => grade.optionId === id)
      return [id, optionGrades.map((grade) => grade.value).sort(compareGrades)]
    }),
  )
}
