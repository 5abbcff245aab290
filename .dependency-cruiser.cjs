const APP_SOURCE = '^apps/mobile/src'
const TEST_FILE = '\\.test\\.tsx?$'

/** From the top down. A layer may import only the layers after it. */
const LAYERS = ['app', 'root', 'platform', 'pages', 'widgets', 'features', 'entities', 'shared']
const SLICE = `${APP_SOURCE}/((?:pages|widgets|features|entities)/[^/]+)/`

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-only-lower-layers`,
  from: { path: `${APP_SOURCE}/${layer}/` },
  to: { path: `${APP_SOURCE}/(${LAYERS.slice(0, index + 1).join('|')})/` },
}))

const rules = [
  ...layerRules,
  {
    name: 'no-import-between-slices-of-a-layer',
    from: { path: `${APP_SOURCE}/(pages|widgets|features|entities)/([^/]+)/` },
    to: { path: `${APP_SOURCE}/$1/`, pathNot: `${APP_SOURCE}/$1/$2/` },
  },
  {
    name: 'slices-are-imported-through-their-index',
    from: { path: `${APP_SOURCE}/([^/]+/[^/]+)` },
    to: { path: `${SLICE}(?!index\\.ts$)`, pathNot: `${APP_SOURCE}/$1/` },
  },
  {
    name: 'only-the-phone-entry-imports-platform',
    from: { path: APP_SOURCE, pathNot: `${APP_SOURCE}/platform/` },
    to: { path: `${APP_SOURCE}/platform/` },
  },
  {
    name: 'no-dev-or-test-code-in-a-release',
    from: { pathNot: '/testing/' },
    to: { path: '^(dev|e2e|bench)/|^(apps|packages|server)/.*(test|testing)/' },
  },
  {
    name: 'packages-are-platform-independent',
    from: { path: '^packages/' },
    to: { path: '^(apps|server)/|node_modules/(react|expo|@expo|@react-native)' },
  },
  {
    name: 'no-node-module-on-the-phone',
    from: { path: '^(apps|packages)/' },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'server-is-self-contained',
    from: { path: '^server/' },
    to: { pathNot: '^server/', dependencyTypesNot: ['core'] },
  },
  { name: 'no-cycle', from: {}, to: { circular: true } },
  { name: 'no-unresolved-import', from: {}, to: { couldNotResolve: true } },
]

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: [TEST_FILE, '^packages/[^/]+/test/'] },
    tsConfig: { fileName: `${__dirname}/apps/mobile/tsconfig.json` },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
}
