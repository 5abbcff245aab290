type AsyncMethod = (...parameters: never[]) => Promise<unknown>
type AsyncMethods<Actions> = { [Name in keyof Actions]: AsyncMethod }
type LoadGate = <Actions extends AsyncMethods<Actions>>(actions: Actions) => Actions

/**
 * Returns a decorator that makes each method wait for `load`. The first call runs `load`, and the
 * call after a failure runs it again.
 */
export function createLoadGate(load: () => Promise<unknown>): LoadGate {
  let loadPromise: Promise<unknown> | undefined

  function deferMethod(method: AsyncMethod): AsyncMethod {
    return async (...parameters) => {
      loadPromise ??= load().catch((error: unknown) => {
        loadPromise = undefined
        throw error
      })
      await loadPromise
      return method(...parameters)
    }
  }

  return (actions) => {
    const entries = Object.entries<AsyncMethod>(actions)
    const deferredEntries = entries.map(([name, method]) => [name, deferMethod(method)])
    return Object.fromEntries(deferredEntries)
  }
}
