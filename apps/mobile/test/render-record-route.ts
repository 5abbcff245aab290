import type { RoundDetails } from '@kinpact/sync'
import { emitRoundChange } from './emit-events'
import { createServicesWithRound, OWN_ANSWERS, ROUND_ID } from './fixtures'
import { renderApp } from './render-app'

/** Renders `/round/<id>/<subpath>` on a client whose record writes are mocks that succeed. */
export async function renderRecordRoute(
  subpath: string,
  round: RoundDetails,
  { ownAnswers = OWN_ANSWERS } = {},
) {
  const services = createServicesWithRound(round, ownAnswers)
  const { client } = services
  for (const methodName of [
    'startSigning',
    'signRecord',
    'acceptRoom',
    'addCorrection',
    'dismissDiscardedEntries',
    'auditRecord',
    'deleteRound',
  ] as const) {
    jest.spyOn(client, methodName).mockResolvedValue()
  }
  const subscribe = jest.spyOn(client, 'subscribe')
  await renderApp(`/round/${ROUND_ID}/${subpath}`, services)

  async function updateRound(nextRound: RoundDetails) {
    jest.mocked(client.getRound).mockResolvedValue(nextRound)
    await emitRoundChange(subscribe)
  }
  return { ...services, updateRound }
}
