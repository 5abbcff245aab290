import { readMigrationFiles } from 'drizzle-orm/migrator'
import { describe, expect, inject, it, onTestFinished } from 'vitest'
import { runWithConnection } from '../src/database/connection.js'
import { MIGRATION_CONFIG, migrateDatabase } from '../src/database/migrations.js'
import { createMember } from '../src/domain/round.js'
import { expectRefusal } from './support/api-client.js'
import { buildCommitment, buildRoundDocument } from './support/document-builders.js'
import { createSigner } from './support/signer.js'
import { createEmptyDatabase } from './support/temporary-database.js'
import { TestRound } from './support/test-round.js'
import { START_TIME, startTestServer } from './support/test-server.js'

const JOIN_CODE = 'M2XD7KQ4'
const organizer = createSigner('Organizer')
const document = buildRoundDocument(organizer, START_TIME)

/** Creates the schema and one open round as version 1.0 left them. */
function seedVersion1(databaseUrl: string) {
  const { sql, hash, folderMillis } = readMigrationFiles(MIGRATION_CONFIG)[0]!
  const members = [createMember(organizer.publicKey, organizer.displayName)]
  return runWithConnection(databaseUrl, async (client) => {
    await client.query(`${sql.join('\n')}
      create schema drizzle;
      create table drizzle.__drizzle_migrations (id serial primary key, hash text, created_at bigint)`)
    await client.query('insert into drizzle.__drizzle_migrations values (default, $1, $2)', [
      hash,
      folderMillis,
    ])
    await client.query("insert into rounds values ($1, $2, $3, $4, 0, null, 'open', $5)", [
      document.id,
      JOIN_CODE,
      document,
      JSON.stringify(members),
      document.deadline,
    ])
  })
}

async function createUpgradedRound() {
  const database = await createEmptyDatabase(inject('databaseUrl'))
  onTestFinished(database.drop)
  await seedVersion1(database.url)
  await migrateDatabase(database.url)
  const server = await startTestServer({ DATABASE_URL: database.url })
  return new TestRound(server, organizer, document, JOIN_CODE)
}

describe('a round that version 1.0 stored', () => {
  it('is served unchanged', async () => {
    const round = await createUpgradedRound()

    expect(await round.getView()).toMatchObject({ round: document, state: 'open' })
  })

  it('accepts a commitment', async () => {
    const round = await createUpgradedRound()

    expect((await round.postCommitment(organizer)).status).toBe(201)
  })

  it('refuses a commitment to another round document', async () => {
    const round = await createUpgradedRound()
    const otherDocument = { ...document, deadline: '2030-01-01T00:00:00.000Z' }
    const commitment = buildCommitment(organizer, otherDocument, [organizer.publicKey])

    expectRefusal(await round.sendPost(organizer, '/commitments', commitment), 409, 'conflict')
  })
})
