import { expect } from '@playwright/test'
import { STORAGE_PREFIX } from '../../dev/preview/src/storage-prefixes'
import { captureState } from '../support/capture-state'
import { pressButton } from '../support/device'

const SCREEN = 'screen-settings'
const path = '/settings'

captureState(SCREEN, 'reminders-allowed', async ({ openDevice }) => {
  const page = await openDevice({ path, config: { notificationPermission: 'granted' } })
  await page.getByLabel('Your name').fill('अनन्या शर्मा 🌻')
  await pressButton(page, 'Save name')
  await expect(page.getByText(/^Saved\./)).toBeVisible()
  return page
})

captureState(SCREEN, 'reminders-denied', async ({ openDevice }) => {
  const page = await openDevice({ path, config: { notificationPermission: 'denied' } })
  await expect(page.getByText('Your phone blocks these reminders')).toBeVisible()
  return page
})

captureState(SCREEN, 'name-too-long', async ({ openDevice }) => {
  const page = await openDevice({ path })
  await page.getByLabel('Your name').fill('Maria de los Angeles Fernandez de la Torre')
  await pressButton(page, 'Save name')
  await expect(page.getByText('Use at most 40 characters.')).toBeVisible()
  return page
})

// `storageFault` affects only the sync client, because the splash screen waits for the settings.
captureState(SCREEN, 'failure', async ({ openDevice }) => {
  const page = await openDevice({ path })
  await page.addInitScript((failingKey) => {
    const { getItem } = Storage.prototype
    Storage.prototype.getItem = function (key) {
      if (key === failingKey) throw new Error(`getItem("${key}") is set to fail`)
      return getItem.call(this, key)
    }
  }, `${STORAGE_PREFIX}kinpact:settings`)
  await page.reload()
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
  return page
})
