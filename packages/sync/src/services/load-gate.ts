type AsyncMethod = (...parameters: never[]) => Promise<unknown>
type AsyncMethods<Actions> = { [Name in keyof Actions]: AsyncMethod }

interface LoadGate {
  /** The first call runs `load`, and so does the call after a failure. */
  ensureLoaded(): Promise<void>
  /** Makes each method wait for `ensureLoaded`. */
  deferMethods<Actions extends AsyncMethods<Actions>>(actions: Actions): Actions
}

export function createLoadGate(load: () => Promise<void>): LoadGate {
  let loadPromise: Promise<void> | undefined

  function ensureLoaded(): Promise<void> {
    loadPromise ??= load().catch((error: unknown) => {
      loadPromise = undefined
      throw error
    })
    return loadPromise
  }

  function deferMethod(method: AsyncMethod): AsyncMethod {
    return (...parameters) => ensureLoaded().then(() => method(...parameters))
  }

  return {
    ensureLoaded,
    deferMethods(actions) {
      const entries = Object.entries<AsyncMethod>(actions)
      const deferredEntries = entries.map(([name, method]) => [name, deferMethod(method)])
      return Object.fromEntries(deferredEntries)
    },
  }
}
