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

const UNLOCKED_STATE = { isLocked: false, hasBeenUnlocked: true }

/** Android's passcode screen can report success just before the app is active again. */
const BACKGROUND_SUCCESS_VALIDITY_MS = 2000

export function createLockStore({
  appLifecycle,
  authenticator,
  clock,
}: Pick<Services, 'appLifecycle' | 'authenticator' | 'clock'>): LockStore {
  let latestAttemptId = 0
  let isAttemptPending = false
  let shouldPromptOnReturn = appLifecycle.getStatus() === 'background'
  let backgroundSuccessAt: Date | null = null

  const store = createStore<LockState>()((set) => ({
    isLocked: true,
    hasBeenUnlocked: false,
    isPromptDue: !shouldPromptOnReturn,
    method: null,
    hasFailed: false,
    async unlock(promptMessage) {
      const attemptId = ++latestAttemptId
      isAttemptPending = true
      set({ isPromptDue: false, hasFailed: false })
      const result = await authenticate(promptMessage)
      if (attemptId !== latestAttemptId) return
      isAttemptPending = false
      if (result !== 'success') {
        set({ hasFailed: result === 'failed' })
      } else if (appLifecycle.getStatus() === 'background') {
        backgroundSuccessAt = clock.getNow()
        shouldPromptOnReturn = true
      } else {
        set(UNLOCKED_STATE)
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

  function handleBackground(): void {
    // Android's passcode screen backgrounds the app; prompting on that return would loop.
    shouldPromptOnReturn = !isAttemptPending
    store.setState({ isLocked: true, isPromptDue: false })
  }

  function handleActive(): void {
    if (isRecent(backgroundSuccessAt, clock.getNow())) {
      store.setState(UNLOCKED_STATE)
    } else if (shouldPromptOnReturn) {
      store.setState({ isPromptDue: true })
    }
    backgroundSuccessAt = null
    shouldPromptOnReturn = false
  }

  // `inactive` is ignored, because the iOS prompt itself causes it.
  appLifecycle.subscribe((status) => {
    if (status === 'background') handleBackground()
    if (status === 'active') handleActive()
  })

  return store
}

function isRecent(successAt: Date | null, now: Date): boolean {
  if (successAt === null) return false
  const ageMs = now.getTime() - successAt.getTime()
  return ageMs >= 0 && ageMs <= BACKGROUND_SUCCESS_VALIDITY_MS
}
