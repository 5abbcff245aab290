import { gradeSchema, roundDocumentSchema, type Snapshot } from '@kinpact/api'
import { MAX_DAYS_PER_MONTH } from '@kinpact/decision'
import { isSupportedCurrency, MAX_AMOUNT_MINOR_UNITS } from '@kinpact/money'
import { parseJoinCode, parseText, type TextKind } from '@kinpact/protocol'
import { z } from 'zod'
import type { Answers } from '../contract/answers'
import type { DraftFields } from '../contract/draft'
import { ClientError } from '../contract/errors'
import { parseInput } from '../parse-input'

const snapshotSchema = roundDocumentSchema.shape.snapshot.extend({
  currency: z.string().refine(isSupportedCurrency),
})

const capacitySchema = z.object({
  money: z.int().min(0).max(MAX_AMOUNT_MINOR_UNITS),
  days: z.int().min(0).max(MAX_DAYS_PER_MONTH),
  room: z.boolean(),
})

/** Returns undefined for blank input. */
export function validateOptionalText(
  input: string | undefined,
  kind: TextKind,
): string | undefined {
  const parsed = parseText(input ?? '', kind)
  if (parsed.ok) return parsed.text
  if (parsed.error === 'empty_text') return undefined
  throw new ClientError('invalid_input', `${kind} is too long.`)
}

export function validateText(input: string, kind: TextKind): string {
  const text = validateOptionalText(input, kind)
  if (!text) throw new ClientError('invalid_input', `${kind} is empty.`)
  return text
}

export function validateJoinCode(input: string): string {
  const joinCode = parseJoinCode(input)
  if (!joinCode) throw new ClientError('code_not_found', 'joinCode holds no valid code.')
  return joinCode
}

/** Returns the wire format. The server checks the range, against its own clock. */
export function validateDeadline(input: string): string {
  return parseInput(z.date(), new Date(input), 'deadline').toISOString()
}

export function validateSnapshot(draft: DraftFields): Snapshot {
  const { periodMonths, currency } = draft
  const title = validateText(draft.title, 'title')
  const options = draft.options.map((option, position) => ({
    ...option,
    name: validateText(option.name, 'optionName'),
    position,
  }))
  return parseInput(snapshotSchema, { title, periodMonths, currency, options }, 'draft')
}

export function validateAnswers(answers: Answers, { options }: Snapshot): Answers {
  const gradesShape = Object.fromEntries(options.map(({ id }) => [id, gradeSchema]))
  const schema = z.object({ capacity: capacitySchema, gradeByOptionId: z.object(gradesShape) })
  return parseInput(schema, answers, 'answers')
}
