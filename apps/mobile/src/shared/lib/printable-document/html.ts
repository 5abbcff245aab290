const ENTITY_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
}

/** Markup that `html` built, and that it inserts without escaping it again. */
export interface Html {
  readonly markup: string
}

type HtmlValue = Html | string | number | false | undefined | HtmlValue[]

/**
 * A template tag that escapes every interpolated string, for text and for quoted attributes.
 * An array is concatenated. `false` and `undefined` insert nothing.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join('') }
}

function renderValue(value: HtmlValue): string {
  if (value === undefined || value === false) return ''
  if (Array.isArray(value)) return value.map(renderValue).join('')
  if (typeof value === 'object') return value.markup
  return String(value).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character] ?? '')
}
