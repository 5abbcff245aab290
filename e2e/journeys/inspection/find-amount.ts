/** A whole word such as "300", "($1,000.00)" or "30000,". A leading zero marks a code or hash. */
const NUMBER_WORD = /^\W*([1-9][\d,]*(?:\.\d+)?)\W*$/
const BASE64 = /^[A-Za-z0-9+/]{10,}={0,2}$/

/**
 * Returns the values nested in `data` that state an amount, in major or minor units: as a number,
 * as a word of a text, or as an 8-byte big-endian integer inside base64. It never matches part of
 * a word, so random hashes, keys and timestamps cannot match.
 */
export function findAmount(data: unknown, minorUnits: number) {
  const amounts = [minorUnits, minorUnits / 100]
  return listScalars(data).filter((value) => amounts.some((amount) => hasNumber(value, amount)))
}

/** Flattens objects, arrays, and JSON that is nested in a string or in base64. */
function listScalars(data: unknown): string[] {
  if (typeof data === 'object' && data !== null) return Object.values(data).flatMap(listScalars)

  const text = String(data)
  const nestedData = parseJsonObject(text) ?? parseJsonObject(decodeBase64(text).toString())
  return nestedData ? listScalars(nestedData) : [text]
}

function hasNumber(text: string, expectedNumber: number) {
  const numberWords = text.split(/\s+/).flatMap((word) => NUMBER_WORD.exec(word)?.[1] ?? [])
  return (
    numberWords.some((word) => Number(word.replaceAll(',', '')) === expectedNumber) ||
    decodeBase64(text).includes(encodeUint64(expectedNumber))
  )
}

function parseJsonObject(text: string): object | null {
  try {
    const value = JSON.parse(text)
    return typeof value === 'object' ? value : null
  } catch {
    return null
  }
}

/** Returns no bytes if `text` is not base64. */
function decodeBase64(text: string) {
  return Buffer.from(BASE64.test(text) ? text : '', 'base64')
}

function encodeUint64(value: number) {
  const bytes = Buffer.alloc(8)
  bytes.writeBigUInt64BE(BigInt(value))
  return bytes
}
