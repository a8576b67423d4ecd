import type { LabellerOptions } from '@/features/speakers/speakerLabeller'
import type { Services } from '@/services'
import { AppError } from '@/types/appError'
import type { Language } from '@/types/language'
import type { LabelIssue, Segment } from '@/types/segment'
import type { SpeechEngine } from '@/types/settings'
import { createSerialQueue } from '@/utils/serialQueue'
import { createBufferSplitter } from './bufferSplitter'
import { startDownloadableTranscriber } from './downloadableTranscriber'
import { createSegmentList } from './segmentList'
import {
  startOptionalSpeechAnalyzer,
  startSpeechAnalyzer,
  type SpeechAnalyzer,
} from './speechAnalyzer'
import { startSystemTranscriber } from './systemTranscriber'
import type { Transcriber } from './transcriber'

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

export interface TranscriptionOptions extends LabellerOptions {
  services: LabellerOptions['services'] &
    Pick<Services, 'speechRecognizer' | 'systemSpeechEngine'>
  speechEngine: SpeechEngine
  language: Language
  /** The offset of the first sample in the visit, which all times include. */
  startMs: number
  onUpdate(update: TranscriptionUpdate): void
}

/** Calls run in order and reject with an `AppError`. After a failure, only `cancel` works. */
export interface TranscriptionSession {
  /** Takes any length, and resolves when the engines are ready for more. */
  append(samples: Float32Array): Promise<void>
  finish(): Promise<TranscriptionResult>
  /** Resolves once the engines are free for another session. */
  cancel(): Promise<void>
}

interface Stages {
  analyzer: SpeechAnalyzer
  transcriber: Transcriber
}

/** Drops a library's message, which can quote the transcript. */
function convertToAppError(error: unknown): AppError {
  return error instanceof AppError
    ? error
    : new AppError('transcriptionFailed', 'A speech engine call failed')
}

function throwAppError(error: unknown): never {
  throw convertToAppError(error)
}

async function startStages(options: TranscriptionOptions): Promise<Stages> {
  const { services, speechEngine, readyModels, language } = options
  if (speechEngine === 'system') {
    return {
      analyzer: await startOptionalSpeechAnalyzer(options),
      transcriber: await startSystemTranscriber(
        services.systemSpeechEngine,
        language
      ),
    }
  }
  return {
    analyzer: await startSpeechAnalyzer(options),
    transcriber: await startDownloadableTranscriber(
      services.speechRecognizer,
      readyModels,
      language
    ),
  }
}

/** Starts transcribing with either engine. The caller runs one session at a time. */
export async function startTranscriptionSession(
  options: TranscriptionOptions
): Promise<TranscriptionSession> {
  const { startMs, onUpdate } = options
  const { analyzer, transcriber } =
    await startStages(options).catch(throwAppError)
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

  async function processBuffers(buffers: Float32Array[]): Promise<void> {
    for (const buffer of buffers) {
      const { phrases, partialText, transcribedUntilMs } =
        await transcriber.append(buffer, await analyzer.append(buffer))
      // `cancel` can have been called during the engines' work.
      if (failure) throw failure
      if (phrases.length > 0) {
        segmentList.addPhrases(phrases)
        segments = segmentList.getSegments(!analyzer.getLabelIssue())
      } else if (partialText === lastPartialText) {
        continue
      }
      lastPartialText = partialText
      onUpdate({
        segments,
        partialText,
        transcribedUntilMs: startMs + Math.round(transcribedUntilMs),
      })
    }
  }

  async function finishTranscript(): Promise<TranscriptionResult> {
    await processBuffers(splitter.finish())
    segmentList.addPhrases(await transcriber.finish(await analyzer.finish()))
    const labelIssue = analyzer.getLabelIssue()
    segments = segmentList.getSegments(!labelIssue)
    const hasSpeech = segments.length > 0 || analyzer.hasSpeech()
    return { segments, hasSpeech, labelIssue }
  }

  return {
    append: (samples) =>
      runInOrder(() => processBuffers(splitter.append(samples))),
    finish: () => runInOrder(finishTranscript),
    cancel() {
      failure ??= new AppError('cancelled', 'The session was cancelled')
      return enqueue(transcriber.cancel).catch(throwAppError)
    },
  }
}
