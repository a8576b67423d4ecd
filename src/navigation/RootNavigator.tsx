import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useAppState } from '@/stores/useAppStores'
import type { RootStackParamList } from './routes'

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator(): ReactElement {
  const isReducedMotion = useReducedMotion()
  const isOnboarding = useAppState(
    'settings',
    ({ settings }) => settings.onboardingStep !== null
  )
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isReducedMotion ? 'fade' : 'default',
      }}
    >
      {/* The first screen is the initial route. */}
      {isOnboarding ? (
        <Stack.Screen name="Onboarding">{() => null}</Stack.Screen>
      ) : (
        <Stack.Screen name="Record">{() => null}</Stack.Screen>
      )}
    </Stack.Navigator>
  )
}
