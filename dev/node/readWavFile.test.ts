import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, it } from 'vitest'
import { WaveFile } from 'wavefile'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import { readWavFile } from './readWavFile'

const directory = mkdtempSync(join(tmpdir(), 'wav-'))
const filePath = join(directory, 'audio.wav')
afterAll(() => rmSync(directory, { recursive: true }))

/** A quarter of a second with an RMS of 0.354. */
function buildTone(frequencyHz: number, sampleRateHz: number) {
  return Array.from(
    { length: Math.round(sampleRateHz / 4) },
    (_, index) =>
      0.5 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz)
  )
}

function writeAndRead(
  channels: number[][],
  sampleRateHz: number,
  bitDepth: string
) {
  const wav = new WaveFile()
  wav.fromScratch(channels.length, sampleRateHz, '32f', channels)
  wav.toBitDepth(bitDepth)
  writeFileSync(filePath, wav.toBuffer())
  return readWavFile(filePath)
}

function measureRms(samples: Float32Array) {
  return Math.hypot(...samples) / Math.sqrt(samples.length)
}

it.each([
  [8000, '8'],
  [16_000, '16'],
  [44_100, '24'],
  [48_000, '32f'],
])(
  'keeps the duration and level at %i Hz and bit depth %s',
  async (sampleRateHz, bitDepth) => {
    const samples = await writeAndRead(
      [buildTone(440, sampleRateHz)],
      sampleRateHz,
      bitDepth
    )

    expect(samples.length / SAMPLE_RATE_HZ).toBeCloseTo(0.25, 3)
    expect(measureRms(samples)).toBeCloseTo(0.354, 1)
  }
)

it('mixes every channel', async () => {
  const tone = buildTone(440, SAMPLE_RATE_HZ)

  const samples = await writeAndRead(
    [tone.map(() => 0), tone],
    SAMPLE_RATE_HZ,
    '16'
  )

  expect(measureRms(samples)).toBeCloseTo(0.177, 2)
})

it('filters out frequencies that would alias', async () => {
  const samples = await writeAndRead([buildTone(13_000, 48_000)], 48_000, '16')

  expect(measureRms(samples)).toBeLessThan(0.02)
})

it('names a file that is not audio', async () => {
  writeFileSync(filePath, 'This is a text file.')

  await expect(readWavFile(filePath)).rejects.toThrow(
    `${filePath} is not a readable WAV audio file`
  )
})
