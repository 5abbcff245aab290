import { systemClock } from './domain/clock.js'
import { runServer } from './run-server.js'
import { runEntryPoint } from './startup-error.js'

await runEntryPoint(() => runServer(systemClock))
