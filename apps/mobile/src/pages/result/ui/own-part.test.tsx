import { ClientError } from '@kinpact/sync'
import {
  buildDecidedRound,
  buildMember,
  buildOutcome,
  createServicesWithRound,
  HOME_AIDE,
  MOVE_IN,
  OWN_ANSWERS,
  ROUND_ID,
} from '@test/fixtures'
import { pressButton, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'

const RESULT_URL = `/round/${ROUND_ID}/result`

function renderResult(overrides = {}, ownAnswers = OWN_ANSWERS) {
  return renderApp(RESULT_URL, createServicesWithRound(buildDecidedRound(overrides), ownAnswers))
}

function expectOwnPartToContain(text, testID = 'own-part') {
  expect(screen.getByTestId(testID)).toHaveTextContent(text, { exact: false })
}

function buildRecordWithRoom(providerName) {
  return { ...buildDecidedRound().record, roomProviderKey: buildMember(providerName).publicKey }
}

describe('Result: own part', () => {
  it('groups months with equal payments, none above the declared money', async () => {
    await renderResult()

    expectOwnPartToContain('Months 1–2$900.00Month 3$810.00Months 4–12$570.00')
  })

  it('does not call the upfront share spread when the first month covers it', async () => {
    await renderResult({ outcome: buildOutcome({ money: 9000_00, days: 14, rooms: 1 }) })

    expectOwnPartToContain('$190.00 a month, plus $300.00 of the upfront cost in the first.')
  })

  it('asks the family to agree on the months of the extra days', async () => {
    await renderResult()

    expectOwnPartToContain('3 days a monthPlus one more day in 7 of the 12 months. Please agree')
  })

  it('says that an offered room still needs acceptance', async () => {
    await renderResult()

    expectOwnPartToContain('RoomOnly if you accept')
  })

  it('lists the room once the member has accepted it', async () => {
    await renderResult({ record: buildRecordWithRoom('Ana') })

    expectOwnPartToContain('RoomYou provide it')
  })

  it('omits the room once another member provides it', async () => {
    await renderResult({ record: buildRecordWithRoom('Ben') })

    expect(screen.getByTestId('own-part')).not.toHaveTextContent(/Room/)
  })

  it('shows a part under each tied option', async () => {
    const outcome = buildOutcome(undefined, { [HOME_AIDE.id]: ['Good'], [MOVE_IN.id]: ['Good'] })

    await renderResult({ outcome })

    expectOwnPartToContain('Months 3–12$804.00', 'own-part-0')
    expectOwnPartToContain('Months 4–12$570.00', 'own-part-1')
  })

  it('shows no part when no option is feasible', async () => {
    await renderResult({ outcome: buildOutcome({ money: 900_00, days: 5, rooms: 1 }) })

    expect(screen.getByTestId('screen-result')).not.toHaveTextContent(/Your part/)
  })

  it('protects the screen in the app switcher', async () => {
    const services = await renderResult()

    expect(services.screenProtection.protectScreen).toHaveBeenCalledTimes(1)
  })

  it.each(['not_answered', 'too_late'])(
    'gives no part for the answer status %s',
    async (answerStatus) => {
      await renderResult({ answerStatus }, null)

      expect(screen.getByText('Nothing is asked of you')).toBeOnTheScreen()
    },
  )

  it('keeps the result readable without the part when the key is lost', async () => {
    await renderResult({ isKeyLost: true }, null)

    expect(screen.getByTestId('key-lost-notice')).toBeOnTheScreen()
    expect(screen.getByTestId('group-totals')).toBeOnTheScreen()
    expect(screen.queryByTestId('own-part')).toBeNull()
  })

  it('says so when the committed answers are not on the phone', async () => {
    await renderResult({}, null)

    expectOwnPartToContain('This phone cannot read your answers')
  })

  it('shows a failed read of the own answers, and recovers on retry', async () => {
    const services = createServicesWithRound(buildDecidedRound())
    services.client.getOwnAnswers.mockRejectedValue(
      new ClientError('secure_storage_unavailable', 'Locked'),
    )
    await renderApp(RESULT_URL, services)
    expectOwnPartToContain('Unlock your phone')

    services.client.getOwnAnswers.mockResolvedValue(OWN_ANSWERS)
    await pressButton('Try again')

    expectOwnPartToContain('Months 1–2$900.00')
  })
})
