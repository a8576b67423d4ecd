import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { Button } from '@/components/Button'
import { CardSlice } from '@/components/Card'
import { OptionRow } from '@/components/OptionRow'
import { Sheet } from '@/components/Sheet'
import type { Preset } from '@/types/preset'
import { PresetTag } from './PresetTag'
import { usePresetItems, type PresetItem } from './usePresetItems'

interface PresetPickerSheetProps {
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isVisible?: boolean
  title?: string
  selectedPresetId: string
  /** Called after `onClose`, and never with a locked preset: that opens the paywall. */
  onSelect(preset: Preset): void
  onClose(): void
}

export function PresetPickerSheet({
  isVisible,
  title,
  selectedPresetId,
  onSelect,
  onClose,
}: PresetPickerSheetProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const items = usePresetItems()

  function selectItem({ preset, isLocked }: PresetItem): void {
    onClose()
    if (isLocked) {
      navigation.navigate('Subscription', { reason: 'presets' })
    } else {
      onSelect(preset)
    }
  }

  function openPresets(): void {
    onClose()
    navigation.navigate('Presets')
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title ?? t('presets.picker.title')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          label={t('presets.picker.manage')}
          variant="plain"
          onPress={openPresets}
        />
      }
    >
      <FlatList
        role="radiogroup"
        aria-label={t('presets.title')}
        data={items}
        keyExtractor={({ preset }) => preset.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            <OptionRow
              title={item.preset.name}
              subtitle={item.subtitle}
              isSelected={item.preset.id === selectedPresetId && !item.isLocked}
              accessory={
                <PresetTag preset={item.preset} isLocked={item.isLocked} />
              }
              onPress={() => selectItem(item)}
            />
          </CardSlice>
        )}
      />
    </Sheet>
  )
}
