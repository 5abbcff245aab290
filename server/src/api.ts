import type { Backend } from './backend.js'
import type { ServerConfig } from './config.js'
import type { Clock } from './domain/clock.js'
import { createApp } from './http/app.js'
import type { HttpHandlers } from './http/http-server.js'
import { installMessageClasses } from './http/message-classes.js'
import { createRateLimits } from './http/rate-limits.js'
import type { Observability } from './http/request-log.js'
import { startLiveServer } from './live/live-server.js'
import { startDeadlineTimer } from './service/deadline-timer.js'

interface ApiDependencies extends Observability {
  config: ServerConfig
  backend: Backend
  clock: Clock
}

interface Api extends Required<HttpHandlers> {
  checkDeadlines(): void
  /** Closes the WebSockets and stops the timers. Requests are still answered. */
  stop(): Promise<void>
}

/** Assembles the routes, the live server and the deadline timer from the parts handed in. */
export function startApi({ config, backend, clock, logger, metrics }: ApiDependencies): Api {
  const context = { repository: backend.repository, eventBus: backend.eventBus, clock }
  const observability = { logger, metrics }
  const rateLimits = createRateLimits(backend.createRateLimiter, config.limits)
  const app = createApp({ config: config.http, context, rateLimits, observability })
  const liveServer = startLiveServer(config.live, context, observability)
  const deadlineTimer = startDeadlineTimer(context, logger)

  return {
    handleRequest: app,
    handleUpgrade: liveServer.handleUpgrade,
    messageClasses: installMessageClasses(app),
    checkDeadlines: deadlineTimer.checkNow,
    async stop() {
      liveServer.close()
      await deadlineTimer.stop()
    },
  }
}
