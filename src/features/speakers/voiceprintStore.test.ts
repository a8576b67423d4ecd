import { expect, it } from 'vitest'
import { createTestRecordStore } from '../../../test/builders/createTestRecordStore'
import { createTestServices } from '../../../test/fakes/createTestServices'
import {
  createNoise,
  createSilence,
  SPEECH_MODELS,
  synthesizeEnrollment,
  synthesizeScript,
} from '../../../test/builders/scriptedTranscription'
import { createVoiceprintStore } from './voiceprintStore'

async function openStore(services = createTestServices()) {
  const recordStore = await createTestRecordStore(services)
  return createVoiceprintStore({ services, recordStore })
}

async function arrangeRegisteredVoice() {
  const services = createTestServices()
  const store = await openStore(services)
  await store.getState().registerVoice(synthesizeEnrollment(), SPEECH_MODELS)
  return { services, store, voiceProfile: store.getState().voiceProfile }
}

it('keeps a voiceprint and the id of its model across a restart', async () => {
  const { services, voiceProfile } = await arrangeRegisteredVoice()

  const reopenedStore = await openStore(services)

  expect(voiceProfile?.modelId).toBe(SPEECH_MODELS.speaker.id)
  expect(reopenedStore.getState().voiceProfile).toEqual(voiceProfile)
})

it.each([
  ['silence', createSilence(20_000)],
  ['noise', createNoise(20_000, 0.1)],
  ['a few words', synthesizeScript([[1, 'Is this on?', 18_000]])],
])('refuses %s and keeps the earlier voiceprint', async (_name, samples) => {
  const { store, voiceProfile } = await arrangeRegisteredVoice()

  const result = await store.getState().registerVoice(samples, SPEECH_MODELS)

  expect(result).toBe('tooLittleSpeech')
  expect(store.getState().voiceProfile).toBe(voiceProfile)
})

it('rejects with no speaker model', async () => {
  const store = await openStore()

  const registration = store
    .getState()
    .registerVoice(synthesizeEnrollment(), { ...SPEECH_MODELS, speaker: null })

  await expect(registration).rejects.toMatchObject({
    code: 'speechModelMissing',
  })
})

it('deletes the stored voiceprint', async () => {
  const { services, store } = await arrangeRegisteredVoice()

  await store.getState().deleteVoiceprint()

  expect(store.getState().voiceProfile).toBeNull()
  expect((await openStore(services)).getState().voiceProfile).toBeNull()
})
