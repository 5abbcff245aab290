import type { GradesDocument } from '@kinpact/api'
import { listOptionGrades } from '@kinpact/protocol'
import type { RoundSecrets } from '../storage/round-secrets'
import type { StoredRound } from '../storage/stored-round'

type OwnGrades = Pick<GradesDocument, 'roundId' | 'memberKey' | 'salt' | 'grades'>

/** Returns what the own `gradesHash` covers, or undefined after a reinstall. */
export function findOwnGrades(
  { id, ownKey, document }: StoredRound,
  { answers, salt }: RoundSecrets,
): OwnGrades | undefined {
  if (!answers || !salt) return undefined
  const grades = listOptionGrades(document.snapshot.options, answers.gradeByOptionId)
  return { roundId: id, memberKey: ownKey, salt, grades }
}
