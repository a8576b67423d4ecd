import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useAsyncAction } from '@/components/useAsyncAction'
import type { RetryChanges } from '@/features/pipeline/pipelineStore'
import { isWaitingForSpeechModel } from '@/features/pipeline/restoreNote'
import { useAppStores } from '@/stores/useAppStores'
import type { Note } from '@/types/note'
import type { ShowSheet } from './activeSheet'
import { NoteSections } from './sections/NoteSections'
import { FailureCard } from './status/FailureCard'
import { ProcessingCard } from './status/ProcessingCard'
import { WaitingCard } from './status/WaitingCard'
import type { SectionEvidence } from './useNoteEvidence'
import type { Resummarise } from './useResummarise'

interface NoteBodyProps {
  note: Note
  evidence: SectionEvidence
  resummarise: Resummarise
  showSheet: ShowSheet
}

/** The sections of a ready note, or the state that it is in instead. */
export function NoteBody({
  resummarise,
  ...sectionsProps
}: NoteBodyProps): ReactElement {
  const { t } = useTranslation()
  const { pipeline } = useAppStores()
  const { note } = sectionsProps
  const { failure } = resummarise
  const retry = useAsyncAction((changes?: RetryChanges) =>
    pipeline.getState().retryNote(note.id, changes)
  )

  if (note.status === 'failed') {
    return (
      <FailureCard
        note={note}
        errorCode={note.errorCode ?? 'unexpected'}
        onRetry={retry.run}
      />
    )
  }
  if (isWaitingForSpeechModel(note)) return <WaitingCard />
  if (note.status !== 'ready' || resummarise.isRunning) {
    return <ProcessingCard note={note} />
  }
  return (
    <>
      {failure && (
        <FailureCard
          note={note}
          errorCode={failure.errorCode}
          onRetry={(changes) => resummarise.start(failure.preset, changes)}
        >
          <Button
            label={t('note.resummarise.keepNote')}
            variant="plain"
            onPress={resummarise.dismissFailure}
          />
        </FailureCard>
      )}
      <NoteSections {...sectionsProps} />
    </>
  )
}
