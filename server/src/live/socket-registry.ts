import type { Gauge } from 'prom-client'
import type { WebSocket } from 'ws'
import type { RoundEvent } from '../events/event-bus.js'
import type { RoundRequest } from '../service/service-context.js'

/** RFC 6455's "service restart": the client reconnects, and then refetches. */
const RECONNECT_CLOSE_CODE = 1012

interface Subscription {
  socket: WebSocket
  memberKey: string
  isAwaitingPong: boolean
}

/** The open WebSockets of this instance, by round. */
export class SocketRegistry {
  private readonly subscriptionsByRoundId = new Map<string, Set<Subscription>>()

  constructor(private readonly openSockets: Gauge) {}

  addSocket({ roundId, senderKey }: RoundRequest, socket: WebSocket): void {
    const subscription = { socket, memberKey: senderKey, isAwaitingPong: false }
    const subscriptions = this.subscriptionsByRoundId.get(roundId) ?? new Set()
    this.subscriptionsByRoundId.set(roundId, subscriptions.add(subscription))
    this.openSockets.inc()

    socket.on('pong', () => {
      subscription.isAwaitingPong = false
    })
    // `ws` closes the socket after an error; without a listener it would also end the process.
    socket.on('error', () => {})
    socket.on('close', () => {
      subscriptions.delete(subscription)
      if (subscriptions.size === 0) this.subscriptionsByRoundId.delete(roundId)
      this.openSockets.dec()
    })
  }

  countSockets({ roundId, senderKey }: RoundRequest): number {
    const subscriptions = [...(this.subscriptionsByRoundId.get(roundId) ?? [])]
    return subscriptions.filter(({ memberKey }) => memberKey === senderKey).length
  }

  sendEvent({ roundId, event }: RoundEvent): void {
    for (const { socket } of this.subscriptionsByRoundId.get(roundId) ?? []) {
      socket.send(JSON.stringify(event))
    }
  }

  /** Pings every socket, and terminates those that did not answer the previous ping. */
  sendHeartbeat(): void {
    for (const subscription of this.listSubscriptions()) {
      if (subscription.isAwaitingPong) subscription.socket.terminate()
      else subscription.socket.ping()
      subscription.isAwaitingPong = true
    }
  }

  closeSockets(): void {
    for (const { socket } of this.listSubscriptions()) socket.close(RECONNECT_CLOSE_CODE)
  }

  private listSubscriptions(): Subscription[] {
    return [...this.subscriptionsByRoundId.values()].flatMap((subscriptions) => [...subscriptions])
  }
}
