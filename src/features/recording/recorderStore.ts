import { createStore, type StoreApi } from 'zustand'
import type { Services } from '@/services'
import { createSerialQueue } from '@/utils/serialQueue'
import { IDLE_RECORDER, type RecorderSnapshot } from './recorderState'
import {
  createRecordingSession,
  type RecordingSession,
} from './recordingSession'
import { requireMicrophonePermission } from './requireMicrophonePermission'
import type { BeginVisit, VisitOptions } from './visit'

export interface RecorderState extends RecorderSnapshot {
  /** Rejects with `microphoneDenied`, `fullAccessRequired`, or a microphone or storage code. */
  startRecording(options: VisitOptions): Promise<void>
  pauseRecording(): Promise<void>
  resumeRecording(): Promise<void>
  stopRecording(): Promise<void>
  discardRecording(): Promise<void>
  dismissAutoStop(): void
}
export type RecorderStore = StoreApi<RecorderState>

interface RecorderDependencies {
  services: Pick<Services, 'clock' | 'haptics' | 'microphone'>
  beginVisit: BeginVisit
}

/** Actions run in order, and one that does not fit the current status does nothing. */
export function createRecorderStore({
  services,
  beginVisit,
}: RecorderDependencies): RecorderStore {
  const { haptics, microphone } = services
  const enqueue = createSerialQueue()
  let session: RecordingSession | null = null

  return createStore<RecorderState>()((set, get) => {
    async function startSession(options: VisitOptions): Promise<void> {
      await requireMicrophonePermission(microphone)
      const visit = await beginVisit(options)
      set({ noteId: visit.noteId })
      session = createRecordingSession({
        services,
        visit,
        getState: get,
        // A write can settle after its recording has ended.
        setState: (changes) => get().noteId === visit.noteId && set(changes),
        onInterruption: () => void pause('interrupted'),
        onAutoStop: (reason) => void stop(reason, visit.noteId),
      })
      await session.capture()
    }

    async function endSession(
      end: (endingSession: RecordingSession) => Promise<void>,
      autoStopReason: RecorderSnapshot['autoStopReason'] = null
    ): Promise<void> {
      try {
        if (session) await end(session)
      } finally {
        session = null
        set({ ...IDLE_RECORDER, autoStopReason })
      }
    }

    function pause(reason: 'paused' | 'interrupted'): Promise<void> {
      return enqueue(async () => {
        if (get().status !== 'recording' && get().status !== 'stalled') return
        haptics.trigger(reason === 'paused' ? 'selection' : 'warning')
        await session?.pause(reason)
      })
    }

    function stop(
      autoStopReason: RecorderSnapshot['autoStopReason'],
      noteId: string | null
    ): Promise<void> {
      return enqueue(async () => {
        if (session === null || get().noteId !== noteId) return
        haptics.trigger(autoStopReason ? 'warning' : 'impact')
        await endSession(
          (endingSession) => endingSession.finish(),
          autoStopReason
        )
      })
    }

    return {
      ...IDLE_RECORDER,

      startRecording: (options) =>
        enqueue(async () => {
          if (session !== null) return
          set({ ...IDLE_RECORDER, status: 'starting' })
          try {
            await startSession(options)
            haptics.trigger('impact')
          } catch (error) {
            await endSession((failedSession) => failedSession.discard())
            throw error
          }
        }),

      resumeRecording: () =>
        enqueue(async () => {
          if (get().status === 'recording') return
          await session?.capture()
        }),

      pauseRecording: () => pause('paused'),
      stopRecording: () => stop(null, get().noteId),
      discardRecording: () =>
        enqueue(() => endSession((current) => current.discard())),
      dismissAutoStop: () => set({ autoStopReason: null }),
    }
  })
}
