import type { KeyValueStorage } from '../contract/platform'
import type { RunBlockingTask } from '../services/blocking-task-queue'
import { runStorageOperation } from './storage-operation'
import { DECISION_KEY_PREFIX, decisionFormat, type StoredDecision } from './stored-decision'

/**
 * In characters. On Hermes, parsing this much JSON takes less time than one signature verification.
 * Smaller batches would delay the launch, since each one waits for a timer.
 */
export const MAX_BATCH_LENGTH = 250_000

interface StorageEntry {
  id: string
  text: string
}

interface ParsedEntry {
  id: string
  /** Null if the entry is unreadable. */
  decision: StoredDecision | null
}

/** Reads and validates every stored decision, and yields to the event loop between batches. */
export async function readDecisions(
  storage: KeyValueStorage,
  runBlockingTask: RunBlockingTask,
): Promise<ParsedEntry[]> {
  const entries = await runStorageOperation(() => readEntries(storage))
  const [firstBatch = [], ...laterBatches] = splitIntoBatches(entries)

  // The read has just yielded, so the usual launch, with a single batch, waits for no timer.
  const parsedEntries = firstBatch.map(parseEntry)
  for (const batch of laterBatches) {
    parsedEntries.push(...(await runBlockingTask(() => batch.map(parseEntry))))
  }
  return parsedEntries
}

async function readEntries(storage: KeyValueStorage): Promise<StorageEntry[]> {
  const keys = await storage.getAllKeys()
  const pairs = await storage.multiGet(keys.filter((key) => key.startsWith(DECISION_KEY_PREFIX)))
  return pairs.map(([key, text]) => ({
    id: key.slice(DECISION_KEY_PREFIX.length),
    text: text ?? '',
  }))
}

/** An entry longer than `MAX_BATCH_LENGTH` is a batch by itself. */
function splitIntoBatches(entries: StorageEntry[]): StorageEntry[][] {
  const batches: StorageEntry[][] = []
  let batch: StorageEntry[] = []
  let batchLength = 0
  for (const entry of entries) {
    if (batch.length > 0 && batchLength + entry.text.length > MAX_BATCH_LENGTH) {
      batches.push(batch)
      batch = []
      batchLength = 0
    }
    batch.push(entry)
    batchLength += entry.text.length
  }
  return [...batches, batch]
}

function parseEntry({ id, text }: StorageEntry): ParsedEntry {
  const decision = decisionFormat.parse(text)
  return { id, decision: decision?.id === id ? decision : null }
}
