import { describe, expect, it } from 'vitest'
import { generateId, generateSalt } from './random'

const createFilledBytes = (value) => (byteCount) => new Uint8Array(byteCount).fill(value)

describe('generateId', () => {
  it.each([
    [0x00, '00000000-0000-4000-8000-000000000000'],
    [0xff, 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
  ])('sets only the version and variant bits of bytes %i', (byte, expectedId) => {
    expect(generateId(createFilledBytes(byte))).toBe(expectedId)
  })
})

describe('generateSalt', () => {
  it('encodes 32 bytes in lowercase hex', () => {
    expect(generateSalt(createFilledBytes(0xab))).toBe('ab'.repeat(32))
  })
})
