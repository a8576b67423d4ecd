import type { ReactNode } from 'react'
import { afterEach, beforeAll, vi } from 'vitest'

// It needs the native gesture runtime, so the browser tests cover swiping.
vi.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  default: ({ children }: { children: ReactNode }) => children,
}))

// This file runs before vitest-native's own set-up, which makes React Native loadable.
const importTestingLibrary = () => import('@testing-library/react-native')

beforeAll(async () => {
  const { configure } = await importTestingLibrary()
  configure({ asyncUtilTimeout: 15_000 })
})

afterEach(async () => {
  const { cleanup } = await importTestingLibrary()
  cleanup()
})
