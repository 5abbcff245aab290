import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import express from 'express'

const PREVIEW_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview/dist')

/** Serves the output of `npm run build:preview` on an ephemeral port. */
export async function startPreviewServer() {
  const server = express()
    .use(express.static(PREVIEW_BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_BUILD_DIRECTORY }))
    .listen(0, '127.0.0.1')
  await once(server, 'listening')

  const { port } = server.address() as AddressInfo
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() }
}
