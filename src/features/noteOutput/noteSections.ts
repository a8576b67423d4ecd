import type { Note } from '@/types/note'
import { getSoapKey, SOAP_KEYS, type SoapKey } from '@/types/soap'

/**
 * Returns the preset's sections in its order, then any other section that has
 * text, such as O after Document Capture.
 */
export function getSectionKeys(note: Pick<Note, 'preset' | 'soap'>): SoapKey[] {
  const presetKeys = note.preset.sections.map(getSoapKey)
  const otherKeys = SOAP_KEYS.filter(
    (key) => !presetKeys.includes(key) && note.soap[key] !== ''
  )
  return [...presetKeys, ...otherKeys]
}
