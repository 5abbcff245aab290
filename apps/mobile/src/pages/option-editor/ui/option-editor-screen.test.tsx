import { createServicesWithDraft, MOVE_IN } from '@test/fixtures'
import { fillField, pressButton, renderApp } from '@test/render-app'
import { createTestServices } from '@test/services'
import { screen } from '@testing-library/react-native'

async function renderOptionEditor(optionId, { currency = 'USD', locale = 'en-US' } = {}) {
  const { services, draftId } = await createServicesWithDraft(
    { currency },
    createTestServices({ locale }),
  )
  await renderApp(`/decision/${draftId}/option/${optionId}`, services)
  const readOptions = async () => (await services.client.getDraft(draftId)).options
  return { services, readOptions }
}

describe('Option Editor', () => {
  it('saves typed amounts as minor units, and an empty amount as 0', async () => {
    const { readOptions } = await renderOptionEditor('new')

    await fillField('Name', 'Day centre')
    await fillField('Monthly cost', ' $1,200.5 ')
    await pressButton('Save')

    expect((await readOptions()).at(-1)).toMatchObject({
      name: 'Day centre',
      monthly: 1200_50,
      upfront: 0,
    })
  })

  it('updates the cost while typing', async () => {
    await renderOptionEditor(MOVE_IN.id)

    await fillField('Monthly cost', '700')

    expect(screen.getByText('$2,000.00 a month')).toBeOnTheScreen()
    expect(screen.getByText('$5,000.00 in the first')).toBeOnTheScreen()
  })

  it("shows the parsed amount in the phone's locale", async () => {
    await renderOptionEditor('new', { currency: 'INR', locale: 'en-IN' })

    await fillField('Upfront cost', '2200000')

    expect(screen.getByText('= ₹22,00,000.00')).toBeOnTheScreen()
  })

  it.each([
    ['-5', 'USD', 'Enter 0 or more.'],
    ['12.345', 'USD', 'Use at most 2 decimals.'],
    ['12.5', 'JPY', 'JPY has no decimals.'],
    ['5k', 'USD', 'Use digits only, like 1250.50.'],
    ['10000000000', 'USD', 'Enter less than $10,000,000,000.00.'],
  ])('explains why %s is not an amount in %s', async (text, currency, expectedMessage) => {
    await renderOptionEditor('new', { currency })

    await fillField('Upfront cost', text)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it('requires a name', async () => {
    await renderOptionEditor('new')

    await pressButton('Save')

    expect(screen.getByText('Give this option a name.')).toBeOnTheScreen()
  })

  it('shows a failed save and keeps the input', async () => {
    const { services } = await renderOptionEditor('new')
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'))

    await fillField('Name', 'Day centre')
    await pressButton('Save')

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Day centre')
  })

  it('asks before leaving with unsaved changes', async () => {
    await renderOptionEditor(MOVE_IN.id)

    await fillField('Name', 'Move in with Ben')
    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('leaves once the changes are discarded', async () => {
    await renderOptionEditor(MOVE_IN.id)

    await fillField('Name', 'Move in with Ben')
    await pressButton('Back')
    await pressButton('Discard')

    expect(screen).toHavePathname('/')
  })

  it('leaves without asking after a save', async () => {
    await renderOptionEditor(MOVE_IN.id)

    await fillField('Name', 'Move in with Ben')
    await pressButton('Save')

    expect(screen).toHavePathname('/')
  })

  it('deletes the option after a confirmation', async () => {
    const { readOptions } = await renderOptionEditor(MOVE_IN.id)

    await pressButton('Delete option')
    await pressButton('Delete')

    expect((await readOptions()).map((option) => option.id)).not.toContain(MOVE_IN.id)
  })

  it('says so when the draft does not exist', async () => {
    await renderApp('/decision/unknown/option/new')

    expect(screen.getByText('Not on this phone')).toBeOnTheScreen()
  })
})
