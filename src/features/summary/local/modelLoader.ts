import type { Services } from '@/services'
import { AppError } from '@/types/appError'
import type { LanguageModelFile } from '@/types/readyModels'

/** Tracks what the one llama.cpp context holds. Callers make one call at a time. */
interface ModelLoader {
  /** Loads `model` if necessary, and erases the text of any other note. */
  prepare(model: LanguageModelFile, noteId: string): Promise<void>
  eraseNote(noteId: string): Promise<void>
  release(): Promise<void>
}

export function createModelLoader({
  languageModel,
  deviceInfo,
}: Pick<Services, 'languageModel' | 'deviceInfo'>): ModelLoader {
  let loadedPath: string | null = null
  let cachedNoteId: string | null = null

  async function release(): Promise<void> {
    if (loadedPath === null) return
    loadedPath = null
    cachedNoteId = null
    // No caller can act on a failure here, and the next load replaces the context.
    await Promise.allSettled([languageModel.release()])
  }

  async function load(model: LanguageModelFile): Promise<void> {
    await release()
    const freeBytes = await deviceInfo.getFreeMemoryBytes()
    if (freeBytes < model.minFreeMemBytes) {
      throw new AppError(
        'insufficientMemory',
        `Model ${model.id} needs ${model.minFreeMemBytes} bytes of free memory, and ${freeBytes} are free`
      )
    }
    await languageModel.load(model.path, model.contextTokenCount)
    loadedPath = model.path
  }

  async function eraseNote(noteId: string | null): Promise<void> {
    if (noteId === null || noteId !== cachedNoteId) return
    cachedNoteId = null
    // Releasing the context also erases its text.
    await languageModel.clearCache().catch(release)
  }

  return {
    async prepare(model, noteId) {
      if (cachedNoteId !== noteId) await eraseNote(cachedNoteId)
      if (loadedPath !== model.path) await load(model)
      cachedNoteId = noteId
    },
    eraseNote,
    release,
  }
}
