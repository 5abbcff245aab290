import type { TestRequest } from './api-client.js'
import { buildGrades, buildRecordEntry } from './document-builders.js'
import type { TestRound } from './test-round.js'

export const MEMBER_ROUTES = [
  'GET /rounds/:id',
  'GET /rounds/:id/commitments',
  'GET /rounds/:id/partials?offset=0',
  'GET /rounds/:id/records?after=0',
  'POST /rounds/:id/commitments',
  'POST /rounds/:id/grades',
  'POST /rounds/:id/partials',
  'POST /rounds/:id/records',
]

export const ALL_ROUTES = [
  'POST /rounds',
  'GET /rounds/by-code/:code',
  'POST /rounds/:id/members',
  ...MEMBER_ROUTES,
]

/** The organizer's request to `route`. For a sealed round, each write is already stored. */
export function buildSampleRequest(round: TestRound, route: string): TestRequest {
  const [method, template] = route.split(' ') as [string, string]
  const path = template.replace(':id', round.document.id).replace(':code', round.joinCode)
  return { method, path, body: buildSampleBodies(round)[route] }
}

function buildSampleBodies(round: TestRound): Record<string, unknown> {
  const { organizer, document, joinCode } = round
  const { publicKey, displayName } = organizer
  return {
    'POST /rounds': { round: document, displayName },
    'POST /rounds/:id/members': { joinCode, displayName },
    'POST /rounds/:id/commitments': round.commitmentsByKey.get(publicKey),
    'POST /rounds/:id/grades': buildGrades(organizer, document),
    'POST /rounds/:id/partials': round.buildPartialSum(organizer, { hasGrades: true }),
    'POST /rounds/:id/records': buildRecordEntry(organizer, document, [], {
      body: round.buildAgreement(),
    }),
  }
}
