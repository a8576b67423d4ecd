import type { Note } from '@/types/note'
import type { AppSetup } from '../arrangeApp'
import {
  buildJapaneseVisitNote,
  buildVisitNote,
} from '../builders/buildVisitNote'
import type { Scenario } from './scenario'

export const NOTE_ID = 'note-1'

interface NoteScenario extends Omit<Scenario, 'setup'> {
  /** Changes the sample note, which is in the variant's language. */
  note?: Partial<Note> | ((note: Note) => Note)
  setup?: AppSetup
}

/** Returns a builder of scenarios that store one note and open it on `route`. */
export function createNoteScenario(
  route: 'NoteResult' | 'MaskReview' | 'Qr' | 'DocumentCapture'
): (scenario: NoteScenario) => Scenario {
  return ({ note: change, setup, run, ...scenario }) => ({
    ...scenario,
    setup(language) {
      const build = language === 'ja' ? buildJapaneseVisitNote : buildVisitNote
      const note = build({ id: NOTE_ID })
      const changedNote =
        typeof change === 'function' ? change(note) : { ...note, ...change }
      return { ...setup, notes: [changedNote] }
    },
    async run(context) {
      context.navigation.navigate(route, { noteId: NOTE_ID })
      await run?.(context)
    },
  })
}
