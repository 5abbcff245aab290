import type { DocumentOfType, DocumentType } from '../../../server/src/domain/documents'
import type { Round } from '../../../server/src/domain/round'
import { getNextTransitionTime, isTransitionDue } from '../../../server/src/domain/round-state'
import type {
  DocumentFilter,
  PositionedDocument,
  RoundRepository,
  RoundTransaction,
} from '../../../server/src/repository/round-repository'

/** Never mutated: a write replaces the whole entry. */
interface RoundEntry {
  round: Round
  documents: PositionedDocument[]
}

type EntriesById = Map<string, RoundEntry>

/** Transactions run one at a time, which stands in for row locks. */
export function createInMemoryRoundRepository(): RoundRepository {
  const entries: EntriesById = new Map()
  let lastTransaction: Promise<unknown> = Promise.resolve()

  return {
    findRound: async (roundId) => entries.get(roundId)?.round,

    findRoundByJoinCode: async (joinCode) =>
      listRounds(entries).find((round) => round.joinCode === joinCode),

    async findRoundWithDocuments(roundId, filter) {
      const entry = entries.get(roundId)
      return entry && { ...entry.round, documents: filterDocuments(entry, filter) }
    },

    listDueRoundIds: async (now, limit) =>
      listRounds(entries)
        .filter((round) => isTransitionDue(round, now))
        .sort(
          (left, right) =>
            Number(getNextTransitionTime(left)) - Number(getNextTransitionTime(right)),
        )
        .slice(0, limit)
        .map((round) => round.document.id),

    runTransaction(work) {
      const transaction = lastTransaction.then(async () => {
        const uncommitted: EntriesById = new Map()
        const result = await work(createTransaction(entries, uncommitted))
        for (const [roundId, entry] of uncommitted) entries.set(roundId, entry)
        return result
      })
      lastTransaction = Promise.allSettled([transaction])
      return transaction
    },

    checkConnection: async () => {},
  }
}

function createTransaction(committed: EntriesById, uncommitted: EntriesById): RoundTransaction {
  function findEntry(roundId: string): RoundEntry | undefined {
    return uncommitted.get(roundId) ?? committed.get(roundId)
  }

  function getDocuments(round: Round): PositionedDocument[] {
    return findEntry(round.document.id)?.documents ?? []
  }

  return {
    lockRound: async (roundId) => findEntry(roundId)?.round,

    findRound: async (roundId) => findEntry(roundId)?.round,

    listDocuments: async (roundId, type) =>
      filterDocuments(findEntry(roundId), { types: [type], offset: 0 }),

    async hasDocument({ roundId, type, signature }) {
      const documents = filterDocuments(findEntry(roundId), { types: [type], offset: 0 })
      return documents.some((document) => document.signature === signature)
    },

    async insertRound(round) {
      const isTaken = [...listRounds(committed), ...listRounds(uncommitted)].some(
        ({ document, joinCode }) =>
          document.id === round.document.id || joinCode === round.joinCode,
      )
      if (!isTaken) uncommitted.set(round.document.id, { round, documents: [] })
      return !isTaken
    },

    async updateRound(round) {
      uncommitted.set(round.document.id, { round, documents: getDocuments(round) })
    },

    async updateRoundWithDocument(round, addition) {
      const otherDocuments = getDocuments(round).filter(
        ({ document, position }) =>
          document.type !== addition.document.type || position !== addition.position,
      )
      uncommitted.set(round.document.id, { round, documents: [...otherDocuments, addition] })
    },
  }
}

function listRounds(entries: EntriesById): Round[] {
  return [...entries.values()].map((entry) => entry.round)
}

function filterDocuments<Type extends DocumentType>(
  entry: RoundEntry | undefined,
  { types, offset }: DocumentFilter<Type>,
): DocumentOfType<Type>[] {
  return (entry?.documents ?? [])
    .filter(({ position }) => position >= offset)
    .sort((left, right) => left.position - right.position)
    .map(({ document }) => document)
    .filter((document): document is DocumentOfType<Type> =>
      types.some((type) => type === document.type),
    )
}
