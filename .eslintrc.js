const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Production code must not import from dev/.',
};

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'react-native-biometrics',
    'react-native-bootsplash',
    'react-native-camera-kit',
    'react-native-config',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-crop-picker',
    'react-native-inappbrowser-reborn',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
    '**/services/native/**',
  ],
  message: 'Reach device capabilities through AppServices.',
};

const STATE_IMPORTS = {
  group: ['**/api', '**/api/**', '**/store/**', '**/screens/**', 'react-redux'],
  message: 'Components and utilities take their data as arguments.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build/', '/server/', '/src/api/generated.ts'],
  plugins: ['simple-import-sort'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['./App.tsx', 'src/**'],
      rules: restrictImports(DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS),
    },
    {
      files: ['src/components/**', 'src/theme/**', 'src/utils/**'],
      rules: restrictImports(
        DEV_IMPORTS,
        DEVICE_LIBRARY_IMPORTS,
        STATE_IMPORTS,
      ),
    },
    {
      files: ['./index.js', 'src/services/native/**'],
      rules: restrictImports(DEV_IMPORTS),
    },
    {files: ['*.test.*'], rules: {'no-restricted-imports': 'off'}},
  ],
};
