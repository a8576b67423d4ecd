import { expect, it } from 'vitest'
import { createSettingsStore } from '@/features/settings/settingsStore'
import { DEFAULT_PRESET, type Preset } from '@/types/preset'
import type { Entitlement } from '@/types/settings'
import { createTestRecordStore } from '../../../test/builders/createTestRecordStore'
import { createTestServices } from '../../../test/fakes/createTestServices'
import { MAX_CUSTOM_PRESET_COUNT, type PresetInput } from './presetInput'
import { createPresetsStore } from './presetsStore'

const INPUT: PresetInput = {
  name: 'Review',
  instructions: 'Be brief.',
  sections: ['P', 'A'],
}

async function openStore(
  entitlement: Entitlement,
  services = createTestServices()
) {
  const recordStore = await createTestRecordStore(services)
  const settings = await createSettingsStore(recordStore)
  await settings.getState().updateSettings({ entitlement })
  const store = await createPresetsStore({ recordStore, settings })
  return {
    services,
    actions: store.getState(),
    async importPresets(presets: Preset[]) {
      await store.getState().stageImport({ importId: 'import', presets })
      store.getState().adoptImport('import')
    },
    getPresets: () => store.getState().presets,
  }
}

it('keeps a preset after the default, across a restart', async () => {
  const { services, actions } = await openStore('full')

  await actions.addPreset(INPUT)

  expect((await openStore('full', services)).getPresets()).toMatchObject([
    DEFAULT_PRESET,
    INPUT,
  ])
})

it('refuses to add or edit on the free tier', async () => {
  const { actions } = await openStore('free')

  await expect(actions.addPreset(INPUT)).rejects.toMatchObject({
    code: 'fullAccessRequired',
  })
  await expect(actions.updatePreset('default', INPUT)).rejects.toMatchObject({
    code: 'fullAccessRequired',
  })
})

it('deletes a locked preset on the free tier', async () => {
  const { actions, getPresets, importPresets } = await openStore('free')
  await importPresets([
    DEFAULT_PRESET,
    { ...INPUT, id: 'locked', isDefault: false },
  ])

  await actions.deletePreset('locked')

  expect(getPresets()).toEqual([DEFAULT_PRESET])
})

it('refuses to delete the default', async () => {
  const { actions } = await openStore('full')

  await expect(actions.deletePreset('default')).rejects.toThrow(
    'cannot be deleted'
  )
})

it('edits the default but keeps its name', async () => {
  const { actions, getPresets } = await openStore('full')

  await actions.updatePreset('default', INPUT)

  expect(getPresets()).toEqual([
    { ...INPUT, id: 'default', name: 'SOAP', isDefault: true },
  ])
})

it('refuses a name that another preset has', async () => {
  const { actions } = await openStore('full')

  expect(await actions.addPreset({ ...INPUT, name: 'ｓｏａｐ' })).toBe(
    'duplicate'
  )
})

it.each<Partial<PresetInput>>([
  { name: ' ' },
  { name: 'a'.repeat(31) },
  { instructions: 'a'.repeat(2001) },
  { sections: [] },
  { sections: ['S', 'S'] },
])('rejects invalid input %#', async (changes) => {
  const { actions } = await openStore('full')

  await expect(actions.addPreset({ ...INPUT, ...changes })).rejects.toThrow()
})

it('accepts presets up to the limit and no further', async () => {
  const { actions, importPresets } = await openStore('full')
  const customPresets = Array.from(
    { length: MAX_CUSTOM_PRESET_COUNT - 1 },
    (_, index) => ({
      ...INPUT,
      id: `${index}`,
      name: `${index}`,
      isDefault: false,
    })
  )
  await importPresets([DEFAULT_PRESET, ...customPresets])

  expect(await actions.addPreset(INPUT)).toBe('saved')
  expect(await actions.addPreset({ ...INPUT, name: 'Another' })).toBe(
    'limitReached'
  )
})
