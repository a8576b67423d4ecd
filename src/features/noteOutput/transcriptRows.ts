import type { Note, RecordingGap } from '@/types/note'
import type { Segment } from '@/types/segment'

export type TranscriptRow =
  | { kind: 'turn'; key: string; segment: Segment; segmentIndex: number }
  | { kind: 'gap'; key: string; gap: RecordingGap }

function getStartMs(row: TranscriptRow): number {
  return row.kind === 'turn' ? row.segment.startMs : row.gap.atMs
}

/** Returns the turns and the recording's gaps in order of time. */
export function buildTranscriptRows({
  transcript,
  gaps,
}: Pick<Note, 'transcript' | 'gaps'>): TranscriptRow[] {
  const gapRows = gaps.map((gap, index): TranscriptRow => ({
    kind: 'gap',
    key: `gap-${index}`,
    gap,
  }))
  const turnRows = transcript.map((segment, segmentIndex): TranscriptRow => ({
    kind: 'turn',
    key: `turn-${segmentIndex}`,
    segment,
    segmentIndex,
  }))
  // The sort is stable, so a gap precedes the turn that starts where recording resumed.
  return [...gapRows, ...turnRows].sort(
    (first, second) => getStartMs(first) - getStartMs(second)
  )
}
