import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'

const layer = (name) => [`@/${name}/*`, `**/src/${name}/*`, `../**/${name}/*`]
const REACT_AND_EXPO = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*']

/** Imports run one way: app → components → hooks, context → services → lib, platform; viewer → lib. */
const forbid = (files, layers, packages = []) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [...layers.flatMap(layer), ...packages] }] },
})

export default defineConfig([
  globalIgnores(['dist', 'build', '.toolchain', '.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        ...['Segmenter', 'DisplayNames', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  forbid(
    ['src/lib/**', 'viewer/**'],
    ['components', 'hooks', 'context', 'services', 'platform', 'theme'],
    REACT_AND_EXPO,
  ),
  forbid(['src/platform/**'], ['components', 'hooks', 'context', 'services']),
  forbid(['src/services/**'], ['components', 'hooks', 'context']),
  forbid(['src/hooks/**', 'src/context/**'], ['components']),
  forbid(['app/**', 'src/components/**'], ['platform']),
])
