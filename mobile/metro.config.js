const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

config.maxWorkers = 2
// pdf.js decodes scanned pages with WebAssembly.
config.resolver.assetExts.push('wasm')
// The default cache is shared by every checkout on the machine.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, '../.cache/metro') }),
]

config.resolver.resolveRequest = require('./metro.resolver')

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'lib/theme/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  // The default of 14 would give a phone other sizes than a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
