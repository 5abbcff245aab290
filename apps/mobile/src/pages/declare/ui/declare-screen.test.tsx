import { ClientError } from '@kinpact/sync'
import { buildRound, createServicesWithRound, OWN_ANSWERS, ROUND_ID } from '@test/fixtures'
import { fillField, flushUpdates, pressButton, pressElement, renderApp } from '@test/render-app'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { ScrollView } from 'react-native'

const ROUND_URL = `/round/${ROUND_ID}`

async function renderDeclare(
  roundOverrides = {},
  { ownAnswers = null, url = `${ROUND_URL}/declare` } = {},
) {
  const services = createServicesWithRound(buildRound(roundOverrides), ownAnswers)
  const { client } = services
  let draftJson = 'null'
  jest.spyOn(client, 'commitAnswers').mockResolvedValue()
  jest.spyOn(client, 'getAnswerDraft').mockImplementation(async () => JSON.parse(draftJson))
  jest.spyOn(client, 'saveAnswerDraft').mockImplementation(async (_, answerDraft) => {
    draftJson = JSON.stringify(answerDraft)
  })
  return renderApp(url, services)
}

async function fillAnswers(moneyText = '900') {
  await fillField('Money a month', moneyText)
  for (const testID of ['grade-0-Good', 'grade-1-VeryGood', 'grade-2-Fair']) {
    await pressElement(screen.getByTestId(testID))
  }
}

async function commitAnswers(moneyText?: string) {
  await fillAnswers(moneyText)
  await pressButton('Commit')
  await pressButton('Commit answers')
}

describe('Declare & Grade: the form', () => {
  it('preselects no grade', async () => {
    await renderDeclare()

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(18)
  })

  it('hides the screen in the app switcher', async () => {
    const { screenProtection } = await renderDeclare()

    expect(screenProtection.protectScreen).toHaveBeenCalled()
  })

  it('marks each missing answer', async () => {
    await renderDeclare()

    await pressElement(screen.getByTestId('grade-1-Good'))
    await pressButton('Commit')

    expect(screen.getByText('Enter an amount. It can be 0.')).toBeOnTheScreen()
    expect(screen.getAllByText('Choose a grade for this option.')).toHaveLength(2)
  })

  it('scrolls to the first option without a grade', async () => {
    await renderDeclare()
    await fillField('Money a month', '900')
    await pressElement(screen.getByTestId('grade-0-Good'))
    fireEvent(screen.getByTestId('grade-1'), 'layout', { nativeEvent: { layout: { y: 712 } } })

    await pressButton('Commit')

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 700, animated: true })
  })

  it('keeps the answers after leaving the screen', async () => {
    await renderDeclare({}, { url: ROUND_URL })
    await pressButton('Give your answers')
    await fillAnswers('1,200')

    await pressButton('Back')
    await pressButton('Give your answers')

    expect(screen.getByLabelText('Money a month')).toHaveDisplayValue('1,200')
    expect(screen.getByTestId('grade-1-VeryGood')).toBeChecked()
  })

  it('keeps the answers when a link opens the round above the form', async () => {
    await renderDeclare()
    await fillField('Money a month', '900')

    act(() => router.navigate(ROUND_URL))
    await flushUpdates()
    await pressButton('Give your answers')

    expect(screen.getByLabelText('Money a month')).toHaveDisplayValue('900')
  })

  it('says when the answers could not be saved', async () => {
    const { client } = await renderDeclare()
    client.saveAnswerDraft.mockRejectedValue(new ClientError('storage_failed', 'SQLITE_FULL'))

    await fillField('Money a month', '900')

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
  })

  it('asks before leaving with answers that could not be saved', async () => {
    const { client } = await renderDeclare()
    client.saveAnswerDraft.mockRejectedValue(new ClientError('storage_failed', 'SQLITE_FULL'))
    await fillField('Money a month', '900')

    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it.each([
    ['How this stays private', '/privacy'],
    ['See the full costs', `${ROUND_URL}/costs`],
  ])('links "%s" to %s', async (label, expectedPathname) => {
    await renderDeclare()

    await pressButton(label)

    expect(screen).toHavePathname(expectedPathname)
  })
})

describe('Declare & Grade: committing', () => {
  it('repeats the answers before it commits', async () => {
    const { client } = await renderDeclare()

    await fillAnswers()
    await pressButton('Commit')

    const sheet = within(screen.getByTestId('confirm-sheet'))
    expect(sheet.getByText(/Committing is not yet agreeing/)).toBeOnTheScreen()
    expect(sheet.getByText('$900.00')).toBeOnTheScreen()
    expect(sheet.getByText('Very good')).toBeOnTheScreen()
    expect(client.commitAnswers).not.toHaveBeenCalled()
  })

  it('commits the capacity in minor units, with one grade per option', async () => {
    const { client } = await renderDeclare()
    await pressButton('More: Days a month in person')
    await pressElement(screen.getByRole('switch', { name: 'I can offer a room' }))

    await commitAnswers(' $1,200.5 ')

    expect(client.commitAnswers).toHaveBeenCalledWith(ROUND_ID, {
      capacity: { money: 1200_50, days: 1, room: true },
      gradeByOptionId: OWN_ANSWERS.gradeByOptionId,
    })
  })

  it('accepts zero as an answer', async () => {
    const { client } = await renderDeclare()

    await commitAnswers('0')

    const [, answers] = client.commitAnswers.mock.lastCall
    expect(answers.capacity).toEqual({ money: 0, days: 0, room: false })
  })

  it('plays a haptic', async () => {
    const { haptics } = await renderDeclare()

    await commitAnswers()

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1)
  })

  it('leaves without a question if only the draft could not be saved', async () => {
    const { client } = await renderDeclare()
    client.saveAnswerDraft.mockRejectedValue(new ClientError('storage_failed', 'SQLITE_FULL'))

    await commitAnswers()

    expect(screen).toHavePathname(ROUND_URL)
  })

  it('continues to Round Status', async () => {
    await renderDeclare()

    await commitAnswers()

    expect(screen).toHavePathname(ROUND_URL)
  })

  it('returns to the Round Status that is already in the stack', async () => {
    await renderDeclare({}, { url: ROUND_URL })
    await pressButton('Give your answers')
    await commitAnswers()

    await pressButton('Back')

    expect(screen).toHavePathname('/')
  })

  it('commits once on a double tap', async () => {
    const { client } = await renderDeclare()
    client.commitAnswers.mockReturnValue(new Promise(() => {}))

    await commitAnswers()
    await pressButton('Commit answers')

    expect(client.commitAnswers).toHaveBeenCalledTimes(1)
  })

  it.each([
    ['round_closed', 'Round closed'],
    ['storage_failed', /Free up some space/],
  ])('explains a commit that fails with %s, and keeps the form', async (errorCode, message) => {
    const { client } = await renderDeclare()
    client.commitAnswers.mockRejectedValue(new ClientError(errorCode, 'Commit failed'))

    await commitAnswers()

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.getByLabelText('Money a month')).toHaveDisplayValue('900')
  })
})

describe('Declare & Grade: read-only states', () => {
  it.each([
    ['Not yet sent', { answerStatus: 'queued', hasQueuedWrites: true }],
    ['Your answers are locked', { answerStatus: 'committed' }],
    ['You answered before reinstalling', { answerStatus: 'committed' }],
    ['Round closed', { state: 'revealing' }],
    ['Round closed', { state: 'revealing', answerStatus: 'too_late' }],
    ['Round closed', { state: 'stalled', stalledReason: 'replaced' }],
    ['This phone has lost its key', { isKeyLost: true }],
    ['A safety check did not pass', { verificationFailure: 'round_changed' }],
  ])('shows "%s" and no form for %j', async (expectedTitle, roundOverrides) => {
    await renderDeclare(roundOverrides)

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Commit' })).toBeNull()
  })

  it('repeats the locked answers', async () => {
    await renderDeclare({ answerStatus: 'committed' }, { ownAnswers: OWN_ANSWERS })

    expect(screen.getByText('$900.00')).toBeOnTheScreen()
    expect(screen.getByText('Very good')).toBeOnTheScreen()
  })
})
