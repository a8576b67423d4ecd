import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes Android's back action while mounted; the latest mounted caller receives it. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack)
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack()
        return true
      }
    )
    return () => subscription.remove()
  }, [])
}
