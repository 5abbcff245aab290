import type { z } from 'zod'
import { ClientError } from './contract/errors'

/** Throws `invalid_input`. The message names the invalid fields and omits their private values. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown, name: string): Value {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const fieldNames = result.error.issues.map(({ path }) => [name, ...path].join('.'))
  throw new ClientError('invalid_input', `Invalid value of ${fieldNames.join(', ')}.`)
}
