import { useNavigation } from '@react-navigation/native'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { shallow } from 'zustand/shallow'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { OptionRow } from '@/components/OptionRow'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { SwitchRow } from '@/components/SwitchRow'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import {
  scannerProfileSchema,
  STANDARD_SCANNER_PROFILE,
  type ScannerProfile,
} from '@/types/scannerProfile'
import { TestCodeSheet } from './TestCodeSheet'

const ENCODINGS = scannerProfileSchema.shape.encoding.options
const LINE_SEPARATORS = scannerProfileSchema.shape.lineSeparator.options

export function ScannerProfileScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { settings } = useAppStores()
  const profile = useAppState(
    'settings',
    (state) => state.settings.scannerProfile
  )
  const [isTestCodeVisible, setIsTestCodeVisible] = useState(false)
  const { run: updateProfile } = useAsyncAction(
    (changes: Partial<ScannerProfile>) =>
      settings
        .getState()
        .updateSettings({ scannerProfile: { ...profile, ...changes } })
  )

  return (
    <Screen
      title={t('qr.scanner.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('qr.test.show')}
          icon={QrCode}
          onPress={() => setIsTestCodeVisible(true)}
        />
      }
    >
      <Banner message={t('qr.scanner.introduction')} />
      <Card>
        <SwitchRow
          title={t('qr.scanner.header.name')}
          subtitle={t('qr.scanner.header.description')}
          isOn={profile.hasHeader}
          onChange={(hasHeader) => updateProfile({ hasHeader })}
        />
      </Card>

      <SectionHeader title={t('qr.scanner.encoding')} />
      <Card hasDividers role="radiogroup" aria-label={t('qr.scanner.encoding')}>
        {ENCODINGS.map((encoding) => (
          <OptionRow
            key={encoding}
            title={t(`qr.scanner.encodings.${encoding}.name`)}
            subtitle={t(`qr.scanner.encodings.${encoding}.description`)}
            isSelected={profile.encoding === encoding}
            onPress={() => updateProfile({ encoding })}
          />
        ))}
      </Card>

      <SectionHeader title={t('qr.scanner.separator')} />
      <Card
        hasDividers
        role="radiogroup"
        aria-label={t('qr.scanner.separator')}
      >
        {LINE_SEPARATORS.map((lineSeparator) => (
          <OptionRow
            key={lineSeparator}
            title={t(`qr.scanner.separators.${lineSeparator}.name`)}
            subtitle={t(`qr.scanner.separators.${lineSeparator}.description`)}
            isSelected={profile.lineSeparator === lineSeparator}
            onPress={() => updateProfile({ lineSeparator })}
          />
        ))}
      </Card>

      {!shallow(profile, STANDARD_SCANNER_PROFILE) && (
        <Button
          label={t('qr.scanner.reset')}
          variant="plain"
          onPress={() => updateProfile(STANDARD_SCANNER_PROFILE)}
        />
      )}
      {isTestCodeVisible && (
        <TestCodeSheet onClose={() => setIsTestCodeVisible(false)} />
      )}
    </Screen>
  )
}
