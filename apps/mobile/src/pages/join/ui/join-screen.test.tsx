import { ClientError } from '@kinpact/sync'
import { buildRound, createServicesWithRound, ROUND_ID, SNAPSHOT } from '@test/fixtures'
import { fillField, flushUpdates, pressButton, renderApp } from '@test/render-app'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { readSettings, updateSettings } from '@/entities/settings'

const INVITATION_TEXT = 'Please join us in Kinpact.\nCode: 7KQ4 M2XD\nkinpact://join/7KQ4M2XD'

function createJoinServices({ isMember = false } = {}) {
  const { deadline } = buildRound()
  const services = createServicesWithRound(buildRound())
  const findInvitation = jest
    .spyOn(services.client, 'findInvitation')
    .mockImplementation(async (joinCode) => ({
      roundId: ROUND_ID,
      joinCode,
      snapshot: SNAPSHOT,
      deadline,
      organizerName: 'Ben',
      isMember,
    }))
  const joinRound = jest.spyOn(services.client, 'joinRound').mockResolvedValue(ROUND_ID)
  return { ...services, findInvitation, joinRound }
}

async function renderJoin(url = '/join', services = createJoinServices()) {
  await renderApp(url, services)
  return services
}

async function openLink(url) {
  act(() => router.navigate(url))
  await flushUpdates()
}

async function joinAs(displayName) {
  await fillField('Your name', displayName)
  await pressButton('Join')
}

describe('Join: the code', () => {
  it.each(['7KQ4M2XD', ' 7kq4-m2xd ', 'kinpact://join/7KQ4M2XD', INVITATION_TEXT])(
    'looks the round up as soon as the field holds %j',
    async (text) => {
      const { findInvitation } = await renderJoin()

      await fillField('Join code', text)

      expect(findInvitation.mock.calls).toEqual([['7KQ4M2XD']])
    },
  )

  it('does not rewrite a code while it is typed', async () => {
    await renderJoin()

    await fillField('Join code', '7kq4m2x')
    await fillField('Join code', '7kq4m2xd')

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('7kq4m2xd')
  })

  it('takes the code out of a pasted invitation', async () => {
    const { clipboard } = await renderJoin()
    clipboard.readText.mockResolvedValue(INVITATION_TEXT)

    await pressButton('Paste')

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('7KQ4 M2XD')
  })

  it('keeps the typed text when the clipboard holds no code', async () => {
    const { clipboard } = await renderJoin()
    clipboard.readText.mockResolvedValue('See you on Sunday')

    await fillField('Join code', '7KQ')
    await pressButton('Paste')

    expect(screen.getByText(/No code was copied/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('7KQ')
  })

  it('explains an incomplete code without asking the server', async () => {
    const { findInvitation } = await renderJoin()

    await fillField('Join code', '7KQ4M2X')
    await pressButton('Find round')

    expect(screen.getByText(/A code has 8 letters and digits/)).toBeOnTheScreen()
    expect(findInvitation).not.toHaveBeenCalled()
  })

  it.each([
    ['code_not_found', 'Code not found'],
    ['round_closed', 'Round closed'],
    ['offline', 'Offline – try again'],
    ['rate_limited', /Too many tries/],
    ['invalid_round', /do not match what the organizer signed/],
    ['key_lost', /cannot join this round again/],
  ])('explains a look-up that fails with %s', async (errorCode, expectedMessage) => {
    const { findInvitation } = await renderJoin()
    findInvitation.mockRejectedValue(new ClientError(errorCode, 'Look-up failed'))

    await fillField('Join code', '7KQ4M2XD')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull()
  })

  it('retries a failed look-up', async () => {
    const { findInvitation } = await renderJoin()
    findInvitation.mockRejectedValueOnce(new ClientError('offline', 'Network failure'))

    await fillField('Join code', '7KQ4M2XD')
    await pressButton('Find round')

    expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen()
    expect(screen.queryByText('Offline – try again')).toBeNull()
  })

  it('hides the round once its code is edited', async () => {
    await renderJoin('/join/7KQ4M2XD')

    await fillField('Join code', '7KQ4 M2X')

    expect(screen.queryByText('Ben invites you to decide')).toBeNull()
  })
})

describe('Join: links', () => {
  it('shows the round and its frozen options on a cold start', async () => {
    await renderJoin('/join/7KQ4M2XD')

    expect(screen.getByRole('heading', { name: SNAPSHOT.title })).toBeOnTheScreen()
    expect(screen.getByText('Ben invites you to decide')).toBeOnTheScreen()
    expect(screen.getByText('Answer by Friday, January 15 at 6:00 PM')).toBeOnTheScreen()
    expect(screen.getByText('Move in with family')).toBeOnTheScreen()
    expect(screen.getByText('$25,800.00 over 12 months')).toBeOnTheScreen()
  })

  it('prefills the code on a warm start', async () => {
    await renderJoin('/')

    await openLink('/join/7KQ4M2XD')

    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('7KQ4 M2XD')
  })

  it('joins the round of a second link that arrives while Join is open', async () => {
    const { joinRound } = await renderJoin('/join/7KQ4M2XD')

    await openLink('/join/9ZZ4M2XD')
    await joinAs('Ana')

    expect(joinRound).toHaveBeenCalledWith({ joinCode: '9ZZ4M2XD', displayName: 'Ana' })
  })

  it('leaves no Join screen in the stack after a second link', async () => {
    await renderJoin()
    await openLink('/join/7KQ4M2XD')
    await joinAs('Ana')

    await pressButton('Back')

    expect(screen).toHavePathname('/')
  })

  it('explains a truncated link', async () => {
    await renderJoin('/join/7KQ4')

    expect(screen.getByText(/A code has 8 letters and digits/)).toBeOnTheScreen()
  })

  it('opens the round for someone who is already a member', async () => {
    await renderJoin('/join/7KQ4M2XD', createJoinServices({ isMember: true }))

    expect(screen).toHavePathname(`/round/${ROUND_ID}`)
  })
})

describe('Join: joining', () => {
  it('continues to Declare & Grade', async () => {
    await renderJoin('/join/7KQ4M2XD')

    await joinAs('Ana')

    expect(screen).toHavePathname(`/round/${ROUND_ID}/declare`)
  })

  it('prefills the name from the settings', async () => {
    const services = createJoinServices()
    await updateSettings(services.storage, { displayName: 'Ana' })

    await renderJoin('/join/7KQ4M2XD', services)

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana')
  })

  it('saves the trimmed name to the settings', async () => {
    const { storage } = await renderJoin('/join/7KQ4M2XD')

    await joinAs(' Ana ')

    expect(await readSettings(storage)).toMatchObject({ displayName: 'Ana' })
  })

  it('requires a name', async () => {
    await renderJoin('/join/7KQ4M2XD')

    await joinAs('  ')

    expect(screen.getByText('Enter the name your family knows you by.')).toBeOnTheScreen()
  })

  it.each([
    ['duplicate_display_name', /already has that name/],
    ['member_limit_reached', /This round is full/],
    ['round_closed', 'Round closed'],
    ['offline', 'Offline – try again'],
  ])('explains a join that fails with %s, and keeps the name', async (errorCode, message) => {
    const { joinRound } = await renderJoin('/join/7KQ4M2XD')
    joinRound.mockRejectedValue(new ClientError(errorCode, 'Join failed'))

    await joinAs('bEN ')

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('bEN ')
  })

  it('joins once on a double tap', async () => {
    const { joinRound } = await renderJoin('/join/7KQ4M2XD')
    joinRound.mockReturnValue(new Promise(() => {}))

    await joinAs('Ana')
    await pressButton('Join')

    expect(joinRound).toHaveBeenCalledTimes(1)
  })
})
