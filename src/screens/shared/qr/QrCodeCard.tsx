import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { Card } from '@/components/Card'
import { FIXED_COLORS } from '@/theme/colors'
import { spacing } from '@/theme/metrics'

interface QrCodeCardProps {
  /** Read by screen readers. */
  label: string
  /** At most 858 bytes, as `buildQrParts` guarantees. */
  bytes: Uint8Array
  maxSize?: number
}

const INITIAL_SIZE = 240
const MAX_SIZE = 400
const QUIET_ZONE_MODULE_COUNT = 4
const MIN_MODULES_PER_SIDE = 21
/** Up to version 20 at level L, data fills less than this share of the modules. */
const MAX_DATA_DENSITY = 0.75

/** The library takes the quiet zone in points and does not tell its module size. */
function getQuietZoneRatio(sizeBytes: number): number {
  const minModulesPerSide = Math.sqrt((sizeBytes * 8) / MAX_DATA_DENSITY)
  return (
    QUIET_ZONE_MODULE_COUNT / Math.max(minModulesPerSide, MIN_MODULES_PER_SIDE)
  )
}

/** Black on white in both colour schemes, since many scanners read nothing else. */
export function QrCodeCard({
  label,
  bytes,
  maxSize = MAX_SIZE,
}: QrCodeCardProps): ReactElement {
  const [size, setSize] = useState(INITIAL_SIZE)
  // The library documents segment arrays, which Shift JIS needs, but types `value` as a string.
  const value = useMemo(
    () => [{ data: bytes, mode: 'byte' }] as unknown as string,
    [bytes]
  )
  return (
    <Card style={[styles.card, { maxWidth: maxSize }]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.code}
        onLayout={({ nativeEvent }) =>
          setSize(Math.floor(nativeEvent.layout.width))
        }
      >
        <QRCode
          value={value}
          ecl="L"
          size={size}
          quietZone={size * getQuietZoneRatio(bytes.length)}
          color={FIXED_COLORS.black}
          backgroundColor={FIXED_COLORS.white}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    alignSelf: 'center',
    padding: spacing.xs,
    backgroundColor: FIXED_COLORS.white,
  },
  code: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
})
