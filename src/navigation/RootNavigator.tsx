import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { DictionaryScreen } from '@/screens/dictionary/DictionaryScreen'
import { ImportExportScreen } from '@/screens/importExport/ImportExportScreen'
import { ModelManagerScreen } from '@/screens/modelManager/ModelManagerScreen'
import { PresetFormScreen } from '@/screens/presets/PresetFormScreen'
import { PresetsScreen } from '@/screens/presets/PresetsScreen'
import { SubscriptionScreen } from '@/screens/subscription/SubscriptionScreen'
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
      <Stack.Screen name="Dictionary" component={DictionaryScreen} />
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="ModelManager" component={ModelManagerScreen} />
      <Stack.Screen name="PresetForm" component={PresetFormScreen} />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    </Stack.Navigator>
  )
}
