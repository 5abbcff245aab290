import path from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import { expect, type CDPSession, type Page } from '@playwright/test'
import { configureDevice, getScreen } from './device'
import { test, type TestFixtures } from './fixtures'
import { findLayoutFaults } from './layout-faults'

export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots')

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } }

const VARIANTS = [
  { name: 'light', colorScheme: 'light', fontScale: 1, ...LARGE_PHONE },
  { name: 'dark', colorScheme: 'dark', fontScale: 1, ...LARGE_PHONE },
  { name: 'large-text', colorScheme: 'light', fontScale: 2, ...SMALL_PHONE },
] as const

/**
 * Declares a test that drives the app into a state with `reachState`. For each variant it writes
 * a screenshot, and checks the layout and axe's rules. Large text remounts the footer, which resets
 * its sheet or message, so `pressFooterButton` runs for each variant in which no sheet is open.
 */
export function captureState(
  testID: string,
  stateName: string,
  reachState: (fixtures: TestFixtures) => Promise<Page>,
  pressFooterButton?: (page: Page) => Promise<void>,
) {
  test(`${testID}--${stateName}`, async ({ databaseUrl, server, openDevice }) => {
    const page = await reachState({ databaseUrl, server, openDevice })
    await expect(getScreen(page, testID)).toBeVisible()
    const session = await page.context().newCDPSession(page)

    for (const variant of VARIANTS) {
      const fileName = `${testID}--${stateName}--${variant.name}.png`
      await applyVariant(page, session, variant)
      if (await page.getByRole('dialog').isHidden()) await pressFooterButton?.(page)
      for (const alert of await page.getByRole('alert').all()) await alert.scrollIntoViewIfNeeded()
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) })

      await growViewportToContent(page)
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'full-length', fileName) })
      expect.soft(await findLayoutFaults(page), variant.name).toEqual([])
      expect.soft(await findSeriousAxeViolations(page), variant.name).toEqual([])
    }
  })
}

async function applyVariant(page: Page, session: CDPSession, variant: (typeof VARIANTS)[number]) {
  await page.setViewportSize(variant.viewport)
  await page.emulateMedia({ colorScheme: variant.colorScheme })
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets })
  await configureDevice(page, { fontScale: variant.fontScale })
  await waitForStableDocument(page)
}

async function growViewportToContent(page: Page) {
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    )
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight))
  })
  const { width, height } = page.viewportSize()!
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, 8000) })
  await waitForStableDocument(page)
}

/** Resolves once the document has not changed for 10 animation frames. */
function waitForStableDocument(page: Page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0
    const observer = new MutationObserver(() => (stableFrameCount = 0))
    observer.observe(document, { subtree: true, childList: true, attributes: true })
    while (stableFrameCount++ < 10) await new Promise(requestAnimationFrame)
    observer.disconnect()
  })
}

async function findSeriousAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`))
}
