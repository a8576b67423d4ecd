import { readFileSync } from 'node:fs'
import { ConverterType, create } from '@alexanderolsen/libsamplerate-js'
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

async function resample(
  samples: Float32Array,
  sampleRateHz: number
): Promise<Float32Array> {
  if (sampleRateHz === SAMPLE_RATE_HZ || samples.length === 0) return samples
  const resampler = await create(1, sampleRateHz, SAMPLE_RATE_HZ, {
    converterType: ConverterType.SRC_SINC_MEDIUM_QUALITY,
  })
  const resampledSamples = resampler.simple(samples)
  resampler.destroy()
  return resampledSamples
}

function decodeWav(bytes: Uint8Array): Promise<Float32Array> {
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
export async function readWavFile(filePath: string): Promise<Float32Array> {
  const bytes = readFileSync(filePath)
  try {
    return await decodeWav(bytes)
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error)
    throw new Error(`${filePath} is not a readable WAV audio file: ${reason}`)
  }
}
