import { toDisplayText } from '@/features/masking/displayText'
import type { Note } from '@/types/note'
import { splitLines, type SoapKey } from '@/types/soap'
import { setCapturedLines, trackCapturedLines } from './capturedLines'
import { maskNewLines, maskLines } from './noteMasking'
import { listSoapLines } from './noteTexts'
import { updateDerivedFields } from './updateDerivedFields'

export interface LinePosition {
  soapKey: SoapKey
  /** Index in `splitLines` of the section. */
  lineIndex: number
}

/** Returns the lines of a section as an editor shows them. */
export function getDisplayLines(note: Note, soapKey: SoapKey): string[] {
  return splitLines(note.soap[soapKey]).map((line) =>
    toDisplayText(line, note.maskMap)
  )
}

/** `lines` holds stored lines, which keep their flags, and newly typed ones. */
function setSectionLines(note: Note, soapKey: SoapKey, lines: string[]): Note {
  if (lines.join('\n') === note.soap[soapKey]) return note

  const storedLineSet = new Set(splitLines(note.soap[soapKey]))
  const typedLines = lines.filter((line) => !storedLineSet.has(line))
  const maskedNote = maskNewLines(note, typedLines)
  const maskedLines = maskLines(lines, maskedNote.maskMap)
  const soap = { ...maskedNote.soap, [soapKey]: maskedLines.join('\n') }

  const noteLineSet = new Set(listSoapLines(soap))
  const acceptedLines = [
    ...maskedNote.acceptedLines.filter((line) => noteLineSet.has(line)),
    ...maskLines(typedLines, maskedNote.maskMap),
  ]
  const capturedLines =
    soapKey === 'o'
      ? trackCapturedLines(maskedNote, maskedLines)
      : maskedNote.capturedLines
  return updateDerivedFields(
    {
      ...setCapturedLines(maskedNote, capturedLines),
      soap,
      acceptedLines,
      hasEdits: true,
    },
    note
  )
}

/** Maps each unchanged line of `displayText` back to its stored, masked form. */
function parseDisplayText(
  note: Note,
  soapKey: SoapKey,
  displayText: string
): string[] {
  const storedLineByDisplayLine = new Map(
    splitLines(note.soap[soapKey]).map((line) => [
      toDisplayText(line, note.maskMap),
      line,
    ])
  )
  return splitLines(displayText).map(
    (line) => storedLineByDisplayLine.get(line) ?? line
  )
}

export function editSection(
  note: Note,
  soapKey: SoapKey,
  displayText: string
): Note {
  const lines = parseDisplayText(note, soapKey, displayText)
  return setSectionLines(note, soapKey, lines)
}

/** An empty `displayText` removes the line. */
export function editLine(
  note: Note,
  { soapKey, lineIndex }: LinePosition,
  displayText: string
): Note {
  const lines = splitLines(note.soap[soapKey])
  lines.splice(lineIndex, 1, ...parseDisplayText(note, soapKey, displayText))
  return setSectionLines(note, soapKey, lines)
}

/** Appends the line that the evidence check found missing. */
export function addOmission(
  note: Note,
  { soapKey, text }: { soapKey: SoapKey; text: string }
): Note {
  const lines = splitLines(note.soap[soapKey])
  if (lines.includes(text)) return note
  return setSectionLines(note, soapKey, [...lines, ...splitLines(text)])
}

/** Clears the flags of a line without changing its text. */
export function keepLine(note: Note, position: LinePosition): Note {
  const line = splitLines(note.soap[position.soapKey])[position.lineIndex]
  if (line === undefined) return note
  return updateDerivedFields(
    { ...note, acceptedLines: [...note.acceptedLines, line] },
    note
  )
}
