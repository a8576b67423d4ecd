import type { AppLifecycle, AppStatus } from '@/services/appLifecycle'
import { createListeners } from './listeners'

interface AppLifecycleStandIn extends AppLifecycle {
  isSplashScreenVisible: boolean
  backgroundTaskCount: number
  /** `settings` stands for the system's Settings app. */
  openedUrls: string[]
  setStatus(status: AppStatus): void
}

export function createAppLifecycleStandIn(): AppLifecycleStandIn {
  const listeners = createListeners<AppStatus>()
  let currentStatus: AppStatus = 'active'

  const appLifecycle: AppLifecycleStandIn = {
    isSplashScreenVisible: true,
    backgroundTaskCount: 0,
    openedUrls: [],
    getStatus: () => currentStatus,
    subscribe: listeners.subscribe,
    openSystemSettings: () => appLifecycle.openUrl('settings'),
    openUrl: async (url) => void appLifecycle.openedUrls.push(url),

    setStatus(status) {
      currentStatus = status
      listeners.notify(status)
    },

    async hideSplashScreen() {
      appLifecycle.isSplashScreenVisible = false
    },

    async beginBackgroundTask() {
      appLifecycle.backgroundTaskCount++
      return { end: async () => void appLifecycle.backgroundTaskCount-- }
    },
  }
  return appLifecycle
}
