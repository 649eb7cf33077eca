const TEST_FILES = '(\\.test\\.tsx?$|(^|/)test/|^e2e/|^bench/)';

/** Packages with a native module that has no browser build. */
const DEVICE_PACKAGES = [
  '@notifee/react-native',
  '@react-native-community/(datetimepicker|netinfo)',
  '@react-native-documents/picker',
  'expo-(crypto|image-manipulator)',
  'react-native-(blob-util|device-info|image-picker|keychain|mmkv|share|webview)',
].join('|');

function forbidImport(name, fromPath, to) {
  return {name, severity: 'error', from: {path: fromPath, pathNot: TEST_FILES}, to};
}

module.exports = {
  forbidden: [
    {name: 'no-cycles', severity: 'error', from: {}, to: {circular: true}},
    forbidImport('core-imports-no-workspace', '^core/', {path: '^(src|server|dev)/'}),
    forbidImport('core-has-no-io', '^core/', {dependencyTypes: ['core']}),
    forbidImport('core-has-no-react', '^core/', {path: 'node_modules/react'}),
    forbidImport('server-imports-core-only', '^server/', {path: '^(src|dev)/'}),
    forbidImport('app-imports-core-only', '^(index\\.js|App\\.tsx|src/)', {path: '^(server|dev)/'}),
    forbidImport('source-imports-no-test', '^(App\\.tsx|src/|core/|server/|dev/)', {
      path: TEST_FILES,
      pathNot: 'node_modules',
    }),
    forbidImport('only-entry-imports-native', '^(App\\.tsx|dev/|src/(?!native/))', {
      path: `(^src/native/|node_modules/(${DEVICE_PACKAGES})/)`,
    }),
    forbidImport('screens-import-route-types-only', '^src/screens/', {
      path: '^src/routes/',
      dependencyTypesNot: ['type-only'],
    }),
    forbidImport('components-and-domain-import-downward', '^src/(components|domain|hooks)/', {
      path: '^src/(routes|screens)/',
    }),
    forbidImport('components-import-no-domain', '^src/(components|hooks)/', {path: '^src/domain/'}),
    forbidImport('domain-imports-no-components', '^src/domain/', {path: '^src/components/'}),
    forbidImport('base-layers-import-downward', '^src/(api|store|infra|native|theme|i18n|utils)/', {
      path: '^src/(routes|screens|components|domain|hooks)/',
    }),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '^(android|ios|build|bench/peer|dev/dist|dev/\\.data)/|\\.expo/|test-results/'},
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
