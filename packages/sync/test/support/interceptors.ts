import type { Interceptor } from './phone'

export const dropAllRequests: Interceptor = () => Promise.reject(new Error('No connection.'))

export function dropRequests(route: string): Interceptor {
  return (request, forward) =>
    request.route === route ? dropAllRequests(request, forward) : forward()
}

export function dropResponses(route: string): Interceptor {
  return async (request, forward) => {
    const response = await forward()
    if (request.route === route) throw new Error('The response is lost.')
    return response
  }
}

/** Answers `route` without asking the server. */
export function replaceResponses(route: string, createResponse: () => Response): Interceptor {
  return async (request, forward) => (request.route === route ? createResponse() : forward())
}

/** Answers `route` with an API error, without asking the server. */
export function refuseRequests(route: string, status: number, code: string): Interceptor {
  return replaceResponses(route, () => Response.json({ code, message: '' }, { status }))
}

/** `alter` mutates the body of each successful response. */
export function alterResponses<Body>(route: string, alter: (body: Body) => unknown): Interceptor {
  return async (request, forward) => {
    const response = await forward()
    if (request.route !== route || !response.ok) return response
    const body = await response.json()
    alter(body)
    return Response.json(body)
  }
}

/** Runs `action` after the phone has built its first request to `route`, before that arrives. */
export function runBeforeRequest(route: string, action: () => unknown): Interceptor {
  let hasRun = false
  return async (request, forward) => {
    if (request.route === route && !hasRun) {
      hasRun = true
      await action()
    }
    return forward()
  }
}
