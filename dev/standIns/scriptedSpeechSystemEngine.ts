import { concatenateSamples } from '@/features/speakers/audioClip'
import { joinTexts } from '@/features/transcription/joinTexts'
import type {
  SystemSpeechEngine,
  SystemSpeechStatus,
  TimedText,
} from '@/services/speech'
import { AppError } from '@/types/appError'
import { convertSamplesToMs } from '@/types/audio'
import { decodeWords } from './scriptedSpeechCodec'

/** Longer than any packet, so that one split between two buffers is still decoded. */
const OVERLAP_SAMPLE_COUNT = 512
const FINAL_AFTER_PAUSE_MS = 200

export interface ScriptedSystemSpeechEngine extends SystemSpeechEngine {
  setStatus(status: SystemSpeechStatus): void
}

interface Session {
  sampleCount: number
  overlap: Float32Array
  lastWordEndMs: number
  partialWords: TimedText[]
}

function appendWords(session: Session, samples: Float32Array): void {
  const window = concatenateSamples([session.overlap, samples])
  const windowStart = session.sampleCount - session.overlap.length
  for (const { text, startSample, endSample } of decodeWords(window)) {
    const endMs = convertSamplesToMs(windowStart + endSample)
    if (endMs <= session.lastWordEndMs) continue
    const startMs = convertSamplesToMs(Math.max(0, windowStart + startSample))
    session.partialWords.push({ text, startMs, endMs })
    session.lastWordEndMs = endMs
  }
  session.sampleCount += samples.length
  session.overlap = window.slice(-OVERLAP_SAMPLE_COUNT)
}

/** Reports words as partial text, and as timed final text after a pause. */
export function createScriptedSystemEngine(): ScriptedSystemSpeechEngine {
  let status: SystemSpeechStatus = 'available'
  let activeSession: Session | null = null

  function getSession(): Session {
    if (!activeSession) throw new Error('No system speech session is active')
    return activeSession
  }

  return {
    setStatus(nextStatus) {
      status = nextStatus
    },
    getStatus: async () => status,
    async installAssets() {
      if (status === 'assetsMissing') status = 'available'
    },
    async startSession() {
      if (status !== 'available') {
        throw new AppError('systemSpeechUnavailable', `status is ${status}`)
      }
      activeSession = {
        sampleCount: 0,
        overlap: new Float32Array(),
        lastWordEndMs: 0,
        partialWords: [],
      }
    },
    async appendSamples(samples) {
      const session = getSession()
      appendWords(session, samples)
      const pauseMs =
        convertSamplesToMs(session.sampleCount) - session.lastWordEndMs
      const { partialWords } = session
      const finalTexts =
        pauseMs >= FINAL_AFTER_PAUSE_MS ? partialWords.splice(0) : []
      return {
        finalTexts,
        partialText: joinTexts(partialWords.map(({ text }) => text)),
      }
    },
    async finishSession() {
      const { partialWords } = getSession()
      activeSession = null
      return partialWords
    },
    async cancelSession() {
      activeSession = null
    },
  }
}
