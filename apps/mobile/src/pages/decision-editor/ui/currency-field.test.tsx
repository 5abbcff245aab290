import { HOME_AIDE, MOVE_IN } from '@test/fixtures'
import { fillField, pressButton, pressElement } from '@test/render-app'
import { renderDecisionEditor } from '@test/render-decision-editor'
import { screen } from '@testing-library/react-native'

async function searchCurrency(query) {
  await pressButton('Currency: USD')
  await fillField('Search', query)
}

async function selectCurrency(code) {
  await searchCurrency(code)
  await pressElement(screen.getByTestId(`currency-${code}`))
}

describe('Decision Editor: currency', () => {
  it.each([
    ['indian rupees', 'INR'],
    [' eur ', 'EUR'],
    ['bolivar', 'VES'],
  ])('finds "%s"', async (query, expectedCode) => {
    await renderDecisionEditor()

    await searchCurrency(query)

    expect(screen.getByTestId(`currency-${expectedCode}`)).toBeOnTheScreen()
  })

  it('says when nothing matches the search', async () => {
    await renderDecisionEditor()

    await searchCurrency('seashells')

    expect(screen.getByText(/No currency matches/)).toBeOnTheScreen()
  })

  it.each([
    ['JPY', 1],
    ['KWD', 1000],
  ])('keeps the face value of each amount in %s', async (currency, minorUnitsPerUnit) => {
    const { readDraft } = await renderDecisionEditor({ options: [HOME_AIDE] })

    await selectCurrency(currency)

    const expectedOption = {
      ...HOME_AIDE,
      upfront: 400 * minorUnitsPerUnit,
      monthly: 2100 * minorUnitsPerUnit,
      travelMonthly: 120 * minorUnitsPerUnit,
      foodStayMonthly: 60 * minorUnitsPerUnit,
      lostEarningsPerDay: 100 * minorUnitsPerUnit,
    }
    expect(await readDraft()).toMatchObject({ currency, options: [expectedOption] })
  })

  it.each([
    ['JPY', 600_50, 'JPY has no decimals. First round the amounts in “Move in with family”.'],
    ['KWD', 9_000_000_000_00, /too large for KWD. First lower it in “Move in with family”/],
  ])('names the option that prevents %s', async (currency, monthly, expectedMessage) => {
    const options = [HOME_AIDE, { ...MOVE_IN, monthly }]
    const { readDraft } = await renderDecisionEditor({ options })

    await selectCurrency(currency)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(await readDraft()).toMatchObject({ currency: 'USD', options })
  })

  it('shows a failed change', async () => {
    const { failWrites } = await renderDecisionEditor()
    failWrites()

    await selectCurrency('EUR')

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()
  })
})
