import { readFileSync } from 'node:fs'
import { WaveFile } from 'wavefile'
import { z } from 'zod'
import { SAMPLE_RATE_HZ } from '@/types/audio'

const FLOAT_FORMAT = 3
const EXTENSIBLE_FORMAT = 0xfffe
/** Integer PCM, ADPCM, float, A-law and mu-law. */
const SUPPORTED_FORMATS = [
  1,
  17,
  FLOAT_FORMAT,
  6,
  7,
  EXTENSIBLE_FORMAT,
] as const

const formatChunkSchema = z.object({
  audioFormat: z.literal(SUPPORTED_FORMATS),
  numChannels: z.int().positive(),
  sampleRate: z.int().positive(),
  subformat: z.array(z.number()),
})

function mixChannels(
  interleaved: Float64Array,
  channelCount: number
): Float32Array {
  const samples = new Float32Array(
    Math.floor(interleaved.length / channelCount)
  )
  interleaved.forEach((sample, index) => {
    const frame = Math.floor(index / channelCount)
    samples[frame] = (samples[frame] ?? 0) + sample / channelCount
  })
  return samples
}

function resample(samples: Float32Array, sampleRateHz: number): Float32Array {
  if (sampleRateHz === SAMPLE_RATE_HZ || samples.length === 0) return samples
  const wav = new WaveFile()
  wav.fromScratch(1, sampleRateHz, '32f', samples)
  wav.toSampleRate(SAMPLE_RATE_HZ)
  return Float32Array.from(wav.getSamples())
}

function decodeWav(bytes: Uint8Array): Float32Array {
  let wav = new WaveFile(bytes)
  const format = formatChunkSchema.safeParse(wav.fmt).data
  if (!format)
    throw new Error('Its encoding is not PCM, ADPCM, A-law or mu-law')
  if (format.subformat[0] === FLOAT_FORMAT) {
    // The library takes every extensible file for integers.
    Object.assign(wav.fmt, { audioFormat: FLOAT_FORMAT })
    wav = new WaveFile(wav.toBuffer())
  }
  wav.toBitDepth('32f')
  const samples = mixChannels(wav.getSamples(true), format.numChannels)
  return resample(samples, format.sampleRate)
}

/** Returns mono samples at `SAMPLE_RATE_HZ`, for any rate, bit depth and channel count. */
export function readWavFile(filePath: string): Float32Array {
  const bytes = readFileSync(filePath)
  try {
    return decodeWav(bytes)
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error)
    throw new Error(`${filePath} is not a readable WAV audio file: ${reason}`)
  }
}
