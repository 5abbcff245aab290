import { describe, expect, it } from 'vitest'
import { hashCanonicalJson, isSameJson } from './canonical-json'

describe('hashCanonicalJson', () => {
  it('treats an undefined property as absent, as JSON.stringify does', () => {
    expect(hashCanonicalJson({ seq: 1, note: undefined })).toBe(hashCanonicalJson({ seq: 1 }))
  })

  it('throws for a value that is not JSON', () => {
    expect(() => hashCanonicalJson(undefined)).toThrow('not JSON')
  })
})

describe('isSameJson', () => {
  it('ignores property order', () => {
    expect(isSameJson({ money: 1, days: 2 }, { days: 2, money: 1 })).toBe(true)
  })

  it('respects array order', () => {
    expect(isSameJson([1, 2], [2, 1])).toBe(false)
  })
})
