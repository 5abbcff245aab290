import { normalizeTypedCharacters } from '@kinpact/money'

const JOIN_LINK_PREFIX = 'kinpact://join/'
const CROCKFORD_CODE = /^[0-9A-HJKMNP-TV-Z]{8}$/

const CODE_IN_LINK = /\bjoin\/([0-9a-z]{4}-?[0-9a-z]{4})(?![0-9a-z])/gi
const CODE_AFTER_LABEL =
  /\bcode(?: is)?[^0-9a-z]{1,4}([0-9a-z]{4}[ -]{0,3}[0-9a-z]{4})(?![0-9a-z])/gi
// The lookahead lets matches overlap, so that "with 7KQ4" does not consume half of a code.
const CODE_IN_SENTENCE = /\b(?=([0-9a-z]{4}[ -]?[0-9a-z]{4})\b)/gi

/** Finds the join code in a typed code, a link or a whole pasted invitation. */
export function parseJoinCode(input: string): string | null {
  const text = normalizeTypedCharacters(input)
  return (
    decodeCode(text) ??
    selectOnlyCode(listMatches(text, CODE_IN_LINK)) ??
    selectOnlyCode(listMatches(text, CODE_AFTER_LABEL).filter(isPlausibleAfterLabel)) ??
    selectOnlyCode(listMatches(text, CODE_IN_SENTENCE).filter(isPlausibleInSentence))
  )
}

/** Returns two groups of four characters: "7KQ4 M2XD". */
export function formatJoinCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`
}

export function createJoinLink(code: string): string {
  return JOIN_LINK_PREFIX + code
}

/** Crockford base32 ignores case, and reads O as 0, and I and L as 1. */
function decodeCode(candidate: string): string | null {
  const characters = candidate.replace(/[\s\p{P}]/gu, '').toUpperCase()
  const code = characters.replaceAll('O', '0').replace(/[IL]/g, '1')
  return CROCKFORD_CODE.test(code) ? code : null
}

function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, candidate = '']) => candidate)
}

/** Returns null if `candidates` hold no code, or two different ones. */
function selectOnlyCode(candidates: string[]): string | null {
  const [code = null, ...otherCodes] = candidates.map(decodeCode).filter((value) => value !== null)
  return otherCodes.every((otherCode) => otherCode === code) ? code : null
}

/** Rejects "tomorrow" and "then 7KQ4". The 5% of codes with no digit must be written as issued. */
function isPlausibleAfterLabel(candidate: string): boolean {
  if (CROCKFORD_CODE.test(candidate.replace(/[ -]/g, ''))) return true
  return mixesLettersAndDigits(candidate) && candidate === candidate.toLowerCase()
}

/** Rejects words, numbers, "June 2027" and "with 7KQ4". */
function isPlausibleInSentence(candidate: string): boolean {
  const isUppercase = candidate === candidate.toUpperCase()
  return mixesLettersAndDigits(candidate) && (isUppercase || !candidate.includes(' '))
}

function mixesLettersAndDigits(text: string): boolean {
  return /\d[a-z]|[a-z]\d/i.test(text)
}
