import type { Language } from '@/types/language'
import type { Note } from '@/types/note'
import { EMPTY_SOAP } from '@/types/soap'
import {
  buildJapaneseVisitNote,
  buildVisitNote,
} from '../builders/buildVisitNote'

const COMPLAINTS = {
  en: [
    'Right knee pain on stairs.',
    'Headache since Monday.',
    'Diabetes review, feels well.',
    'Itchy rash on both forearms.',
  ],
  ja: [
    '階段で右膝が痛む。',
    '月曜から頭痛。',
    '糖尿病の定期受診。体調良好。',
    '両前腕にかゆみを伴う発疹。',
  ],
}

/** Returns two days of notes in every status that a list shows, newest first. */
export function buildListNotes(language: Language): Note[] {
  const build = language === 'en' ? buildVisitNote : buildJapaneseVisitNote
  const ticket = language === 'en' ? 'Ticket' : '受付'
  const [knee, headache, diabetes, rash] = COMPLAINTS[language].map((s) => ({
    label: '',
    soap: { ...EMPTY_SOAP, s },
    flagCount: 0,
    copyStatus: 'copied' as const,
  }))
  const overridesByTime: Record<string, Partial<Note>> = {
    '03-01T08:52': {
      label: `${ticket} 15`,
      status: 'summarising',
      soap: EMPTY_SOAP,
    },
    '03-01T08:41': {},
    '03-01T08:21': { ...knee, durationSec: 660 },
    '03-01T08:07': { ...headache, durationSec: 540, copyStatus: 'notCopied' },
    '03-01T07:50': {
      label: `${ticket} 9`,
      status: 'failed',
      failedStep: 'summarising',
      errorCode: 'timeout',
      soap: EMPTY_SOAP,
    },
    '02-28T14:12': {
      ...diabetes,
      durationSec: 840,
      expiresAt: '2027-03-03T14:12:00.000Z',
    },
    '02-28T13:40': {
      ...rash,
      durationSec: 300,
      expiresAt: '2027-03-03T13:40:00.000Z',
    },
  }
  return Object.entries(overridesByTime).map(([time, overrides], index) =>
    build({
      id: `note-${index}`,
      createdAt: `2027-${time}:00.000Z`,
      ...overrides,
    })
  )
}
