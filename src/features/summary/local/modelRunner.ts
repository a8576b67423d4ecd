import type { Services } from '@/services'
import { AppError, getErrorCode } from '@/types/appError'
import type { ReadyModels } from '@/types/readyModels'
import { subscribeToAbort, throwIfAborted } from '@/utils/abort'
import { subscribeToInactive } from '@/utils/foreground'
import { createSerialQueue } from '@/utils/serialQueue'
import { createModelLoader } from './modelLoader'
import { createNoteSession, type NoteSession } from './noteSession'

export interface ModelDependencies {
  services: Pick<Services, 'appLifecycle' | 'deviceInfo' | 'languageModel'>
  getReadyModels(): Pick<ReadyModels, 'language'>
}

type ModelJob<Result> = (
  session: NoteSession,
  signal: AbortSignal
) => Promise<Result>

/** Runs one operation at a time on the built-in model, in the order of the calls. */
interface ModelRunner {
  /** Rejects with `cancelled` when `signal` aborts or the app is not active. */
  runJob<Result>(
    noteId: string,
    signal: AbortSignal,
    job: ModelJob<Result>
  ): Promise<Result>
  eraseNote(noteId: string): Promise<void>
  release(): Promise<void>
}

export function createModelRunner({
  services,
  getReadyModels,
}: ModelDependencies): ModelRunner {
  const enqueue = createSerialQueue()
  const loader = createModelLoader(services)
  const sessionByNoteId = new Map<string, NoteSession>()

  async function openSession(noteId: string): Promise<NoteSession> {
    const model = getReadyModels().language
    if (model === null) {
      throw new AppError('languageModelMissing', 'No language model is ready')
    }
    await loader.prepare(model, noteId)
    const cachedSession = sessionByNoteId.get(noteId)
    if (cachedSession?.model.path === model.path) return cachedSession
    const session = createNoteSession(services.languageModel, model)
    sessionByNoteId.set(noteId, session)
    return session
  }

  async function runJob<Result>(
    noteId: string,
    signal: AbortSignal,
    job: ModelJob<Result>
  ): Promise<Result> {
    // iOS rejects GPU work from an app that is not in the foreground.
    const controller = new AbortController()
    const unsubscribeFunctions = [
      subscribeToAbort(signal, () => controller.abort()),
      subscribeToInactive(services.appLifecycle, () => controller.abort()),
    ]
    try {
      throwIfAborted(controller.signal)
      return await job(await openSession(noteId), controller.signal)
    } catch (error) {
      const code = getErrorCode(error, 'languageModelFailed')
      // After one failed command the GPU backend stays failed until it is recreated.
      if (code === 'languageModelFailed') await loader.release()
      throwIfAborted(controller.signal)
      throw error instanceof AppError
        ? error
        : new AppError(code, 'The language model rejected a call')
    } finally {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
    }
  }

  return {
    runJob: (noteId, signal, job) => enqueue(() => runJob(noteId, signal, job)),
    eraseNote(noteId) {
      sessionByNoteId.delete(noteId)
      return enqueue(() => {
        // A job that was ahead in the queue may have opened the session again.
        sessionByNoteId.delete(noteId)
        return loader.eraseNote(noteId)
      })
    },
    release: () => enqueue(loader.release),
  }
}
