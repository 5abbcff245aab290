import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { createSeededRandomBytes } from '../test/round-fixture'
import { decryptLocalSecret, deriveStorageKey, encryptLocalSecret } from './local-secrets'

const [storageKey, otherStorageKey] = vectors.members.map(deriveStorageKey)
const generateRandomBytes = createSeededRandomBytes(1)
const encryptText = (text) => encryptLocalSecret(text, storageKey, generateRandomBytes)

describe('local secrets', () => {
  it.each(['', '{"money":30000}', '₹ १२५० 🌻'])('round-trips "%s"', (text) => {
    expect(decryptLocalSecret(encryptText(text), storageKey)).toBe(text)
  })

  it('decrypts a secret that was stored in version 1 of the format', () => {
    expect(
      decryptLocalSecret(
        'ZksHMjSs2ULUCEWbTIgRsyV1+lEnPR3yfoiGLWZO9VfOsUZo89Mklhd/o3m4ecvYcD3TBUMi1g==',
        storageKey,
      ),
    ).toBe('{"money":30000}')
  })

  it('uses a new nonce for each encryption', () => {
    expect(encryptText('300')).not.toBe(encryptText('300'))
  })

  it('returns null under the key of another device', () => {
    expect(decryptLocalSecret(encryptText('300'), otherStorageKey)).toBeNull()
  })

  it('returns null for a truncated ciphertext', () => {
    expect(decryptLocalSecret(encryptText('300').slice(0, -4), storageKey)).toBeNull()
  })
})
