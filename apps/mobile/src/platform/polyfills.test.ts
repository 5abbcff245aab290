jest.mock('expo-crypto', () => ({
  getRandomValues: jest.fn((bytes) => require('node:crypto').randomFillSync(bytes)),
}))

describe('polyfills, on a runtime that lacks what Hermes lacks', () => {
  beforeAll(() => {
    delete globalThis.crypto
    delete Intl.PluralRules
    delete Intl.Locale
    require('./polyfills')
  })

  it('lets noble blind a private key with random bytes from the system', () => {
    const { ed25519 } = require('@noble/curves/ed25519.js')
    const { getRandomValues } = require('expo-crypto')
    getRandomValues.mockClear()

    ed25519.getPublicKey(new Uint8Array(32))

    expect(getRandomValues).toHaveBeenCalled()
  })

  it.each([
    [0, 'other'],
    [1, 'one'],
    [2, 'other'],
  ])('selects the English plural form of %d', (count, expectedForm) => {
    expect(new Intl.PluralRules('en', { type: 'cardinal' }).select(count)).toBe(expectedForm)
  })
})
