import { formatElapsedTime } from '@/i18n/formatters'
import { convertSamplesToMs } from '@/types/audio'
import { MICROPHONE_BUFFER_SAMPLE_COUNT } from '../standIns/microphone'
import { getConditions, previewStore } from './previewStore'

const TICK_MS = convertSamplesToMs(MICROPHONE_BUFFER_SAMPLE_COUNT)

export interface Playback {
  /** Continues from where it stopped. Returns the function that stops it. */
  play(onSamples: (samples: Float32Array) => void): () => void
}

function describeProgress(offset: number, sampleCount: number): string {
  if (offset >= sampleCount) return 'The audio has ended. Stop the recording.'
  const [elapsed, total] = [offset, sampleCount].map((count) =>
    formatElapsedTime(convertSamplesToMs(count))
  )
  return `Playing ${elapsed} of ${total}`
}

/** Delivers `samples` at the panel's speed, and silence after their end. */
export function createPlayback(samples: Float32Array): Playback {
  let offset = 0
  return {
    play(onSamples) {
      const timerId = setInterval(() => {
        const speed =
          offset < samples.length ? parseInt(getConditions().playbackSpeed) : 1
        const buffer = new Float32Array(MICROPHONE_BUFFER_SAMPLE_COUNT * speed)
        buffer.set(samples.subarray(offset, offset + buffer.length))
        offset += buffer.length
        onSamples(buffer)
        const audioStatus = describeProgress(offset, samples.length)
        if (audioStatus !== previewStore.getState().audioStatus) {
          previewStore.setState({ audioStatus })
        }
      }, TICK_MS)
      return () => {
        clearInterval(timerId)
        previewStore.setState({ audioStatus: '' })
      }
    },
  }
}
