// Records a WAV file through the app's own stores, and prints the result as JSON.
import { existsSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { parseArgs } from 'node:util'
import { formatMaskedNote } from '@/features/noteOutput/formatNote'
import { buildQrParts } from '@/features/noteOutput/qrParts'
import type { Services } from '@/services'
import type { Note } from '@/types/note'
import { STANDARD_SCANNER_PROFILE } from '@/types/scannerProfile'
import { createNodeLanguageModel } from '../node/languageModel'
import { readWavFile } from '../node/readWavFile'
import { createNodeSpeechEngines } from '../node/speechEngines'
import { startHeadlessApp } from './headlessApp'
import { recordVisit } from './recordVisit'

const USAGE =
  'Usage: npm run -s eval:pipeline -- AUDIO.wav [--enrollment VOICE.wav] [--batch]'

function createLanguageModelOverride(): Partial<Services> {
  const modelPath = process.env.LLM_MODEL_PATH
  if (!modelPath) {
    console.error('LLM_MODEL_PATH is not set, so a stand-in writes the summary')
    return {}
  }
  if (!existsSync(modelPath)) {
    throw new Error(`LLM_MODEL_PATH must name a GGUF file, got ${modelPath}`)
  }
  const languageModel = createNodeLanguageModel('.', availableParallelism())
  return {
    languageModel: {
      ...languageModel,
      load: (_cataloguePath, contextTokenCount) =>
        languageModel.load(modelPath, contextTokenCount),
    },
  }
}

function listQrParts(note: Note): string[] {
  return buildQrParts(
    formatMaskedNote(note),
    STANDARD_SCANNER_PROFILE,
    note.maskMap
  ).parts.map(({ text }) => text)
}

async function evaluatePipeline(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { enrollment: { type: 'string' }, batch: { type: 'boolean' } },
  })
  const [audioPath, ...extraArguments] = positionals
  if (!audioPath || extraArguments.length > 0) throw new Error(USAGE)
  const samples = await readWavFile(audioPath)

  const app = await startHeadlessApp({
    enrollmentSamples: values.enrollment
      ? await readWavFile(values.enrollment)
      : undefined,
    engines: { ...createNodeSpeechEngines(), ...createLanguageModelOverride() },
    isLive: !values.batch,
  })
  const { note, timings } = await recordVisit(app, samples)
  await app.summaryRouter.releaseModel()

  const isReady = note?.status === 'ready'
  console.log(
    JSON.stringify({
      segments: note?.transcript ?? [],
      soap: isReady ? note.soap : null,
      qrParts: isReady ? listQrParts(note) : [],
      timings,
    })
  )
  if (note?.errorCode) {
    console.error(`The note failed at ${note.failedStep}: ${note.errorCode}`)
    // Sound without words is audio with no speech, which is not an error here.
    if (note.errorCode !== 'noTextRecognised') process.exitCode = 1
  }
}

evaluatePipeline().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 2
})
