import { Mutex } from 'async-mutex'

export type RunBlockingTask = <Result>(task: () => Result) => Promise<Result>

/**
 * Gives each task a turn of the event loop to itself, also when several rounds sync at once.
 * A task holds at most one curve operation, about 50 ms on Hermes, or other work of that length.
 */
export function createBlockingTaskQueue(yieldToEventLoop = waitForTimer): RunBlockingTask {
  const mutex = new Mutex()
  return (task) =>
    mutex.runExclusive(async () => {
      await yieldToEventLoop()
      return task()
    })
}

function waitForTimer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}
