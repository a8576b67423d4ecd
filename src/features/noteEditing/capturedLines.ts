import type { Note, SummaryVersion } from '@/types/note'
import { splitLines } from '@/types/soap'

/** Returns `version` with `capturedLines` at the end of O, instead of `replacedLines`. */
export function mergeCapturedLines<Version extends SummaryVersion>(
  version: Version,
  capturedLines: string[],
  replacedLines: string[]
): Version {
  const replacedLineSet = new Set(replacedLines)
  const isRetained = (line: string): boolean => !replacedLineSet.has(line)
  const objectiveLines = splitLines(version.soap.o).filter(isRetained)
  return {
    ...version,
    soap: {
      ...version.soap,
      o: [...objectiveLines, ...capturedLines].join('\n'),
    },
    acceptedLines: [
      ...version.acceptedLines.filter(isRetained),
      ...capturedLines,
    ],
  }
}

/** Also updates the version that Undo restores, since captured text is in every summary. */
export function setCapturedLines(note: Note, capturedLines: string[]): Note {
  if (capturedLines.join('\n') === note.capturedLines.join('\n')) return note
  return {
    ...note,
    capturedLines,
    previousSummary:
      note.previousSummary &&
      mergeCapturedLines(
        note.previousSummary,
        capturedLines,
        note.capturedLines
      ),
  }
}

/** Returns, for each line, the nearest line at or above it that `otherLines` has too. */
function findAnchorLines(lines: string[], otherLines: string[]): string[] {
  const otherLineSet = new Set(otherLines)
  let anchorLine = ''
  return lines.map((line) => {
    if (otherLineSet.has(line)) anchorLine = line
    return anchorLine
  })
}

/**
 * Returns the captured lines among `editedLines`, the new lines of O. A line
 * typed at the position of a removed captured line is a correction of it.
 */
export function trackCapturedLines(
  note: Note,
  editedLines: string[]
): string[] {
  const capturedLineSet = new Set(note.capturedLines)
  const storedLines = splitLines(note.soap.o)
  const correctedAnchors = new Set(
    findAnchorLines(storedLines, editedLines).filter((anchorLine, index) => {
      const line = storedLines[index] ?? ''
      return line !== anchorLine && capturedLineSet.has(line)
    })
  )
  const editedAnchors = findAnchorLines(editedLines, storedLines)
  return editedLines.filter((line, index) => {
    const anchorLine = editedAnchors[index] ?? ''
    return line === anchorLine
      ? capturedLineSet.has(line)
      : correctedAnchors.has(anchorLine)
  })
}
