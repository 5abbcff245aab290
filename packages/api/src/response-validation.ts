import type { z } from 'zod'

const MAX_JSON_DEPTH = 16
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g
const SURROGATE = /[\ud800-\udfff]/

/**
 * A type guard and not a parser: zod's output omits unknown properties, which would hide that
 * one was added to a signed document.
 */
export function isValidBody<Body>(body: unknown, schema: z.ZodType<Body>): body is Body {
  // On Hermes, compiling a validator takes milliseconds, more than it saves on a few responses.
  return schema.safeParse(body, { jitless: true }).success && hasCanonicalForm(body, MAX_JSON_DEPTH)
}

/** `JSON.parse` accepts lone surrogates and 1e999, on which hashing a document would throw. */
function hasCanonicalForm(value: unknown, remainingDepth: number): boolean {
  if (typeof value === 'string') return !SURROGATE.test(value.replace(SURROGATE_PAIRS, ''))
  if (typeof value === 'number') return Number.isFinite(value)
  if (typeof value !== 'object' || value === null) return true
  if (remainingDepth === 0) return false

  const children = Array.isArray(value) ? value : Object.entries(value).flat()
  return children.every((child) => hasCanonicalForm(child, remainingDepth - 1))
}
