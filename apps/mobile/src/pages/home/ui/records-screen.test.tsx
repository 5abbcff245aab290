import { buildDecidedRound, ROUND_ID } from '@test/fixtures'
import { pressElement } from '@test/render-app'
import { AGREEMENT_SUMMARY, MEMBERS, renderHome, SUCCESSOR } from '@test/render-home'
import { screen } from '@testing-library/react-native'

describe('Home: Records', () => {
  function renderRecord(overrides = {}) {
    return renderHome('/records', [
      buildDecidedRound({ members: MEMBERS, agreementSummary: AGREEMENT_SUMMARY, ...overrides }),
    ])
  }

  it('is empty until a signing starts', async () => {
    await renderHome('/', [buildDecidedRound()])

    await pressElement(screen.getByRole('tab', { name: 'Records' }))

    expect(screen.getByText('No records yet')).toBeOnTheScreen()
  })

  it('shows the date, the chosen option and the signature count', async () => {
    await renderRecord()

    expect(screen.getByTestId('record-card')).toHaveTextContent(
      /January 16, 2027.*Move in with family.*1 of 2 has signed/,
    )
  })

  it.each([
    ['Signing', {}],
    ['Sealed', { state: 'sealed' }],
    ['Flagged', { state: 'sealed', isRecordFlagged: true }],
    ['Does not match', { signingStatus: 'mismatch' }],
    ['Replaced', { successor: SUCCESSOR }],
    ['Not yet sent', { hasQueuedWrites: true }],
  ])('labels a record "%s"', async (expectedLabel, overrides) => {
    await renderRecord(overrides)

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen()
  })

  it('opens the record', async () => {
    await renderRecord()

    await pressElement(screen.getByTestId('record-card'))

    expect(screen).toHavePathname(`/round/${ROUND_ID}/record`)
  })
})
