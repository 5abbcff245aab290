import { describe, expect, it } from 'vitest'
import { z } from 'zod'
import { createVersionedFormat } from './versioned-format'

const format = createVersionedFormat(z.string(), [(data) => `${data}>2`, (data) => `${data}>3`])

describe('createVersionedFormat', () => {
  it('writes the latest version', () => {
    expect(JSON.parse(format.serialize('text'))).toEqual({ version: 3, data: 'text' })
  })

  it.each([
    [1, 'text>2>3'],
    [2, 'text>3'],
    [3, 'text'],
  ])('applies the migrations that version %i lacks', (version, expected) => {
    expect(format.parse(JSON.stringify({ version, data: 'text' }))).toBe(expected)
  })

  it.each([
    ['a newer version', '{"version":4,"data":"text"}'],
    ['data that does not match the schema', '{"version":3,"data":5}'],
    ['truncated JSON', '{"version":3,"da'],
  ])('returns null for %s', (_, text) => {
    expect(format.parse(text)).toBeNull()
  })
})
