import { expect, it } from 'vitest'
import { DEFAULT_PRESET, type Preset } from '@/types/preset'
import { selectPreset } from './selectPreset'

const EDITED_DEFAULT: Preset = { ...DEFAULT_PRESET, instructions: 'Be brief.' }
const CUSTOM: Preset = {
  id: 'custom',
  name: 'Review',
  instructions: '',
  sections: ['A', 'P'],
  isDefault: false,
}
const PRESETS = [EDITED_DEFAULT, CUSTOM]

it('returns the chosen preset with full access', () => {
  expect(
    selectPreset(PRESETS, { entitlement: 'full', presetId: 'custom' })
  ).toBe(CUSTOM)
})

it('returns the default when the chosen preset was deleted', () => {
  expect(
    selectPreset(PRESETS, { entitlement: 'full', presetId: 'deleted' })
  ).toBe(EDITED_DEFAULT)
})

it.each(['custom', 'default'])(
  'returns the unedited default for "%s" on the free tier',
  (presetId) => {
    expect(selectPreset(PRESETS, { entitlement: 'free', presetId })).toBe(
      DEFAULT_PRESET
    )
  }
)
