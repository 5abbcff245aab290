const { getDefaultConfig } = require('expo/metro-config')
const { withUniwindConfig } = require('uniwind/metro')

const config = getDefaultConfig(__dirname)
// The same module transform as in apps/mobile, so that the browser tests exercise it.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false },
})

module.exports = withUniwindConfig(config, {
  cssEntryFile: '../../apps/mobile/global.css',
  dtsFile: '../../apps/mobile/uniwind-types.d.ts',
})
