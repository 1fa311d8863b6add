const reactNativeConfig = require('@react-native/eslint-config/flat');

// Metro does not tree-shake, so a barrel import bundles the whole package.
const BARREL_IMPORTS = [
  {name: 'zod', message: 'Import zod/v3.'},
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Production code does not import dev/ or test/.',
};

const NATIVE_IMPORTS = {
  regex:
    '/specs/|^react-native-(mmkv|config|device-info)$|^@react-native-clipboard/|/netinfo$|^@maplibre/maplibre-react-native$',
  message: 'Only src/native-modules/ imports native-only packages.',
  allowTypeImports: true,
};

const NATIVE_MODULE_IMPORTS = {
  regex: '/native-modules/',
  message: 'Use the Services object that the entry point passes in.',
};

const REACT_IMPORTS = {
  regex: '^(react|react-native|jotai|styled-components/native)$',
  message: 'This layer runs without React. Atoms import jotai/vanilla.',
  allowTypeImports: true,
};

/** A layer imports only itself and the layers before it. */
const LAYERS = ['models', 'domain', 'map', 'atoms', 'services'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', {paths: BARREL_IMPORTS, patterns}],
    },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const allowedLayers = LAYERS.slice(0, layerIndex + 1);
  return restrictImports(
    [`src/${layer}/**`],
    [
      DEV_IMPORTS,
      NATIVE_IMPORTS,
      REACT_IMPORTS,
      {
        regex: `^(@|\\.\\.)/(?!(${allowedLayers.join('|')})/)`,
        message: `${layer}/ imports only ${allowedLayers.join(', ')}.`,
      },
    ],
  );
}

module.exports = [
  {ignores: ['build/', 'coverage/', 'android/']},
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  restrictImports(
    ['App.tsx', 'registerRoots.tsx', 'src/**'],
    [DEV_IMPORTS, NATIVE_IMPORTS, NATIVE_MODULE_IMPORTS],
  ),
  restrictImports(['index.ts', 'src/native-modules/**'], [DEV_IMPORTS]),
  ...LAYERS.map(restrictLayerImports),
  // A log message could contain a position, a license key or the map key.
  {files: ['src/**'], rules: {'no-console': 'error'}},
];
