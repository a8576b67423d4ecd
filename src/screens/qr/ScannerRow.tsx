import { useNavigation } from '@react-navigation/native'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { joinDetails } from '@/i18n/formatters'
import {
  STANDARD_SCANNER_PROFILE as STANDARD,
  type ScannerProfile,
} from '@/types/scannerProfile'

/** Names the options that differ from the standard profile. */
export function ScannerRow({
  profile,
}: {
  profile: ScannerProfile
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { encoding, lineSeparator, hasHeader } = profile
  const differences = joinDetails([
    encoding !== STANDARD.encoding &&
      t(`qr.scanner.encodings.${encoding}.name`),
    lineSeparator !== STANDARD.lineSeparator &&
      t(`qr.scanner.separators.${lineSeparator}.name`),
    !hasHeader && t('qr.scanner.noHeader'),
  ])
  return (
    <ListRow
      icon={ScanLine}
      title={t('qr.scanner.title')}
      value={differences || t('qr.scanner.standard')}
      hasChevron
      onPress={() => navigation.navigate('ScannerProfile')}
    />
  )
}
