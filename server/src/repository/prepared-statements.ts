import { and, eq, gte, lte, sql, type Column, type SQL } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import type pg from 'pg'
import { documents, rounds } from '../database/tables.js'
import type { MemberDocument } from '../domain/documents.js'
import type { Round } from '../domain/round.js'

export interface Statement<Result> {
  execute(placeholderValues: Record<string, unknown>): Promise<Result>
}

export interface Statements {
  findRound: Statement<Round[]>
  findRoundByJoinCode: Statement<Round[]>
  findRoundWithDocuments: Statement<(Round & { documents: MemberDocument[] })[]>
  listDueRounds: Statement<{ id: string }[]>
  lockRound: Statement<Round[]>
  listDocuments: Statement<{ content: MemberDocument }[]>
  findDocumentPosition: Statement<{ position: number }[]>
  insertRound: Statement<{ id: string }[]>
  updateRound: Statement<unknown>
  updateRoundWithDocument: Statement<unknown>
}

const ROUND_FIELDS = {
  document: rounds.document,
  documentHash: rounds.documentHash,
  joinCode: rounds.joinCode,
  members: rounds.members,
  recordCount: rounds.recordCount,
  nextJoinCode: rounds.nextJoinCode,
  storedState: rounds.storedState,
}

const MUTABLE_ROUND_VALUES = {
  members: createPlaceholder('members', rounds.members),
  recordCount: createPlaceholder('recordCount', rounds.recordCount),
  nextJoinCode: createPlaceholder('nextJoinCode', rounds.nextJoinCode),
  storedState: createPlaceholder('storedState', rounds.storedState),
  nextTransitionAt: createPlaceholder('nextTransitionAt', rounds.nextTransitionAt),
}

const IS_REQUESTED_ROUND = eq(rounds.id, sql.placeholder('roundId'))
const IS_IN_REQUESTED_ROUND = eq(documents.roundId, sql.placeholder('roundId'))
const HAS_REQUESTED_TYPE = eq(documents.type, sql.placeholder('type'))
const HAS_REQUESTED_SIGNATURE = sql`${documents.content} ->> 'signature' = ${sql.placeholder('signature')}`

const FILTERED_DOCUMENTS = sql<MemberDocument[]>`(
  select coalesce(json_agg(${documents.content} order by ${documents.position}), '[]')
  from ${documents}
  where ${IS_IN_REQUESTED_ROUND}
    and ${documents.type} = any(${sql.placeholder('types')})
    and ${gte(documents.position, sql.placeholder('offset'))}
)`

/** Builds each statement once. PostgreSQL then plans it once per connection. */
export function prepareStatements(client: pg.Pool | pg.PoolClient): Statements {
  const database = drizzle(client)
  const updateRound = database.update(rounds).set(MUTABLE_ROUND_VALUES).where(IS_REQUESTED_ROUND)

  return {
    findRound: database
      .select(ROUND_FIELDS)
      .from(rounds)
      .where(IS_REQUESTED_ROUND)
      .prepare('find_round'),

    findRoundByJoinCode: database
      .select(ROUND_FIELDS)
      .from(rounds)
      .where(eq(rounds.joinCode, sql.placeholder('joinCode')))
      .prepare('find_round_by_join_code'),

    findRoundWithDocuments: database
      .select({ ...ROUND_FIELDS, documents: FILTERED_DOCUMENTS })
      .from(rounds)
      .where(IS_REQUESTED_ROUND)
      .prepare('find_round_with_documents'),

    listDueRounds: database
      .select({ id: rounds.id })
      .from(rounds)
      .where(lte(rounds.nextTransitionAt, sql.placeholder('now')))
      .orderBy(rounds.nextTransitionAt)
      .limit(sql.placeholder('limit'))
      .prepare('list_due_rounds'),

    lockRound: database
      .select(ROUND_FIELDS)
      .from(rounds)
      .where(IS_REQUESTED_ROUND)
      .for('update')
      .prepare('lock_round'),

    listDocuments: database
      .select({ content: documents.content })
      .from(documents)
      .where(and(IS_IN_REQUESTED_ROUND, HAS_REQUESTED_TYPE))
      .orderBy(documents.position)
      .prepare('list_documents'),

    findDocumentPosition: database
      .select({ position: documents.position })
      .from(documents)
      .where(and(IS_IN_REQUESTED_ROUND, HAS_REQUESTED_TYPE, HAS_REQUESTED_SIGNATURE))
      .prepare('find_document_position'),

    insertRound: database
      .insert(rounds)
      .values({
        id: sql.placeholder('roundId'),
        joinCode: sql.placeholder('joinCode'),
        document: sql.placeholder('document'),
        documentHash: sql.placeholder('documentHash'),
        ...MUTABLE_ROUND_VALUES,
      })
      .onConflictDoNothing()
      .returning({ id: rounds.id })
      .prepare('insert_round'),

    updateRound: updateRound.prepare('update_round'),

    updateRoundWithDocument: database
      .with(database.$with('updated_round').as(updateRound))
      .insert(documents)
      .values({
        roundId: sql.placeholder('roundId'),
        type: sql.placeholder('type'),
        position: sql.placeholder('position'),
        content: sql.placeholder('content'),
      })
      .onConflictDoUpdate({
        target: [documents.roundId, documents.type, documents.position],
        set: { content: sql`excluded.content` },
      })
      .prepare('update_round_with_document'),
  }
}

/** A placeholder that `column` encodes, in the form that `set` accepts. */
function createPlaceholder(name: string, column: Column): SQL {
  return sql`${sql.param(sql.placeholder(name), column)}`
}
