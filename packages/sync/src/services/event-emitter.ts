export interface EventEmitter<Event> {
  emit(event: Event): void
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: Event) => void): () => void
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
