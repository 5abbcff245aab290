import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { getScreen } from '../../support/device'
import { getTextField, tapButton, type Device } from './screen'

/** From Result to Sign. The author of the agreement also signs it. */
export async function startSigning(device: Device, note = '') {
  await tapButton(device, 'screen-result', 'Review and sign')
  await getTextField(getScreen(device, 'screen-sign'), 'Note (optional)').fill(note)
  await tapButton(device, 'screen-sign', 'Start signing')
  await tapButton(device, 'screen-sign', 'Sign')
}

/** From Result to Sign. */
export async function signAgreement(device: Device) {
  await tapButton(device, 'screen-result', 'Review and sign')
  await tapButton(device, 'screen-sign', 'Sign')
}

export async function acceptRoom(device: Device) {
  await tapButton(device, 'screen-sign', 'Yes, in my home')
  await tapButton(device, 'confirm-sheet', 'Yes, I provide the room')
}

/** From a Home with one record to its Record screen, which it returns. */
export async function openRecord(device: Device) {
  await device.getByRole('tab', { name: 'Records' }).click()
  await getScreen(device, 'screen-records').getByTestId('record-card').click()
  return getScreen(device, 'screen-record')
}

/** Starts and ends on Record. The correction refers to the agreement. */
export async function addCorrection(device: Device, text: string) {
  await tapButton(device, 'screen-record', 'Add correction')
  await getTextField(getScreen(device, 'screen-correction'), 'Your correction').fill(text)
  await tapButton(device, 'screen-correction', 'Add to the record')
}

/** Exports the record as JSON from Record, and returns the parsed file. */
export async function exportRecord(page: Page) {
  await tapButton(page, 'screen-record', 'Export')
  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('button', { name: 'JSON, to verify' }).click()
  const download = await downloadPromise
  return JSON.parse(await readFile(await download.path(), 'utf8'))
}
