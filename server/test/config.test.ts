import { describe, expect, it } from 'vitest'
import { parseDatabaseConfig, parseServerConfig } from '../src/config.js'

describe('the configuration', () => {
  it.each([
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['METRICS_PORT', '-1'],
    ['LOG_LEVEL', 'verbose'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['CORS_ORIGINS', 'https://example.org/path'],
    ['MAX_ROUNDS_PER_HOUR', '0'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseServerConfig({ [name]: value })).toThrow(` ${name}: `)
  })

  it.each([undefined, '', 'kinpact', 'mysql://user:secret@localhost/kinpact'])(
    'names DATABASE_URL, and not its value, when it is %j',
    (url) => {
      expect(() => parseDatabaseConfig({ DATABASE_URL: url })).toThrow(
        /^Invalid configuration\. DATABASE_URL: set it to a URL such as postgres:\/\/user:password@host:5432\/database\.$/,
      )
    },
  )

  it('treats an empty variable as unset', () => {
    expect(parseServerConfig({ PORT: '', METRICS_PORT: ' ' })).toEqual(parseServerConfig({}))
  })

  it('trusts no proxy and allows no origin by default', () => {
    expect(parseServerConfig({}).http).toEqual({ trustedProxyCount: 0, corsOrigins: [] })
  })

  it('splits CORS_ORIGINS at commas', () => {
    const { http } = parseServerConfig({
      CORS_ORIGINS: 'https://example.org, http://localhost:8081',
    })

    expect(http.corsOrigins).toEqual(['https://example.org', 'http://localhost:8081'])
  })
})
