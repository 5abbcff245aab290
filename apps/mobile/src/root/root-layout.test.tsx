import { ClientError } from '@kinpact/sync'
import { emitAppStateChange } from '@test/emit-events'
import { buildRound, createServicesWithRound, ROUND_ID } from '@test/fixtures'
import { pressButton, renderApp } from '@test/render-app'
import { createTestServices } from '@test/services'
import { screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

function createServicesWithSyncSpies() {
  const services = createTestServices()
  const stopSync = jest.fn()
  const startSync = jest.spyOn(services.client, 'startAutomaticSync').mockReturnValue(stopSync)
  return { services, startSync, stopSync }
}

beforeEach(() => {
  AppState.currentState = 'active'
  AppState.addEventListener.mockClear()
})

describe('sync triggers', () => {
  it('does not sync before Home has its data', async () => {
    const { services, startSync } = createServicesWithSyncSpies()
    jest.spyOn(services.client, 'listDecisions').mockReturnValue(new Promise(() => {}))

    await renderApp('/', services)

    expect(startSync).not.toHaveBeenCalled()
  })

  it('stops syncing in the background', async () => {
    const { services, stopSync } = createServicesWithSyncSpies()
    await renderApp('/', services)

    await emitAppStateChange('background')

    expect(stopSync).toHaveBeenCalledTimes(1)
  })

  it('restarts syncing on resume', async () => {
    const { services, startSync } = createServicesWithSyncSpies()
    await renderApp('/', services)

    await emitAppStateChange('background')
    await emitAppStateChange('active')

    expect(startSync).toHaveBeenCalledTimes(2)
  })

  it('syncs when the network returns', async () => {
    const { services } = createServicesWithSyncSpies()
    const syncAllRounds = jest.spyOn(services.client, 'syncAllRounds').mockResolvedValue()
    await renderApp('/', services)

    const [handleReconnect] = services.networkStatus.subscribeToReconnect.mock.lastCall
    handleReconnect()

    expect(syncAllRounds).toHaveBeenCalledTimes(1)
  })
})

describe('a failed read', () => {
  it('shows the screen after a successful retry', async () => {
    const services = createServicesWithRound(buildRound())
    services.client.getRound.mockRejectedValueOnce(new ClientError('storage_failed', 'EIO'))
    await renderApp(`/round/${ROUND_ID}`, services)

    await pressButton('Try again')

    expect(screen.getByText('Safety code')).toBeOnTheScreen()
  })
})

describe('the error boundary', () => {
  async function renderCrashingScreen() {
    const services = createTestServices()
    jest.spyOn(services.client, 'getRound').mockResolvedValue(buildRound({ members: undefined }))
    await renderApp(`/round/${ROUND_ID}`, services)
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}))
  afterEach(() => console.error.mockRestore())

  it('says that saved data is safe', async () => {
    await renderCrashingScreen()

    expect(screen.getByText('Everything you saved is still on this phone.')).toBeOnTheScreen()
  })

  it('leads back to Home', async () => {
    await renderCrashingScreen()

    await pressButton('Go to Decisions')

    expect(screen.getByText('No decisions yet')).toBeOnTheScreen()
  })
})
