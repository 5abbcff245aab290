import { emitAppStateChange } from '@test/emit-events'
import { fillField, pressButton, pressElement, renderApp } from '@test/render-app'
import { createTestServices } from '@test/services'
import { screen } from '@testing-library/react-native'
import { Uniwind } from 'uniwind'
import { readSettings, updateSettings } from '@/entities/settings'

const DENIED_TITLE = 'Your phone blocks these reminders'

async function renderSettings({ permission = 'granted', ...settings } = {}) {
  const services = createTestServices()
  services.notifications.getPermission.mockResolvedValue(permission)
  await updateSettings(services.storage, settings)
  return renderApp('/settings', services)
}

describe('Settings', () => {
  describe('a failed read', () => {
    async function renderWithFailedRead() {
      const services = createTestServices()
      await updateSettings(services.storage, { displayName: 'Ana' })
      const readSpy = jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('EIO'))
      await renderApp('/settings', services)
      return readSpy
    }

    it('is shown as a storage failure', async () => {
      await renderWithFailedRead()

      expect(screen.getByText(/storage did not respond/)).toBeOnTheScreen()
    })

    it('shows a loading state while it is retried', async () => {
      const readSpy = await renderWithFailedRead()

      readSpy.mockReturnValue(new Promise(() => {}))
      await pressButton('Try again')

      expect(screen.getByTestId('loading-state')).toBeOnTheScreen()
    })

    it('shows the stored settings after a successful retry', async () => {
      const readSpy = await renderWithFailedRead()

      readSpy.mockRestore()
      await pressButton('Try again')

      expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana')
    })
  })

  describe('display name', () => {
    it('saves the trimmed name', async () => {
      const { storage } = await renderSettings()

      await fillField('Your name', '  Ana ')
      await pressButton('Save name')

      expect((await readSettings(storage)).displayName).toBe('Ana')
      expect(screen.getByText(/^Saved\./)).toBeOnTheScreen()
    })

    it('can be cleared', async () => {
      const { storage } = await renderSettings({ displayName: 'Ana' })

      await fillField('Your name', '')
      await pressButton('Save name')

      expect((await readSettings(storage)).displayName).toBe('')
    })

    it('refuses more than 40 characters', async () => {
      const { storage } = await renderSettings({ displayName: 'Ana' })

      await fillField('Your name', 'a'.repeat(41))
      await pressButton('Save name')

      expect(screen.getByText('Use at most 40 characters. This has 41.')).toBeOnTheScreen()
      expect((await readSettings(storage)).displayName).toBe('Ana')
    })

    it('shows a failed write and keeps the typed name', async () => {
      const { storage } = await renderSettings()
      jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'))

      await fillField('Your name', 'Ana')
      await pressButton('Save name')

      expect(screen.getByText(/storage did not respond/)).toBeOnTheScreen()
      expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana')
    })

    it('asks before an unsaved name is discarded', async () => {
      await renderSettings()

      await fillField('Your name', 'Ana')
      await pressButton('Back')

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
    })
  })

  describe('reminders', () => {
    it('cancels the scheduled ones when they are switched off', async () => {
      const { notifications } = await renderSettings()
      notifications.listScheduledIds.mockResolvedValue(['scheduled-id'])

      await pressElement(screen.getByRole('switch'))

      expect(screen.getByRole('switch')).not.toBeChecked()
      expect(notifications.cancelNotification).toHaveBeenCalledWith('scheduled-id')
    })

    it('requests an undetermined permission on a tap', async () => {
      const { notifications } = await renderSettings({ permission: 'undetermined' })

      await pressButton('Allow reminders')

      expect(notifications.requestPermission).toHaveBeenCalledTimes(1)
    })

    it('leads to the system settings when the permission is denied', async () => {
      const { notifications } = await renderSettings({ permission: 'denied' })

      await pressButton('Open phone settings')

      expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen()
      expect(notifications.openSystemSettings).toHaveBeenCalledTimes(1)
    })

    it('does not mention a denied permission while they are off', async () => {
      await renderSettings({ permission: 'denied', areRemindersEnabled: false })

      expect(screen.queryByText(DENIED_TITLE)).toBeNull()
    })

    it('reads the permission again on resume', async () => {
      const { notifications } = await renderSettings({ permission: 'denied' })

      await emitAppStateChange('background')
      notifications.getPermission.mockResolvedValue('granted')
      await emitAppStateChange('active')

      expect(screen.queryByText(DENIED_TITLE)).toBeNull()
    })
  })

  it('applies the chosen appearance', async () => {
    await renderSettings()

    await pressElement(screen.getByRole('radio', { name: 'Dark' }))

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked()
    expect(Uniwind.setTheme).toHaveBeenLastCalledWith('dark')
  })

  it('opens Privacy', async () => {
    await renderSettings()

    await pressButton(/Privacy/)

    expect(screen.getByTestId('screen-privacy')).toBeOnTheScreen()
  })

  it.each(['Kinpact 1.2.3', 'What Kinpact does not do'])('shows "%s"', async (text) => {
    await renderSettings()

    expect(screen.getByText(text)).toBeOnTheScreen()
  })
})
