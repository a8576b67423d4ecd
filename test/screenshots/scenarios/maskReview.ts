import { setSpanUnmasked } from '@/features/noteEditing/editMasking'
import { EMPTY_SOAP } from '@/types/soap'
import { createNoteScenario } from '../noteScenario'
import type { Scenario } from '../scenario'

const createScenario = createNoteScenario('MaskReview')

export const scenarios: Scenario[] = [
  createScenario({
    name: 'spans',
    note: (note) => setSpanUnmasked(note, '[ADDRESS1]', true),
  }),
  createScenario({ name: 'empty', note: { maskMap: [] } }),
  createScenario({
    name: 'pending',
    note: {
      status: 'transcribing',
      transcript: [],
      maskMap: [],
      soap: EMPTY_SOAP,
    },
  }),
  createScenario({
    name: 'missed-not-found',
    async run({ press, fill, t }) {
      await press(t('maskReview.missed.title'))
      await fill(t('maskReview.missed.field'), 'Oakfor')
      await press(t('maskReview.missed.submit'))
    },
  }),
]
