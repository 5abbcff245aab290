import { describe, expect, it } from 'vitest'
import { parseWholeNumber } from './typed-characters'

describe('parseWholeNumber', () => {
  it.each(['12', ' 012 ', '\u200f١٢', '１２'])('parses %j', (text) => {
    expect(parseWholeNumber(text)).toBe(12)
  })

  it('parses the digits of every decimal numbering system', () => {
    const texts = Intl.supportedValuesOf('numberingSystem')
      .filter((numberingSystem) => numberingSystem !== 'hanidec')
      .map((numberingSystem) =>
        (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false }),
      )

    expect(new Set(texts.map(parseWholeNumber))).toEqual(new Set([1234567890]))
  })

  it.each(['', '-1', '1.5', '1 2', '1e2', '2²', '12 months', '9'.repeat(20)])(
    'returns null for %j',
    (text) => {
      expect(parseWholeNumber(text)).toBeNull()
    },
  )
})
