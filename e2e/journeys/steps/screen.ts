import { expect, type Frame, type Locator, type Page } from '@playwright/test'
import { getScreen } from '../../support/device'

/** A browser context's page, or the phone frame of the preview's control panel. */
export type Device = Page | Frame

/** Waits for the screen or sheet `testID`, since consecutive screens can share a button name. */
export async function tapButton(device: Device, testID: string, name: string) {
  await getScreen(device, testID).getByRole('button', { name, exact: true }).click()
}

export async function expectText(device: Device, testID: string, text: string) {
  await expect(getScreen(device, testID).getByText(text, { exact: true })).toBeVisible()
}

export function getTextField(screen: Locator, label: string) {
  return screen.getByRole('textbox', { name: label, exact: true })
}

export async function incrementStepper(screen: Locator, label: string, stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    await screen.getByRole('button', { name: `More: ${label}` }).click()
  }
}

export function getMemberRow(device: Device, displayName: string) {
  const memberRows = getScreen(device, 'screen-round-status').getByTestId('member-row')
  return memberRows.filter({ hasText: displayName })
}
