import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { AboutScreen } from '@/screens/about/AboutScreen'
import { DictionaryScreen } from '@/screens/dictionary/DictionaryScreen'
import { DocumentCaptureScreen } from '@/screens/documentCapture/DocumentCaptureScreen'
import { HistoryScreen } from '@/screens/history/HistoryScreen'
import { ImportExportScreen } from '@/screens/importExport/ImportExportScreen'
import { MaskReviewScreen } from '@/screens/maskReview/MaskReviewScreen'
import { ModelManagerScreen } from '@/screens/modelManager/ModelManagerScreen'
import { NoteResultScreen } from '@/screens/noteResult/NoteResultScreen'
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen'
import { PresetFormScreen } from '@/screens/presets/PresetFormScreen'
import { PresetsScreen } from '@/screens/presets/PresetsScreen'
import { QrScreen } from '@/screens/qr/QrScreen'
import { RecordScreen } from '@/screens/record/RecordScreen'
import { ScannerProfileScreen } from '@/screens/scannerProfile/ScannerProfileScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { SpeechEngineScreen } from '@/screens/speechEngine/SpeechEngineScreen'
import { SubscriptionScreen } from '@/screens/subscription/SubscriptionScreen'
import { SummaryAiScreen } from '@/screens/summaryAi/SummaryAiScreen'
import { VoiceRegistrationScreen } from '@/screens/voiceRegistration/VoiceRegistrationScreen'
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
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <Stack.Screen name="Record" component={RecordScreen} />
      )}
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Dictionary" component={DictionaryScreen} />
      <Stack.Screen name="DocumentCapture" component={DocumentCaptureScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="MaskReview" component={MaskReviewScreen} />
      <Stack.Screen name="ModelManager" component={ModelManagerScreen} />
      <Stack.Screen name="NoteResult" component={NoteResultScreen} />
      <Stack.Screen name="PresetForm" component={PresetFormScreen} />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen name="Qr" component={QrScreen} />
      <Stack.Screen name="ScannerProfile" component={ScannerProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SpeechEngine" component={SpeechEngineScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="SummaryAi" component={SummaryAiScreen} />
      <Stack.Screen
        name="VoiceRegistration"
        component={VoiceRegistrationScreen}
      />
    </Stack.Navigator>
  )
}
