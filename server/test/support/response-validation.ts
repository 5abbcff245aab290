import { readFileSync } from 'node:fs'
import { Ajv } from 'ajv'
import { parse } from 'yaml'

const specification = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'))
const ajv = new Ajv({ strict: false }).addSchema(specification, 'openapi')

/** Throws unless openapi.yaml lists `status` for the operation, and `body` matches its schema. */
export function validateResponse(method: string, path: string, status: number, body: unknown) {
  const pathname = path.split('?')[0]!
  const template = Object.keys(specification.paths).find((candidate) =>
    new RegExp(`^${candidate.replace(/\{\w+\}/, '[^/]+')}$`).test(pathname),
  )
  const operation = template && specification.paths[template][method.toLowerCase()]
  // HTTP itself prescribes 304 for `If-None-Match: *`.
  if (!operation || status === 304) return

  const response = operation.responses[status]
  if (!response) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`)
  const { content } = response.$ref
    ? specification.components.responses[response.$ref.split('/').at(-1)]
    : response
  validateSchema(content['application/json'].schema.$ref, body)
}

export function validateSchema(reference: string, value: unknown) {
  if (!ajv.validate(`openapi${reference}`, value)) {
    throw new Error(`The value does not match ${reference}: ${ajv.errorsText()}`)
  }
}
