import { concatenateSamples } from '@/features/speakers/audioClip'
import { convertMsToSamples } from '@/types/audio'
import type { Language } from '@/types/language'
import { encodeSpeech } from '../standIns/scriptedSpeechCodec'
import { SAMPLE_VISITS } from './sampleVisits'

const VOICE_INDEXES = { clinician: 0, patient: 1 }
const TURN_PAUSE = new Float32Array(convertMsToSamples(500))

export function synthesizeSampleVisit(language: Language): Float32Array {
  return concatenateSamples(
    SAMPLE_VISITS[language].turns.flatMap(([speaker, text]) => [
      TURN_PAUSE,
      encodeSpeech(text, VOICE_INDEXES[speaker]),
    ])
  )
}

/** Returns about 10 seconds of the clinician's voice alone. */
export function synthesizeVoiceSample(language: Language): Float32Array {
  return encodeSpeech(
    SAMPLE_VISITS[language].voiceSampleText,
    VOICE_INDEXES.clinician
  )
}
