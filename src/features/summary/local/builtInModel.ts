import { getErrorCode, type ErrorCode } from '@/types/appError'
import type { Soap } from '@/types/soap'
import type { SummaryRequest } from '@/types/summaryRequest'
import { rejectOnAbort, subscribeToAbort } from '@/utils/abort'
import { isAppActive, waitUntilActive } from '@/utils/foreground'
import type { Summariser, SummaryOptions } from '../summariser'
import { createModelRunner, type ModelDependencies } from './modelRunner'

/** Prefill tries again after these; any other failure would only recur. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'cancelled',
  'insufficientMemory',
  'languageModelMissing',
]

/** Schedules summaries and prefill on the built-in model. A summary always goes first. */
interface BuiltInModel {
  createSummariser(noteId: string): Summariser
  /** `buildRequest` is not called when the prefill is skipped. Never rejects. */
  prefill(
    noteId: string,
    buildRequest: () => SummaryRequest,
    signal: AbortSignal
  ): Promise<void>
  clearCache(noteId: string): Promise<void>
  release(): Promise<void>
}

export function createBuiltInModel(
  dependencies: ModelDependencies
): BuiltInModel {
  const { appLifecycle } = dependencies.services
  const runner = createModelRunner(dependencies)
  let pendingSummaryCount = 0
  let runningPrefill: { noteId: string; controller: AbortController } | null =
    null
  let failedPrefillNoteId: string | null = null

  // A resident model makes the system likely to end a recording in the background.
  appLifecycle.subscribe((status) => {
    if (status === 'background') void runner.release()
  })

  /** Runs the job again each time that leaving the foreground interrupts it. */
  async function summariseInForeground(
    noteId: string,
    request: SummaryRequest,
    { signal, onPartialSoap }: SummaryOptions
  ): Promise<Soap> {
    for (;;) {
      await waitUntilActive(appLifecycle, signal)
      try {
        const job = runner.runJob(noteId, signal, (session, jobSignal) =>
          session.summarise(request, { signal: jobSignal, onPartialSoap })
        )
        return await rejectOnAbort(job, signal)
      } catch (error) {
        if (getErrorCode(error) !== 'cancelled') throw error
      }
    }
  }

  async function clearCache(noteId: string): Promise<void> {
    if (runningPrefill?.noteId === noteId) runningPrefill.controller.abort()
    const erasure = runner.eraseNote(noteId)
    // A job of another note erases the context as it starts, and can take minutes.
    const isOtherJobAhead =
      pendingSummaryCount > 0 ||
      (runningPrefill !== null && runningPrefill.noteId !== noteId)
    if (!isOtherJobAhead) await erasure
  }

  return {
    createSummariser: (noteId) => ({
      async summarise(transcript, preset, options) {
        const request = { transcript, preset, language: options.language }
        runningPrefill?.controller.abort()
        pendingSummaryCount += 1
        const soap = await summariseInForeground(
          noteId,
          request,
          options
        ).finally(() => (pendingSummaryCount -= 1))
        await clearCache(noteId)
        return soap
      },
    }),

    async prefill(noteId, buildRequest, signal) {
      const isBusy = pendingSummaryCount > 0 || runningPrefill !== null
      if (isBusy || noteId === failedPrefillNoteId) return
      if (!isAppActive(appLifecycle)) return

      const controller = new AbortController()
      const unsubscribe = subscribeToAbort(signal, () => controller.abort())
      runningPrefill = { noteId, controller }
      try {
        await runner.runJob(noteId, controller.signal, (session, jobSignal) =>
          session.prefill(buildRequest(), jobSignal)
        )
      } catch (error) {
        // The summary repeats this work, and reports the failure if it recurs.
        if (!TRANSIENT_ERROR_CODES.includes(getErrorCode(error))) {
          failedPrefillNoteId = noteId
        }
      } finally {
        unsubscribe()
        runningPrefill = null
      }
    },

    clearCache,

    async release() {
      runningPrefill?.controller.abort()
      const release = runner.release()
      if (pendingSummaryCount === 0) await release
    },
  }
}
