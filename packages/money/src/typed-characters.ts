const DECIMAL_DIGIT = /\p{Nd}/u
const FULL_WIDTH_OFFSET = 0xfee0

/**
 * Converts digits of any script, full-width forms, dashes and spaces to ASCII, removes invisible
 * characters and trims. NFKC is unsuitable here because it turns "10²" into "102".
 */
export function normalizeTypedCharacters(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\uff01-\uff5e]/g, (form) =>
      String.fromCharCode(form.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/(?![0-9])\p{Nd}/gu, convertDigitToAscii)
    .replace(/[\p{Dash}\u30fc]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim()
}

/** Returns null unless `text` is a non-negative safe integer, in digits of any script. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeTypedCharacters(text)
  const value = Number(digits)
  return /^\d+$/.test(digits) && Number.isSafeInteger(value) ? value : null
}

/** Unicode encodes each set of digits as a run from 0 to 9. Some runs are adjacent. */
function convertDigitToAscii(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0
  let runStart = codePoint
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart--
  return String((codePoint - runStart) % 10)
}
