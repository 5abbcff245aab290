// Rules for a request's own content that openapi.yaml cannot express.
import { ApiError } from './api-error.js'
import { isPrimeOrderKey } from './crypto.js'
import type {
  AgreementBody,
  PartialSum,
  RecordEntry,
  RoundDocument,
  Snapshot,
} from './documents.js'

const FIELD_MODULUS = 2n ** 61n - 1n
const ID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/

/** True for an existing instant in the protocol's format. `Date` alone accepts 30 February. */
export function isValidTimestamp(timestamp: string): boolean {
  return new Date(timestamp).toJSON() === timestamp
}

export function validateRoundId(roundId: string): void {
  assertInput(ID_PATTERN.test(roundId), 'id must be a lowercase UUID v4.')
}

export function validateNewMember(publicKey: string, displayName: string): void {
  assertInput(displayName === displayName.trim(), 'displayName must be trimmed and not blank.')
  assertInput(isPrimeOrderKey(publicKey), 'Kinpact-Key must be a canonical point of prime order.')
}

export function validateRoundDocument(round: RoundDocument): void {
  assertInput(isValidTimestamp(round.deadline), 'deadline must be an existing time.')
  validateSnapshot(round.snapshot)
}

export function validatePartialSum(partialSum: PartialSum): void {
  for (const field of ['moneySum', 'daysSum', 'roomSum'] as const) {
    assertInput(BigInt(partialSum[field]) < FIELD_MODULUS, `${field} must be below 2^61 - 1.`)
  }
}

export function validateRecordEntry({ createdAt, body }: RecordEntry): void {
  assertInput(isValidTimestamp(createdAt), 'createdAt must be an existing time.')
  if (body.kind === 'agreement') validateAgreement(body)
  if (body.kind === 'correction') assertNotBlank(body.text, 'text')
}

function validateSnapshot({ title, options }: Snapshot): void {
  assertNotBlank(title, 'title')
  const optionIds = new Set(options.map((option) => option.id))
  assertInput(optionIds.size === options.length, 'options must have distinct IDs.')
  for (const [index, option] of options.entries()) {
    assertNotBlank(option.name, `options[${index}].name`)
    assertInput(option.position === index, `options[${index}].position must be ${index}.`)
  }
}

function validateAgreement({ result, note, reviewDate }: AgreementBody): void {
  for (const field of ['feasible', 'reasons', 'medians'] as const) {
    const isKeyedById = Object.keys(result[field]).every((key) => ID_PATTERN.test(key))
    assertInput(isKeyedById, `result.${field} must be keyed by option ID.`)
  }
  if (note !== undefined) assertNotBlank(note, 'note')
  if (reviewDate !== undefined) {
    assertInput(
      isValidTimestamp(`${reviewDate}T00:00:00.000Z`),
      'reviewDate must be an existing date.',
    )
  }
}

function assertNotBlank(text: string, field: string): void {
  assertInput(text.trim() !== '', `${field} must not be blank.`)
}

function assertInput(isValid: boolean, message: string): void {
  if (!isValid) throw new ApiError('invalid_request', message)
}
