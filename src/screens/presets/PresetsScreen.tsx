import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { CardSlice } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow'
import { ThemedText } from '@/components/ThemedText'
import { hasFullAccess } from '@/features/billing/freeTier'
import { PresetTag } from '@/screens/shared/presets/PresetTag'
import {
  usePresetItems,
  type PresetItem,
} from '@/screens/shared/presets/usePresetItems'
import { useAppState } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import type { Preset } from '@/types/preset'
import { DeletePresetDialog } from './DeletePresetDialog'

export function PresetsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const items = usePresetItems()
  const canEdit = useAppState('settings', (state) =>
    hasFullAccess(state.settings)
  )
  const [presetToDelete, setPresetToDelete] = useState<Preset | null>(null)

  function openPaywall(): void {
    navigation.navigate('Subscription', { reason: 'presets' })
  }

  function openForm(presetId?: string): void {
    if (canEdit) {
      navigation.navigate('PresetForm', { presetId })
    } else {
      openPaywall()
    }
  }

  function renderRow({ preset, isLocked, subtitle }: PresetItem): ReactElement {
    const rowProps = {
      title: preset.name,
      titleWeight: 'medium' as const,
      subtitle,
      accessory: <PresetTag preset={preset} isLocked={isLocked} />,
      hasChevron: canEdit,
      onPress: () => openForm(preset.id),
    }
    return preset.isDefault ? (
      <ListRow {...rowProps} />
    ) : (
      <SwipeToDeleteRow
        {...rowProps}
        onDelete={() => setPresetToDelete(preset)}
      />
    )
  }

  return (
    <Screen
      title={t('presets.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <Button
          label={t('presets.add')}
          icon={canEdit ? Plus : Lock}
          onPress={() => openForm()}
        />
      }
    >
      <FlatList
        data={items}
        keyExtractor={({ preset }) => preset.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ThemedText
              variant="secondary"
              color="textMuted"
              style={styles.intro}
            >
              {t('presets.intro')}
            </ThemedText>
            {!canEdit && (
              <Banner
                message={t('presets.freeTier.message')}
                action={{
                  label: t('presets.freeTier.action'),
                  onPress: openPaywall,
                }}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardSlice>
        )}
      />
      {presetToDelete && (
        <DeletePresetDialog
          preset={presetToDelete}
          onClose={() => setPresetToDelete(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  intro: { paddingHorizontal: spacing.xs },
})
