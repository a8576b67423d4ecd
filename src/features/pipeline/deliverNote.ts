import {
  formatDisplayNote,
  formatMaskedNote,
} from '@/features/noteOutput/formatNote'
import { buildQrParts } from '@/features/noteOutput/qrParts'
import type { SoapKey } from '@/types/soap'
import { waitUntil } from '@/utils/abort'
import { isAppActive } from '@/utils/foreground'
import {
  getNote,
  type NoteJob,
  type PipelineDependencies,
} from './pipelineContext'
import { setNoteProgress } from './progressStore'

/** Copies the note or one section, in the form that app-only storage allows. */
export async function copyNote(
  context: Pick<PipelineDependencies, 'notes' | 'services' | 'settings'>,
  noteId: string,
  soapKey?: SoapKey
): Promise<void> {
  const { notes, services, settings } = context
  const note = getNote(context, noteId)
  if (settings.getState().settings.appOnlyStorage) {
    await services.clipboard.writeLocal(formatDisplayNote(note, soapKey))
  } else {
    await services.clipboard.writeShared(formatMaskedNote(note, soapKey))
  }
  notes.setState({ clipboardNoteId: soapKey === undefined ? noteId : null })
  if (soapKey !== undefined) return

  if (note.noHistory && note.status === 'ready') {
    // The copy has succeeded; the next sweep repeats a deletion that fails.
    await Promise.allSettled([notes.getState().deleteStoredCopy(noteId)])
  }
  await notes.getState().forceUpdateNote(noteId, (current) => {
    const isUnchanged =
      current.soap === note.soap && current.maskMap === note.maskMap
    return { ...current, copyStatus: isUnchanged ? 'copied' : 'outdated' }
  })
}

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
