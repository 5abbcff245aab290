// The production server, with a clock that the parent process sets over IPC.
import { runServer } from '../../src/run-server.js'

let time = new Date()

process.on('message', (now: number) => {
  time = new Date(now)
  process.send!(now)
})
process.on('disconnect', () => process.exit(1))
process.channel!.unref()

await runServer({ now: () => time })
