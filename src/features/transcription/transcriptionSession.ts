import { startSpeakerLabeller } from '@/features/speakers/speakerLabeller'
import { startUtteranceDetector } from '@/features/speakers/utteranceDetector'
import type { Services } from '@/services'
import { AppError } from '@/types/appError'
import type { Language } from '@/types/language'
import type { ReadyModels } from '@/types/readyModels'
import type { LabelIssue, Segment } from '@/types/segment'
import type { SpeechEngine } from '@/types/settings'
import type { VoiceProfile } from '@/types/voiceProfile'
import { createSerialQueue } from '@/utils/serialQueue'
import { createBufferSplitter } from './bufferSplitter'
import { startDownloadableTranscriber } from './downloadableTranscriber'
import { createSegmentList } from './segmentList'
import { createLevelAnalyzer, createSpeechAnalyzer } from './speechAnalyzer'
import { startSystemTranscriber } from './systemTranscriber'

export interface TranscriptionUpdate {
  /** All of this session's segments; unchanged ones keep their identity. */
  segments: Segment[]
  /** The system engine's guess at the speech after `segments`. */
  partialText: string
  /** A session that starts here neither loses nor repeats text. */
  transcribedUntilMs: number
}

export interface TranscriptionResult {
  segments: Segment[]
  /** True with no segments means that the engine found no text in the speech. */
  hasSpeech: boolean
  labelIssue: LabelIssue | null
}

export interface TranscriptionOptions {
  services: Pick<
    Services,
    | 'speakerEmbedder'
    | 'speechRecognizer'
    | 'systemSpeechEngine'
    | 'voiceActivityDetector'
  >
  speechEngine: SpeechEngine
  language: Language
  readyModels: ReadyModels
  voiceProfile: VoiceProfile | null
  /** The offset of the first sample in the visit, which all times include. */
  startMs: number
  onUpdate(update: TranscriptionUpdate): void
}

/** Calls run in order. After one rejects with an `AppError`, `append` and `finish` do too. */
export interface TranscriptionSession {
  /** Takes any length, and resolves when the engines are ready for more. */
  append(samples: Float32Array): Promise<void>
  finish(): Promise<TranscriptionResult>
  /** Resolves once the engines are free for another session. */
  cancel(): Promise<void>
}

/** Drops a library's message, which can quote the transcript. */
function convertToAppError(error: unknown): AppError {
  return error instanceof AppError
    ? error
    : new AppError('transcriptionFailed', 'A speech engine call failed')
}

async function startSession({
  services,
  speechEngine,
  language,
  readyModels,
  voiceProfile,
  startMs,
  onUpdate,
}: TranscriptionOptions): Promise<TranscriptionSession> {
  const labeller = await startSpeakerLabeller(
    services.speakerEmbedder,
    readyModels,
    voiceProfile
  )
  const analyzer = readyModels.voiceActivity
    ? createSpeechAnalyzer(
        await startUtteranceDetector(
          services.voiceActivityDetector,
          readyModels.voiceActivity
        ),
        labeller
      )
    : createLevelAnalyzer()
  const transcriber = await (speechEngine === 'system'
    ? startSystemTranscriber(services.systemSpeechEngine, language)
    : startDownloadableTranscriber(
        services.speechRecognizer,
        readyModels,
        language
      ))
  const segmentList = createSegmentList(startMs)
  const splitter = createBufferSplitter()
  const enqueue = createSerialQueue()
  let segments: Segment[] = []
  let lastPartialText = ''
  let failure: AppError | null = null

  function runInOrder<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      try {
        if (failure) throw failure
        return await task()
      } catch (error) {
        failure ??= convertToAppError(error)
        throw failure
      }
    })
  }

  async function appendBuffer(samples: Float32Array): Promise<void> {
    const analysis = await analyzer.append(samples)
    const { phrases, partialText, transcribedUntilMs } =
      await transcriber.append(samples, analysis)
    if (failure) throw failure
    if (phrases.length === 0 && partialText === lastPartialText) return
    lastPartialText = partialText
    if (phrases.length > 0) {
      segmentList.addPhrases(phrases)
      segments = segmentList.getSegments(!labeller.getLabelIssue())
    }
    onUpdate({
      segments,
      partialText,
      transcribedUntilMs: startMs + Math.round(transcribedUntilMs),
    })
  }

  return {
    append: (samples) =>
      runInOrder(async () => {
        for (const buffer of splitter.append(samples)) {
          await appendBuffer(buffer)
        }
      }),
    finish: () =>
      runInOrder(async () => {
        for (const buffer of splitter.finish()) await appendBuffer(buffer)
        segmentList.addPhrases(
          await transcriber.finish(await analyzer.finish())
        )
        const labelIssue = labeller.getLabelIssue()
        segments = segmentList.getSegments(!labelIssue)
        const hasSpeech = segments.length > 0 || analyzer.hasSpeech()
        return { segments, hasSpeech, labelIssue }
      }),
    cancel() {
      failure ??= new AppError('cancelled', 'The session was cancelled')
      return enqueue(() => transcriber.cancel())
    },
  }
}

/** Starts transcribing with either engine. The caller runs one session at a time. */
export function startTranscriptionSession(
  options: TranscriptionOptions
): Promise<TranscriptionSession> {
  return startSession(options).catch((error: unknown) => {
    throw convertToAppError(error)
  })
}
