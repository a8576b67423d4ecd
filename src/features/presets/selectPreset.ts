import { hasFullAccess } from '@/features/billing/freeTier'
import { DEFAULT_PRESET, type Preset } from '@/types/preset'
import type { Settings } from '@/types/settings'
import { hasSameTemplate } from './presetInput'

/** False only for the default preset without edits, which is all that the free tier has. */
export function isCustomised(preset: Preset): boolean {
  return !preset.isDefault || !hasSameTemplate(preset, DEFAULT_PRESET)
}

export function isPresetLocked(
  preset: Preset,
  settings: Pick<Settings, 'entitlement'>
): boolean {
  return isCustomised(preset) && !hasFullAccess(settings)
}

/**
 * Returns the preset named by `settings.presetId`, or the default when that one
 * is deleted or locked. The free tier gets the default without any edits.
 */
export function selectPreset(
  presets: Preset[],
  settings: Pick<Settings, 'entitlement' | 'presetId'>
): Preset {
  if (!hasFullAccess(settings)) return DEFAULT_PRESET
  return (
    presets.find(({ id }) => id === settings.presetId) ??
    presets.find(({ isDefault }) => isDefault) ??
    DEFAULT_PRESET
  )
}
