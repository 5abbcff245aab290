import {
  buildDecidedRound,
  buildRound,
  createServicesWithDraft,
  createServicesWithRound,
  ROUND_ID,
  SNAPSHOT,
} from '@test/fixtures'
import { flushUpdates, pressButton, pressElement, renderApp } from '@test/render-app'
import { AGREEMENT_SUMMARY, MEMBERS, renderHome, SUCCESSOR } from '@test/render-home'
import { createTestServices } from '@test/services'
import { act, screen } from '@testing-library/react-native'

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
    await renderHome('/', [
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
    await renderHome('/', [buildRound({ members: MEMBERS, ...overrides })])

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen()
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("counts down on the server's clock", async () => {
    const { client } = await renderHome('/', [buildRound()])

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
    await renderHome('/', [buildDecidedRound({ nextAction })])

    await pressButton(label)

    expect(screen).toHavePathname(expectedPathname)
  })

  it.each([
    ['Run again', { nextAction: 'run_again' }],
    ['Join the new round', { nextAction: 'join_successor', successor: SUCCESSOR }],
  ])('offers "%s" on a stalled round', async (label, overrides) => {
    await renderHome('/', [buildRound({ state: 'stalled', ...overrides })])

    expect(screen.getByRole('button', { name: label })).toBeOnTheScreen()
  })

  it('opens Round Status from a round', async () => {
    await renderHome('/', [buildRound({ nextAction: 'answer' })])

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

    await renderHome('/', rounds)

    expect(screen.getAllByTestId('round-card').length).toBeLessThan(20)
  })
})
