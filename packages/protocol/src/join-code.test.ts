import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createJoinLink, formatJoinCode, parseJoinCode } from './join-code'

const codeArbitrary = fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{8}$/)

describe('parseJoinCode', () => {
  it.each([
    '7KQ4M2XD',
    ' 7kq4-m2xd ',
    '7KQ4 M2XD',
    '7KQ4 – M2XD',
    '7KQ4\u2011M2XD',
    '7KQ4\u00a0M2XD\n',
    '7 K Q 4 M 2 X D',
    '“7KQ4M2XD”.',
    '*7KQ4 M2XD*',
    '７ＫＱ４ーＭ２ＸＤ',
    '٧KQ٤M٢XD',
    '७KQ४M२XD',
    '\u200e7KQ4\u200bM2\u00adXD\ufeff',
  ])('parses the typed code %j', (text) => {
    expect(parseJoinCode(text)).toBe('7KQ4M2XD')
  })

  it.each(['oKQ4M2Xl', 'OKQ4M2XI'])('reads the lookalike letters of %s as digits', (text) => {
    expect(parseJoinCode(text)).toBe('0KQ4M2X1')
  })

  it.each([
    'kinpact://join/7KQ4M2XD',
    'Kinpact://join/7kq4m2xd/',
    '(kinpact://join/7KQ4M2XD?source=chat)',
    'Asha invites you to the decision "ROOM12AB". Answer together tomorrow: kinpact://join/7KQ4M2XD',
    'Our decision "CARE2027" needs everyone.\nJoin code: 7KQ4 M2XD\nDeadline: June 2027',
    'Tap "Join with code" then type 7KQ4 M2XD when prompted',
    '[15/01/2027, 18:00] Asha: join with 7KQ4 M2XD when ready',
    'Choose "Join with code", type 7KQ4 M2XD',
    'the code is 7kq4 m2xd, thanks',
    'I tried 7kq4-m2xd just now',
    'बैठक का कोड 7KQ4M2XD है',
  ])('finds the code in %j', (text) => {
    expect(parseJoinCode(text)).toBe('7KQ4M2XD')
  })

  it.each([
    '',
    '7KQ4M2X',
    '7KQ4M2XD9',
    '7KQ4M2XU',
    'kinpact://join/7KQ4M2X',
    'kinpact://join/7KQ4M2XD9',
    'Please remember our decision tomorrow',
    'I will send the code tomorrow',
    'PLEASE REMEMBER THE CARE PLAN',
    'Answer by June 2027 or call 5551 2345',
    'Dad moves on the 15th 10am at the latest',
    'Care for Dad in 2027-2028',
    'Either 7KQ4M2XD or 8KQ4M2XD',
  ])('finds no code in %j', (text) => {
    expect(parseJoinCode(text)).toBeNull()
  })

  it.each([
    ['its display form', formatJoinCode],
    ['its link', createJoinLink],
    [
      'an invitation without the link',
      (code) => `Remember our decision. Code: ${formatJoinCode(code)}. Answer tomorrow.`,
    ],
  ])('recovers any code from %s', (_, createText) => {
    fc.assert(
      fc.property(codeArbitrary, (code) => {
        expect(parseJoinCode(createText(code))).toBe(code)
      }),
      { seed: 1, numRuns: 2000, examples: [['ABCDEFGH'], ['12345678'], ['ABCD1234']] },
    )
  })
})

describe('formatJoinCode', () => {
  it('splits the code into two groups', () => {
    expect(formatJoinCode('7KQ4M2XD')).toBe('7KQ4 M2XD')
  })
})

describe('createJoinLink', () => {
  it("uses the app's scheme", () => {
    expect(createJoinLink('7KQ4M2XD')).toBe('kinpact://join/7KQ4M2XD')
  })
})
