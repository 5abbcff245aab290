import { gradeSchema } from '@kinpact/api'
import {
  decryptLocalSecret,
  deriveStorageKey,
  encryptLocalSecret,
  isSameJson,
  type GenerateRandomBytes,
  type KeyPair,
} from '@kinpact/protocol'
import { z } from 'zod'
import type { StoredRound } from './stored-round'
import { createVersionedFormat } from './versioned-format'

const roundSecretsSchema = z.object({
  answerDraft: z
    .object({
      moneyText: z.string(),
      days: z.number(),
      room: z.boolean(),
      gradeByOptionId: z.record(z.string(), gradeSchema.optional()),
    })
    .optional(),
  answers: z
    .object({
      capacity: z.object({ money: z.number(), days: z.number(), room: z.boolean() }),
      gradeByOptionId: z.record(z.string(), gradeSchema),
    })
    .optional(),
  /** Absent for answers that were recovered from the own commitment. */
  salt: z.string().optional(),
  /** By member key. Dropped when `shareSum` is set. */
  shareKeys: z.record(z.string(), z.string()).optional(),
  /** The sum of the shares addressed to this member, as decimal strings. */
  shareSum: z.object({ money: z.string(), days: z.string(), room: z.string() }).optional(),
})

const secretsFormat = createVersionedFormat(roundSecretsSchema, [])

export type RoundSecrets = z.infer<typeof roundSecretsSchema>

export interface SecretsCipher {
  /** Corrupt secrets read as empty, which leaves the phone as after a reinstall. */
  decryptSecrets(round: StoredRound): RoundSecrets
  /** Returns the next value of `round.encryptedSecrets`. */
  mergeSecrets(round: StoredRound, changes: RoundSecrets): string | undefined
}

export function createSecretsCipher(
  keyPair: KeyPair,
  generateRandomBytes: GenerateRandomBytes,
): SecretsCipher {
  const storageKey = deriveStorageKey(keyPair)

  function decryptSecrets({ encryptedSecrets }: StoredRound): RoundSecrets {
    const text = encryptedSecrets && decryptLocalSecret(encryptedSecrets, storageKey)
    return (text && secretsFormat.parse(text)) || {}
  }

  function mergeSecrets(round: StoredRound, changes: RoundSecrets): string | undefined {
    const secrets = decryptSecrets(round)
    const nextSecrets = { ...secrets, ...changes }
    if (isSameJson(nextSecrets, secrets)) return round.encryptedSecrets
    return encryptLocalSecret(secretsFormat.serialize(nextSecrets), storageKey, generateRandomBytes)
  }

  return { decryptSecrets, mergeSecrets }
}
