export type AppStatus = 'active' | 'inactive' | 'background'

export interface BackgroundTask {
  end(): Promise<void>
}

/** Text of the Android notification. It must hold no patient data. */
export interface BackgroundNotification {
  title: string
  text: string
}

export interface AppLifecycle {
  getStatus(): AppStatus
  /** Returns the function that unsubscribes. */
  subscribe(listener: (status: AppStatus) => void): () => void
  hideSplashScreen(): Promise<void>
  /**
   * Keeps the process and the microphone running in the background until every
   * task has ended. Call it in the foreground, with microphone permission.
   */
  beginBackgroundTask(
    notification: BackgroundNotification
  ): Promise<BackgroundTask>
  openSystemSettings(): Promise<void>
  openUrl(url: string): Promise<void>
}
