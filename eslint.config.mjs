import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import {phoneRuntimeRules} from './scripts/phoneRuntimeRules.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/**', 'server/test/**'];

const developmentImports = {group: ['**/dev/**'], message: 'Production code must not import dev/.'};

const deviceImports = {
  group: [
    '**/native/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-inappbrowser-reborn',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-modal-datetime-picker',
    'react-native-pdf',
    'react-native-quick-*',
    'react-native-share',
    'react-native-simple-toast',
  ],
  message: 'Only src/native/ imports a device library. Use NativeServices.',
};

export default defineConfig(
  globalIgnores(['android/', 'ios/', '**/build/', '**/dist/', 'src/api/generated/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: {parserOptions: {tsconfigRootDir: import.meta.dirname}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', {allowInterfaces: 'with-single-extends'}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: {...globals.node, __DEV__: 'readonly'}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['App.tsx', 'src/**', 'dev/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'server/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': ['error', {patterns: [developmentImports]}],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/native/**', ...TEST_FILES],
    rules: {'no-restricted-imports': ['error', {patterns: [developmentImports, deviceImports]}]},
  },
  {files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: phoneRuntimeRules},
  {
    files: TEST_FILES,
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
