// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import { getRandomValues } from 'expo-crypto'

// Hermes has no `crypto`. noble looks for it once, when it loads, and otherwise skips the blinding
// that protects private keys from timing attacks.
Object.assign(globalThis, { crypto: { getRandomValues } })
