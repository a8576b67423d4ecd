import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { OptionRow } from '@/components/OptionRow'
import { ThemedText } from '@/components/ThemedText'
import { spacing } from '@/theme/metrics'
import { getSoapKey, sectionNameSchema, type SectionName } from '@/types/soap'

interface SectionsFieldProps {
  sections: SectionName[]
  hasError: boolean
  onChange(sections: SectionName[]): void
}

export function SectionsField({
  sections,
  hasError,
  onChange,
}: SectionsFieldProps): ReactElement {
  const { t } = useTranslation()
  // Unticked sections have a row too, so that ticking one does not move it.
  const [rowOrder, setRowOrder] = useState(() => [
    ...new Set([...sections, ...sectionNameSchema.options]),
  ])

  function toggleSection(toggled: SectionName): void {
    onChange(
      rowOrder.filter(
        (section) => sections.includes(section) !== (section === toggled)
      )
    )
  }

  function moveSection(moved: SectionName, targetIndex: number): void {
    const nextOrder = rowOrder.filter((section) => section !== moved)
    nextOrder.splice(targetIndex, 0, moved)
    setRowOrder(nextOrder)
    onChange(nextOrder.filter((section) => sections.includes(section)))
  }

  function renderRow(section: SectionName, index: number): ReactElement {
    const title = t(`common.sections.${getSoapKey(section)}`)
    return (
      <View key={section} style={styles.row}>
        <View style={styles.option}>
          <OptionRow
            role="checkbox"
            title={title}
            isSelected={sections.includes(section)}
            onPress={() => toggleSection(section)}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          variant="inline"
          label={t('presets.form.moveUp', { section: title })}
          isDisabled={index === 0}
          onPress={() => moveSection(section, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          variant="inline"
          label={t('presets.form.moveDown', { section: title })}
          isDisabled={index === rowOrder.length - 1}
          onPress={() => moveSection(section, index + 1)}
        />
      </View>
    )
  }

  return (
    <View style={styles.field}>
      <ThemedText variant="secondary" weight="medium">
        {t('presets.form.sections')}
      </ThemedText>
      {hasError && (
        <ThemedText role="alert" variant="caption" color="danger">
          {t('presets.form.sectionsRequired')}
        </ThemedText>
      )}
      <Card hasDividers>{rowOrder.map(renderRow)}</Card>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  option: { flex: 1 },
})
