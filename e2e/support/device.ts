import type { SimulatedMember } from '@kinpact/simulation'
import type { Frame, Page } from '@playwright/test'
import { PREVIEW_CONFIG_KEY, type PreviewConfig } from '../../dev/preview/src/preview-config'
import { SECURE_STORAGE_PREFIX, STORAGE_PREFIX } from '../../dev/preview/src/storage-prefixes'

/** The browser state of a device that holds a copy of `member`'s key and storage. */
export function createStorageState(
  origin: string,
  config: Partial<PreviewConfig>,
  member?: SimulatedMember,
) {
  const localStorage = [{ name: PREVIEW_CONFIG_KEY, value: JSON.stringify(config) }]
  for (const [key, value] of member?.storage.items ?? []) {
    localStorage.push({ name: STORAGE_PREFIX + key, value })
  }
  for (const [key, value] of member?.secureStorage.items ?? []) {
    localStorage.push({ name: SECURE_STORAGE_PREFIX + key, value })
  }
  return { cookies: [], origins: [{ origin, localStorage }] }
}

export async function configureDevice(page: Page, changes: Partial<PreviewConfig>) {
  await page.evaluate(
    ([key, changes]) => {
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage[key]), ...changes }))
      window.dispatchEvent(new StorageEvent('storage'))
    },
    [PREVIEW_CONFIG_KEY, changes] as const,
  )
}

/** The stack keeps earlier screens in the document, so locators start from the visible one. */
export function getScreen(page: Page | Frame, testID: string) {
  return page.getByTestId(testID).filter({ visible: true })
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click()
}
