import pg from 'pg'
import type { Logger } from 'pino'
import type { EventBus, EventSubscriber, RoundEvent } from './event-bus.js'

const CHANNEL = 'kinpact_events'
const RECONNECT_DELAY_MS = 500
const HEARTBEAT_INTERVAL_MS = 10_000
const MAX_QUEUED_EVENT_COUNT = 10_000
/** An event takes under 300 bytes, and a NOTIFY payload must stay under 8,000. */
const MAX_BATCH_SIZE = 25

/**
 * LISTEN/NOTIFY on one dedicated connection. Events are sent after their write has committed,
 * because a NOTIFY inside a transaction holds a database-wide lock until its commit is on disk.
 */
export class PostgresEventBus implements EventBus {
  private readonly subscribers: EventSubscriber[] = []
  private readonly queue: RoundEvent[] = []
  /** Undefined while disconnected. */
  private client: pg.Client | undefined
  private pendingFlush: Promise<void> | undefined
  private pendingReconnect: Promise<void> | undefined
  /** The heartbeat while connected, and the next reconnection attempt otherwise. */
  private timer: NodeJS.Timeout | undefined
  private isClosed = false

  constructor(
    private readonly clientConfig: pg.ClientConfig,
    private readonly logger: Logger,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client(this.clientConfig)
    client.on('error', (error) => this.handleFailure(client, error))
    client.on('notification', ({ payload }) => this.deliverBatch(payload))
    try {
      await client.connect()
      await client.query(`listen ${CHANNEL}`)
    } catch (error) {
      void client.end()
      throw error
    }
    this.client = client
    // An idle connection would never notice that its peer is gone.
    this.timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.handleFailure(client, error))
    }, HEARTBEAT_INTERVAL_MS)
  }

  publish(roundEvent: RoundEvent): void {
    if (this.queue.length < MAX_QUEUED_EVENT_COUNT) this.queue.push(roundEvent)
    this.startFlush()
  }

  subscribe(subscriber: EventSubscriber): void {
    this.subscribers.push(subscriber)
  }

  async close(): Promise<void> {
    this.isClosed = true
    await this.pendingReconnect
    clearTimeout(this.timer)
    await this.pendingFlush
    await this.client?.end()
  }

  private startFlush(): void {
    if (this.client && this.queue.length > 0) this.pendingFlush ??= this.flushQueue(this.client)
  }

  /** Events leave the queue only once sent, so those of an outage follow the reconnection. */
  private async flushQueue(client: pg.Client): Promise<void> {
    try {
      while (this.queue.length > 0) {
        const batch = this.queue.slice(0, MAX_BATCH_SIZE)
        await client.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify(batch)])
        this.queue.splice(0, batch.length)
      }
    } catch (error) {
      this.handleFailure(client, error)
    } finally {
      this.pendingFlush = undefined
    }
  }

  private deliverBatch(payload = '[]'): void {
    try {
      for (const roundEvent of JSON.parse(payload) as RoundEvent[]) {
        for (const subscriber of this.subscribers) subscriber.onEvent(roundEvent)
      }
    } catch (error) {
      this.logger.error({ error }, 'event delivery failed')
    }
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client !== this.client) return
    this.logger.warn({ error }, 'event listener disconnected')
    this.client = undefined
    void client.end()
    this.scheduleReconnect()
  }

  private scheduleReconnect(): void {
    clearTimeout(this.timer)
    if (this.isClosed) return
    this.timer = setTimeout(() => {
      this.pendingReconnect = this.connect().then(
        () => this.handleReconnect(),
        () => this.scheduleReconnect(),
      )
    }, RECONNECT_DELAY_MS)
  }

  private handleReconnect(): void {
    this.logger.info('event listener reconnected')
    for (const subscriber of this.subscribers) subscriber.onReconnect()
    this.startFlush()
  }
}
