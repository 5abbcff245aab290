import { expect, test } from '@playwright/test'
import { findAmount } from './find-amount'

const encodeHexAsBase64 = (hex: string) => Buffer.from(hex, 'hex').toString('base64')

const MATCHING_DATA = {
  'minor units in a JSON number': '{"capacity":{"money":30000}}',
  'major units in a JSON string': '{"moneyText":"300"}',
  'a formatted amount in a sentence': 'Ana can give $300.00.',
  'minor units as bytes inside base64': encodeHexAsBase64('ff0000000000007530ff'),
  'major units as bytes inside base64': encodeHexAsBase64('000000000000012c'),
  'JSON inside base64': btoa('{"money":30000}'),
}

const UNRELATED_DATA = {
  'digits inside a hash': 'ab30000f300c',
  'a group of a safety code': '3FA9 0300 BE52',
  'the milliseconds of a timestamp': '2027-01-15T18:00:00.300Z',
  'a larger amount with the same last digits': '$1,300.00',
}

for (const [description, data] of Object.entries(MATCHING_DATA)) {
  test(`findAmount finds ${description}`, () => {
    expect(findAmount([data], 300_00)).toHaveLength(1)
  })
}

for (const [description, data] of Object.entries(UNRELATED_DATA)) {
  test(`findAmount ignores ${description}`, () => {
    expect(findAmount([data], 300_00)).toEqual([])
  })
}
