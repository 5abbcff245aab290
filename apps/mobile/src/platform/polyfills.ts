// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import { getRandomValues } from 'expo-crypto'

// Hermes has no `crypto`. noble looks for it once, when it loads, and otherwise skips the blinding
// that protects private keys from timing attacks.
Object.assign(globalThis, { crypto: { getRandomValues } })
