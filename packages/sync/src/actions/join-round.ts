import type { RoundDocument } from '@kinpact/api'
import { ClientError } from '../contract/errors'
import type { Invitation } from '../contract/round'
import { catchNoAccess, isClosedToJoining } from '../engine/api-errors'
import { findMember } from '../rounds/round-state'
import type { Services } from '../services/services'
import { requireRound, updateRound } from '../storage/decision-access'
import { validateJoinCode, validateText } from './input-validation'
import { storeRound, verifyRound } from './store-round'

interface VerifiedInvitation {
  round: RoundDocument
  organizerName: string
}

interface JoinActions {
  findInvitation(joinCode: string): Promise<Invitation>
  joinRound(input: { joinCode: string; displayName: string }): Promise<string>
  joinSuccessor(roundId: string): Promise<string>
}

export function createJoinActions(services: Services): JoinActions {
  const { api, store, keyStore } = services
  /** A member joins the very document that they were shown, and it is verified only once. */
  const invitationByCode = new Map<string, VerifiedInvitation>()

  async function lookUpInvitation(joinCode: string): Promise<VerifiedInvitation> {
    const storedRound = store.findRoundByCode(joinCode)
    if (storedRound) {
      await keyStore.requireKey(storedRound.ownKey)
      const organizer = findMember(storedRound, storedRound.document.organizerKey)
      return { round: storedRound.document, organizerName: organizer?.displayName ?? '' }
    }

    const invitation = await api.findRoundByCode(joinCode)
    await verifyRound(services, invitation.round)
    const decision = store.findDecision(invitation.round.id)
    if (decision && decision.kind !== 'draft') await keyStore.requireKey(decision.ownKey)
    invitationByCode.set(joinCode, invitation)
    return invitation
  }

  /** Stores the round if this key is already one of its members, as after a reinstall. */
  async function restoreRound(document: RoundDocument): Promise<void> {
    if (store.findRound(document.id)) return
    const view = await catchNoAccess(api.getRound(document.id))
    if (view) await storeRound(services, { document, view })
  }

  async function findInvitation(input: string): Promise<Invitation> {
    const joinCode = validateJoinCode(input)
    const { round, organizerName } = await lookUpInvitation(joinCode)
    await restoreRound(round)

    const { id: roundId, snapshot, deadline } = round
    const isMember = store.findRound(roundId) !== undefined
    return { roundId, joinCode, snapshot, deadline, organizerName, isMember }
  }

  async function joinRound(input: { joinCode: string; displayName: string }): Promise<string> {
    const joinCode = validateJoinCode(input.joinCode)
    const displayName = validateText(input.displayName, 'displayName')
    const { round } = invitationByCode.get(joinCode) ?? (await lookUpInvitation(joinCode))

    if (!store.findRound(round.id)) {
      const view = await api.joinRound(round.id, { joinCode, displayName })
      await storeRound(services, { document: round, view })
    }
    return round.id
  }

  async function joinSuccessor(roundId: string): Promise<string> {
    const previousRound = requireRound(store, roundId)
    const joinCode = previousRound.view.nextJoinCode
    const ownMember = findMember(previousRound, previousRound.ownKey)
    if (!joinCode || !ownMember) {
      throw new ClientError('action_unavailable', `Round ${roundId} has no successor.`)
    }

    try {
      const { round } = await lookUpInvitation(joinCode)
      if (round.previousRoundId !== roundId) {
        throw new ClientError(
          'invalid_round',
          `Round ${round.id} does not replace round ${roundId}.`,
        )
      }
      return await joinRound({ joinCode, displayName: ownMember.displayName })
    } catch (error) {
      if (isClosedToJoining(error)) {
        await updateRound(store, roundId, () => ({ successorStatus: 'closed' }))
      }
      throw error
    }
  }

  return { findInvitation, joinRound, joinSuccessor }
}
