import pg from 'pg'

export async function queryDatabase(databaseUrl: string, sql: string, parameters: unknown[] = []) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    return (await client.query(sql, parameters)).rows
  } finally {
    await client.end()
  }
}

/** Returns the rows of every table, so that a table added later is inspected too. */
export async function readAllRows(databaseUrl: string) {
  const tables = await queryDatabase(
    databaseUrl,
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables',
  )
  const rows: unknown[] = []
  for (const { name } of tables) rows.push(...(await queryDatabase(databaseUrl, `TABLE ${name}`)))
  return rows
}

export async function countDocuments(
  databaseUrl: string,
  type: 'commitment' | 'grades' | 'partial_sum',
) {
  const rows = await queryDatabase(databaseUrl, 'SELECT 1 FROM documents WHERE type = $1', [type])
  return rows.length
}
