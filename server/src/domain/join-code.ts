import { randomInt } from 'node:crypto'

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
const JOIN_CODE_LENGTH = 8

export function generateJoinCode(): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    CROCKFORD_ALPHABET.charAt(randomInt(CROCKFORD_ALPHABET.length)),
  ).join('')
}
