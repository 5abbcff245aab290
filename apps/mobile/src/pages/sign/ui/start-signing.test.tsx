import { ClientError } from '@kinpact/sync'
import { buildDecidedRound, buildOutcome, HOME_AIDE, MOVE_IN, ROUND_ID } from '@test/fixtures'
import { buildAgreement, buildSigningRound } from '@test/record-fixtures'
import { fillField, flushUpdates, pressButton, pressElement } from '@test/render-app'
import { renderRecordRoute } from '@test/render-record-route'
import { fireEvent, screen } from '@testing-library/react-native'

const NOTE = 'We call every Sunday.'
const TIED_OUTCOME = buildOutcome(undefined, {})

function renderStart(overrides = {}) {
  return renderRecordRoute('sign', buildDecidedRound({ signingStatus: 'can_start', ...overrides }))
}

async function pickReviewDate(date) {
  await pressButton(/Choose a date/)
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date)
  await flushUpdates()
}

describe('starting the signing', () => {
  it('starts with the winner and the trimmed note', async () => {
    const { client } = await renderStart()

    await fillField('Note (optional)', ` ${NOTE}\n`)
    await pressButton('Start signing')

    expect(client.startSigning).toHaveBeenCalledWith(ROUND_ID, {
      chosenOptionId: MOVE_IN.id,
      note: NOTE,
      reviewDate: '',
    })
  })

  it.each([0, 23])('keeps the local day of a review date picked at hour %i', async (hour) => {
    const { client } = await renderStart()

    await pickReviewDate(new Date(2027, 6, 15, hour, 30))
    await pressButton('Start signing')

    expect(client.startSigning.mock.calls[0][1].reviewDate).toBe('2027-07-15')
  })

  it('refuses a review date in the past', async () => {
    const { client } = await renderStart()

    await pickReviewDate(new Date(2026, 6, 15))
    await pressButton('Start signing')

    expect(screen.getByText('Choose a day after today.')).toBeOnTheScreen()
    expect(client.startSigning).not.toHaveBeenCalled()
  })

  it('refuses a note of more than 1,000 characters', async () => {
    await renderStart()

    await fillField('Note (optional)', 'a'.repeat(1001))

    expect(screen.getByText('Use at most 1000 characters. This has 1001.')).toBeOnTheScreen()
  })

  it('preselects no option of an exact tie', async () => {
    const { client } = await renderStart({ outcome: TIED_OUTCOME })

    await pressButton('Start signing')

    expect(screen.getByText('Select the option that your family chose.')).toBeOnTheScreen()
    expect(client.startSigning).not.toHaveBeenCalled()
  })

  it('starts with the selected option of an exact tie', async () => {
    const { client } = await renderStart({ outcome: TIED_OUTCOME })

    await pressElement(screen.getByRole('radio', { name: HOME_AIDE.name }))
    await pressButton('Start signing')

    expect(client.startSigning.mock.calls[0][1].chosenOptionId).toBe(HOME_AIDE.id)
  })

  it('keeps the note after a failed write', async () => {
    const { client } = await renderStart()
    client.startSigning.mockRejectedValue(new ClientError('storage_failed', 'setItem failed'))

    await fillField('Note (optional)', NOTE)
    await pressButton('Start signing')

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(NOTE)
  })

  it('asks before leaving with a typed note', async () => {
    await renderStart()

    await fillField('Note (optional)', NOTE)
    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('offers to copy a typed note when another member starts first', async () => {
    const { clipboard, updateRound } = await renderStart()
    await fillField('Note (optional)', NOTE)

    await updateRound(buildSigningRound())
    await pressButton('Copy text')

    expect(clipboard.writeText).toHaveBeenCalledWith(NOTE)
  })

  it('shows the submitted note as part of the queued agreement', async () => {
    const record = { ...buildDecidedRound().record, queuedBodies: [buildAgreement({ note: NOTE })] }
    const { updateRound } = await renderStart()
    await fillField('Note (optional)', NOTE)
    await pressButton('Start signing')

    await updateRound(buildDecidedRound({ signingStatus: 'queued', record }))

    expect(screen.getByTestId('agreement-summary')).toHaveTextContent(NOTE, { exact: false })
    expect(screen.queryByText('Your note was not added')).toBeNull()
  })
})
