import { isDeepStrictEqual } from 'node:util'
import type { RoundView } from '@kinpact/api'
import type { SignedDocument } from '@kinpact/protocol'
import type { ConsentReason } from '@kinpact/sync'
import type { Exchange, NetworkObserver } from './network'

/** Watches the network, and judges each reveal without using the client's own rule. */
export interface TrafficLog extends NetworkObserver {
  sentDocuments: SignedDocument[]
  acceptedDocuments: SignedDocument[]
  revealViolations: string[]
}

export function createTrafficLog(
  getConsentedReasons: (memberKey: string, roundId: string) => ConsentReason[],
): TrafficLog {
  const sentDocuments: SignedDocument[] = []
  const acceptedDocuments: SignedDocument[] = []
  const revealViolations: string[] = []
  const latestViews = new Map<string, RoundView>()

  function checkReveal(memberKey: string, roundId: string): void {
    const view = latestViews.get(memberKey + roundId)
    const consentedReasons: string[] = getConsentedReasons(memberKey, roundId)
    const blockers = view ? listRevealBlockers(view) : ['no_view']
    revealViolations.push(...blockers.filter((blocker) => !consentedReasons.includes(blocker)))
  }

  return {
    sentDocuments,
    acceptedDocuments,
    revealViolations,
    onRequestSent(exchange) {
      const document = parseDocument(exchange)
      if (document) sentDocuments.push(document)
      if (document?.type === 'grades' || document?.type === 'partial_sum') {
        checkReveal(document.memberKey, document.roundId)
      }
    },
    onRequestAccepted(exchange) {
      const document = parseDocument(exchange)
      if (document) acceptedDocuments.push(document)
    },
    onResponseDelivered({ memberKey }, responseBody) {
      const body: RoundView | object = JSON.parse(responseBody)
      if (!('members' in body)) return
      const key = memberKey + body.round.id
      const isStale = body.serverTime < (latestViews.get(key)?.serverTime ?? '')
      if (!isStale) latestViews.set(key, body)
    },
  }
}

function parseDocument({ method, path, requestBody }: Exchange): SignedDocument | undefined {
  if (method !== 'POST' || path.endsWith('/members')) return undefined
  const body = JSON.parse(requestBody)
  return path === '/rounds' ? body.round : body
}

/** Consent removes a blocker that is a `ConsentReason`. Nothing removes the others. */
function listRevealBlockers({ round, members, state, stalledReason }: RoundView): string[] {
  const committedMembers = members.filter(({ committedAt }) => committedAt)
  const committedKeys = committedMembers.map(({ publicKey }) => publicKey).sort()

  const blockers: string[] = stalledReason ? [stalledReason] : []
  if (state === 'open') blockers.push('open')
  if (committedKeys.length === 2) blockers.push('two_members')
  if (!isDeepStrictEqual(round.previousMemberKeys ?? committedKeys, committedKeys)) {
    blockers.push('members_changed')
  }
  return blockers
}
