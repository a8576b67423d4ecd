import { PLACEHOLDER_SOURCE } from '@/features/masking/placeholders'

interface ChunkLimits {
  maxCharacterCount: number
  maxSizeBytes: number
  getSizeBytes(character: string): number
}

const LINE_END = '\\r\\n|\\r(?!\\n)|\\n| / '
const SENTENCE_END = '[.!?] |[。！？]'
const WORD_END = '[ 、]'

/** In order of preference. */
const BREAK_PATTERNS = [LINE_END, SENTENCE_END, WORD_END].map(
  (source) => new RegExp(source, 'g')
)

/** What is never split: a CRLF pair, a placeholder, or a code point with its marks. */
const UNIT_PATTERN = new RegExp(
  ['\\r\\n', PLACEHOLDER_SOURCE, '[\\s\\S]\\p{M}{0,8}'].join('|'),
  'gu'
)

/** Returns the longest run of whole units from `startIndex` that is within `limits`. */
function readLongestChunk(
  text: string,
  startIndex: number,
  limits: ChunkLimits
): string {
  // At two code units a character at most, the limit is reached before the window ends.
  const window = text.slice(
    startIndex,
    startIndex + limits.maxCharacterCount * 3
  )
  let chunk = ''
  let characterCount = 0
  let sizeBytes = 0
  for (const [unit] of window.matchAll(UNIT_PATTERN)) {
    for (const character of unit) {
      characterCount += 1
      sizeBytes += limits.getSizeBytes(character)
    }
    if (characterCount > limits.maxCharacterCount) break
    if (sizeBytes > limits.maxSizeBytes) break
    chunk += unit
  }
  return chunk
}

function trimToLastBreak(chunk: string): string {
  for (const pattern of BREAK_PATTERNS) {
    const lastMatch = [...chunk.matchAll(pattern)].at(-1)
    if (lastMatch) return chunk.slice(0, lastMatch.index + lastMatch[0].length)
  }
  return chunk
}

/** Returns chunks within `limits` that concatenate to exactly `text`. */
export function splitIntoChunks(text: string, limits: ChunkLimits): string[] {
  const chunks: string[] = []
  let startIndex = 0
  while (startIndex < text.length) {
    const longestChunk = readLongestChunk(text, startIndex, limits)
    const isLastChunk = startIndex + longestChunk.length === text.length
    const chunk = isLastChunk ? longestChunk : trimToLastBreak(longestChunk)
    chunks.push(chunk)
    startIndex += chunk.length
  }
  return chunks
}
