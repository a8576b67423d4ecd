import type { DisplayController } from '@/services/device'
import type { NoteProgress, ProgressStore } from './progressState'

/** A wait for a download or for the unlock can last hours. */
function isWorking({ isWaiting, step }: NoteProgress): boolean {
  return !isWaiting && step !== 'copying'
}

/** Holds a wake lock while any job works, since the built-in model runs only in the foreground. */
export function holdWakeLockDuringJobs(
  progress: ProgressStore,
  displayController: DisplayController
): void {
  let releaseWakeLock: (() => void) | null = null
  progress.subscribe(() => {
    if (Object.values(progress.getState().progressByNoteId).some(isWorking)) {
      releaseWakeLock ??= displayController.acquireWakeLock()
    } else {
      releaseWakeLock?.()
      releaseWakeLock = null
    }
  })
}
