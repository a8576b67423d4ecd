import { useNavigation } from '@react-navigation/native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import BookA from 'lucide-react-native/icons/book-a'
import Captions from 'lucide-react-native/icons/captions'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { SectionHeader } from '@/components/SectionHeader'
import { SwitchRow } from '@/components/SwitchRow'
import { useSettings } from '@/screens/shared/useSettings'
import { useAppState } from '@/stores/useAppStores'
import { SettingsRow } from './SettingsRow'

export function RecordingSection(): ReactElement {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { settings, saveSettings } = useSettings()
  const hasVoiceprint = useAppState(
    'voiceprint',
    (state) => state.voiceProfile !== null
  )
  const termCount = useAppState('dictionary', (state) => state.terms.length)
  return (
    <>
      <SectionHeader title={t('settings.sections.recording')} />
      <Card hasDividers>
        <SettingsRow
          icon={AudioLines}
          title={t('settings.speechEngine')}
          value={t(`speechEngine.names.${settings.speechEngine}`)}
          onPress={() => navigate('SpeechEngine')}
        />
        <SwitchRow
          hasIconTile
          icon={Captions}
          title={t('settings.liveTranscription')}
          subtitle={
            settings.liveTranscription
              ? undefined
              : t('settings.liveTranscriptionOff')
          }
          isOn={settings.liveTranscription}
          onChange={(liveTranscription) => saveSettings({ liveTranscription })}
        />
        <SettingsRow
          icon={MicVocal}
          title={t('settings.voice')}
          value={t(
            hasVoiceprint ? 'settings.voiceRegistered' : 'settings.voiceMissing'
          )}
          onPress={() => navigate('VoiceRegistration')}
        />
        <SettingsRow
          icon={BookA}
          title={t('settings.dictionary')}
          value={t('settings.termCount', { count: termCount })}
          onPress={() => navigate('Dictionary')}
        />
      </Card>
    </>
  )
}
