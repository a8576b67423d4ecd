import EyeOff from 'lucide-react-native/icons/eye-off'
import FileText from 'lucide-react-native/icons/file-text'
import Languages from 'lucide-react-native/icons/languages'
import TagIcon from 'lucide-react-native/icons/tag'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { SwitchRow } from '@/components/SwitchRow'
import { ThemedTextInput } from '@/components/ThemedTextInput'
import { selectPreset } from '@/features/presets/selectPreset'
import { OptionSheet } from '@/screens/shared/OptionSheet'
import { PresetPickerSheet } from '@/screens/shared/presets/PresetPickerSheet'
import { useSettings } from '@/screens/shared/useSettings'
import { useAppState } from '@/stores/useAppStores'
import { sizes, spacing } from '@/theme/metrics'
import { languageSchema } from '@/types/language'
import { MAX_LABEL_LENGTH } from '@/types/note'

export interface VisitOptionsCardProps {
  label: string
  onChangeLabel(label: string): void
}

export function VisitOptionsCard({
  label,
  onChangeLabel,
}: VisitOptionsCardProps): ReactElement {
  const { t } = useTranslation()
  const { settings, visitLanguage, saveSettings } = useSettings()
  const preset = useAppState('presets', ({ presets }) =>
    selectPreset(presets, settings)
  )
  const [openSheet, setOpenSheet] = useState<'preset' | 'language' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  return (
    <>
      <Card hasDividers>
        <View style={styles.labelRow}>
          <Icon icon={TagIcon} />
          <ThemedTextInput
            aria-label={t('record.label')}
            placeholder={t('record.labelPlaceholder')}
            value={label}
            onChangeText={onChangeLabel}
            maxLength={MAX_LABEL_LENGTH}
            autoCorrect={false}
            enterKeyHint="done"
            style={styles.labelInput}
          />
        </View>
        <ListRow
          icon={FileText}
          title={t('record.preset')}
          value={preset.name}
          hasChevron
          onPress={() => setOpenSheet('preset')}
        />
        <ListRow
          icon={Languages}
          title={t('record.language')}
          value={t(`common.languages.${visitLanguage}`)}
          hasChevron
          onPress={() => setOpenSheet('language')}
        />
        <SwitchRow
          icon={EyeOff}
          title={t('record.noHistory')}
          subtitle={settings.noHistory ? t('record.noHistoryOn') : undefined}
          isOn={settings.noHistory}
          onChange={(noHistory) => saveSettings({ noHistory })}
        />
      </Card>
      {openSheet === 'preset' && (
        <PresetPickerSheet
          selectedPresetId={preset.id}
          onSelect={({ id }) => saveSettings({ presetId: id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'language' && (
        <OptionSheet
          title={t('record.languageTitle')}
          options={languageSchema.options.map((value) => ({
            value,
            title: t(`common.languages.${value}`),
          }))}
          selectedValue={visitLanguage}
          onSelect={(language) => saveSettings({ visitLanguage: language })}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  labelInput: { flex: 1, minHeight: sizes.control, padding: 0 },
})
