import type { PipelineDependencies } from './pipelineContext'

/**
 * Deletes a note that never held a visit, and returns it to the free tier's count.
 * Never rejects: the sweep repeats a failed deletion, and on a full disk the note stays counted.
 */
export async function withdrawNote(
  { billing, notes }: Pick<PipelineDependencies, 'billing' | 'notes'>,
  noteId: string
): Promise<void> {
  // The deletion comes first, because it frees the space that the count's write needs.
  await Promise.allSettled([notes.getState().deleteNote(noteId)])
  await Promise.allSettled([billing.getState().uncountNote(noteId)])
}
