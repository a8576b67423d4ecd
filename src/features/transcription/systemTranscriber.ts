import type { SystemSpeechEngine, TimedText } from '@/services/speech'
import type { Language } from '@/types/language'
import { joinTexts } from './joinTexts'
import { createTextAligner } from './textAligner'
import type { SpeechAnalysis, Transcriber } from './transcriber'

/** Gives the system engine all audio, and aligns its timed text to the speaker runs. */
export async function startSystemTranscriber(
  engine: SystemSpeechEngine,
  language: Language
): Promise<Transcriber> {
  await engine.startSession(language)
  const aligner = createTextAligner()
  let transcribedUntilMs = 0

  function addToAligner(texts: TimedText[], analysis: SpeechAnalysis): void {
    aligner.addTexts(texts)
    aligner.addRuns(analysis.utterances.flatMap(({ runs }) => runs))
  }

  return {
    async append(samples, analysis) {
      const { finalTexts, partialText } = await engine.appendSamples(samples)
      addToAligner(finalTexts, analysis)
      const phrases = aligner.takePhrases(analysis.completedMs)
      transcribedUntilMs = phrases.at(-1)?.endMs ?? transcribedUntilMs
      const waitingTexts = aligner.getWaitingTexts().map(({ text }) => text)
      return {
        phrases,
        partialText: joinTexts([...waitingTexts, partialText]),
        transcribedUntilMs,
      }
    },
    async finish(analysis) {
      addToAligner(await engine.finishSession(), analysis)
      return aligner.takePhrases(Infinity)
    },
    cancel: () => engine.cancelSession(),
  }
}
