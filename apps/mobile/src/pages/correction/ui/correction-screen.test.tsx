import { ClientError } from '@kinpact/sync'
import { createServicesWithRound, ROUND_ID } from '@test/fixtures'
import { buildSealedRound, CORRECTION } from '@test/record-fixtures'
import { fillField, pressButton, pressElement, renderApp } from '@test/render-app'
import { renderRecordRoute } from '@test/render-record-route'
import { screen } from '@testing-library/react-native'

const TEXT = 'The move is in May.'
const renderCorrection = (round = buildSealedRound()) => renderRecordRoute('correction', round)

async function submitCorrection(text) {
  await fillField('Your correction', text)
  await pressButton('Add to the record')
}

describe('Correction', () => {
  it('corrects the agreement by default', async () => {
    const { client } = await renderCorrection()

    await submitCorrection(TEXT)

    expect(client.addCorrection).toHaveBeenCalledWith(ROUND_ID, {
      correctsSeq: 1,
      text: TEXT,
      readSeq: 4,
    })
  })

  it('returns to the record after a correction', async () => {
    await renderRecordRoute('record', buildSealedRound())

    await pressButton('Add correction')
    await submitCorrection(TEXT)

    expect(screen).toHavePathname(`/round/${ROUND_ID}/record`)
  })

  it('corrects the chosen entry', async () => {
    const { client } = await renderCorrection()

    await pressButton(/^What it corrects/)
    await pressElement(screen.getByRole('radio', { name: '3. Ana signed' }))
    await submitCorrection(TEXT)

    expect(client.addCorrection.mock.calls[0][1].correctsSeq).toBe(3)
  })

  it.each([
    ['2', '2. Ben signed'],
    ['99', '1. Agreed: Move in with family'],
  ])('for the parameter seq=%s preselects "%s"', async (seq, expectedLabel) => {
    await renderRecordRoute(`correction?seq=${seq}`, buildSealedRound())

    expect(screen.getByTestId('field-correctsSeq')).toHaveTextContent(expectedLabel, {
      exact: false,
    })
  })

  it('refuses blank text', async () => {
    await renderCorrection()

    await submitCorrection(' \n')

    expect(screen.getByText('Write what should be corrected.')).toBeOnTheScreen()
  })

  it('keeps the text after a failed write', async () => {
    const { client } = await renderCorrection()
    client.addCorrection.mockRejectedValue(new ClientError('storage_failed', 'setItem failed'))

    await submitCorrection(TEXT)

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Your correction')).toHaveDisplayValue(TEXT)
  })

  it('asks before leaving with typed text', async () => {
    await renderCorrection()

    await fillField('Your correction', TEXT)
    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('shows a correction that arrives during typing', async () => {
    const { updateRound } = await renderCorrection()

    await updateRound(buildSealedRound([['Carla', CORRECTION]]))

    expect(screen.getByText(CORRECTION.text)).toBeOnTheScreen()
  })

  it.each([
    [
      'the member may not correct',
      buildSealedRound([], { canAddCorrection: false }),
      /Only those who answered/,
    ],
    [
      'the record is full',
      buildSealedRound(Array(496).fill(['Carla', CORRECTION])),
      /up to 500 entries/,
    ],
  ])('is disabled when %s', async (_, round, expectedText) => {
    await renderCorrection(round)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Add to the record' })).toBeDisabled()
  })
})

describe('Correction: a discarded entry', () => {
  async function restoreDiscardedCorrection() {
    const discardedEntries = [
      { body: { ...CORRECTION, correctsSeq: 2 }, cause: 'unread_correction' },
    ]
    const round = buildSealedRound([], { record: { discardedEntries } })
    const { client } = await renderRecordRoute('record', round)
    await pressButton('Add it as a correction')
    return client
  }

  it('is sent again without retyping', async () => {
    const client = await restoreDiscardedCorrection()

    await pressButton('Add to the record')

    expect(client.addCorrection).toHaveBeenCalledWith(ROUND_ID, {
      correctsSeq: 2,
      text: CORRECTION.text,
      readSeq: 4,
    })
  })

  it('is dismissed once it is sent again', async () => {
    const client = await restoreDiscardedCorrection()

    await pressButton('Add to the record')

    expect(client.dismissDiscardedEntries).toHaveBeenCalledWith(ROUND_ID)
  })

  it('does not ask for a second submit when only its dismissal fails', async () => {
    const client = await restoreDiscardedCorrection()
    client.dismissDiscardedEntries.mockRejectedValue(new ClientError('storage_failed', 'EIO'))

    await pressButton('Add to the record')

    expect(screen).toHavePathname(`/round/${ROUND_ID}/record`)
  })
})

describe('Correction: reading the round', () => {
  const CORRECTION_URL = `/round/${ROUND_ID}/correction`

  it('shows a loading state until the storage responds', async () => {
    const services = createServicesWithRound(buildSealedRound())
    services.client.getRound.mockReturnValue(new Promise(() => {}))

    await renderApp(CORRECTION_URL, services)

    expect(screen.getByTestId('loading-state')).toBeOnTheScreen()
  })

  it('shows the form once a failed read is retried', async () => {
    const services = createServicesWithRound(buildSealedRound())
    services.client.getRound.mockRejectedValueOnce(new ClientError('storage_failed', 'EIO'))
    await renderApp(CORRECTION_URL, services)

    await pressButton('Try again')

    expect(screen.getByLabelText('Your correction')).toBeOnTheScreen()
  })

  it('says so when the round is not on this phone', async () => {
    await renderApp(CORRECTION_URL)

    expect(screen.getByText('Not on this phone')).toBeOnTheScreen()
  })
})
