import { z } from 'zod'

export const storedVoiceProfileSchema = z.object({
  id: z.string(),
  /** Base64 of the little-endian float32 vector. */
  embedding: z.string(),
  /** Catalogue id of the speaker model; embeddings of two models are not comparable. */
  modelId: z.string(),
  createdAt: z.iso.datetime(),
  sampleSec: z.int().positive(),
})
export type StoredVoiceProfile = z.infer<typeof storedVoiceProfileSchema>

export type VoiceProfile = Omit<StoredVoiceProfile, 'embedding'> & {
  embedding: Float32Array
}
