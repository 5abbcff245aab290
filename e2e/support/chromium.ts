import type { LaunchOptions } from '@playwright/test'
import which from 'which'

/** The headless shell comes first, because it opens a context without building a browser window. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium']

export function getChromiumLaunchOptions(): LaunchOptions {
  const installedPaths = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }))
  const executablePath = process.env.CHROMIUM_PATH ?? installedPaths.find(Boolean)
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  }
  return { executablePath, args: ['--disable-quic'] }
}
