// Prints the size of each exported bundle, and fails if one contains development or test code.
import { readFileSync } from 'node:fs'
import { listExportedBundles } from './exported-bundles.mjs'

/** Source maps list each module by its path from the repository root. */
const ENTRY_MODULE = '/apps/mobile/index.ts'
const DEVELOPMENT_MODULE = /^\/(dev|e2e|bench)\/|\/(test|testing)\/|\.test\.tsx?$/

function listDevelopmentModules(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(
      `${sourceMapPath} does not list ${ENTRY_MODULE}, so its paths cannot be checked`,
    )
  }
  return sources.filter(
    (source) => !source.includes('/node_modules/') && DEVELOPMENT_MODULE.test(source),
  )
}

for (const { platform, bundlePath, megabytes } of listExportedBundles()) {
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`)

  for (const source of listDevelopmentModules(`${bundlePath}.map`)) {
    console.error(`The ${platform} bundle contains the development module ${source}`)
    process.exitCode = 1
  }
}
