import { isNotNull } from 'drizzle-orm'
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core'
import type {
  DocumentType,
  MemberDocument,
  RoundDocument,
  RoundState,
} from '../domain/documents.js'
import type { Member } from '../domain/round.js'

// Signed documents are stored whole, as `json`: typed columns would rewrite the signed text.

/** Members are part of the row, so one statement locks a round and reads its latest state. */
export const rounds = pgTable(
  'rounds',
  {
    id: uuid('id').primaryKey(),
    joinCode: text('join_code').notNull().unique(),
    document: json('document').$type<RoundDocument>().notNull(),
    documentHash: text('document_hash'),
    members: json('members').$type<Member[]>().notNull(),
    recordCount: integer('record_count').notNull(),
    nextJoinCode: text('next_join_code'),
    storedState: text('stored_state').$type<RoundState>().notNull(),
    nextTransitionAt: timestamp('next_transition_at', { withTimezone: true, mode: 'string' }),
  },
  (table) => [
    index('rounds_next_transition_at_index')
      .on(table.nextTransitionAt)
      .where(isNotNull(table.nextTransitionAt)),
  ],
)

export const documents = pgTable(
  'documents',
  {
    roundId: uuid('round_id')
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    type: text('type').$type<DocumentType>().notNull(),
    position: integer('position').notNull(),
    content: json('content').$type<MemberDocument>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roundId, table.type, table.position] })],
)

/** The columns, in this order, that rate-limiter-flexible reads and writes. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
})
