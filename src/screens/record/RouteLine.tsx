import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Server from 'lucide-react-native/icons/server'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import {
  getSummaryRoute,
  type SummaryRoute,
} from '@/features/summary/summaryRoute'
import { useAppState } from '@/stores/useAppStores'

const APPEARANCES = {
  local: { icon: ShieldCheck, color: 'success' },
  notConfigured: { icon: Server, color: 'textMuted' },
  masked: { icon: CloudUpload, color: 'accentText' },
  unmasked: { icon: Server, color: 'caution' },
} as const

function classifyRoute({
  summaryAi,
  host,
  isMasked,
}: SummaryRoute): keyof typeof APPEARANCES {
  if (summaryAi === 'local') return 'local'
  if (host === null) return 'notConfigured'
  return isMasked ? 'masked' : 'unmasked'
}

/** Says where the next visit's text will go. */
export function RouteLine(): ReactElement {
  const { t } = useTranslation()
  const route = getSummaryRoute(
    useAppState('settings', (state) => state.settings)
  )
  const routeKind = classifyRoute(route)
  const { icon, color } = APPEARANCES[routeKind]
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={16} color={color} />
      <ThemedText
        variant="secondary"
        weight="medium"
        color={color}
        style={styles.text}
      >
        {t(`record.route.${routeKind}`, { host: route.host })}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
})
