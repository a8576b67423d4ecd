import type { AppStateStatic, Linking } from 'react-native'
import type {
  AppLifecycle,
  AppStatus,
  BackgroundNotification,
  BackgroundTask,
} from '@/services/appLifecycle'
import { createSerialQueue } from '@/utils/serialQueue'
import { callNative } from './nativeError'
import type { Spec as BackgroundTaskModule } from './specs/NativeBackgroundTask'

interface AppLifecycleLibraries {
  appState: Pick<AppStateStatic, 'currentState' | 'addEventListener'>
  linking: Pick<Linking, 'openSettings' | 'openURL'>
  backgroundTask: BackgroundTaskModule
  hideSplashScreen(): Promise<void>
}

/** iOS also reports `unknown`, during launch. */
function toAppStatus(state: string): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive'
}

/** Shares the one native task among overlapping callers. */
function createTaskCounter(
  backgroundTask: BackgroundTaskModule
): AppLifecycle['beginBackgroundTask'] {
  const runSerially = createSerialQueue()
  const openTasks = new Set<BackgroundTask>()

  const beginTask = async (
    notification: BackgroundNotification
  ): Promise<BackgroundTask> => {
    await callNative('microphoneFailed', 'startTask', () =>
      backgroundTask.startTask(notification.title, notification.text)
    )
    const task = { end: () => runSerially(() => endTask(task)) }
    openTasks.add(task)
    return task
  }

  const endTask = async (task: BackgroundTask): Promise<void> => {
    if (openTasks.delete(task) && openTasks.size === 0) {
      await backgroundTask.stopTask()
    }
  }

  return (notification) => runSerially(() => beginTask(notification))
}

export function createAppLifecycle({
  appState,
  linking,
  backgroundTask,
  hideSplashScreen,
}: AppLifecycleLibraries): AppLifecycle {
  return {
    getStatus: () => toAppStatus(appState.currentState),
    subscribe(listener) {
      const subscription = appState.addEventListener('change', (state) =>
        listener(toAppStatus(state))
      )
      return () => subscription.remove()
    },
    hideSplashScreen,
    beginBackgroundTask: createTaskCounter(backgroundTask),
    openSystemSettings: () => linking.openSettings(),
    openUrl: (url) => linking.openURL(url),
  }
}
