import { createStore, type StoreApi } from 'zustand'
import type { Services } from '@/services'
import type {
  AuthenticationMethod,
  AuthenticationResult,
} from '@/services/authenticator'

export interface LockState {
  isLocked: boolean
  /** False until the first unlock since launch. */
  hasBeenUnlocked: boolean
  /** True when the prompt should open without a press: once each time the app locks. */
  isPromptDue: boolean
  /** Null until the first attempt has read it. */
  method: AuthenticationMethod | null
  hasFailed: boolean
  /** Supersedes an attempt that is still pending, whose result is then ignored. */
  unlock(promptMessage: string): Promise<void>
}
export type LockStore = StoreApi<LockState>

export function createLockStore({
  appLifecycle,
  authenticator,
}: Pick<Services, 'appLifecycle' | 'authenticator'>): LockStore {
  let latestAttemptId = 0
  let isAttemptPending = false
  let wasInBackground = appLifecycle.getStatus() === 'background'

  const store = createStore<LockState>()((set) => ({
    isLocked: true,
    hasBeenUnlocked: false,
    isPromptDue: !wasInBackground,
    method: null,
    hasFailed: false,
    async unlock(promptMessage) {
      const attemptId = ++latestAttemptId
      isAttemptPending = true
      set({ isPromptDue: false, hasFailed: false })
      const result = await authenticate(promptMessage)
      if (attemptId !== latestAttemptId) return
      isAttemptPending = false
      if (result === 'success') {
        set({ isLocked: false, hasBeenUnlocked: true })
      } else {
        set({ hasFailed: result === 'failed' })
      }
    },
  }))

  async function authenticate(
    promptMessage: string
  ): Promise<AuthenticationResult> {
    try {
      const method = await authenticator.getMethod()
      store.setState({ method })
      if (method === 'none') return 'cancelled'
      return await authenticator.authenticate(promptMessage)
    } catch {
      return 'failed'
    }
  }

  // `inactive` is ignored, because the iOS prompt itself causes it.
  appLifecycle.subscribe((status) => {
    if (status === 'background') {
      // Android's passcode screen backgrounds the app. Prompting on that return would loop.
      wasInBackground = !isAttemptPending
      store.setState({ isLocked: true, isPromptDue: false })
    } else if (status === 'active' && wasInBackground) {
      wasInBackground = false
      store.setState({ isPromptDue: true })
    }
  })

  return store
}
