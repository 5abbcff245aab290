/** In code points. `note` also covers the text of a correction. */
export const MAX_TEXT_LENGTHS = { title: 80, optionName: 80, displayName: 40, note: 1000 } as const

export type TextKind = keyof typeof MAX_TEXT_LENGTHS
export type TextError = 'empty_text' | 'text_too_long'
export type ParsedText = { ok: true; text: string } | { ok: false; error: TextError }

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/
const CONTROLS_AND_LONE_SURROGATES = /^[\p{Cc}\p{Cs}]$/u
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u

/** Returns the normalized text if the server accepts it as a `kind`. */
export function parseText(input: string, kind: TextKind): ParsedText {
  const text = normalizeText(input, kind)
  if (!VISIBLE_CHARACTER.test(text)) return { ok: false, error: 'empty_text' }
  if (countCodePoints(text) > MAX_TEXT_LENGTHS[kind]) return { ok: false, error: 'text_too_long' }
  return { ok: true, text }
}

/**
 * Removes control characters and lone surrogates, applies NFC and trims. A tab becomes a space,
 * and so does a line break outside a `note`.
 */
export function normalizeText(input: string, kind: TextKind): string {
  const lines = input.replaceAll('\t', ' ').split(LINE_BREAK).map(removeForbiddenCharacters)
  return lines
    .join(kind === 'note' ? '\n' : ' ')
    .normalize('NFC')
    .trim()
}

export function countCodePoints(text: string): number {
  return Array.from(text).length
}

/** True if one round cannot hold both names. */
export function isSameDisplayName(left: string, right: string): boolean {
  const foldName = (name: string): string => normalizeText(name, 'displayName').toLowerCase()
  return foldName(left) === foldName(right)
}

function removeForbiddenCharacters(line: string): string {
  return Array.from(line)
    .filter((character) => !CONTROLS_AND_LONE_SURROGATES.test(character))
    .join('')
}
