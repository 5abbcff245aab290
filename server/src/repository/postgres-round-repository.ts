import type pg from 'pg'
import { rethrowDatabaseError } from '../database/database-errors.js'
import { runTransaction } from '../database/transaction.js'
import type { DocumentOfType, DocumentType } from '../domain/documents.js'
import { getNextTransitionTime } from '../domain/round-state.js'
import type { Round } from '../domain/round.js'
import { prepareStatements, type Statement, type Statements } from './prepared-statements.js'
import type {
  DocumentFilter,
  RoundRepository,
  RoundTransaction,
  RoundWithDocuments,
} from './round-repository.js'

const statementsByClient = new WeakMap<pg.PoolClient, Statements>()

export function createPostgresRoundRepository(pool: pg.Pool): RoundRepository {
  const statements = prepareStatements(pool)

  return {
    findRound: (roundId) => findRow(statements.findRound, { roundId }),

    findRoundByJoinCode: (joinCode) => findRow(statements.findRoundByJoinCode, { joinCode }),

    async findRoundWithDocuments<Type extends DocumentType>(
      roundId: string,
      filter: DocumentFilter<Type>,
    ) {
      const row = await findRow(statements.findRoundWithDocuments, { roundId, ...filter })
      return row as RoundWithDocuments<Type> | undefined
    },

    async listDueRoundIds(now, limit) {
      const rows = await executeStatement(statements.listDueRounds, {
        now: now.toISOString(),
        limit,
      })
      return rows.map((row) => row.id)
    },

    runTransaction: (work) =>
      runTransaction(pool, (client) => work(createRoundTransaction(getClientStatements(client)))),

    async checkConnection() {
      await pool.query('select 1').catch(rethrowDatabaseError)
    },
  }
}

function createRoundTransaction(statements: Statements): RoundTransaction {
  return {
    lockRound: (roundId) => findRow(statements.lockRound, { roundId }),

    findRound: (roundId) => findRow(statements.findRound, { roundId }),

    async listDocuments<Type extends DocumentType>(roundId: string, type: Type) {
      const rows = await executeStatement(statements.listDocuments, { roundId, type })
      return rows.map((row) => row.content as DocumentOfType<Type>)
    },

    async hasDocument({ roundId, type, signature }) {
      const row = await findRow(statements.findDocumentPosition, { roundId, type, signature })
      return row !== undefined
    },

    async insertRound(round) {
      return (await findRow(statements.insertRound, getRoundValues(round))) !== undefined
    },

    async updateRound(round) {
      await executeStatement(statements.updateRound, getRoundValues(round))
    },

    async updateRoundWithDocument(round, { document, position }) {
      const values = { ...getRoundValues(round), type: document.type, position, content: document }
      await executeStatement(statements.updateRoundWithDocument, values)
    },
  }
}

function getClientStatements(client: pg.PoolClient): Statements {
  const statements = statementsByClient.get(client) ?? prepareStatements(client)
  statementsByClient.set(client, statements)
  return statements
}

function getRoundValues(round: Round): Record<string, unknown> {
  return {
    ...round,
    roundId: round.document.id,
    nextTransitionAt: getNextTransitionTime(round)?.toISOString() ?? null,
  }
}

async function findRow<Row>(
  statement: Statement<Row[]>,
  values: Record<string, unknown>,
): Promise<Row | undefined> {
  const [row] = await executeStatement(statement, values)
  return row
}

function executeStatement<Result>(
  statement: Statement<Result>,
  values: Record<string, unknown>,
): Promise<Result> {
  return statement.execute(values).catch(rethrowDatabaseError)
}
