import { calculateSafetyCode } from '@kinpact/protocol'
import type { RecordFlag, RoundRecord } from '../contract/record'
import type { RoundDetails } from '../contract/round'
import type { StoredRound } from '../storage/stored-round'
import { canDelete, canRecommit, canRunAgain } from './available-actions'
import { findAgreement, findRoomProviderKey } from './record-state'
import { findMember, type RoundContext } from './round-state'
import { deriveRoundSummary } from './round-summary'
import { canAcceptRoom, canAddCorrection } from './signing-rule'

export function deriveRoundDetails(round: StoredRound, context: RoundContext): RoundDetails {
  return {
    ...deriveRoundSummary(round, context),
    joinCode: round.view.joinCode,
    safetyCode: calculateSafetyCode(round.roundHash, round.view.members),
    outcome: round.outcome,
    record: deriveRecord(round),
    canRecommit: canRecommit(round, context),
    canAcceptRoom: canAcceptRoom(round, context),
    canAddCorrection: canAddCorrection(round, context),
    canRunAgain: canRunAgain(round, context),
    canDelete: canDelete(round, context),
  }
}

function deriveRecord(round: StoredRound): RoundRecord {
  return {
    entries: round.record.entries.map(({ entry, hash }) => ({
      entry,
      hash,
      signerName: findMember(round, entry.signerKey)?.displayName ?? '',
    })),
    agreement: findAgreement(round),
    roomProviderKey: findRoomProviderKey(round),
    flags: listFlags(round),
    queuedBodies: round.outbox.entries.map(({ body }) => body),
    discardedEntries: round.record.discardedEntries,
  }
}

/** Returns at most one flag per entry, ordered by `seq`. */
function listFlags({ record: { corruptSeqs, flags } }: StoredRound): RecordFlag[] {
  const localFlags = corruptSeqs.map((seq): RecordFlag => ({ seq, cause: 'broken_chain' }))
  const serverFlags = flags.filter(({ seq }) => !corruptSeqs.includes(seq))
  return [...localFlags, ...serverFlags].sort((left, right) => left.seq - right.seq)
}
