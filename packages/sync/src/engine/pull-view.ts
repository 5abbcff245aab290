import { isSameJson } from '@kinpact/protocol'
import type { RecordFlag } from '../contract/record'
import { hasCommitted } from '../rounds/round-state'
import type { StoredRound } from '../storage/stored-round'
import { toStoredView, type StoredView } from '../storage/stored-view'
import { catchNoAccess } from './api-errors'
import type { RoundSession } from './round-session'
import { VerificationError } from './verification-error'

export async function pullView(session: RoundSession): Promise<void> {
  const serverView = await catchNoAccess(session.api.getRound(session.getRound().id))
  if (!serverView) {
    await session.updateRound(flagEntriesAsMissing)
    throw new VerificationError('round_changed')
  }

  const view = toStoredView(serverView)
  await session.updateRound((round) => {
    if (!isSameJson(serverView.round, round.document) || isReopened(round.view, view)) {
      throw new VerificationError('round_changed')
    }
    if (!areMembersConsistent(round.view, view)) throw new VerificationError('members_changed')
    return { view, ...reconcileCommit({ ...round, view }) }
  })
}

/** After a refusal or a lost response, only the view decides whether a commit counted. */
function reconcileCommit(round: StoredRound): Partial<StoredRound> {
  const { commit, entries } = round.outbox
  if (!commit) return {}
  if (!commit.isRecommit && hasCommitted(round, round.ownKey)) {
    return { outbox: { entries }, recipientCount: commit.sentRecipientCount }
  }
  return round.view.state === 'open' ? {} : { outbox: { entries } }
}

function isReopened(previous: StoredView, next: StoredView): boolean {
  if (previous.state !== 'open' && next.state === 'open') return true
  return previous.nextJoinCode !== undefined && next.nextJoinCode !== previous.nextJoinCode
}

/** Members and their commitments are only ever added, and only while the round is open. */
function areMembersConsistent(previous: StoredView, next: StoredView): boolean {
  const wasOpen = previous.state === 'open'
  const nextMemberByKey = new Map(next.members.map((member) => [member.publicKey, member]))
  if (nextMemberByKey.size !== next.members.length) return false
  if (!wasOpen && next.members.length !== previous.members.length) return false

  return previous.members.every(({ publicKey, displayName, hasCommitted }) => {
    const nextMember = nextMemberByKey.get(publicKey)
    if (nextMember?.displayName !== displayName) return false
    return nextMember.hasCommitted === hasCommitted || (wasOpen && nextMember.hasCommitted)
  })
}

function flagEntriesAsMissing({ record }: StoredRound): Partial<StoredRound> {
  const flags = record.entries.map((_, index): RecordFlag => ({
    seq: index + 1,
    cause: 'missing_on_server',
  }))
  return { record: { ...record, flags } }
}
