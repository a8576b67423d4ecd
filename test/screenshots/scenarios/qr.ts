import { setSpanUnmasked } from '@/features/noteEditing/editMasking'
import { DEFAULT_PRESET } from '@/types/preset'
import { STANDARD_SCANNER_PROFILE } from '@/types/scannerProfile'
import { EMPTY_SOAP } from '@/types/soap'
import {
  buildLongSoap,
  SHIFT_JIS_SECTION,
  SYMBOL_SOAP,
} from '../../builders/qrNotes'
import { createNoteScenario } from '../noteScenario'
import type { Scenario } from '../scenario'

const createScenario = createNoteScenario('Qr')

const ASCII_SETUP = {
  settings: {
    scannerProfile: {
      ...STANDARD_SCANNER_PROFILE,
      encoding: 'ascii',
      hasHeader: false,
    },
  },
} as const

export const scenarios: Scenario[] = [
  createScenario({
    name: 'long',
    note: (note) => ({
      ...setSpanUnmasked(note, '[NAME2]', true),
      soap: buildLongSoap(note.language),
      flagCount: 0,
    }),
  }),
  createScenario({
    name: 'kept-masked',
    note: (note) => ({
      ...setSpanUnmasked(note, '[NAME2]', true),
      soap: SYMBOL_SOAP,
      flagCount: 1,
    }),
  }),
  createScenario({
    name: 'shift-jis',
    note: {
      soap: { ...EMPTY_SOAP, s: SHIFT_JIS_SECTION },
      preset: { ...DEFAULT_PRESET, sections: ['S'] },
      flagCount: 0,
    },
    setup: {
      settings: {
        scannerProfile: {
          encoding: 'shiftJis',
          lineSeparator: 'crlf',
          hasHeader: false,
        },
      },
    },
  }),
  createScenario({
    name: 'unsupported',
    note: { soap: { ...SYMBOL_SOAP, a: '感冒\u200b' } },
    setup: ASCII_SETUP,
  }),
  {
    name: 'scanner',
    run: ({ navigation }) => navigation.navigate('ScannerProfile'),
  },
  {
    name: 'test-code',
    setup: ASCII_SETUP,
    async run({ navigation, press, t }) {
      navigation.navigate('ScannerProfile')
      await press(t('qr.test.show'))
    },
  },
]
