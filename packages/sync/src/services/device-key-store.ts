import { generateKeyPair, type KeyPair } from '@kinpact/protocol'
import { Mutex } from 'async-mutex'
import { z } from 'zod'
import { ClientError } from '../contract/errors'
import type { ClientDependencies } from '../contract/platform'
import { createSecretsCipher, type SecretsCipher } from '../storage/round-secrets'
import { createVersionedFormat } from '../storage/versioned-format'
import type { RunBlockingTask } from './blocking-task-queue'

const SECURE_STORAGE_KEY = 'kinpact.device-key'

const keyPairFormat = createVersionedFormat(
  z.object({ secretKey: z.string(), publicKey: z.string() }),
  [],
)

export interface DeviceKey extends SecretsCipher {
  keyPair: KeyPair
}

/** The asynchronous methods reject with `secure_storage_unavailable` while the phone is locked. */
export interface DeviceKeyStore {
  findKey(): Promise<DeviceKey | null>
  findOrCreateKey(): Promise<DeviceKey>
  /** Rejects with `key_lost` unless `publicKey` is this phone's. */
  requireKey(publicKey: string): Promise<DeviceKey>
  /** False until a read of the secure storage has succeeded. */
  isKeyLost(publicKey: string): boolean
}

export function createDeviceKeyStore(
  { secureStorage, generateRandomBytes }: ClientDependencies,
  runBlockingTask: RunBlockingTask,
): DeviceKeyStore {
  const mutex = new Mutex()
  /** Undefined until the first successful read, and null while no key exists. */
  let deviceKey: DeviceKey | null | undefined

  function toDeviceKey(keyPair: KeyPair): DeviceKey {
    return { keyPair, ...createSecretsCipher(keyPair, generateRandomBytes) }
  }

  async function readKey(): Promise<DeviceKey | null> {
    if (deviceKey) return deviceKey
    const text = await secureStorage.getItem(SECURE_STORAGE_KEY)
    deviceKey = text === null ? null : toDeviceKey(parseKeyPair(text))
    return deviceKey
  }

  async function createKey(): Promise<DeviceKey> {
    const keyPair = await runBlockingTask(() => generateKeyPair(generateRandomBytes))
    await secureStorage.setItem(SECURE_STORAGE_KEY, keyPairFormat.serialize(keyPair))
    deviceKey = toDeviceKey(keyPair)
    return deviceKey
  }

  function runSecureOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(operation).catch((cause: unknown) => {
      throw new ClientError('secure_storage_unavailable', 'The device key is not accessible.', {
        cause,
      })
    })
  }

  return {
    findKey: () => runSecureOperation(readKey),
    findOrCreateKey: () => runSecureOperation(async () => (await readKey()) ?? createKey()),
    async requireKey(publicKey) {
      const key = await runSecureOperation(readKey)
      if (key?.keyPair.publicKey === publicKey) return key
      throw new ClientError('key_lost', `The secret key for ${publicKey} is not stored.`)
    },
    isKeyLost: (publicKey) => deviceKey !== undefined && deviceKey?.keyPair.publicKey !== publicKey,
  }
}

/** Throws for an unreadable value, so that it is never replaced by a new key. */
function parseKeyPair(text: string): KeyPair {
  const keyPair = keyPairFormat.parse(text)
  if (!keyPair) throw new Error(`The value of ${SECURE_STORAGE_KEY} cannot be parsed.`)
  return keyPair
}
