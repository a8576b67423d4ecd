import { useNavigation } from '@react-navigation/native'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Info from 'lucide-react-native/icons/info'
import Languages from 'lucide-react-native/icons/languages'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { SectionHeader } from '@/components/SectionHeader'
import { OptionSheet } from '@/screens/shared/OptionSheet'
import { useSettings } from '@/screens/shared/useSettings'
import { languageSchema, type Language } from '@/types/language'
import { SettingsRow } from './SettingsRow'

export function AppSection(): ReactElement {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { settings, saveSettings } = useSettings()
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false)
  const getLanguageName = (language: Language | null): string =>
    language === null
      ? t('settings.deviceLanguage')
      : t(`common.languages.${language}`)

  return (
    <>
      <SectionHeader title={t('settings.sections.app')} />
      <Card hasDividers>
        <SettingsRow
          icon={BadgeCheck}
          title={t('settings.subscription')}
          value={t(`settings.entitlements.${settings.entitlement}`)}
          onPress={() => navigate('Subscription', {})}
        />
        <SettingsRow
          icon={Languages}
          title={t('settings.language')}
          value={getLanguageName(settings.interfaceLanguage)}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <SettingsRow
          icon={Info}
          title={t('settings.about')}
          onPress={() => navigate('About')}
        />
      </Card>
      {isChoosingLanguage && (
        <OptionSheet
          title={t('settings.language')}
          options={[null, ...languageSchema.options].map((value) => ({
            value,
            title: getLanguageName(value),
          }))}
          selectedValue={settings.interfaceLanguage}
          onSelect={(interfaceLanguage) => saveSettings({ interfaceLanguage })}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  )
}
