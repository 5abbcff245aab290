import { ClientError, type KeyValueStorage } from '@kinpact/sync'
import { z } from 'zod'

const STORAGE_KEY = 'kinpact:settings'
const FORMAT_VERSION = 1

export const APPEARANCES = ['system', 'light', 'dark'] as const

const settingsSchema = z.object({
  /** Prefills the name field of Open Round and Join. */
  displayName: z.string(),
  areRemindersEnabled: z.boolean(),
  appearance: z.enum(APPEARANCES),
})

export type Settings = z.infer<typeof settingsSchema>

const DEFAULT_SETTINGS: Settings = {
  displayName: '',
  areRemindersEnabled: true,
  appearance: 'system',
}

export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const json = await storage.getItem(STORAGE_KEY).catch((cause: unknown) => {
    throw new ClientError('storage_failed', `Reading ${STORAGE_KEY} failed`, { cause })
  })
  if (json === null) return DEFAULT_SETTINGS
  try {
    return settingsSchema.parse(JSON.parse(json))
  } catch {
    // A corrupt entry must not block the screens that read a setting.
    return DEFAULT_SETTINGS
  }
}

export async function updateSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = { ...(await readSettings(storage)), ...changes }
  try {
    await storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, ...settings }))
    return settings
  } catch (cause) {
    throw new ClientError('storage_failed', `Writing ${STORAGE_KEY} failed`, { cause })
  }
}
