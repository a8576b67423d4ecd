import { fileURLToPath } from 'node:url'
import { presets, reactNative } from 'vitest-native'
import {
  defineConfig,
  type TestProjectInlineConfiguration,
} from 'vitest/config'

/** Printed for every test file while vitest-native loads React Native and its libraries. */
const LOADER_NOTICES = [
  'ProgressBarAndroid has been extracted',
  "'react-freeze' resolves to two different files",
  "'react-native-svg' resolves to two different files",
  "'css-select' resolves to two different files",
]

/** Runs React Native's real JavaScript. Presets are listed, because detection mocks navigation too. */
function defineNativeProject(
  name: string,
  include: string[]
): TestProjectInlineConfiguration {
  return {
    extends: true,
    plugins: [
      reactNative({
        presets: [
          presets.reanimated(),
          presets.worklets(),
          presets.gestureHandler(),
          presets.safeAreaContext(),
          presets.svg(),
        ],
      }),
    ],
    test: {
      name,
      include,
      setupFiles: ['test/setupNative.ts'],
    },
  }
}

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) },
  },
  test: {
    testTimeout: 120_000,
    // Loading the app takes longer than a file's tests, and it has no module-level store.
    isolate: false,
    onConsoleLog: (log) => !LOADER_NOTICES.some((text) => log.includes(text)),
    env: { TZ: 'UTC' },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{src,dev,server,test}/**/*.test.ts'] },
      },
      defineNativeProject('screens', ['src/**/*.test.tsx']),
      defineNativeProject('acceptance', ['test/acceptance/*.test.tsx']),
    ],
  },
})
