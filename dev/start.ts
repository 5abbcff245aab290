import { parseArgs } from 'node:util'
import concurrently from 'concurrently'

const { values } = parseArgs({ options: { 'in-memory': { type: 'boolean' } } })

/** Kinpact uses no Expo account or hosted service, so the CLI needs no network. */
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

console.log('Browser preview: http://localhost:8082')
console.log('Metro, for a development build: http://localhost:8081')

const { result } = concurrently(
  [
    { name: 'api', command: values['in-memory'] ? 'npm run -s stand-in' : 'npm run -s dev:api' },
    { name: 'phone', command: 'npm start -s -w @kinpact/mobile', env: expoEnvironment },
    { name: 'preview', command: 'npm start -s -w @kinpact/preview', env: expoEnvironment },
  ],
  { killOthersOn: ['failure'], prefixColors: ['cyan', 'magenta', 'yellow'] },
)

await result.catch(() => {
  process.exitCode = 1
})
