import { flushUpdates, pressButton, pressElement, renderApp } from '@test/render-app'
import { createTestServices } from '@test/services'
import { fireEvent, screen } from '@testing-library/react-native'

async function listDrafts({ client }) {
  return (await client.listDecisions()).drafts
}

describe('Home: starting a decision', () => {
  it.each([
    ['INR', 'INR'],
    ['XXX', 'USD'],
    [null, 'USD'],
  ])('maps the region currency %s to a draft in %s', async (regionCurrency, expectedCurrency) => {
    const services = await renderApp('/', createTestServices({ regionCurrency }))

    await pressButton('New decision')

    expect(await listDrafts(services)).toMatchObject([{ currency: expectedCurrency }])
  })

  it('creates one draft for a double tap', async () => {
    const services = await renderApp('/')

    fireEvent.press(screen.getByTestId('new-decision'))
    fireEvent.press(screen.getByTestId('new-decision'))
    await flushUpdates()

    expect(await listDrafts(services)).toHaveLength(1)
  })

  it('does not list a draft that was left untouched', async () => {
    await renderApp('/')

    await pressButton('New decision')
    await pressButton('Back')

    expect(screen.getByText('No decisions yet')).toBeOnTheScreen()
  })

  it.each([
    ['menu-new-decision', 'screen-decision-editor'],
    ['menu-join-with-code', 'screen-join'],
  ])('leads from %s of the central button to %s', async (actionTestID, expectedTestID) => {
    await renderApp('/')

    await pressButton('Start or join')
    await pressElement(screen.getByTestId(actionTestID))

    expect(screen.getByTestId(expectedTestID)).toBeOnTheScreen()
  })

  it('says so when the draft cannot be stored', async () => {
    const { storage } = await renderApp('/')
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'))

    await pressButton('Start or join')
    await pressElement(screen.getByTestId('menu-new-decision'))

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()
  })
})
