import type { AudioChunkFiles, AudioChunkRange } from '@/storage/noteFiles'
import { getErrorCode } from '@/types/appError'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import { waitUntil } from '@/utils/abort'
import { createSerialQueue } from '@/utils/serialQueue'
import { convertToFloat32, convertToInt16 } from '@/utils/pcm'

/** With the time that a write takes, a kill loses under 5 seconds. */
const CHUNK_SAMPLE_COUNT = 4 * SAMPLE_RATE_HZ

export interface AudioBlock {
  samples: Float32Array
  /** True when the stored chunk was unreadable, and `samples` is silence. */
  isDamaged: boolean
}

/** A visit's audio. Memory holds only the samples that are not yet written. */
export interface VisitAudio {
  getSampleCount(): number
  /** Counts the samples that a flush has not yet managed to write. */
  countUnwrittenSamples(): number
  isClosed(): boolean
  /** Resolves once any chunk that `samples` filled is written. */
  append(samples: Float32Array): Promise<void>
  /** Writes all unwritten samples. After a failure they stay readable. */
  flush(): Promise<void>
  /** Marks the end of the audio. */
  close(): void
  waitUntilClosed(signal: AbortSignal): Promise<void>
  /** Waits for audio at `startSample`, and resolves null at the end of closed audio. */
  read(startSample: number, signal: AbortSignal): Promise<AudioBlock | null>
}

interface Chunk extends AudioChunkRange {
  /** Its first `sampleCount` values are audio. Null once the chunk is written. */
  unwrittenPcm: Int16Array | null
}

interface OpenChunk extends Chunk {
  unwrittenPcm: Int16Array
}

export function getEndSample(range: AudioChunkRange | undefined): number {
  return range ? range.startSample + range.sampleCount : 0
}

/** Returns the first of the ordered `chunks` that ends after `sample`, by binary search. */
function findChunk(chunks: Chunk[], sample: number): Chunk | undefined {
  let lowIndex = 0
  let highIndex = chunks.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if (getEndSample(chunks[middleIndex]) > sample) highIndex = middleIndex
    else lowIndex = middleIndex + 1
  }
  return chunks[lowIndex]
}

/** Returns the closed audio of a visit that an earlier launch recorded. */
export async function openVisitAudio(
  files: AudioChunkFiles
): Promise<VisitAudio> {
  const audio = createVisitAudio(files, await files.listChunks())
  audio.close()
  return audio
}

export function createVisitAudio(
  files: AudioChunkFiles,
  writtenRanges: AudioChunkRange[] = []
): VisitAudio {
  const chunks: Chunk[] = writtenRanges.map((range) => ({
    ...range,
    unwrittenPcm: null,
  }))
  /** Complete chunks that await their write, in order. */
  const unwrittenChunks = new Set<Chunk>()
  const enqueueWrite = createSerialQueue()
  const listeners = new Set<() => void>()
  let openChunk: OpenChunk | null = null
  let isClosed = false

  const getSampleCount = (): number => getEndSample(chunks.at(-1))
  const notifyListeners = (): void =>
    listeners.forEach((listener) => listener())

  function subscribe(listener: () => void): () => void {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  function flush(): Promise<void> {
    if (openChunk) unwrittenChunks.add(openChunk)
    openChunk = null
    return enqueueWrite(async () => {
      for (const chunk of unwrittenChunks) {
        const pcm = chunk.unwrittenPcm?.slice(0, chunk.sampleCount)
        if (pcm) await files.writeChunk(chunk.startSample, pcm)
        chunk.unwrittenPcm = null
        unwrittenChunks.delete(chunk)
      }
    })
  }

  function openNextChunk(): OpenChunk {
    const chunk = {
      startSample: getSampleCount(),
      sampleCount: 0,
      unwrittenPcm: new Int16Array(CHUNK_SAMPLE_COUNT),
    }
    chunks.push(chunk)
    return chunk
  }

  async function append(samples: Float32Array): Promise<void> {
    if (samples.length === 0) return
    const chunk = (openChunk ??= openNextChunk())
    const head = samples.subarray(0, CHUNK_SAMPLE_COUNT - chunk.sampleCount)
    chunk.unwrittenPcm.set(convertToInt16(head), chunk.sampleCount)
    chunk.sampleCount += head.length
    notifyListeners()

    if (chunk.sampleCount === CHUNK_SAMPLE_COUNT) {
      await Promise.all([flush(), append(samples.subarray(head.length))])
    }
  }

  async function readChunk(
    chunk: Chunk,
    startSample: number
  ): Promise<AudioBlock> {
    const offset = startSample - chunk.startSample
    if (offset < 0)
      return { samples: new Float32Array(-offset), isDamaged: true }
    try {
      const pcm = chunk.unwrittenPcm ?? (await files.readChunk(chunk))
      return {
        samples: convertToFloat32(pcm.subarray(offset, chunk.sampleCount)),
        isDamaged: false,
      }
    } catch (error) {
      if (getErrorCode(error) !== 'recordDamaged') throw error
      return {
        samples: new Float32Array(chunk.sampleCount - offset),
        isDamaged: true,
      }
    }
  }

  return {
    getSampleCount,
    append,
    flush,
    countUnwrittenSamples: () =>
      [...unwrittenChunks].reduce((sum, chunk) => sum + chunk.sampleCount, 0),
    isClosed: () => isClosed,
    waitUntilClosed: (signal) => waitUntil(() => isClosed, subscribe, signal),

    close() {
      isClosed = true
      notifyListeners()
    },

    async read(startSample, signal) {
      await waitUntil(
        () => isClosed || getSampleCount() > startSample,
        subscribe,
        signal
      )
      const chunk = findChunk(chunks, startSample)
      return chunk ? readChunk(chunk, startSample) : null
    },
  }
}
