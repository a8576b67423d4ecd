import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ThemedText } from '@/components/ThemedText'

const CAPTIONS = {
  idle: { title: 'record.start', hint: 'record.startHint' },
  recording: { title: 'record.stop', hint: 'record.stopHint' },
  paused: { title: 'record.stop', hint: 'record.pausedHint' },
} as const

/** Lays out every caption and shows one, so that the button above never moves. */
export function RecordCaption({
  state,
}: {
  state: keyof typeof CAPTIONS
}): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.stack}>
      {Object.entries(CAPTIONS).map(
        ([captionState, { title, hint }], index) => (
          <View
            key={captionState}
            aria-hidden={captionState !== state}
            style={[
              styles.caption,
              index > 0 && styles.overlaid,
              captionState !== state && styles.hidden,
            ]}
          >
            <ThemedText weight="semibold" align="center">
              {t(title)}
            </ThemedText>
            <ThemedText variant="caption" color="textMuted" align="center">
              {t(hint)}
            </ThemedText>
          </View>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  caption: { width: '100%', gap: 2 },
  overlaid: { marginStart: '-100%' },
  hidden: { opacity: 0 },
})
