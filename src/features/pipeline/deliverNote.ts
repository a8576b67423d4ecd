import { formatMaskedNote } from '@/features/noteOutput/formatNote'
import { buildQrParts } from '@/features/noteOutput/qrParts'
import { waitUntil } from '@/utils/abort'
import { isAppActive } from '@/utils/foreground'
import { copyNote } from './copyNote'
import { getNote, type NoteJob } from './pipelineContext'
import { setNoteProgress } from './progressState'

/** Copies a note that has just become ready, if the clinician is still waiting for it. */
export async function deliverNote(job: NoteJob): Promise<void> {
  const { noteId, notes, lock, progress, services, settings } = job
  const isAwaited = (): boolean =>
    progress.getState().awaitedNoteId === noteId ||
    notes.getState().openNoteId === noteId
  const isInUse = (): boolean =>
    isAppActive(services.appLifecycle) && !lock.getState().isLocked

  setNoteProgress(progress, noteId, { step: 'copying' })
  await waitUntil(
    () => isInUse() || !isAwaited(),
    (listener) => {
      const unsubscribers = [services.appLifecycle, lock, notes, progress].map(
        (source) => source.subscribe(listener)
      )
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
    job.signal
  )
  if (!isAwaited()) return

  const [copy] = await Promise.allSettled([copyNote(job, noteId)])
  setNoteProgress(progress, noteId, { step: 'preparingQr' })
  const note = getNote(job, noteId)
  const { scannerProfile } = settings.getState().settings
  const { unsupportedCharacters } = buildQrParts(
    formatMaskedNote(note),
    scannerProfile,
    note.maskMap
  )

  const qrIssue = unsupportedCharacters.length > 0 ? 'qrUnsupported' : null
  const deliveryIssue = copy.status === 'rejected' ? 'clipboardFailed' : qrIssue
  progress.setState({ deliveryIssue })
  services.haptics.trigger(deliveryIssue ? 'warning' : 'success')
}
