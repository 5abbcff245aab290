import { randomUUID } from 'node:crypto'
import { createServicesWithDraft, HOME_AIDE, MOVE_IN, ROUND_ID, SNAPSHOT } from '@test/fixtures'
import { fillField, flushUpdates, pressButton, pressElement, renderApp } from '@test/render-app'
import { renderDecisionEditor } from '@test/render-decision-editor'
import { fireEvent, screen } from '@testing-library/react-native'

const TITLE_LABEL = 'What are you deciding?'
const PERIOD_LABEL = 'Period in months'

describe('Decision Editor: fields', () => {
  it('saves the title while it is typed', async () => {
    const { readDraft } = await renderDecisionEditor()

    fireEvent.changeText(screen.getByLabelText(TITLE_LABEL), 'Winter help')
    await flushUpdates()

    expect((await readDraft()).title).toBe('Winter help')
  })

  it('does not render the option cards again for a keystroke', async () => {
    await renderDecisionEditor()
    const propsBeforeTyping = screen.getByText(MOVE_IN.name).props

    await fillField(TITLE_LABEL, 'Winter help')

    expect(screen.getByText(MOVE_IN.name).props).toBe(propsBeforeTyping)
  })

  it.each([' 24 ', '२४', '٢٤', '２４'])('reads the period "%s" as 24 months', async (text) => {
    const { readDraft } = await renderDecisionEditor()

    await fillField(PERIOD_LABEL, text)

    expect((await readDraft()).periodMonths).toBe(24)
  })

  it.each([
    [TITLE_LABEL, ' ', 'Say what you are deciding.'],
    [TITLE_LABEL, 'a'.repeat(81), 'Use at most 80 characters. This has 81.'],
    [PERIOD_LABEL, '0', 'Enter 1 to 60 whole months.'],
    [PERIOD_LABEL, '61', 'Enter 1 to 60 whole months.'],
    [PERIOD_LABEL, '1.5', 'Enter 1 to 60 whole months.'],
  ])('opens no round while "%s" holds "%s"', async (label, text, expectedMessage) => {
    const { pathname } = await renderDecisionEditor()

    await fillField(label, text)
    await pressButton('Open round')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen).toHavePathname(pathname)
  })
})

describe('Decision Editor: a failed save', () => {
  async function renderWithFailedSave() {
    const editor = await renderDecisionEditor()
    const writeSpy = editor.failWrites()
    await fillField(TITLE_LABEL, 'Winter help')
    return { ...editor, writeSpy }
  }

  it('is shown, and keeps the input', async () => {
    await renderWithFailedSave()

    expect(screen.getByText('Your last change is not saved')).toBeOnTheScreen()
    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Winter help')
  })

  it('can be retried', async () => {
    const { readDraft, writeSpy } = await renderWithFailedSave()

    writeSpy.mockRestore()
    await pressButton('Try again')

    expect((await readDraft()).title).toBe('Winter help')
    expect(screen.getByText('Draft · saved on this phone')).toBeOnTheScreen()
  })

  it('keeps the outdated draft from being opened', async () => {
    const { pathname } = await renderWithFailedSave()

    await pressButton('Open round')

    expect(screen.getByText('You can go on once your last change is saved.')).toBeOnTheScreen()
    expect(screen).toHavePathname(pathname)
  })

  it('asks before leaving', async () => {
    await renderWithFailedSave()

    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('Decision Editor: options and actions', () => {
  it("shows an option's requirements and monthly cost", async () => {
    await renderDecisionEditor({ options: [MOVE_IN] })

    expect(screen.getByText('10 days a month · needs a room')).toBeOnTheScreen()
    expect(screen.getByText('$1,900.00')).toBeOnTheScreen()
  })

  it('says what to do while there are no options', async () => {
    await renderDecisionEditor({ options: [] })

    expect(screen.getByText(/Write down each arrangement/)).toBeOnTheScreen()
  })

  it('disables "Add option" at 6 options', async () => {
    const options = Array.from({ length: 6 }, (_, position) => ({
      ...HOME_AIDE,
      id: randomUUID(),
      position,
    }))

    await renderDecisionEditor({ options })

    expect(screen.getByRole('button', { name: 'Add option' })).toBeDisabled()
  })

  it('opens no round with 1 option', async () => {
    const { pathname } = await renderDecisionEditor({ options: [HOME_AIDE] })

    await pressButton('Open round')

    expect(screen.getByText('Add at least 2 options')).toBeOnTheScreen()
    expect(screen).toHavePathname(pathname)
  })

  it.each([
    ['Add option', '/option/new'],
    [MOVE_IN.name, `/option/${MOVE_IN.id}`],
    ['Compare costs', '/costs'],
    ['Open round', '/open'],
  ])('leads from "%s" to %s', async (label, expectedSubpath) => {
    const { pathname } = await renderDecisionEditor()

    await pressElement(screen.getByText(label))

    expect(screen).toHavePathname(pathname + expectedSubpath)
  })

  it('edits the copy after duplicating', async () => {
    const { client, readDraft } = await renderDecisionEditor()

    await pressButton('More actions')
    await pressElement(screen.getByText('Duplicate'))
    await fillField(TITLE_LABEL, 'Second plan')

    expect((await readDraft()).title).toBe(SNAPSHOT.title)
    expect((await client.listDecisions()).drafts).toContainEqual(
      expect.objectContaining({ ...SNAPSHOT, title: 'Second plan' }),
    )
  })

  it('deletes the draft after a confirmation', async () => {
    await renderDecisionEditor()

    await pressButton('More actions')
    await pressElement(screen.getByText('Delete draft'))
    await pressButton('Delete')

    expect(screen.getByText('No decisions yet')).toBeOnTheScreen()
  })

  it('says that a "Run again" draft replaces the earlier round', async () => {
    const { services, draftId } = await createServicesWithDraft()
    const draft = { ...(await services.client.getDraft(draftId)), previousRoundId: ROUND_ID }
    jest.spyOn(services.client, 'getDraft').mockResolvedValue(draft)

    await renderApp(`/decision/${draftId}`, services)

    expect(screen.getByText('This replaces the earlier round')).toBeOnTheScreen()
  })
})
