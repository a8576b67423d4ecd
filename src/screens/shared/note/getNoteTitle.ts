import type { TFunction } from 'i18next'
import { getFirstLine } from '@/features/notes/noteLists'
import { joinDetails } from '@/i18n/formatters'
import type { Note } from '@/types/note'

export function getNoteTitle(note: Note, t: TFunction): string {
  return joinDetails([note.label, getFirstLine(note)]) || t('history.untitled')
}
