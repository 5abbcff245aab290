import type { JoinRoundRequest, RoundView } from '../domain/documents.js'
import { validateNewMember } from '../domain/input-rules.js'
import { assertCanJoin } from '../domain/joining-rules.js'
import { buildRoundView } from '../domain/round-view.js'
import { createMember, createRoundNotFoundError, findMember } from '../domain/round.js'
import { runWithRoundLock, saveRound } from './round-lock.js'
import type { RoundRequest, ServiceContext, WriteResult } from './service-context.js'

export async function joinRound(
  context: ServiceContext,
  { roundId, senderKey }: RoundRequest,
  { joinCode, displayName }: JoinRoundRequest,
): Promise<WriteResult<RoundView>> {
  validateNewMember(senderKey, displayName)

  return runWithRoundLock(context, roundId, async (lock) => {
    if (joinCode !== lock.round.joinCode) throw createRoundNotFoundError()
    if (findMember(lock.round, senderKey)) {
      return { isCreated: false, body: buildRoundView(lock.round, lock.now) }
    }
    assertCanJoin(lock.round, displayName, lock.now)

    const members = [...lock.round.members, createMember(senderKey, displayName)]
    const round = { ...lock.round, members }
    await saveRound(lock, { round, event: { type: 'member_joined', displayName } })
    return { isCreated: true, body: buildRoundView(round, lock.now) }
  })
}
