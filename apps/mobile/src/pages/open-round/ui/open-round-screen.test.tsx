import { ClientError } from '@kinpact/sync'
import {
  buildRound,
  createServicesWithDraft,
  createServicesWithRound,
  HOME_AIDE,
  ROUND_ID,
} from '@test/fixtures'
import { fillField, flushUpdates, pressButton, pressElement, renderApp } from '@test/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { differenceInHours } from 'date-fns/differenceInHours'
import { readSettings, updateSettings } from '@/entities/settings'

const OUT_OF_RANGE_MESSAGE = 'Choose a time between 1 hour and 30 days from now.'

/** Arrives from the editor, on a phone whose settings hold the name Ana. */
async function renderOpenRound() {
  const { services, draftId } = await createServicesWithDraft(
    {},
    createServicesWithRound(buildRound()),
  )
  const openRound = jest.spyOn(services.client, 'openRound').mockResolvedValue(ROUND_ID)
  await updateSettings(services.storage, { displayName: 'Ana' })
  await renderApp(`/decision/${draftId}`, services)
  await pressButton('Open round')
  return { ...services, draftId, openRound }
}

async function pickDeadline(timestamp) {
  await pressElement(screen.getByRole('radio', { name: 'Pick a time' }))
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(timestamp))
  await flushUpdates()
}

function getRequestedHourCount(client) {
  return differenceInHours(client.openRound.mock.lastCall[0].deadline, client.getServerTime())
}

describe('Open Round', () => {
  it('says what freezes', async () => {
    await renderOpenRound()

    expect(screen.getByText('Your 3 options will be fixed')).toBeOnTheScreen()
  })

  it('sends the name from the settings and the picked deadline', async () => {
    const { draftId, openRound } = await renderOpenRound()
    const deadline = '2027-01-13T15:00:00.000Z'

    await pickDeadline(deadline)
    await pressButton('Open round')

    expect(openRound).toHaveBeenCalledWith({ draftId, displayName: 'Ana', deadline })
  })

  it('remembers a changed name', async () => {
    const { storage } = await renderOpenRound()

    await fillField('Your name', ' Ana María ')
    await pressButton('Open round')

    expect((await readSettings(storage)).displayName).toBe('Ana María')
  })

  it('requires a name', async () => {
    const { openRound } = await renderOpenRound()

    await fillField('Your name', ' ')
    await pressButton('Open round')

    expect(screen.getByText('Enter the name your family knows you by.')).toBeOnTheScreen()
    expect(openRound).not.toHaveBeenCalled()
  })

  it.each([
    ['1 day', 24],
    ['3 days', 72],
    ['1 week', 168],
  ])('sets the preset "%s" to %i hours from now', async (name, expectedHourCount) => {
    const { client } = await renderOpenRound()

    await pressElement(screen.getByRole('radio', { name }))
    await pressButton('Open round')

    expect(getRequestedHourCount(client)).toBe(expectedHourCount)
  })

  it("recalculates a refused preset on the server's clock", async () => {
    const { client, openRound } = await renderOpenRound()
    openRound.mockImplementationOnce(async () => {
      jest.spyOn(client, 'getServerTime').mockReturnValue(Date.parse('2027-06-01T09:00:00.000Z'))
      throw new ClientError('deadline_out_of_range', 'deadline is in the past')
    })

    await pressButton('Open round')

    expect(getRequestedHourCount(client)).toBe(72)
  })

  it('never changes a picked deadline that the server refuses', async () => {
    const { openRound } = await renderOpenRound()
    openRound.mockRejectedValueOnce(
      new ClientError('deadline_out_of_range', 'deadline is in the past'),
    )

    await pickDeadline('2027-01-14T10:00:00.000Z')
    await pressButton('Open round')

    expect(screen.getByText(OUT_OF_RANGE_MESSAGE)).toBeOnTheScreen()
  })

  it.each(['2027-01-13T14:59:00.000Z', '2027-02-12T14:01:00.000Z'])(
    'refuses the deadline %s',
    async (deadline) => {
      const { openRound } = await renderOpenRound()

      await pickDeadline(deadline)
      await pressButton('Open round')

      expect(screen.getByText(OUT_OF_RANGE_MESSAGE)).toBeOnTheScreen()
      expect(openRound).not.toHaveBeenCalled()
    },
  )

  it('shows that it is sending', async () => {
    const { openRound } = await renderOpenRound()
    openRound.mockReturnValue(new Promise(() => {}))

    await pressButton('Open round')

    expect(screen.getByRole('button', { name: 'Opening…' })).toBeBusy()
  })

  it('sends one request for a double tap', async () => {
    const { openRound } = await renderOpenRound()

    fireEvent.press(screen.getByTestId('confirm-open-round'))
    fireEvent.press(screen.getByTestId('confirm-open-round'))
    await flushUpdates()

    expect(openRound).toHaveBeenCalledTimes(1)
  })

  it('says so when the phone is offline', async () => {
    const { openRound } = await renderOpenRound()
    openRound.mockRestore()

    await pressButton('Open round')

    expect(await screen.findByText('Offline – try again')).toBeOnTheScreen()
  })

  it('goes back from the invitation to Home, not to the draft', async () => {
    await renderOpenRound()

    await pressButton('Open round')
    await pressButton('Back')

    expect(screen).toHavePathname('/')
  })

  it('leaves only Home below Round Status', async () => {
    await renderOpenRound()

    await pressButton('Open round')
    await pressButton('Continue')
    await pressButton('Back')

    expect(screen).toHavePathname('/')
  })

  it('asks for more options when a link opens it with one', async () => {
    const { services, draftId } = await createServicesWithDraft({ options: [HOME_AIDE] })

    await renderApp(`/decision/${draftId}/open`, services)

    expect(screen.getByText('Add at least 2 options')).toBeOnTheScreen()
  })
})
