const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/scripts/**'],
  message: 'App source must not import from dev, e2e or scripts.',
};

const DEVICE_IMPORTS = {
  group: [
    '**/device/**',
    '@notifee/*',
    '@react-native-async-storage/*',
    'onnxruntime-*',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-zip-archive',
  ],
  message: 'Use an interface from src/services; src/device implements it.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*', '@shopify/*'],
  message: 'Domain code must also run in Node, without React.',
};

const ICON_IMPORTS = {
  group: ['lucide-react-native'],
  message:
    'Import icons from src/theme/icons, which bundles only those in use.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['src/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'vendor', 'coverage'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['src/__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', 'src/__tests__/**'],
      env: { browser: true, node: true, es2022: true },
    },
    restrictImports(
      ['App.tsx', 'src/**'],
      [TOOLING_IMPORTS, DEVICE_IMPORTS, ICON_IMPORTS],
    ),
    restrictImports(['src/theme/icons.ts'], [TOOLING_IMPORTS, DEVICE_IMPORTS]),
    restrictImports(['index.js', 'src/device/**'], [TOOLING_IMPORTS]),
    restrictImports(
      ['src/{analysis,capture,coaching,scorer,subscription}/**'],
      [TOOLING_IMPORTS, DEVICE_IMPORTS, REACT_IMPORTS],
    ),
  ],
};
