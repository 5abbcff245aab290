import type { RoundDetails } from '@kinpact/sync'
import { buildMember, createServicesWithRound, MOVE_IN } from './fixtures'
import { renderApp } from './render-app'

export const AGREEMENT_SUMMARY = {
  chosenOptionId: MOVE_IN.id,
  createdAt: '2027-01-16T09:12:00.000Z',
}
export const SUCCESSOR = { joinCode: 'M2XD7KQ4' }

/** Two of three have committed, and one of those has revealed and signed. */
export const MEMBERS = [
  buildMember('Ben', { hasCommitted: true, hasRevealed: true, hasSigned: true }),
  buildMember('Ana', { hasCommitted: true }),
  buildMember('Carla'),
]

export function renderHome(url: string, rounds: RoundDetails[]) {
  const services = createServicesWithRound(rounds[0])
  services.client.listDecisions.mockResolvedValue({ drafts: [], rounds, unreadableIds: [] })
  return renderApp(url, services)
}
