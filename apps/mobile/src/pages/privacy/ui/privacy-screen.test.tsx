import { renderApp } from '@test/render-app'
import { screen, within } from '@testing-library/react-native'

describe('Privacy', () => {
  it('gives the diagram a spoken summary', async () => {
    await renderApp('/privacy')

    expect(screen.getByRole('img', { name: /split into three pieces/ })).toBeOnTheScreen()
  })

  it.each([
    ['The money, days and room you offer', 'private'],
    ['Your grades', 'afterDeadline'],
    ['Names, and who has answered', 'shared'],
  ])('lists "%s" as %s', async (subject, level) => {
    await renderApp('/privacy')

    expect(within(screen.getByTestId(`visibility-${level}`)).getByText(subject)).toBeOnTheScreen()
  })

  it('says how to detect a dishonest server', async () => {
    await renderApp('/privacy')

    expect(screen.getByText(/compare its safety code/)).toBeOnTheScreen()
  })
})
