import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useAsyncAction } from '@/components/useAsyncAction'
import type { RetryChanges } from '@/features/pipeline/pipelineStore'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { getErrorCode, type ErrorCode } from '@/types/appError'
import type { Note } from '@/types/note'
import type { Preset } from '@/types/preset'

export interface Resummarise {
  isRunning: boolean
  failure: { errorCode: ErrorCode; preset: Preset } | null
  /** `changes` is a route that the clinician chose for this note. */
  start(preset: Preset, changes?: RetryChanges): void
  dismissFailure(): void
}

export function useResummarise(note: Note): Resummarise {
  const navigation = useNavigation()
  const { notes, pipeline } = useAppStores()
  const [failure, setFailure] = useState<Resummarise['failure']>(null)
  const isSummarising = useAppState(
    'pipeline',
    (state) => state.progressByNoteId[note.id]?.step === 'summarising'
  )

  const { run } = useAsyncAction(
    async (preset: Preset, changes?: RetryChanges) => {
      setFailure(null)
      try {
        await notes
          .getState()
          .updateNote(note.id, (current) =>
            changes ? { ...current, ...changes } : current
          )
        await pipeline.getState().resummariseNote(note.id, preset)
      } catch (error) {
        const errorCode = getErrorCode(error)
        if (errorCode !== 'cancelled') setFailure({ errorCode, preset })
        // On another screen, only a toast would be seen.
        if (!navigation.isFocused()) throw error
      }
    }
  )

  return {
    isRunning: note.status === 'ready' && isSummarising,
    failure,
    start: run,
    dismissFailure: () => setFailure(null),
  }
}
