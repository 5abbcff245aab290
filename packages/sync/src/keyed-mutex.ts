import { Mutex } from 'async-mutex'

type RunExclusive = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>

/** Tasks with the same key run one at a time, in the order of their calls. */
export function createKeyedMutex(): RunExclusive {
  const mutexByKey = new Map<string, Mutex>()
  return (key, task) => {
    const mutex = mutexByKey.get(key) ?? new Mutex()
    mutexByKey.set(key, mutex)
    return mutex.runExclusive(task)
  }
}
