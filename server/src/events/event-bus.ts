import type { LiveEvent } from '../domain/documents.js'

export interface RoundEvent {
  roundId: string
  event: LiveEvent
}

export interface EventSubscriber {
  onEvent(roundEvent: RoundEvent): void
  /** Delivery has resumed after an outage, during which events may have been lost. */
  onReconnect(): void
}

/** Delivers each published event to the subscribers of every instance, in publication order. */
export interface EventBus {
  publish(roundEvent: RoundEvent): void
  subscribe(subscriber: EventSubscriber): void
}
