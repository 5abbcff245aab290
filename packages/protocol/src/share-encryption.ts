import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { encodeCanonicalJson } from './canonical-json'
import { ed25519, x25519 } from './curve'
import { decryptBytes, encryptBytes, type CipherParameters } from './encryption'
import type { KeyPair } from './keys'
import type { GenerateRandomBytes } from './random'
import type { Share } from './shares'

const SHARE_KEY_INFO = 'kinpact/v1/share'
const ELEMENT_BYTE_COUNT = 8

/** One member's results of `deriveShareKey` in one round, by `otherMemberKey`. */
export type ShareKeys = Readonly<Record<string, string>>

/** The associated data of a share. It binds the ciphertext to one round and one direction. */
export interface ShareAddress {
  roundId: string
  fromMemberKey: string
  toMemberKey: string
}

/**
 * Derives the secret key, in hex, for shares in both directions between `keyPair` and
 * `otherMemberKey`, which may be the member's own. Returns null if `otherMemberKey` is not on the
 * curve or is of small order. One curve operation.
 */
export function deriveShareKey(
  { roundId, otherMemberKey }: { roundId: string; otherMemberKey: string },
  keyPair: KeyPair,
): string | null {
  const secretKey = ed25519.utils.toMontgomerySecret(hexToBytes(keyPair.secretKey))
  let sharedSecret: Uint8Array
  try {
    const publicKey = ed25519.utils.toMontgomery(hexToBytes(otherMemberKey))
    sharedSecret = x25519.getSharedSecret(secretKey, publicKey)
  } catch {
    return null
  }
  return bytesToHex(
    hkdf(sha256, sharedSecret, utf8ToBytes(roundId), utf8ToBytes(SHARE_KEY_INFO), 32),
  )
}

export function getShareKey(shareKeys: ShareKeys, otherMemberKey: string): string {
  const shareKey = shareKeys[otherMemberKey]
  if (!shareKey) throw new Error(`shareKeys has no entry for member ${otherMemberKey}`)
  return shareKey
}

export function encryptShare(
  share: Share,
  address: ShareAddress,
  shareKey: string,
  generateRandomBytes: GenerateRandomBytes,
): string {
  const elements = [share.money, share.days, share.room]
  const plaintext = concatBytes(
    ...elements.map((element) => numberToBytesBE(element, ELEMENT_BYTE_COUNT)),
  )
  return encryptBytes(plaintext, createCipherParameters(address, shareKey), generateRandomBytes)
}

/** Returns null if `ciphertext` was not encrypted for `address` under `shareKey`. */
export function decryptShare(
  ciphertext: string,
  address: ShareAddress,
  shareKey: string,
): Share | null {
  const plaintext = decryptBytes(ciphertext, createCipherParameters(address, shareKey))
  if (plaintext?.length !== 3 * ELEMENT_BYTE_COUNT) return null

  const readElement = (index: number): bigint =>
    bytesToNumberBE(
      plaintext.subarray(index * ELEMENT_BYTE_COUNT, (index + 1) * ELEMENT_BYTE_COUNT),
    )
  return { money: readElement(0), days: readElement(1), room: readElement(2) }
}

function createCipherParameters(address: ShareAddress, shareKey: string): CipherParameters {
  return { key: shareKey, associatedData: encodeCanonicalJson(address) }
}
