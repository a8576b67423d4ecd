// Records each case through the app's own stores, and prints its segments as a line of JSON.
import { readWavFile } from '../node/readWavFile'
import { createNodeSpeechEngines } from '../node/speechEngines'
import { startHeadlessApp } from './headlessApp'
import { recordVisit } from './recordVisit'
import { runFileCommand } from './runFileCommand'
import { readSpeechCases } from './speechCases'

async function evaluateSpeech(casesPath: string): Promise<void> {
  const engines = createNodeSpeechEngines()
  for (const { id, audio, enrollment } of readSpeechCases(casesPath)) {
    const app = await startHeadlessApp({
      engines,
      isLive: true,
      enrollmentSamples: await readWavFile(enrollment),
    })
    const { note } = await recordVisit(app, await readWavFile(audio))
    if (note?.errorCode) console.error(`${id} failed: ${note.errorCode}`)
    console.log(JSON.stringify({ id, segments: note?.transcript ?? [] }))
  }
}

void runFileCommand('npm run -s eval:speech -- CASES.jsonl', evaluateSpeech)
