import type { MemberView, RoundView } from './documents.js'
import { getRevealWindowEnd, getRoundStatus } from './round-state.js'
import type { Member, Round } from './round.js'

export function buildRoundView(round: Round, now: Date): RoundView {
  return {
    round: round.document,
    joinCode: round.joinCode,
    revealWindowEnd: getRevealWindowEnd(round).toISOString(),
    ...getRoundStatus(round, now),
    nextJoinCode: round.nextJoinCode ?? undefined,
    recordCount: round.recordCount,
    serverTime: now.toISOString(),
    members: round.members.map(buildMemberView),
  }
}

function buildMemberView(member: Member): MemberView {
  const { publicKey, displayName, committedAt, hasGrades, revealedAt } = member
  return { publicKey, displayName, committedAt, hasGrades, revealedAt }
}
