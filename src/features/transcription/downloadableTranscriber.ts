import { sliceClip } from '@/features/speakers/audioClip'
import type { SpeechRecognizer } from '@/services/speech'
import { AppError } from '@/types/appError'
import { convertSamplesToMs } from '@/types/audio'
import type { Language } from '@/types/language'
import type { ReadyModels } from '@/types/readyModels'
import type { Phrase, SpeechAnalysis, Transcriber } from './transcriber'

/** A recogniser answers a cough or a door with bare punctuation. */
const LETTER_OR_DIGIT = new RegExp('[\\p{L}\\p{N}]', 'u')

async function recognizeRuns(
  recognizer: SpeechRecognizer,
  { utterances }: SpeechAnalysis
): Promise<Phrase[]> {
  const phrases: Phrase[] = []
  for (const utterance of utterances) {
    for (const run of utterance.runs) {
      const text = await recognizer.recognize(sliceClip(utterance, run).samples)
      if (!LETTER_OR_DIGIT.test(text)) continue
      phrases.push({
        startMs: convertSamplesToMs(run.startSample),
        endMs: convertSamplesToMs(run.endSample),
        text: text.trim(),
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
