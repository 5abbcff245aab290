import {
  buildRound,
  createServicesWithDraft,
  createServicesWithRound,
  HOME_AIDE,
  ROUND_ID,
} from '@test/fixtures'
import { pressButton, renderApp } from '@test/render-app'
import { createTestServices } from '@test/services'
import { screen, within } from '@testing-library/react-native'

async function renderDraftCosts(overrides = {}, preferences = {}) {
  const { services, draftId } = await createServicesWithDraft(
    overrides,
    createTestServices(preferences),
  )
  await renderApp(`/decision/${draftId}/costs`, services)
  return { services, draftId }
}

async function sharePdf(overrides = {}) {
  const { services } = await renderDraftCosts(overrides)
  await pressButton('Share as PDF')
  return services.sharing.sharePdfFile.mock.calls[0][0]
}

describe('Cost Breakdown', () => {
  it('shows the first month, later months and total', async () => {
    const amounts = {
      upfront: 1000_00,
      monthly: 500_00,
      travelMonthly: 50_00,
      foodStayMonthly: 30_00,
    }

    await renderDraftCosts({ options: [{ ...HOME_AIDE, ...amounts }] })

    expect(screen.getByTestId('cost-row-0')).toHaveTextContent(
      'Home aide, mornings$1,980.00$980.00$12,760.00',
    )
  })

  it('labels each amount when the text is too large for columns', async () => {
    await renderDraftCosts({}, { fontScale: 3 })

    expect(screen.getByTestId('cost-row-1')).toHaveTextContent(
      'Move in with familyFirst month$4,900.00Later months$1,900.00Total$25,800.00',
    )
  })

  it('gives each bar a spoken summary of its non-zero components', async () => {
    await renderDraftCosts()

    expect(screen.getByTestId('cost-bar-2')).toHaveAccessibleName(
      'Assisted living, Total: $56,500.00, Monthly cost: $50,400.00, Travel: $1,200.00, Lost earnings: $2,400.00, Upfront: $2,500.00',
    )
  })

  it("shows an option's lines, days and room when it is pressed", async () => {
    await renderDraftCosts()

    await pressButton(/^Move in with family/)

    const sheet = within(screen.getByTestId('option-lines'))
    expect(sheet.getByText('$12,000.00')).toBeOnTheScreen()
    expect(sheet.getByText('$100.00 a day, 10 days a month')).toBeOnTheScreen()
    expect(sheet.getByText('10 days a month')).toBeOnTheScreen()
    expect(sheet.getByText('Needed')).toBeOnTheScreen()
  })

  it.each([
    ['options', {}],
    ['no options', { options: [] }],
    ['no period', { periodMonths: null }],
  ])('shows the disclaimer for a draft with %s', async (_, overrides) => {
    await renderDraftCosts(overrides)

    expect(screen.getByText('Figures are entered by your family; not advice')).toBeOnTheScreen()
  })

  it('leads to a new option when there are none', async () => {
    const { draftId } = await renderDraftCosts({ options: [] })

    await pressButton('Add option')

    expect(screen).toHavePathname(`/decision/${draftId}/option/new`)
  })

  it.each([null, 0, 61])('asks for a period instead of using %s months', async (periodMonths) => {
    await renderDraftCosts({ periodMonths })

    expect(screen.getByText('Choose a period first')).toBeOnTheScreen()
  })

  it('says so when every amount is zero', async () => {
    const amounts = {
      upfront: 0,
      monthly: 0,
      travelMonthly: 0,
      foodStayMonthly: 0,
      lostEarningsPerDay: 0,
    }

    await renderDraftCosts({ options: [{ ...HOME_AIDE, ...amounts }] })

    expect(screen.getByText('Every amount is zero')).toBeOnTheScreen()
  })

  it("shows a round's options as frozen", async () => {
    await renderApp(`/round/${ROUND_ID}/costs`, createServicesWithRound(buildRound()))

    expect(screen.getAllByTestId(/^cost-row-/)).toHaveLength(3)
    expect(screen.getByText(/These figures are fixed/)).toBeOnTheScreen()
  })
})

describe('Cost Breakdown: PDF', () => {
  it('holds the costs, the lines and the disclaimer', async () => {
    const { html } = await sharePdf()

    expect(html).toContain('$25,800.00')
    expect(html).toContain('$100.00 a day, 10 days a month')
    expect(html).toContain('Figures are entered by your family; not advice')
  })

  it('keeps markup in the title and in option names as text', async () => {
    const text = '<b>Mom & "Dad"</b> / 2027'

    const { html } = await sharePdf({ title: text, options: [{ ...HOME_AIDE, name: text }] })

    expect(html).toContain('&lt;b&gt;Mom &amp; &quot;Dad&quot;&lt;/b&gt; / 2027')
    expect(html).not.toContain('<b>')
  })

  it('derives a valid file name from the title', async () => {
    const { fileName } = await sharePdf({ title: 'Mom & "Dad" / 2027' })

    expect(fileName).toBe('Kinpact-costs-Mom-Dad-2027.pdf')
  })

  it('opens one share sheet for a double tap', async () => {
    const { services } = await renderDraftCosts()
    services.sharing.sharePdfFile.mockReturnValue(new Promise(() => {}))

    await pressButton('Share as PDF')
    await pressButton('Share as PDF')

    expect(services.sharing.sharePdfFile).toHaveBeenCalledTimes(1)
  })

  it('shows a failed export', async () => {
    const { services } = await renderDraftCosts()
    services.sharing.sharePdfFile.mockRejectedValue(new Error('ENOSPC'))

    await pressButton('Share as PDF')

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen()
  })
})
