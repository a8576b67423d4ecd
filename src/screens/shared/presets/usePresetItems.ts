import { useMemo } from 'react'
import { isPresetLocked, selectPreset } from '@/features/presets/selectPreset'
import { joinDetails } from '@/i18n/formatters'
import { useAppState } from '@/stores/useAppStores'
import type { Preset } from '@/types/preset'

export interface PresetItem {
  preset: Preset
  isLocked: boolean
  /** `S · O · A · P` */
  subtitle: string
}

/** Returns each preset as the current tier would use it. */
export function usePresetItems(): PresetItem[] {
  const presets = useAppState('presets', (state) => state.presets)
  const entitlement = useAppState(
    'settings',
    (state) => state.settings.entitlement
  )
  return useMemo(
    () =>
      presets.map((stored) => {
        const preset = stored.isDefault
          ? selectPreset(presets, { entitlement, presetId: stored.id })
          : stored
        const isLocked = isPresetLocked(preset, { entitlement })
        return { preset, isLocked, subtitle: joinDetails(preset.sections) }
      }),
    [presets, entitlement]
  )
}
