import { concatenateSamples } from '@/features/speakers/audioClip'
import { JAPANESE_CHARACTER_CLASS } from '@/features/transcription/joinTexts'
import type { SampleRange } from '@/services/speech'
import { convertMsToSamples, SAMPLE_RATE_HZ } from '@/types/audio'

// A word is a tone with a rising and falling level. Every sample is a whole 16-bit
// value: a symbol in the high bits, and the voice index in the low four. In the middle
// of the word, a packet of symbols holds its duration and its UTF-8 text.

export const VOICE_COUNT = 16
const INT16_SCALE = 32768
const PACKET_MARKER = [600, -600]
const PACKET_HEADER_LENGTH = PACKET_MARKER.length + 2
const MAX_TONE_SYMBOL = 450
/** The unit of the duration in a packet. */
const TICK_SAMPLE_COUNT = convertMsToSamples(10)

const JAPANESE_WORD = `[${JAPANESE_CHARACTER_CLASS}]{1,2}[、。？！]*` // 頭が, です。
const SPACED_WORD = `[^\\s${JAPANESE_CHARACTER_CLASS}]+` // headache, 120/80
const WORD = new RegExp(`${JAPANESE_WORD}|${SPACED_WORD}`, 'gu')

interface DecodedWord extends SampleRange {
  text: string
}

function encodeSample(symbol: number, voiceIndex: number): number {
  return (symbol * VOICE_COUNT + voiceIndex) / INT16_SCALE
}

function decodeSymbol(sample = 0): number {
  return Math.floor(Math.round(sample * INT16_SCALE) / VOICE_COUNT)
}

export function decodeVoiceIndex(sample: number): number {
  return Math.round(sample * INT16_SCALE) & (VOICE_COUNT - 1)
}

function getPauseMs(word: string): number {
  if (/[.?!。？！]$/.test(word)) return 240
  return /[,、]$/.test(word) ? 120 : 20
}

function encodeWord(word: string, voiceIndex: number): Float32Array {
  const bytes = new TextEncoder().encode(word)
  const tickCount = 16 + 3 * bytes.length
  const sampleCount = tickCount * TICK_SAMPLE_COUNT
  const radiansPerSample =
    (2 * Math.PI * (120 + 45 * voiceIndex)) / SAMPLE_RATE_HZ
  const peakSymbol = MAX_TONE_SYMBOL * (1 - ((bytes[0] ?? 0) % 7) / 10)
  const samples = new Float32Array(
    sampleCount + convertMsToSamples(getPauseMs(word))
  )
  for (let index = 0; index < sampleCount; index++) {
    const envelope = 0.2 + 0.8 * Math.sin((Math.PI * index) / sampleCount)
    const symbol = peakSymbol * envelope * Math.sin(radiansPerSample * index)
    samples[index] = encodeSample(Math.round(symbol), voiceIndex)
  }
  const packet = [...PACKET_MARKER, tickCount, bytes.length, ...bytes]
  samples.set(
    packet.map((symbol) => encodeSample(symbol, voiceIndex)),
    sampleCount / 2
  )
  return samples
}

/** Returns audio at speaking pace. `voiceIndex` is from 0 to `VOICE_COUNT - 1`. */
export function encodeSpeech(text: string, voiceIndex: number): Float32Array {
  const words = text.match(WORD) ?? []
  return concatenateSamples(words.map((word) => encodeWord(word, voiceIndex)))
}

/** Returns the words whose whole packet is in `samples`; a range can exceed `samples`. */
export function decodeWords(samples: Float32Array): DecodedWord[] {
  const words: DecodedWord[] = []
  for (let index = 0; index < samples.length; index++) {
    const hasMarker =
      decodeSymbol(samples[index]) === PACKET_MARKER[0] &&
      decodeSymbol(samples[index + 1]) === PACKET_MARKER[1]
    if (!hasMarker) continue
    const textStart = index + PACKET_HEADER_LENGTH
    const textEnd = textStart + decodeSymbol(samples[textStart - 1])
    if (textEnd > samples.length) break
    const halfSampleCount =
      (decodeSymbol(samples[textStart - 2]) * TICK_SAMPLE_COUNT) / 2
    const bytes = Uint8Array.from(
      samples.subarray(textStart, textEnd),
      (sample) => decodeSymbol(sample)
    )
    words.push({
      text: new TextDecoder().decode(bytes),
      startSample: index - halfSampleCount,
      endSample: index + halfSampleCount,
    })
  }
  return words
}
