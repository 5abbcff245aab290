import { CURRENCIES, normalizeTypedCharacters, type Currency } from '@kinpact/money'

/** Matches each word of `query` against code and name. An exact code, or else `selectedCode`, leads. */
export function searchCurrencies(query: string, selectedCode: string): Currency[] {
  const words = foldText(query).split(' ')
  const matches = CURRENCIES.filter(({ code, name }) => {
    const searchableText = foldText(`${code} ${name}`)
    return words.every((word) => searchableText.includes(removePluralSuffix(word)))
  })

  const leadingCode = matches.find(({ code }) => words.includes(code))?.code ?? selectedCode
  return [
    ...matches.filter(({ code }) => code === leadingCode),
    ...matches.filter(({ code }) => code !== leadingCode),
  ]
}

function foldText(text: string): string {
  return normalizeTypedCharacters(text).normalize('NFD').replace(/\p{M}/gu, '').toUpperCase()
}

/** ISO 4217 names are singular, and people search for "rupees". */
function removePluralSuffix(word: string): string {
  return word.length > 3 ? word.replace(/S$/, '') : word
}
