import { ApiError, type ApiErrorCode } from '@kinpact/api'
import type { MembershipActions } from '../contract/client'
import { ClientError, type ClientErrorCode } from '../contract/errors'
import type { SyncRunner } from '../engine/sync-runner'
import { createKeyedMutex } from '../keyed-mutex'
import type { Services } from '../services/services'
import { createJoinActions } from './join-round'
import { openRound } from './open-round'

const CLIENT_CODE_BY_API_CODE: Partial<Record<ApiErrorCode, ClientErrorCode>> = {
  network_failure: 'offline',
  rate_limited: 'rate_limited',
  not_found: 'code_not_found',
  closed: 'round_closed',
  duplicate_display_name: 'duplicate_display_name',
  member_limit_reached: 'member_limit_reached',
  invalid_request: 'invalid_input',
}

export function createMembershipActions(services: Services, runner: SyncRunner): MembershipActions {
  const { store, roundCache } = services
  const { findInvitation, joinRound, joinSuccessor } = createJoinActions(services)
  const runExclusive = createKeyedMutex()

  /** Fetches what the first view does not hold: a closed round's documents, the old round's end. */
  function handleRoundAdded(roundId: string): string {
    const round = store.findRound(roundId)
    const previousRoundId = round?.document.previousRoundId
    if (round?.view.state !== 'open') void runner.syncRound(roundId)
    if (previousRoundId) void runner.syncRound(previousRoundId)
    roundCache.evictStaleRounds()
    return roundId
  }

  return {
    openRound: (input) =>
      runExclusive(input.draftId, () => openRound(services, input)).then(
        handleRoundAdded,
        throwClientError,
      ),
    async findInvitation(joinCode) {
      const invitation = await findInvitation(joinCode).catch(throwClientError)
      if (invitation.isMember) handleRoundAdded(invitation.roundId)
      return invitation
    },
    joinRound: (input) => joinRound(input).then(handleRoundAdded, throwClientError),
    joinSuccessor: (roundId) => joinSuccessor(roundId).then(handleRoundAdded, throwClientError),
  }
}

function throwClientError(cause: unknown): never {
  if (!(cause instanceof ApiError)) throw cause
  const code = CLIENT_CODE_BY_API_CODE[cause.code] ?? 'server_unavailable'
  throw new ClientError(code, cause.message, { cause })
}
