import { hasFullAccess } from '@/features/billing/freeTier'
import { DEFAULT_PRESET, type Preset } from '@/types/preset'
import type { Settings } from '@/types/settings'

export function isPresetLocked(
  preset: Preset,
  settings: Pick<Settings, 'entitlement'>
): boolean {
  return !preset.isDefault && !hasFullAccess(settings)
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
