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

// @hookform/resolvers requires the CommonJS build of react-hook-form, so an `import` of the same
// package would bundle it a second time.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'react-hook-form'
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform)
}

module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' })
