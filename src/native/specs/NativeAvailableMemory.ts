import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Bytes that the app can still allocate. The iOS simulator reports 0. */
  getAvailableBytes(): Promise<number>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAvailableMemory')
