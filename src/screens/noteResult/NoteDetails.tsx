import type { LucideIcon } from 'lucide-react-native'
import FileText from 'lucide-react-native/icons/file-text'
import Send from 'lucide-react-native/icons/send'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import {
  getDeletionTime,
  isDeletedOnLeave,
} from '@/features/retention/retentionRules'
import { joinDetails } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/useFormatters'
import { useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'

/** Where the summary was made, which hosts were sent text, and when the note is deleted. */
export function NoteDetails({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation()
  const { formatDayAndTime } = useFormatters()
  const now = useAppStores().services.clock.getNow()
  const { summaryOrigin, disclosures } = note
  return (
    <View style={styles.details}>
      {note.status === 'ready' && (
        <Detail
          icon={FileText}
          text={joinDetails([
            t(`note.origin.${summaryOrigin?.summaryAi ?? 'none'}`, {
              host: summaryOrigin?.host,
            }),
            note.preset.name,
          ])}
        />
      )}
      {disclosures.length === 0 && (
        <Detail icon={ShieldCheck} text={t('note.disclosure.none')} />
      )}
      {disclosures.map(({ host, isMasked }) => (
        <Detail
          key={`${host} ${isMasked}`}
          icon={Send}
          text={t(`note.disclosure.${isMasked ? 'masked' : 'unmasked'}`, {
            host,
          })}
        />
      ))}
      {!isDeletedOnLeave(note) && (
        <Detail
          icon={Timer}
          text={t('note.deletionTime', {
            time: formatDayAndTime(getDeletionTime(note, now), now),
          })}
        />
      )}
    </View>
  )
}

function Detail({
  icon,
  text,
}: {
  icon: LucideIcon
  text: string
}): ReactElement {
  return (
    <View style={styles.detail}>
      <View style={styles.icon}>
        <Icon icon={icon} size={14} />
      </View>
      <ThemedText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  details: { gap: 6, paddingHorizontal: spacing.xs },
  detail: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
})
