import { parseJoinCode } from '@kinpact/protocol'
import { buildRound, createServicesWithRound, ROUND_ID, SNAPSHOT } from '@test/fixtures'
import { pressButton, renderApp } from '@test/render-app'
import { createTestServices } from '@test/services'
import { screen } from '@testing-library/react-native'

function renderInvitation(overrides = {}, preferences = {}) {
  const services = createServicesWithRound(
    buildRound(overrides),
    null,
    createTestServices(preferences),
  )
  return renderApp(`/round/${ROUND_ID}/invitation`, services)
}

async function shareInvitation(overrides = {}, preferences = {}) {
  const { sharing } = await renderInvitation(overrides, preferences)
  await pressButton('Share')
  return sharing.shareText.mock.lastCall[0]
}

describe('Invitation', () => {
  it('shows the code in two groups', async () => {
    await renderInvitation()

    expect(screen.getByTestId('join-code')).toHaveTextContent('7KQ4 M2XD')
  })

  it('copies the code and says so', async () => {
    const { clipboard } = await renderInvitation()

    await pressButton('Copy')

    expect(clipboard.writeText).toHaveBeenCalledWith('7KQ4M2XD')
    expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen()
  })

  it('shows a failed copy', async () => {
    const { clipboard } = await renderInvitation()
    clipboard.writeText.mockRejectedValue(new Error('The pasteboard is unavailable'))

    await pressButton('Copy')

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen()
  })

  it.each([
    ['7KQ4M2XD', SNAPSHOT.title],
    ['ABCDEFGH', 'Door code 12AB 34CD, June 2027'],
    ['12345678', '<b>Mom & "Dad"</b> {{code}} $t(common:back)'],
  ])('shares a message that yields %s when pasted, titled %s', async (joinCode, title) => {
    const message = await shareInvitation({ joinCode, snapshot: { ...SNAPSHOT, title } })

    expect(message).toContain(title)
    expect(parseJoinCode(message)).toBe(joinCode)
  })

  it('names the time zone of the deadline in the message', async () => {
    const message = await shareInvitation({}, { timeZone: 'America/Los_Angeles' })

    expect(message).toMatch(/Friday, January 15 at 10:00\sAM PST/)
  })

  it('continues to Round Status', async () => {
    await renderInvitation()

    await pressButton('Continue')

    expect(screen).toHavePathname(`/round/${ROUND_ID}`)
  })

  it.each([
    [/nobody else can join/, { state: 'revealing' }],
    [/It has its own code/, { state: 'stalled', successor: { joinCode: 'M2XD7KQ4' } }],
  ])('replaces the code of a closed round with %s', async (expectedText, overrides) => {
    await renderInvitation(overrides)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(screen.queryByTestId('join-code')).toBeNull()
  })
})
