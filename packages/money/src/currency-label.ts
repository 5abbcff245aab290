import type { AmountContext } from './amount'
import { getCurrency } from './currencies'
import { getCurrencySymbol } from './format-amount'

/** Common labels that `Intl` returns only in the currency's home locale, or not at all. */
const LOCAL_LABELS: Partial<Record<string, string[]>> = {
  AED: ['د.إ', 'درهم', 'Dh', 'Dhs'],
  AUD: ['A$'],
  BDT: ['Tk'],
  BRL: ['R$', 'reais'],
  CAD: ['C$'],
  CHF: ['Fr', 'SFr'],
  CNY: ['元', '块', 'RMB', 'yuan'],
  CZK: ['Kč'],
  DKK: ['kr'],
  EGP: ['ج.م', 'E£', 'LE'],
  HUF: ['Ft'],
  IDR: ['Rp'],
  INR: ['Rs', 'रु'],
  ISK: ['kr'],
  JPY: ['円'],
  KES: ['KSh'],
  KRW: ['원'],
  LKR: ['Rs'],
  MYR: ['RM'],
  NGN: ['N'],
  NOK: ['kr'],
  NPR: ['Rs', 'रु'],
  PEN: ['S/'],
  PHP: ['P'],
  PKR: ['Rs'],
  PLN: ['zł', 'zl'],
  RON: ['lei'],
  RUB: ['руб', 'р'],
  SAR: ['ر.س', 'ريال', 'SR'],
  SEK: ['kr'],
  SGD: ['S$'],
  THB: ['บาท'],
  TRY: ['TL'],
  TWD: ['NT$', '元'],
  UAH: ['грн'],
  VND: ['đ'],
  ZAR: ['R'],
}

/**
 * True if `label`, the text on one side of a number, is empty, a currency sign, or a name of
 * `context.currency`. Other letters are rejected because they may change the value, as in "2 lakh".
 */
export function isCurrencyLabel(label: string, context: AmountContext): boolean {
  const letters = extractLetters(label)
  if (letters === '') return !label.includes('.')
  return listCurrencyLabels(context).some((knownLabel) => extractLetters(knownLabel) === letters)
}

function listCurrencyLabels(context: AmountContext): string[] {
  const { code, name } = getCurrency(context.currency)
  const countryCode = code.slice(0, 2)
  const unitName = name.slice(name.lastIndexOf(' ') + 1)
  const localLabels = LOCAL_LABELS[code] ?? []
  return [code, countryCode, unitName, `${unitName}s`, getCurrencySymbol(context), ...localLabels]
}

function extractLetters(label: string): string {
  return label.replace(/[\p{Sc}\s.]/gu, '').toLowerCase()
}
