import {
  ASSISTED_LIVING,
  buildDecidedRound,
  buildOutcome,
  buildRound,
  createServicesWithRound,
  HOME_AIDE,
  MOVE_IN,
  OWN_ANSWERS,
  ROUND_ID,
  SNAPSHOT,
} from '@test/fixtures'
import { pressButton, renderApp } from '@test/render-app'
import { screen, within } from '@testing-library/react-native'

const NOTHING_FITS = buildOutcome({ money: 2400_00, days: 8, rooms: 0 })
const EXACT_TIE = buildGradedOutcome(['Good', 'Fair'], ['Good', 'Fair'])
const TIE_BREAK = buildGradedOutcome(['Excellent', 'Good', 'Poor'], ['Good', 'Good', 'Fair'])
const AGREEMENT = { chosenOptionId: MOVE_IN.id, createdAt: '2027-01-16T09:00:00.000Z' }

function buildGradedOutcome(homeAideGrades, moveInGrades) {
  return buildOutcome(undefined, {
    [HOME_AIDE.id]: homeAideGrades,
    [MOVE_IN.id]: moveInGrades,
    [ASSISTED_LIVING.id]: moveInGrades.map(() => 'Excellent'),
  })
}

function renderRound(round) {
  return renderApp(`/round/${ROUND_ID}/result`, createServicesWithRound(round, OWN_ANSWERS))
}

const renderResult = (overrides = {}) => renderRound(buildDecidedRound(overrides))
const getVerdict = () => within(screen.getByTestId('result-verdict'))
const getOption = ({ position }) => within(screen.getByTestId(`result-option-${position}`))

describe('Result: verdict', () => {
  it('names the winner, its median and why it won', async () => {
    await renderResult()

    expect(getVerdict().getByText('Move in with family')).toBeOnTheScreen()
    expect(getVerdict().getByText('Middle grade: Very good')).toBeOnTheScreen()
    expect(
      getVerdict().getByText(/“Home aide, mornings”, whose middle grade is Good/),
    ).toBeOnTheScreen()
  })

  it('says how many months the upfront cost takes to cover', async () => {
    await renderResult()

    expect(screen.getByText(/The \$3,000.00 upfront cost takes 3 months/)).toBeOnTheScreen()
  })

  it('says how much of the cost is lost earnings', async () => {
    await renderResult()

    expect(
      screen.getByText('$12,000.00 of its $25,800.00 total is lost earnings.'),
    ).toBeOnTheScreen()
  })

  it('does not credit the grades when only one option is feasible', async () => {
    await renderResult({ outcome: buildOutcome({ money: 3000_00, days: 14, rooms: 0 }) })

    expect(getVerdict().getByText('The only option that fits')).toBeOnTheScreen()
    expect(getVerdict().getByText('Home aide, mornings')).toBeOnTheScreen()
  })

  it('explains a tie-break and lists both medians', async () => {
    await renderResult({ outcome: TIE_BREAK })

    expect(getVerdict().getByText('Move in with family')).toBeOnTheScreen()
    expect(
      getVerdict().getByText(/^“Home aide, mornings” has the same.*Fair beat Poor/),
    ).toBeOnTheScreen()
    expect(getOption(HOME_AIDE).getByText('Middle grade: Good')).toBeOnTheScreen()
    expect(getOption(MOVE_IN).getByText('Middle grade: Good')).toBeOnTheScreen()
  })

  it('keeps catalog syntax in an option name as text', async () => {
    const name = '$t(title) {{winnerGrade}} $&'
    const snapshot = { ...SNAPSHOT, options: [{ ...HOME_AIDE, name }, MOVE_IN, ASSISTED_LIVING] }

    await renderResult({ snapshot, outcome: TIE_BREAK })

    expect(getVerdict().getByText(`“${name}”`, { exact: false })).toBeOnTheScreen()
  })

  it('picks no winner in an exact tie', async () => {
    await renderResult({ outcome: EXACT_TIE })

    expect(
      getVerdict()
        .getAllByRole('heading')
        .map(({ props }) => props.children),
    ).toEqual(['An exact tie', 'Home aide, mornings', 'Move in with family'])
  })

  it('shows the tied option that the agreement chose', async () => {
    await renderResult({ outcome: EXACT_TIE, agreementSummary: AGREEMENT })

    expect(screen.getByTestId('result-verdict')).toHaveTextContent(/^Your family’s choiceMove in/)
  })

  it.each(['Poor', 'Reject'])('warns of a winner whose median is %s', async (median) => {
    await renderResult({ outcome: buildGradedOutcome(['Reject', 'Reject'], ['Good', median]) })

    expect(screen.getByText(`The middle grade is only “${median}”`)).toBeOnTheScreen()
  })

  it('counts the members whose grades are invalid', async () => {
    await renderResult({ outcome: { ...buildOutcome(), invalidGradesCount: 2 } })

    expect(screen.getByText('2 people’s grades were left out')).toBeOnTheScreen()
  })

  it('shows no median when no grades are valid', async () => {
    await renderResult({ outcome: { ...buildGradedOutcome([], []), invalidGradesCount: 3 } })

    expect(screen.getByText('No grades could be counted')).toBeOnTheScreen()
    expect(screen.queryByText(/middle grade/i)).toBeNull()
  })

  it('says that no option is feasible', async () => {
    await renderResult({ outcome: NOTHING_FITS })

    expect(screen.getByText('No option fits declared capacity')).toBeOnTheScreen()
  })
})

describe('Result: totals and options', () => {
  it('shows the group totals', async () => {
    await renderResult()

    expect(screen.getByTestId('group-totals')).toHaveTextContent(
      '$3,000.00a month14days a month1room',
    )
  })

  it('lists feasible options by rank, before a better graded infeasible one', async () => {
    await renderResult({ outcome: TIE_BREAK })

    expect(screen.getAllByTestId(/^result-option-/).map(({ props }) => props.testID)).toEqual([
      'result-option-1',
      'result-option-0',
      'result-option-2',
    ])
  })

  it.each([
    ['money', HOME_AIDE, '$3,760.00 short over 12 months'],
    ['days', MOVE_IN, '2 days a month short'],
    ['room', MOVE_IN, 'Nobody offered a room'],
  ])('gives the reason %s with its shortfall', async (reason, option, expectedShortfall) => {
    await renderResult({ outcome: NOTHING_FITS })

    expect(getOption(option).getByText(reason)).toBeOnTheScreen()
    expect(getOption(option).getByText(expectedShortfall)).toBeOnTheScreen()
  })

  it('gives a grade bar a spoken summary', async () => {
    await renderResult({ outcome: TIE_BREAK })

    expect(getOption(MOVE_IN).getByLabelText('Grades: 2 Good, 1 Fair')).toBeOnTheScreen()
  })

  it('moves grade labels to a legend when a segment is too narrow', async () => {
    const grades = ['Excellent', ...Array(29).fill('Good')]

    await renderResult({ outcome: buildGradedOutcome(grades, grades) })

    expect(
      getOption(MOVE_IN).getByText('1 Excellent', { includeHiddenElements: true }),
    ).toBeOnTheScreen()
  })
})

describe('Result: next step', () => {
  it('leads to Sign', async () => {
    await renderResult({ signingStatus: 'can_start' })

    await pressButton('Review and sign')

    expect(screen).toHavePathname(`/round/${ROUND_ID}/sign`)
  })

  it.each(['signed', 'unavailable'])(
    'leads to the record when signing is %s',
    async (signingStatus) => {
      await renderResult({ signingStatus, agreementSummary: AGREEMENT })

      await pressButton('View the record')

      expect(screen).toHavePathname(`/round/${ROUND_ID}/record`)
    },
  )

  it.each([
    ['no option is feasible', { outcome: NOTHING_FITS, signingStatus: 'unavailable' }],
    ['a signature is missing', { signingStatus: 'signed', agreementSummary: AGREEMENT }],
  ])('offers Run again once when %s', async (_, overrides) => {
    await renderResult(overrides)

    expect(screen.getAllByRole('button', { name: 'Run again' })).toHaveLength(1)
  })

  it('keeps Run again secondary for an organizer who did not answer', async () => {
    await renderResult({ answerStatus: 'not_answered', signingStatus: 'unavailable' })

    expect(screen.getByText('Not everyone can agree?')).toBeOnTheScreen()
  })

  it('offers only the successor of a replaced round', async () => {
    await renderResult({ successor: { joinCode: 'M2XD7KQ4' }, canRunAgain: false })

    expect(screen.getByRole('button', { name: 'Join the new round' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /sign|Run again/ })).toBeNull()
  })
})

describe('Result: no figures', () => {
  it.each([
    ['revealing', 'No result yet'],
    ['stalled', 'This round has no result'],
  ])('explains a %s round', async (state, expectedTitle) => {
    await renderRound(buildRound({ state }))

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
  })

  it('shows a failed verification and no amount', async () => {
    await renderResult({ verificationFailure: 'totals_out_of_range', outcome: undefined })

    expect(screen.getByTestId('verification-failure-notice')).toBeOnTheScreen()
    expect(screen.queryByText(/\$/)).toBeNull()
  })

  it('keeps a verified result when the server loses the round', async () => {
    await renderResult({ verificationFailure: 'round_changed' })

    expect(screen.getByTestId('verification-failure-notice')).toBeOnTheScreen()
    expect(screen.getByTestId('group-totals')).toBeOnTheScreen()
  })
})
