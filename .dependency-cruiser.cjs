const SHIPPED = '^(index\\.js|App\\.tsx|src|domain|server|desk|map-page)';

const NATIVE_LIBRARIES = [
  '@dr\\.pogodin',
  '@react-native-community',
  '@react-native-documents',
  '@sentry',
  'jail-monkey',
  'react-native-(background-fetch|bootsplash|config|device-info|geolocation-service)',
  'react-native-(image-crop-picker|image-marker|keychain|localize|mmkv|pdf-renderer)',
  'react-native-(permissions|quick-base64|quick-crypto|share|vision-camera|webview)',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** No layer imports from one listed before it. */
const layers = (root, ...order) =>
  order
    .slice(1)
    .map((layer, index) =>
      forbid(
        'imports-run-one-way',
        { path: `^${root}/(${layer})/` },
        { path: `^${root}/(${order.slice(0, index + 1).join('|')})/` },
      ),
    );

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-unresolved-imports', {}, { couldNotResolve: true }),
    forbid(
      'nothing-shipped-imports-tooling',
      { path: SHIPPED },
      { path: '^(dev|test|bench|scripts|server/test)/' },
    ),
    forbid(
      'builds-need-no-dev',
      { path: '^scripts/' },
      { path: '^(dev|test)/' },
    ),
    forbid(
      'domain-stands-alone',
      { path: '^domain/' },
      { pathNot: '^(domain|node_modules/zod)/' },
    ),
    forbid(
      'server-has-no-app',
      { path: '^server/' },
      { path: '^(src|desk|node_modules/react)' },
    ),
    forbid(
      'app-has-no-server',
      { path: '^(src|desk|map-page)/' },
      { path: '^server/' },
    ),
    forbid(
      'app-has-no-node',
      { path: '^(src|desk|map-page)/' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'native-libraries-stay-in-adapters',
      { pathNot: '^src/platform/native/' },
      { path: NATIVE_LIBRARIES.map(name => `^node_modules/${name}/`) },
    ),
    forbid(
      'platform-is-handed-in',
      { pathNot: '^(index\\.js|src/platform/native/)' },
      { path: '^src/platform/native/' },
    ),
    ...layers(
      'src',
      'navigation',
      'screens',
      'components',
      'hooks',
      'redux|services',
      'platform',
    ),
    ...layers('server/src', 'routes|cli', 'http', 'services', 'db'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
