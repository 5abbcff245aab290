import fc from 'fast-check'
import type { TestRequest } from './api-client.js'
import type { Signer } from './signer.js'

type JsonPath = string[]

const BOUNDARY_VALUES: unknown[] = [
  undefined,
  null,
  true,
  -1,
  0,
  1,
  2,
  0.5,
  31,
  500,
  501,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  {},
  '',
  ' ',
  '\0',
  '\\u0000',
  '\ud800',
  '\uffff',
  '__proto__',
  'a'.repeat(1001),
  '0'.repeat(64),
  'f'.repeat(64),
  '9'.repeat(19),
  '00000000-0000-4000-8000-000000000000',
  '2027-02-30',
  '0000-00-00T00:00:00.000Z',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  { ['__proto__']: true },
  { toJSON: true },
  { toString: true, valueOf: true },
  { '\ud800': true },
  { kind: 'signature' },
  { kind: 'room_acceptance' },
  { kind: 'correction', correctsSeq: 1, text: 'a' },
]

const HEADER_NAMES = [
  'Content-Type',
  'Content-Encoding',
  'Accept',
  'Cookie',
  'Origin',
  'If-None-Match',
  'X-Forwarded-For',
  'Kinpact-Key',
  'Kinpact-Timestamp',
  'Kinpact-Signature',
  'Sec-WebSocket-Version',
]
const HEADER_VALUES = [
  '',
  '*',
  '*/*',
  ';',
  'gzip',
  'application/json; charset=utf-16',
  'application/json;;=',
  'multipart/form-data; boundary=a',
  'fe80::1%eth0',
  '1.2.3.4:5',
  'f'.repeat(64),
  '+275760-09-13T00:00:00.000Z',
]
const URL_TEXTS = [
  '',
  '%',
  '%00',
  '%ED%A0%80',
  '..',
  '#',
  '?',
  'by-code',
  'live',
  'Infinity',
  '-0',
  '1e2',
  '0x1',
  '2147483648',
  '[]',
  '__proto__',
  'a[b]',
]

const jsonValue = fc.oneof(
  fc.constantFrom(...BOUNDARY_VALUES),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.uuid({ version: 4 }),
)
const urlText = fc.oneof(
  fc.constantFrom(...URL_TEXTS),
  fc.stringMatching(/^[!-~]*$/),
  fc.uuid({ version: 4 }),
)

/** Variants of `request` that differ in one body field, the raw body, one header or the URL. */
export function mutateRequest(request: TestRequest, author: Signer): fc.Arbitrary<TestRequest> {
  const changes: fc.WeightedArbitrary<Partial<TestRequest>>[] = [
    {
      weight: request.body ? 6 : 0,
      arbitrary: fc.record({ body: mutateBody(request.body, author) }),
    },
    { weight: 1, arbitrary: fc.record({ body: fc.oneof(fc.uint8Array(), jsonValue) }) },
    { weight: 2, arbitrary: fc.record({ headers: mutateHeaders(request.headers) }) },
    { weight: 2, arbitrary: fc.record({ path: mutateUrl(request.path) }) },
  ]
  return fc.oneof(...changes).map((change) => ({ ...request, ...change }))
}

function mutateBody(body: unknown, author: Signer) {
  return fc
    .tuple(fc.constantFrom(...listPaths(body)), jsonValue)
    .map(([path, value]) => replaceValue(body, path, value, author))
}

function mutateHeaders(headers: TestRequest['headers']) {
  return fc
    .tuple(
      fc.constantFrom(...HEADER_NAMES),
      fc.oneof(fc.constantFrom(...HEADER_VALUES), fc.string()),
    )
    .map(([name, value]) => ({ ...headers, [name]: value }))
}

/** Replaces one path segment, parameter name or parameter value. */
function mutateUrl(url: string) {
  const parts = url.split(/([/?&=])/)
  const textIndexes = [...parts.keys()].filter((index) => index > 0 && index % 2 === 0)
  return fc
    .tuple(fc.constantFrom(...textIndexes), urlText)
    .map(([index, text]) => parts.with(index, text).join(''))
}

function listPaths(value: unknown): JsonPath[] {
  if (typeof value !== 'object' || value === null) return [[]]
  const childPaths = Object.entries(value).flatMap(([key, child]) =>
    listPaths(child).map((path) => [key, ...path]),
  )
  return [[], ...childPaths]
}

/** Signs the changed document again, so that it passes the signature check and reaches the rules. */
function replaceValue(
  parent: unknown,
  [key, ...path]: JsonPath,
  value: unknown,
  author: Signer,
): unknown {
  if (key === undefined) return value
  const fields = parent as Record<string, unknown>
  const child = replaceValue(fields[key], path, value, author)
  if (Array.isArray(parent)) return parent.with(Number(key), child)

  const changed = { ...fields, [key]: child }
  const { signature, ...content } = changed
  if (signature === undefined || key === 'signature') return changed
  try {
    return author.sign(content)
  } catch {
    // A lone surrogate has no canonical JSON.
    return changed
  }
}
