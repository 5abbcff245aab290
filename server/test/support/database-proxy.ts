import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'
import { onTestFinished } from 'vitest'

/** `down` drops every connection. `frozen` keeps them open and relays nothing. */
type ProxyState = 'up' | 'down' | 'frozen'

/** A TCP proxy that stands between one server and its test database. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl)
  const sockets = new Set<Socket>()
  let state: ProxyState = 'up'

  function relayData(source: Socket, destination: Socket) {
    sockets.add(source)
    source.on('data', (data) => state === 'up' && destination.write(data))
    source.on('error', () => destination.destroy())
    source.on('close', () => destination.end())
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    if (state === 'down') return void client.destroy()
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    })
    relayData(client, upstream)
    relayData(upstream, client)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')

  function setState(newState: ProxyState) {
    state = newState
    if (state === 'down') for (const socket of sockets) socket.destroy()
  }
  onTestFinished(() => {
    setState('down')
    proxy.close()
  })

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`
  return { url: url.href, setState }
}
