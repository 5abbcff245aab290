import type { AgreementBody, RecordEntryBody } from '@kinpact/api'
import type { RoundDetails, RoundRecord } from '@kinpact/sync'
import { buildDecidedRound, buildMember, buildOutcome, MOVE_IN, ROUND_ID } from './fixtures'

type EntrySpec = [signerName: string, body: RecordEntryBody]

export function buildAgreement(overrides: Partial<AgreementBody> = {}): AgreementBody {
  return {
    kind: 'agreement',
    members: buildDecidedRound().members.map(({ publicKey, displayName }) => ({
      publicKey,
      displayName,
    })),
    result: buildOutcome().result,
    chosenOptionId: MOVE_IN.id,
    ...overrides,
  }
}

export const AGREEMENT: EntrySpec = ['Ben', buildAgreement()]
export const SIGNATURE = { kind: 'signature' } as const
export const ROOM_ACCEPTANCE = { kind: 'room_acceptance' } as const
export const CORRECTION = {
  kind: 'correction',
  correctsSeq: 1,
  text: 'The move is in April.',
} as const

/** The hash of entry 10 is `0000000a`, 8 times. */
function buildEntryHash(seq: number) {
  return seq.toString(16).padStart(8, '0').repeat(8)
}

type RoundOverrides = Partial<Omit<RoundDetails, 'record'>> & { record?: Partial<RoundRecord> }

/** A decided round on Ana's phone whose record holds `entrySpecs`, the first an agreement. */
export function buildSigningRound(
  entrySpecs: EntrySpec[] = [AGREEMENT],
  overrides: RoundOverrides = {},
): RoundDetails {
  const round = buildDecidedRound()
  const listAuthors = (kind: RecordEntryBody['kind']) =>
    entrySpecs.filter(([, body]) => body.kind === kind).map(([name]) => name)
  const [roomProviderName] = listAuthors('room_acceptance')
  const signerNames = listAuthors('signature')

  return {
    ...round,
    members: round.members.map((member) => ({
      ...member,
      hasSigned: signerNames.includes(member.displayName),
    })),
    signingStatus: signerNames.includes('Ana') ? 'signed' : 'can_sign',
    canAddCorrection: true,
    canAcceptRoom: !roomProviderName,
    isRecordFlagged: Boolean(overrides.record?.flags?.length),
    ...overrides,
    record: {
      ...round.record,
      entries: entrySpecs.map(buildVerifiedEntry),
      agreement: entrySpecs.map(([, body]) => body).find((body) => body.kind === 'agreement'),
      roomProviderKey: roomProviderName && buildMember(roomProviderName).publicKey,
      ...overrides.record,
    },
  }
}

/** Entries 1 to 4 are the agreement and the signatures of Ben, Ana and Carla. */
export function buildSealedRound(
  laterEntrySpecs: EntrySpec[] = [],
  overrides: RoundOverrides = {},
): RoundDetails {
  return buildSigningRound(
    [AGREEMENT, ['Ben', SIGNATURE], ['Ana', SIGNATURE], ['Carla', SIGNATURE], ...laterEntrySpecs],
    { state: 'sealed', canRunAgain: false, canDelete: true, ...overrides },
  )
}

function buildVerifiedEntry(
  [signerName, body]: EntrySpec,
  index: number,
): RoundRecord['entries'][number] {
  return {
    signerName,
    hash: buildEntryHash(index + 1),
    entry: {
      version: 1,
      type: 'record_entry',
      roundId: ROUND_ID,
      seq: index + 1,
      prevHash: buildEntryHash(index),
      body,
      signerKey: buildMember(signerName).publicKey,
      createdAt: '2027-01-16T09:12:00.000Z',
      signature: '',
    },
  }
}
