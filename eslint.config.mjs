import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'
import { hermesRules } from './eslint/hermesRules.mjs'
import { importDirections } from './eslint/importDirections.mjs'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

export default defineConfig(
  globalIgnores(['.cache', 'android', 'ios', 'screenshots', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{src,dev}/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,dev,server,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    // Anything logged could hold patient text.
    rules: { 'no-console': 'error', ...hermesRules },
  },
  importDirections.map((config) => ({ ...config, ignores: TEST_FILES })),
  prettier
)
