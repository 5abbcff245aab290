import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino'

interface SerializedError {
  type: string
  code?: string
  frames?: string[]
  cause?: SerializedError
}

/** Log an error under the key `error`, and always with a message: pino would copy the error's. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination)
}

/** Omits messages and details, in which Drizzle, PostgreSQL and `JSON.parse` quote their input. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error }
  const messageLineCount = error.message.split('\n').length
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  }
}
