import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'

export interface Random {
  generateBytes(byteCount: number): Uint8Array
  /** Both bounds are inclusive. */
  generateInteger(min: number, max: number): number
  generateBoolean(probability: number): boolean
  pickItem<Item>(items: readonly Item[]): Item
}

export function createRandom(seed: string): Random {
  let counter = 0

  function generateBytes(byteCount: number): Buffer {
    return createHash('shake256', { outputLength: byteCount })
      .update(`${seed}:${counter++}`)
      .digest()
  }

  function generateFraction(): number {
    return generateBytes(4).readUInt32BE() / 2 ** 32
  }

  function generateInteger(min: number, max: number): number {
    return min + Math.floor(generateFraction() * (max - min + 1))
  }

  return {
    generateBytes: (byteCount) => new Uint8Array(generateBytes(byteCount)),
    generateInteger,
    generateBoolean: (probability) => generateFraction() < probability,
    pickItem(items) {
      const item = items[generateInteger(0, items.length - 1)]
      assert(item !== undefined, 'items is empty')
      return item
    },
  }
}
