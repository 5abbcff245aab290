export { createTemporaryDatabase, getDatabaseUrl } from './dev-database'
export { startDevServer, type DevServer } from './dev-server'
