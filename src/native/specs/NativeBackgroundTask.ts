import { TurboModuleRegistry, type TurboModule } from 'react-native'

/** A background assertion on iOS; a microphone foreground service on Android. */
export interface Spec extends TurboModule {
  /** `title` and `text` label the Android notification. A second call relabels it. */
  startTask(title: string, text: string): Promise<void>
  /**
   * Restarts the time allowed for work without audio, if a task is started. Call
   * it while the microphone still keeps the process running.
   */
  renewTask(): Promise<void>
  stopTask(): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBackgroundTask')
