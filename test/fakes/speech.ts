import { SAMPLE_RATE_HZ } from '@/types/audio'
import type { StandInServices } from '../../dev/standIns/createStandInServices'

export type SpokenTurn = [speaker: 'clinician' | 'patient', text: string]

/** `seedDevice` registers voice 0. */
const VOICE_INDEXES = { clinician: 0, patient: 1 }

export function emitSilence(
  { microphone }: StandInServices,
  durationSec: number
): void {
  microphone.emitSamples(new Float32Array(durationSec * SAMPLE_RATE_HZ))
}

/** Speaks each turn into the microphone, with a second of silence after it. */
export function emitSpeech(
  services: StandInServices,
  turns: SpokenTurn[]
): void {
  for (const [speaker, text] of turns) {
    services.microphone.emitSamples(
      services.synthesize(text, VOICE_INDEXES[speaker])
    )
    emitSilence(services, 1)
  }
}
