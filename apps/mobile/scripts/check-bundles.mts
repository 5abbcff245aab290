// Prints the size of each exported bundle, and fails if one contains development or test code.
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist')
const PLATFORMS = ['ios', 'android'] as const
const BYTES_PER_MEGABYTE = 1_000_000

/** Source maps list each module by its path from the repository root. */
const ENTRY_MODULE = '/apps/mobile/index.ts'
const DEVELOPMENT_MODULE = /^\/(dev|e2e|bench)\/|\/(test|testing)\/|\.test\.tsx?$/

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'))
}

function listDevelopmentModules(sourceMapPath: string): string[] {
  const { sources } = readJsonFile<{ sources: string[] }>(sourceMapPath)
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(
      `${sourceMapPath} does not list ${ENTRY_MODULE}, so its paths cannot be checked`,
    )
  }
  return sources.filter(
    (source) => !source.includes('/node_modules/') && DEVELOPMENT_MODULE.test(source),
  )
}

const { fileMetadata } = readJsonFile<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'))

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`)

  for (const source of listDevelopmentModules(`${bundlePath}.map`)) {
    console.error(`The ${platform} bundle contains the development module ${source}`)
    process.exitCode = 1
  }
}
