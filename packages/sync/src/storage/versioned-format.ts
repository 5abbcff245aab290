import { z } from 'zod'

/** Converts the data of one format version to the next. */
type Migration = (data: unknown) => unknown

interface VersionedFormat<Data> {
  serialize(data: Data): string
  /** Returns null if `text` is malformed or has a newer format version. */
  parse(text: string): Data | null
}

/** `migrations[0]` converts version 1 to version 2. `schema` describes the latest version. */
export function createVersionedFormat<Data>(
  schema: z.ZodType<Data>,
  migrations: readonly Migration[],
): VersionedFormat<Data> {
  const latestVersion = migrations.length + 1
  const envelopeSchema = z.object({ version: z.int().min(1).max(latestVersion), data: z.unknown() })

  return {
    serialize: (data) => JSON.stringify({ version: latestVersion, data }),
    parse(text) {
      try {
        const { version, data } = envelopeSchema.parse(JSON.parse(text))
        const pendingMigrations = migrations.slice(version - 1)
        return schema.parse(pendingMigrations.reduce((older, migrate) => migrate(older), data))
      } catch {
        return null
      }
    },
  }
}
