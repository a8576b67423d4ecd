import fc from 'fast-check'
import { expect, it } from 'vitest'
import { createNoteFiles } from '@/storage/noteFiles'
import { getAudioDirectory } from '@/storage/noteDirectories'
import { buildNote } from '../../../test/builders/buildNote'
import { createTestServices } from '../../../test/fakes/createTestServices'
import { createVisitAudio, openVisitAudio, type VisitAudio } from './visitAudio'

/** A ramp of 16-bit values, so that a lost or repeated sample shows. */
const getSample = (index: number) => (index % 30_011) / 32_768

/** Reads from `startSample` to the end, and returns where the ramp ends or breaks. */
async function findRampEnd(audio: VisitAudio, startSample: number) {
  const { signal } = new AbortController()
  let index = startSample
  for (;;) {
    const block = await audio.read(index, signal)
    if (block === null) return index
    for (const sample of block.samples) {
      if (sample !== getSample(index)) return index
      index++
    }
  }
}

it('returns every sample once, from memory and from storage, for any buffer sizes', async () => {
  const buffer = fc.record({
    sampleCount: fc.integer({ min: 1, max: 140_000 }),
    isFlushed: fc.boolean(),
  })
  const property = fc.asyncProperty(
    fc.array(buffer, { minLength: 1, maxLength: 5 }),
    fc.nat(),
    async (buffers, startChoice) => {
      const note = buildNote()
      const files = await createNoteFiles(createTestServices(), {
        ...note,
        audioPath: getAudioDirectory(note),
      })
      const audio = createVisitAudio(files)
      let totalCount = 0
      for (const { sampleCount, isFlushed } of buffers) {
        await audio.append(
          new Float32Array(sampleCount).map((_, index) =>
            getSample(totalCount + index)
          )
        )
        totalCount += sampleCount
        if (isFlushed) await audio.flush()
      }
      audio.close()
      const startSample = startChoice % totalCount

      expect(await findRampEnd(audio, startSample)).toBe(totalCount)
      await audio.flush()
      expect(await findRampEnd(await openVisitAudio(files), startSample)).toBe(
        totalCount
      )
    }
  )

  await fc.assert(property, { seed: 20270110, numRuns: 15 })
})
