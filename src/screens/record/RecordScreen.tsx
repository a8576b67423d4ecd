import { useState, type ReactElement } from 'react'
import { Screen } from '@/components/Screen'
import { useAppState } from '@/stores/useAppStores'
import { NewVisitView } from './NewVisitView'
import { NextVisitCard } from './NextVisitCard'
import { ProcessingView } from './ProcessingView'
import { RecordCard } from './RecordCard'
import { RecordHeaderActions, RecordHeaderBrand } from './RecordHeader'
import { RecordingView } from './RecordingView'
import { useAwaitedNote } from './useAwaitedNote'
import { useStartVisit } from './useStartVisit'

export function RecordScreen(): ReactElement {
  const [label, setLabel] = useState('')
  const visitStarter = useStartVisit(label, () => setLabel(''))
  const awaitedNote = useAwaitedNote()
  const isRecording = useAppState(
    'recorder',
    ({ status }) => status !== 'idle' && status !== 'starting'
  )

  function renderBody(): ReactElement {
    if (awaitedNote) return <ProcessingView note={awaitedNote} />
    return isRecording ? (
      <RecordingView />
    ) : (
      <NewVisitView label={label} onChangeLabel={setLabel} />
    )
  }

  return (
    <Screen
      headerLeft={<RecordHeaderBrand />}
      headerRight={<RecordHeaderActions />}
      isScrollable={!isRecording || awaitedNote !== undefined}
      footerVariant="plain"
      footer={
        awaitedNote ? (
          <NextVisitCard onStart={visitStarter.startVisit} />
        ) : (
          <RecordCard isRecording={isRecording} visitStarter={visitStarter} />
        )
      }
    >
      {renderBody()}
    </Screen>
  )
}
