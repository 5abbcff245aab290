import {
  buildDecidedRound,
  buildMember,
  buildRound,
  createServicesWithDraft,
  createServicesWithRound,
  MOVE_IN,
  ROUND_ID,
  SNAPSHOT,
} from '@test/fixtures'
import { flushUpdates, pressButton, pressElement, renderApp } from '@test/render-app'
import { createTestServices } from '@test/services'
import { act, fireEvent, screen } from '@testing-library/react-native'

const AGREEMENT_SUMMARY = { chosenOptionId: MOVE_IN.id, createdAt: '2027-01-16T09:12:00.000Z' }
const SUCCESSOR = { joinCode: 'M2XD7KQ4' }
const MEMBERS = [
  buildMember('Ben', { hasCommitted: true, hasRevealed: true, hasSigned: true }),
  buildMember('Ana', { hasCommitted: true }),
  buildMember('Carla'),
]

function renderWithRounds(url, rounds) {
  const services = createServicesWithRound(rounds[0])
  services.client.listDecisions.mockResolvedValue({ drafts: [], rounds, unreadableIds: [] })
  return renderApp(url, services)
}

async function listDrafts({ client }) {
  return (await client.listDecisions()).drafts
}

describe('Home: Decisions', () => {
  it('offers both ways to start on a fresh install', async () => {
    await renderApp('/')

    expect(screen.getByText('No decisions yet')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'New decision' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen()
  })

  it('shows a loading state until the storage responds', async () => {
    const services = createTestServices()
    jest.spyOn(services.storage, 'getAllKeys').mockReturnValue(new Promise(() => {}))

    await renderApp('/', services)

    expect(screen.getByTestId('loading-state')).toBeOnTheScreen()
    expect(screen.queryByText('No decisions yet')).toBeNull()
  })

  it('lists the decisions once a failed read is retried', async () => {
    const { services } = await createServicesWithDraft()
    const listSpy = jest.spyOn(services.client, 'listDecisions').mockRejectedValue(new Error('EIO'))
    await renderApp('/', services)

    listSpy.mockRestore()
    await pressButton('Try again')

    expect(screen.getByText(SNAPSHOT.title)).toBeOnTheScreen()
  })

  it('flags an unreadable decision and still lists the others', async () => {
    const services = createTestServices()
    await services.storage.setItem('kinpact.decision.corrupt', '{')
    await createServicesWithDraft({}, services)

    await renderApp('/', services)

    expect(screen.getByText('1 decision cannot be read')).toBeOnTheScreen()
    expect(screen.getByText('3 options · 12 months')).toBeOnTheScreen()
  })

  it('does not claim to be empty when its only decision is unreadable', async () => {
    const services = createTestServices()
    await services.storage.setItem('kinpact.decision.corrupt', '{')

    await renderApp('/', services)

    expect(screen.getByText('1 decision cannot be read')).toBeOnTheScreen()
    expect(screen.queryByText('No decisions yet')).toBeNull()
  })

  it('says when the phone is offline', async () => {
    const services = createServicesWithRound(buildRound())
    jest.spyOn(services.client, 'getSyncStatus').mockReturnValue({ isOffline: true })

    await renderApp('/', services)

    expect(screen.getByText('You are offline')).toBeOnTheScreen()
  })

  it('puts what needs the member first, and what is finished last', async () => {
    await renderWithRounds('/', [
      buildRound({ id: 'a', state: 'sealed' }),
      buildRound({ id: 'b', state: 'decided' }),
      buildRound({ id: 'c', nextAction: 'answer' }),
    ])

    expect(screen.getByTestId('screen-decisions')).toHaveTextContent(
      /Needs you.*Open.*In progress.*Decided.*Finished.*Sealed/,
    )
  })

  it.each([
    ['Open', '2 of 3 have answered', {}],
    ['Open', 'Not yet sent', { hasQueuedWrites: true }],
    ['Open', 'This phone can no longer take part', { isKeyLost: true }],
    ['Open', 'Something did not pass this phone’s check', { verificationFailure: 'round_changed' }],
    ['Combining', '1 of 2 pieces is in', { state: 'revealing' }],
    ['Combining', 'Answers not counted', { state: 'revealing', answerStatus: 'too_late' }],
    [
      'Stalled',
      'Fewer than 2 people answered',
      { state: 'stalled', stalledReason: 'too_few_members' },
    ],
    [
      'Stalled',
      'Not every piece arrived in time',
      { state: 'stalled', stalledReason: 'reveal_timeout' },
    ],
    ['Decided', 'The result is ready', { state: 'decided' }],
    ['Decided', 'No option fits declared capacity', { state: 'decided', nextAction: 'run_again' }],
    ['Decided', '1 of 2 has signed', { state: 'decided', agreementSummary: AGREEMENT_SUMMARY }],
    ['Sealed', 'Signed by all 2', { state: 'sealed', agreementSummary: AGREEMENT_SUMMARY }],
    ['Replaced', 'A new round took its place', { state: 'decided', successor: SUCCESSOR }],
  ])('labels a round "%s" with "%s"', async (expectedStatus, expectedText, overrides) => {
    await renderWithRounds('/', [buildRound({ members: MEMBERS, ...overrides })])

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen()
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("counts down on the server's clock", async () => {
    const { client } = await renderWithRounds('/', [buildRound()])

    jest.spyOn(client, 'getServerTime').mockReturnValue(Date.parse('2027-01-15T17:15:00.000Z'))
    await act(() => jest.advanceTimersByTimeAsync(1000))

    expect(screen.getByText('45 minutes left')).toBeOnTheScreen()
  })

  it.each([
    ['answer', 'Give your answers', `/round/${ROUND_ID}/declare`],
    ['consent', 'Review and continue', `/round/${ROUND_ID}`],
    ['start_signing', 'See result and sign', `/round/${ROUND_ID}/result`],
    ['sign', 'See result and sign', `/round/${ROUND_ID}/result`],
  ])('leads on from the next action %s', async (nextAction, label, expectedPathname) => {
    await renderWithRounds('/', [buildDecidedRound({ nextAction })])

    await pressButton(label)

    expect(screen).toHavePathname(expectedPathname)
  })

  it.each([
    ['Run again', { nextAction: 'run_again' }],
    ['Join the new round', { nextAction: 'join_successor', successor: SUCCESSOR }],
  ])('offers "%s" on a stalled round', async (label, overrides) => {
    await renderWithRounds('/', [buildRound({ state: 'stalled', ...overrides })])

    expect(screen.getByRole('button', { name: label })).toBeOnTheScreen()
  })

  it('opens Round Status from a round', async () => {
    await renderWithRounds('/', [buildRound({ nextAction: 'answer' })])

    await pressElement(screen.getByText(SNAPSHOT.title))

    expect(screen).toHavePathname(`/round/${ROUND_ID}`)
  })

  it('opens the editor from a draft that has options and no title', async () => {
    const { services, draftId } = await createServicesWithDraft({ title: '' })
    await renderApp('/', services)

    await pressElement(screen.getByText('Untitled decision'))

    expect(screen).toHavePathname(`/decision/${draftId}`)
  })

  it('ignores a layout event that arrives after its card was removed', async () => {
    const { services, draftId } = await createServicesWithDraft()
    await renderApp('/', services)
    let cell = screen.getByTestId('draft-card')
    while (!cell.props.onLayout) cell = cell.parent
    const { onLayout } = cell.props

    await services.client.deleteDraft(draftId)
    await flushUpdates()

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 100 } } })).not.toThrow()
  })

  it('mounts only the cards near the viewport out of 200', async () => {
    const rounds = Array.from({ length: 200 }, (_, index) => buildRound({ id: `round-${index}` }))

    await renderWithRounds('/', rounds)

    expect(screen.getAllByTestId('round-card').length).toBeLessThan(20)
  })
})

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

describe('Home: Records', () => {
  function renderRecord(overrides = {}) {
    return renderWithRounds('/records', [
      buildDecidedRound({ members: MEMBERS, agreementSummary: AGREEMENT_SUMMARY, ...overrides }),
    ])
  }

  it('is empty until a signing starts', async () => {
    await renderWithRounds('/', [buildDecidedRound()])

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
