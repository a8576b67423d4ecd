import {
  formatDisplayNote,
  formatMaskedNote,
} from '@/features/noteOutput/formatNote'
import type { SoapKey } from '@/types/soap'
import { getNote, type PipelineDependencies } from './pipelineContext'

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
