import express from 'express'
import { describe, expect, it, onTestFinished } from 'vitest'
import { startHttpServer, type HttpHandlers } from '../src/http/http-server.js'
import { installMessageClasses } from '../src/http/message-classes.js'

describe('installMessageClasses', () => {
  it('leaves Express no prototype to replace', async () => {
    const app = express()
    const isPrototypeSet: boolean[] = []
    const handlers: HttpHandlers = {
      messageClasses: installMessageClasses(app),
      handleRequest(request, response) {
        isPrototypeSet.push(
          Object.getPrototypeOf(request) === app.request,
          Object.getPrototypeOf(response) === app.response,
        )
        app(request, response)
      },
    }
    const server = await startHttpServer(handlers, { host: '127.0.0.1', port: 0 })
    onTestFinished(() => server.close(0))

    await fetch(`http://127.0.0.1:${server.port}`)

    expect(isPrototypeSet).toEqual([true, true])
  })
})
