import { RateLimiterMemory } from 'rate-limiter-flexible'
import type { Backend } from '../../../server/src/backend'
import type { EventBus, EventSubscriber } from '../../../server/src/events/event-bus'
import { createInMemoryRoundRepository } from './in-memory-round-repository'

export function createInMemoryBackend(): Backend {
  return {
    repository: createInMemoryRoundRepository(),
    eventBus: createInMemoryEventBus(),
    createRateLimiter: (options) => new RateLimiterMemory(options),
    close: async () => {},
  }
}

function createInMemoryEventBus(): EventBus {
  const subscribers: EventSubscriber[] = []
  return {
    publish(roundEvent) {
      for (const subscriber of subscribers) subscriber.onEvent(roundEvent)
    },
    subscribe(subscriber) {
      subscribers.push(subscriber)
    },
  }
}
