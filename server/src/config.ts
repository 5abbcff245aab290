import type { LevelWithSilent } from 'pino'
import { z } from 'zod'
import { StartupError } from './startup-error.js'

export interface DatabaseConfig {
  url: string
  poolSize: number
  connectionTimeoutMs: number
  statementTimeoutMs: number
}

export interface HttpConfig {
  trustedProxyCount: number
  corsOrigins: string[] | '*'
}

export interface LimitsConfig {
  roundsPerHour: number
  failedLookupsPerHour: number
}

export interface LiveConfig {
  socketsPerMember: number
  heartbeatIntervalMs: number
}

export interface ServerConfig {
  host?: string
  port: number
  metricsHost: string
  metricsPort?: number
  logLevel: LevelWithSilent
  shutdownTimeoutMs: number
  http: HttpConfig
  limits: LimitsConfig
  live: LiveConfig
}

export type Environment = Record<string, string | undefined>

const port = z.coerce.number().int().min(0).max(65_535)
const positiveInteger = z.coerce.number().int().min(1).max(1_000_000_000)
const origin = z
  .string()
  .refine(
    (text) => URL.canParse(text) && new URL(text).origin === text,
    'expected origins such as https://example.org',
  )
const originList = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .pipe(z.array(origin))

const databaseVariables = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'set it to a URL such as postgres://user:password@host:5432/database',
  }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  DATABASE_CONNECTION_TIMEOUT_MS: positiveInteger.default(3000),
  DATABASE_STATEMENT_TIMEOUT_MS: positiveInteger.default(5000),
})

const serverVariables = z.object({
  HOST: z.string().optional(),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('info'),
  SHUTDOWN_TIMEOUT_MS: positiveInteger.default(8000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z.literal('*').or(originList).default([]),
  MAX_ROUNDS_PER_HOUR: positiveInteger.default(60),
  MAX_FAILED_LOOKUPS_PER_HOUR: positiveInteger.default(200),
  MAX_SOCKETS_PER_MEMBER: positiveInteger.default(8),
  HEARTBEAT_INTERVAL_MS: positiveInteger.default(25_000),
})

export function parseDatabaseConfig(environment: Environment): DatabaseConfig {
  const variables = parseVariables(databaseVariables, environment)
  return {
    url: variables.DATABASE_URL,
    poolSize: variables.DATABASE_POOL_SIZE,
    connectionTimeoutMs: variables.DATABASE_CONNECTION_TIMEOUT_MS,
    statementTimeoutMs: variables.DATABASE_STATEMENT_TIMEOUT_MS,
  }
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseVariables(serverVariables, environment)
  return {
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    logLevel: variables.LOG_LEVEL,
    shutdownTimeoutMs: variables.SHUTDOWN_TIMEOUT_MS,
    http: { trustedProxyCount: variables.TRUSTED_PROXY_COUNT, corsOrigins: variables.CORS_ORIGINS },
    limits: {
      roundsPerHour: variables.MAX_ROUNDS_PER_HOUR,
      failedLookupsPerHour: variables.MAX_FAILED_LOOKUPS_PER_HOUR,
    },
    live: {
      socketsPerMember: variables.MAX_SOCKETS_PER_MEMBER,
      heartbeatIntervalMs: variables.HEARTBEAT_INTERVAL_MS,
    },
  }
}

/** An empty variable counts as unset. The error names variables and never their values. */
function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const entries = Object.entries(environment).filter(([, value]) => value?.trim())
  const result = schema.safeParse(Object.fromEntries(entries))
  if (result.success) return result.data

  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`)
  throw new StartupError(`Invalid configuration. ${problems.join('; ')}.`)
}
