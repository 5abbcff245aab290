import { Gauge, Histogram, Registry } from 'prom-client'

export interface Metrics {
  registry: Registry
  requestDuration: Histogram<'method' | 'route' | 'status'>
  openSockets: Gauge
}

export function createMetrics(): Metrics {
  const registry = new Registry()
  return {
    registry,
    requestDuration: new Histogram({
      name: 'kinpact_http_request_duration_seconds',
      help: 'Time from the start of a request to the end of its response.',
      labelNames: ['method', 'route', 'status'],
      registers: [registry],
    }),
    openSockets: new Gauge({
      name: 'kinpact_open_sockets',
      help: 'WebSockets that are open on this instance.',
      registers: [registry],
    }),
  }
}
