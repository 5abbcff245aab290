import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { isSameDisplayName, normalizeText, parseText } from './text'

const codeUnitsArbitrary = fc.string({
  unit: fc
    .oneof(fc.nat(0xffff), fc.nat(0xa0), fc.constantFrom(0x301, 0xd83c, 0xdf3b))
    .map((codeUnit) => String.fromCharCode(codeUnit)),
})

describe('normalizeText', () => {
  it.each([
    ['trims', '\u00a0 Asha \n', 'Asha'],
    ['composes accents', 'Jose\u0301', 'José'],
    ['replaces line breaks and tabs with spaces', 'Care\r\nfor\tDad', 'Care for Dad'],
    ['removes control characters', 'A\u0000sh\u009fa', 'Asha'],
    ['removes a lone surrogate', 'Asha \ud83c', 'Asha'],
    ['keeps the joiners of emoji and Persian', '👩‍👧 می\u200cخواهم', '👩‍👧 می\u200cخواهم'],
    ['keeps markup as text', '<b>Mom & "Dad"</b>', '<b>Mom & "Dad"</b>'],
  ])('%s', (_, input, expectedText) => {
    expect(normalizeText(input, 'title')).toBe(expectedText)
  })

  it('converts each line break of a note to a line feed', () => {
    expect(normalizeText('a\r\nb\rc\u2028d\n\ne', 'note')).toBe('a\nb\nc\nd\n\ne')
  })

  it('returns only characters that the server accepts', () => {
    fc.assert(
      fc.property(codeUnitsArbitrary, (input) => {
        expect(normalizeText(input, 'title')).toMatch(/^[^\p{Cc}\p{Cs}]*$/u)
      }),
      { seed: 1, numRuns: 1000 },
    )
  })

  it('is idempotent', () => {
    fc.assert(
      fc.property(codeUnitsArbitrary, (input) => {
        const text = normalizeText(input, 'note')

        expect(normalizeText(text, 'note')).toBe(text)
      }),
      { seed: 1, numRuns: 1000 },
    )
  })
})

describe('parseText', () => {
  const limits = [
    ['title', 80],
    ['optionName', 80],
    ['displayName', 40],
    ['note', 1000],
  ]

  it.each(limits)('accepts a %s of %i code points', (kind, limit) => {
    const text = '🌻'.repeat(limit)

    expect(parseText(` ${text} `, kind)).toEqual({ ok: true, text })
  })

  it.each(limits)('rejects a %s of more than %i code points', (kind, limit) => {
    expect(parseText('a'.repeat(limit + 1), kind)).toEqual({ ok: false, error: 'text_too_long' })
  })

  it.each(['', ' \n', '\u0000', '\u200b\u200e', '\u3164'])(
    'rejects the invisible text %j',
    (input) => {
      expect(parseText(input, 'displayName')).toEqual({ ok: false, error: 'empty_text' })
    },
  )
})

describe('isSameDisplayName', () => {
  it.each(['josé', 'JOSÉ', 'José ', 'Jose\u0301'])('matches "%s" with "José"', (name) => {
    expect(isSameDisplayName(name, 'José')).toBe(true)
  })

  it('distinguishes names that differ in an accent', () => {
    expect(isSameDisplayName('Jose', 'José')).toBe(false)
  })
})
