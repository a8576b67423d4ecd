import { StackActions, useNavigation } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import Lock from 'lucide-react-native/icons/lock'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { StatusCard } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { FREE_NOTES_PER_DAY } from '@/features/billing/freeTier'
import { insertCapturedText } from '@/features/noteEditing/insertCapturedText'
import { getVisitLanguage } from '@/features/settings/languages'
import { joinDetails } from '@/i18n/formatters'
import type { RootStackParamList } from '@/navigation/routes'
import { NoteGate } from '@/screens/shared/note/NoteGate'
import { useNoteHeading } from '@/screens/shared/note/useNoteHeading'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { Language } from '@/types/language'
import type { Note } from '@/types/note'
import { CameraStep } from './CameraStep'
import { ReviewStep, type CaptureDestination } from './ReviewStep'

export function DocumentCaptureScreen({
  route,
}: NativeStackScreenProps<
  RootStackParamList,
  'DocumentCapture'
>): ReactElement {
  const { noteId } = route.params
  if (noteId === undefined) return <NewNoteCapture />
  return (
    <NoteGate noteId={noteId}>
      {(note) => <ExistingNoteCapture note={note} />}
    </NoteGate>
  )
}

function ExistingNoteCapture({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { notes } = useAppStores()
  const heading = useNoteHeading(note)
  return (
    <CaptureSteps
      subtitle={joinDetails([note.label, heading.subtitle])}
      language={note.language}
      saveLabel={t('capture.addToNote')}
      saveText={async (text, allowLeaving) => {
        await notes
          .getState()
          .updateNote(note.id, (current) => insertCapturedText(current, text))
        allowLeaving()
        navigation.goBack()
      }}
    />
  )
}

function NewNoteCapture(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { services, noteActions } = useAppStores()
  const settings = useAppState('settings', (state) => state.settings)
  const remainingNoteCount = useAppState('billing', (state) =>
    state.getRemainingNoteCount()
  )
  return (
    <CaptureSteps
      subtitle={t('capture.newNote')}
      language={getVisitLanguage(
        settings,
        services.deviceInfo.getLanguageTags()
      )}
      isLimitReached={remainingNoteCount === 0}
      saveLabel={t('capture.createNote')}
      saveText={async (text, allowLeaving) => {
        const noteId = await noteActions.createDocumentNote(text)
        allowLeaving()
        navigation.dispatch(StackActions.replace('NoteResult', { noteId }))
      }}
    />
  )
}

interface CaptureStepsProps extends CaptureDestination {
  subtitle: string
  language: Language
  isLimitReached?: boolean
}

function CaptureSteps({
  subtitle,
  language,
  isLimitReached = false,
  ...destination
}: CaptureStepsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [recognizedText, setRecognizedText] = useState<string | null>(null)
  const header = {
    title: t('capture.title'),
    subtitle,
    onBack: navigation.goBack,
  }

  if (recognizedText !== null) {
    return (
      <ReviewStep
        {...destination}
        header={header}
        recognizedText={recognizedText}
        onRetake={() => setRecognizedText(null)}
      />
    )
  }
  if (!isLimitReached) {
    return (
      <CameraStep
        header={header}
        language={language}
        onText={setRecognizedText}
      />
    )
  }
  return (
    <Screen {...header}>
      <StatusCard
        icon={Lock}
        tone="accent"
        title={t('capture.limit.title', { limit: FREE_NOTES_PER_DAY })}
        message={t('capture.limit.message')}
      >
        <Button
          label={t('note.recovery.openPaywall')}
          onPress={() =>
            navigation.navigate('Subscription', { reason: 'dailyLimit' })
          }
        />
      </StatusCard>
    </Screen>
  )
}
