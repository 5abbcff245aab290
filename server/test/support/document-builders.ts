// Each builder returns a valid signed document. `overrides` are applied before signing.
import { randomBytes, randomUUID } from 'node:crypto'
import { hashCanonicalJson } from '../../src/domain/crypto.js'
import type {
  AgreementBody,
  CareOption,
  Commitment,
  GradesDocument,
  PartialSum,
  RecordEntry,
  RoundDocument,
  Snapshot,
} from '../../src/domain/documents.js'
import { hashCommitmentSet } from '../../src/domain/reveal-rules.js'
import { compareKeys } from '../../src/domain/round.js'
import type { Signer } from './signer.js'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Only the option at position 0 needs a room. */
export function buildOption(position: number, overrides: Partial<CareOption> = {}): CareOption {
  return {
    id: randomUUID(),
    name: `Arrangement ${position + 1}`,
    upfront: 100_000,
    monthly: 50_000,
    travelMonthly: 5000,
    foodStayMonthly: 3000,
    presenceDays: 4,
    lostEarningsPerDay: 10_000,
    roomNeeded: position === 0,
    position,
    ...overrides,
  }
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  const options = [buildOption(0), buildOption(1)]
  return { title: 'Care for Grandmother', periodMonths: 12, currency: 'EUR', options, ...overrides }
}

export function buildRoundDocument(
  organizer: Signer,
  now: Date,
  overrides: Partial<RoundDocument> = {},
): RoundDocument {
  const snapshot = overrides.snapshot ?? buildSnapshot()
  return organizer.sign({
    version: 1,
    type: 'round',
    id: randomUUID(),
    decisionId: randomUUID(),
    organizerKey: organizer.publicKey,
    deadline: new Date(now.getTime() + 2 * HOUR_MS).toISOString(),
    snapshot,
    optionsSnapshotHash: hashCanonicalJson(snapshot),
    ...overrides,
  })
}

export function buildCommitment(
  author: Signer,
  round: RoundDocument,
  recipientKeys: string[],
  overrides: Partial<Commitment> = {},
): Commitment {
  return author.sign({
    version: 1,
    type: 'commitment',
    roundId: round.id,
    memberKey: author.publicKey,
    roundHash: hashCanonicalJson(round),
    gradesHash: hashCanonicalJson(buildGradesContent(author, round)),
    shares: recipientKeys.map(buildShare),
    ...overrides,
  })
}

export function buildShare(toMemberKey: string) {
  return { toMemberKey, ciphertext: randomBytes(64).toString('base64') }
}

export function buildGrades(
  author: Signer,
  round: RoundDocument,
  overrides: Partial<GradesDocument> = {},
): GradesDocument {
  return author.sign({
    version: 1,
    type: 'grades',
    ...buildGradesContent(author, round),
    ...overrides,
  })
}

export function buildPartialSum(
  author: Signer,
  round: RoundDocument,
  commitments: Commitment[],
  overrides: Partial<PartialSum> = {},
): PartialSum {
  return author.sign({
    version: 1,
    type: 'partial_sum',
    roundId: round.id,
    memberKey: author.publicKey,
    commitmentSetHash: hashCommitmentSet(commitments),
    hasGrades: false,
    moneySum: '2305843009213693950',
    daysSum: '17',
    roomSum: '0',
    ...overrides,
  })
}

/** Chooses the option at position 0. */
export function buildAgreement(round: RoundDocument, committedMembers: Signer[]): AgreementBody {
  const optionIds = round.snapshot.options.map((option) => option.id)
  return {
    kind: 'agreement',
    members: committedMembers
      .map(({ publicKey, displayName }) => ({ publicKey, displayName }))
      .sort((left, right) => compareKeys(left.publicKey, right.publicKey)),
    result: {
      totals: { money: 200_000, days: 9, rooms: 1 },
      feasible: Object.fromEntries(optionIds.map((id) => [id, true])),
      reasons: Object.fromEntries(optionIds.map((id) => [id, []])),
      medians: Object.fromEntries(optionIds.map((id) => [id, 'Good'])),
      tiedOptionIds: optionIds,
    },
    chosenOptionId: optionIds[0]!,
    note: 'We call each other on Sundays.',
    reviewDate: '2027-07-15',
  }
}

export function buildRecordEntry(
  author: Signer,
  round: RoundDocument,
  precedingEntries: RecordEntry[],
  fields: Pick<RecordEntry, 'body'> & Partial<RecordEntry>,
): RecordEntry {
  return author.sign({
    version: 1,
    type: 'record_entry',
    roundId: round.id,
    seq: precedingEntries.length + 1,
    prevHash: hashCanonicalJson(precedingEntries.at(-1) ?? round),
    signerKey: author.publicKey,
    createdAt: round.deadline,
    ...fields,
  })
}

function buildGradesContent(author: Signer, round: RoundDocument) {
  return {
    roundId: round.id,
    memberKey: author.publicKey,
    salt: '5a'.repeat(32),
    grades: round.snapshot.options.map(({ id }) => ({ optionId: id, value: 'Good' as const })),
  }
}
