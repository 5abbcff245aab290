import type { Clock } from '../domain/clock.js'
import type { EventBus } from '../events/event-bus.js'
import type { RoundRepository } from '../repository/round-repository.js'

export interface ServiceContext {
  repository: RoundRepository
  clock: Clock
  eventBus: EventBus
}

/** The round that a request addresses, and the key that signed the request. */
export interface RoundRequest {
  roundId: string
  senderKey: string
}

export interface WriteResult<Body> {
  /** False if the write was already stored. */
  isCreated: boolean
  body: Body
}
