import { readFileSync } from 'node:fs'
import { wcagContrast } from 'culori'
import { parse } from 'postcss'
import { describe, expect, it } from 'vitest'

const MIN_TEXT_CONTRAST = 4.5
const MIN_GRAPHIC_CONTRAST = 3

const stylesheet = parse(readFileSync(new URL('theme.css', import.meta.url), 'utf8'))

/** Returns the colours of one variant, keyed by token name without the `--color-` prefix. */
function readColors(themeName) {
  const colors = {}
  stylesheet.walkDecls(/^--color-/, ({ parent, prop, value }) => {
    if (parent.params === themeName) colors[prop.replace('--color-', '')] = value
  })
  return colors
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  )
}

const TOKEN_NAMES = Object.keys(readColors('light'))
const filterTokens = (pattern) => TOKEN_NAMES.filter((name) => pattern.test(name))

const TEXT_PAIRS = [
  ...listPairs(
    [
      'foreground',
      'muted-foreground',
      'primary',
      'accent-foreground',
      'success',
      'warning',
      'destructive',
    ],
    ['background', 'card', 'muted'],
  ),
  // Primary and destructive text miss AA on the dark accent surface, so the app puts neither there.
  ...listPairs(['foreground', 'muted-foreground'], ['accent']),
  ...listPairs(
    ['foreground', 'muted-foreground', 'primary', 'warning', 'destructive'],
    ['warning-surface'],
  ),
  ...filterTokens(/.-foreground$/).map((name) => [name, name.replace('-foreground', '')]),
]

/** Grade colours are absent, because text always gives each grade's name and count. */
const GRAPHIC_PAIRS = [
  ...listPairs(['input'], ['background', 'card']),
  ...listPairs(filterTokens(/^chart-/), ['card']),
  ...listPairs(['foreground'], filterTokens(/^illustration-/)),
]

it('defines the same colours in both themes', () => {
  expect(Object.keys(readColors('dark'))).toEqual(TOKEN_NAMES)
})

describe.each(['light', 'dark'])('%s theme', (themeName) => {
  const colors = readColors(themeName)

  it.each(TEXT_PAIRS)('has AA contrast for %s text on %s', (foreground, background) => {
    expect(wcagContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    )
  })

  it.each(GRAPHIC_PAIRS)('has AA contrast for %s graphics on %s', (foreground, background) => {
    expect(wcagContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    )
  })
})
