import type { Answers, RoundDetails, SyncStatus } from '@kinpact/sync'
import { buildRound, createServicesWithRound, OWN_ANSWERS, ROUND_ID } from './fixtures'
import { renderApp } from './render-app'
import { createTestServices, NOW } from './services'

interface RoundStatusOptions {
  ownAnswers?: Answers | null
  syncStatus?: SyncStatus
  serverTime?: string
  timeZone?: string
}

export function renderRoundStatus(
  roundOverrides: Partial<RoundDetails> = {},
  {
    ownAnswers = OWN_ANSWERS,
    syncStatus = { isOffline: false },
    serverTime = NOW,
    timeZone = 'UTC',
  }: RoundStatusOptions = {},
) {
  const round = buildRound(roundOverrides)
  const services = createServicesWithRound(round, ownAnswers, createTestServices({ timeZone }))
  jest.spyOn(services.client, 'getSyncStatus').mockReturnValue(syncStatus)
  jest.spyOn(services.client, 'getServerTime').mockReturnValue(Date.parse(serverTime))
  return renderApp(`/round/${ROUND_ID}`, services)
}
