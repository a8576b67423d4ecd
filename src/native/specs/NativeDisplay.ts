import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  setBrightnessOverride(isEnabled: boolean): void
  setKeepAwake(isEnabled: boolean): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDisplay')
