import { sliceClip } from '@/features/speakers/audioClip'
import type { SpeakerRun } from '@/features/speakers/speakerTracker'
import type { Utterance } from '@/features/speakers/utteranceDetector'
import type { SpeechRecognizer } from '@/services/speech'
import { AppError } from '@/types/appError'
import { convertMsToSamples, convertSamplesToMs } from '@/types/audio'
import type { Language } from '@/types/language'
import type { ReadyModels } from '@/types/readyModels'
import type { Phrase, SpeechAnalysis, Transcriber } from './transcriber'
import { trimSilence } from './trimSilence'

/** A recogniser answers a cough or a door with bare punctuation. */
const LETTER_OR_DIGIT = new RegExp('[\\p{L}\\p{N}]', 'u')

/** Shorter sounds are often breaths, for which a recogniser invents a word. */
const MIN_RETRY_SAMPLE_COUNT = convertMsToSamples(400)

/** A recogniser can skip a whole sentence that follows silence, so it gets a second try. */
async function recognizeRun(
  recognizer: SpeechRecognizer,
  utterance: Utterance,
  run: SpeakerRun
): Promise<string> {
  const text = await recognizer.recognize(sliceClip(utterance, run).samples)
  if (LETTER_OR_DIGIT.test(text)) return text
  const { samples } = trimSilence(utterance, run)
  return samples.length < MIN_RETRY_SAMPLE_COUNT
    ? text
    : recognizer.recognize(samples)
}

async function recognizeRuns(
  recognizer: SpeechRecognizer,
  { utterances }: SpeechAnalysis
): Promise<Phrase[]> {
  const phrases: Phrase[] = []
  for (const utterance of utterances) {
    for (const run of utterance.runs) {
      const text = await recognizeRun(recognizer, utterance, run)
      if (!LETTER_OR_DIGIT.test(text)) continue
      phrases.push({
        startMs: convertSamplesToMs(run.startSample),
        endMs: convertSamplesToMs(run.endSample),
        text,
        turn: run.turn,
        isContinuation: utterance.isContinuation,
      })
    }
  }
  return phrases
}

/** Recognises each speaker run on its own, because the recogniser gives no word times. */
export async function startDownloadableTranscriber(
  recognizer: SpeechRecognizer,
  readyModels: ReadyModels,
  language: Language
): Promise<Transcriber> {
  if (!readyModels.recognizer) {
    throw new AppError('speechModelMissing', 'No recognition model is ready')
  }
  await recognizer.load(readyModels.recognizer, language)

  return {
    append: async (_samples, analysis) => ({
      phrases: await recognizeRuns(recognizer, analysis),
      partialText: '',
      transcribedUntilMs: analysis.completedMs,
    }),
    finish: (analysis) => recognizeRuns(recognizer, analysis),
    cancel: () => Promise.resolve(),
  }
}
