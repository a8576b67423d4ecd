import { createStore, type StoreApi } from 'zustand'
import type { Services } from '@/services'
import type { Codec } from '@/services/cipher'
import type { RecordStore } from '@/storage/recordStore'
import { AppError } from '@/types/appError'
import { SAMPLE_RATE_HZ } from '@/types/audio'
import type { ReadyModels } from '@/types/readyModels'
import {
  storedVoiceProfileSchema,
  type StoredVoiceProfile,
  type VoiceProfile,
} from '@/types/voiceProfile'
import { createId } from '@/utils/createId'
import { computeVoiceprint, type VoiceprintEngines } from './voiceprint'

export interface VoiceprintState {
  voiceProfile: VoiceProfile | null
  /**
   * Uses the speech engines, so no transcription may run meanwhile. An earlier
   * voiceprint is kept unless the result is `registered`.
   */
  registerVoice(
    samples: Float32Array,
    readyModels: ReadyModels
  ): Promise<'registered' | 'tooLittleSpeech'>
  deleteVoiceprint(): Promise<void>
}
export type VoiceprintStore = StoreApi<VoiceprintState>

interface VoiceprintStoreOptions {
  services: Pick<Services, 'clock' | 'codec'> & VoiceprintEngines
  recordStore: RecordStore
}

function decodeProfile(
  stored: StoredVoiceProfile | null,
  codec: Codec
): VoiceProfile | null {
  if (!stored) return null
  // The copy gives the bytes a buffer of their own, aligned for floats.
  const bytes = new Uint8Array(codec.decodeBase64(stored.embedding))
  return { ...stored, embedding: new Float32Array(bytes.buffer) }
}

export async function createVoiceprintStore({
  services,
  recordStore,
}: VoiceprintStoreOptions): Promise<VoiceprintStore> {
  const { clock, codec } = services
  const record = await recordStore.openRecord({
    type: 'voiceProfile',
    version: 1,
    schema: storedVoiceProfileSchema.nullable(),
    defaultValue: null,
  })

  return createStore<VoiceprintState>()((set) => {
    async function saveProfile(
      profile: StoredVoiceProfile | null
    ): Promise<void> {
      const stored = await record.update(() => profile)
      set({ voiceProfile: decodeProfile(stored, codec) })
    }

    return {
      voiceProfile: decodeProfile(record.initialValue, codec),
      async registerVoice(samples, { speaker, voiceActivity }) {
        if (!speaker || !voiceActivity) {
          throw new AppError('speechModelMissing', 'No speaker model is ready')
        }
        const embedding = await computeVoiceprint(samples, services, {
          speaker,
          voiceActivity,
        })
        if (!embedding) return 'tooLittleSpeech'
        await saveProfile({
          id: createId(),
          embedding: codec.encodeBase64(new Uint8Array(embedding.buffer)),
          modelId: speaker.id,
          createdAt: clock.getNow().toISOString(),
          sampleSec: Math.round(samples.length / SAMPLE_RATE_HZ),
        })
        return 'registered'
      },
      deleteVoiceprint: () => saveProfile(null),
    }
  })
}
