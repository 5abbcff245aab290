import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist')
const PLATFORMS = ['ios', 'android'] as const
const BYTES_PER_MEGABYTE = 1_000_000

type Platform = (typeof PLATFORMS)[number]

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>
}

interface ExportedBundle {
  platform: Platform
  bundlePath: string
  megabytes: number
}

/** Lists the Hermes bytecode files that `npm run export` wrote. */
export function listExportedBundles(): ExportedBundle[] {
  const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json')
  const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'))

  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
    return { platform, bundlePath, megabytes: statSync(bundlePath).size / BYTES_PER_MEGABYTE }
  })
}
