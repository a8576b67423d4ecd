import { useMemo } from 'react'
import type { LineEvidence, Omission } from '@/features/evidence/evidenceTypes'
import { checkNoteEvidence } from '@/features/evidence/noteEvidence'
import type { Note } from '@/types/note'
import type { SoapKey } from '@/types/soap'

export interface SectionEvidence {
  linesByKey: Record<SoapKey, LineEvidence[]>
  omissions: Omission[]
}

/** Checks a ready note, and again only when a field that the check reads changes. */
export function useNoteEvidence(note: Note): SectionEvidence {
  const { soap, transcript, maskMap, language, acceptedLines } = note
  const isReady = note.status === 'ready'
  return useMemo(() => {
    const { lines, omissions } = isReady
      ? checkNoteEvidence({
          soap,
          transcript,
          maskMap,
          language,
          acceptedLines,
        })
      : { lines: [], omissions: [] }
    const selectLines = (key: SoapKey): LineEvidence[] =>
      lines.filter((line) => line.soapKey === key)
    return {
      linesByKey: {
        s: selectLines('s'),
        o: selectLines('o'),
        a: selectLines('a'),
        p: selectLines('p'),
      },
      omissions,
    }
  }, [isReady, soap, transcript, maskMap, language, acceptedLines])
}
