/** A problem that the operator can fix. `message` is one line that says how. */
export class StartupError extends Error {
  override readonly name = 'StartupError'
}

/** Runs an entry point. A `StartupError` ends the process with its message and no stack trace. */
export async function runEntryPoint<Result>(main: () => Promise<Result>): Promise<Result> {
  try {
    return await main()
  } catch (error) {
    if (!(error instanceof StartupError)) throw error
    console.error(error.message)
    process.exit(1)
  }
}
