import { emitRoundChange } from '@test/emit-events'
import { buildRound, createServicesWithRound, ROUND_ID } from '@test/fixtures'
import { flushUpdates, pressButton, renderApp } from '@test/render-app'
import { act, screen } from '@testing-library/react-native'
import { updateSettings } from '@/entities/settings'

const ROUND_PATH = `/round/${ROUND_ID}`

function createServices(permission, round = buildRound({ answerStatus: 'committed' })) {
  const services = createServicesWithRound(round)
  services.notifications.getPermission.mockResolvedValue(permission)
  return services
}

function mockPermissionResponse({ notifications }, permission) {
  notifications.requestPermission.mockImplementation(async () => {
    notifications.getPermission.mockResolvedValue(permission)
    return permission
  })
}

describe('ReminderPrompt', () => {
  it('requests no permission before a tap', async () => {
    const services = await renderApp(ROUND_PATH, createServices('undetermined'))

    expect(screen.getByTestId('reminder-prompt')).toBeOnTheScreen()
    expect(services.notifications.requestPermission).not.toHaveBeenCalled()
  })

  it('schedules the reminders once they are allowed', async () => {
    const services = await renderApp(ROUND_PATH, createServices('undetermined'))
    mockPermissionResponse(services, 'granted')

    await pressButton('Allow reminders')

    expect(services.notifications.scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Answers have closed' }),
    )
  })

  it.each(['granted', 'denied'])('disappears once the permission is %s', async (permission) => {
    const services = await renderApp(ROUND_PATH, createServices('undetermined'))
    mockPermissionResponse(services, permission)

    await pressButton('Allow reminders')

    expect(screen.queryByTestId('reminder-prompt')).toBeNull()
  })

  it('is absent while reminders are off', async () => {
    const services = createServices('undetermined')
    await updateSettings(services.storage, { areRemindersEnabled: false })

    await renderApp(ROUND_PATH, services)

    expect(screen.queryByTestId('reminder-prompt')).toBeNull()
  })

  it('is absent for a round with no reminder ahead', async () => {
    await renderApp(ROUND_PATH, createServices('undetermined', buildRound({ state: 'revealing' })))

    expect(screen.queryByTestId('reminder-prompt')).toBeNull()
  })
})

describe('useReminders', () => {
  it('updates the schedule when a round changes', async () => {
    const services = createServices('granted', buildRound())
    const subscribe = jest.spyOn(services.client, 'subscribe')
    await renderApp('/', services)
    createServicesWithRound(buildRound({ answerStatus: 'committed' }), null, services)

    await emitRoundChange(subscribe)

    expect(services.notifications.scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Answers have closed' }),
    )
  })

  it('opens the round of a reminder that is tapped while the app runs', async () => {
    const services = await renderApp('/settings', createServices('granted'))
    const [handleTap] = services.notifications.subscribeToTaps.mock.lastCall

    act(() => handleTap(ROUND_ID))
    await flushUpdates()

    expect(screen.getByTestId('screen-round-status')).toBeOnTheScreen()
  })

  it('opens the round of the reminder that launched the app', async () => {
    const services = createServices('granted')
    services.notifications.subscribeToTaps.mockImplementationOnce((listener) => {
      listener(ROUND_ID)
      return () => {}
    })

    await renderApp('/', services)

    expect(screen.getByTestId('screen-round-status')).toBeOnTheScreen()
  })
})
