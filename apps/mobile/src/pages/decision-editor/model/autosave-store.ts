import { createStore, type StoreApi } from 'zustand'

interface AutosaveState {
  /** The outcome of the latest write. Null if it succeeded. */
  failure: { error: unknown } | null
  /** Resolves to false if the write failed. */
  saveDraft(): Promise<boolean>
}

export type AutosaveStore = StoreApi<AutosaveState>

/** Unlike a mutation, it has no pending state, so a successful save causes no render. */
export function createAutosaveStore(writeDraft: () => Promise<void>): AutosaveStore {
  return createStore((set) => ({
    failure: null,
    async saveDraft() {
      try {
        await writeDraft()
        set({ failure: null })
        return true
      } catch (error) {
        set({ failure: { error } })
        return false
      }
    },
  }))
}
