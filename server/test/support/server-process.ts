import { fork } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished } from 'vitest'
import type { Environment } from '../../src/config.js'
import { buildEnvironment, START_TIME } from './test-server.js'

/** Runs a TypeScript file, given relative to server/, until it exits or the test ends. */
export function startProcess(entryPath: string, environment: Environment) {
  const child = fork(entryPath, {
    cwd: new URL('../..', import.meta.url),
    env: environment,
    execArgv: ['--import', 'tsx'],
    silent: true,
  })
  const outputLines: string[] = []
  createInterface(child.stdout!).on('line', (line) => outputLines.push(line))
  const exit = Promise.all([once(child, 'close'), text(child.stderr!)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  )

  function killProcess(signal: NodeJS.Signals) {
    child.kill(signal)
    return exit
  }
  onTestFinished(async () => {
    await killProcess('SIGKILL')
  })
  return { child, outputLines, exit, killProcess }
}

/** `databaseUrl` must not be the shared database, since the process runs the deadline timer. */
export async function startServerProcess(databaseUrl: string, overrides: Environment = {}) {
  const environment = buildEnvironment({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  })
  const { child, outputLines, killProcess } = startProcess(
    'test/support/server-entry.ts',
    environment,
  )
  let time = START_TIME

  async function waitForLog(message: string) {
    const findEntry = () =>
      outputLines.map((line) => JSON.parse(line)).find((entry) => entry.msg === message)
    await expect.poll(findEntry).toBeDefined()
    return findEntry()
  }

  async function setTime(now: Date | number) {
    time = new Date(now)
    child.send(time.getTime())
    await once(child, 'message')
  }

  const ports: { port: number; metricsPort: number } = await waitForLog('server listening')
  await setTime(START_TIME)
  return {
    port: ports.port,
    metricsPort: ports.metricsPort,
    getTime: () => time,
    setTime,
    waitForLog,
    killProcess,
  }
}
