import { createTemporaryDatabase, startDevServer, type DevServer } from '@kinpact/dev-server'
import type { SimulatedMember } from '@kinpact/simulation'
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test'
import type { PreviewConfig } from '../../dev/preview/src/preview-config'
import { createStorageState } from './device'
import { startPreviewServer } from './preview-server'

interface DeviceOptions {
  /** The device starts with a copy of this member's key and storage. Without one it is empty. */
  member?: SimulatedMember
  path?: string
  config?: Partial<PreviewConfig>
  contextOptions?: BrowserContextOptions
}

export interface TestFixtures {
  databaseUrl: string
  /** Each test has its own server and database, so it can move the clock. */
  server: DevServer
  /** Opens the app in a new browser context. */
  openDevice(options?: DeviceOptions): Promise<Page>
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, use) => {
      const previewServer = await startPreviewServer()
      await use(process.env.PREVIEW_URL ?? previewServer.url)
      previewServer.stop()
    },
    { scope: 'worker' },
  ],

  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  databaseUrl: async ({}, use) => {
    const database = await createTemporaryDatabase()
    await use(database.url)
    await database.drop()
  },

  server: async ({ databaseUrl }, use) => {
    const server = await startDevServer({ databaseUrl })
    await use(server)
    await server.stop()
  },

  openDevice: async ({ browser, previewUrl, server }, use) => {
    const contexts: BrowserContext[] = []
    const uncaughtErrors: Error[] = []

    await use(async ({ member, path = '/', config, contextOptions } = {}) => {
      const storageState = createStorageState(previewUrl, { apiUrl: server.url, ...config }, member)
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState,
        ...contextOptions,
      })
      contexts.push(context)

      const page = await context.newPage()
      page.on('pageerror', (error) => uncaughtErrors.push(error))
      await page.goto(path)
      await page
        .getByTestId(/^screen-/)
        .filter({ visible: true })
        .first()
        .waitFor({ timeout: 90_000 })
      return page
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(uncaughtErrors).toEqual([])
  },
})
