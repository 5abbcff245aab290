const { getDefaultConfig } = require('expo/metro-config')
const { withUniwindConfig } = require('uniwind/metro')

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? ''

// Release builds refuse plain HTTP, so any other value would give an app that is always offline.
if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]+\/?$/.test(apiUrl)) {
  throw new Error(
    `A release needs EXPO_PUBLIC_API_URL to be the server's HTTPS origin, such as https://api.example.org, but it is "${apiUrl}"`,
  )
}

const config = getDefaultConfig(__dirname)
// The address is inlined into a cached module, which must not be reused for another address.
config.cacheVersion = apiUrl

// Babel's module transform shares its interop helpers, which Expo's repeats in each module.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false },
})

// Without `module`, @hookform/resolvers resolves to its CommonJS build, which adds a second copy of
// react-hook-form to the bundle.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main']

module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' })
