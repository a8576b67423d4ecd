import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { ThemedText } from '@/components/ThemedText'
import { RECOGNIZER_MODEL_ID } from '@/features/models/modelCatalogue'
import { ModelRow } from '@/screens/shared/models/ModelRow'
import { SpeechEngineOptions } from '@/screens/shared/speechEngine/SpeechEngineOptions'
import { useSystemSpeech } from '@/screens/shared/speechEngine/useSystemSpeech'
import { useSettings } from '@/screens/shared/useSettings'

export function SpeechEngineScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { settings, visitLanguage, saveSettings } = useSettings()
  const systemSpeech = useSystemSpeech()
  return (
    <Screen title={t('settings.speechEngine')} onBack={navigation.goBack}>
      <SpeechEngineOptions
        selectedEngine={settings.speechEngine}
        systemStatus={systemSpeech.status}
        onSelect={(speechEngine) => saveSettings({ speechEngine })}
      />
      {settings.speechEngine === 'downloadable' && (
        <Card>
          <ModelRow modelId={RECOGNIZER_MODEL_ID} />
        </Card>
      )}
      {settings.speechEngine === 'system' &&
        systemSpeech.status === 'assetsMissing' && (
          <Button
            variant="tinted"
            label={t('speechEngine.system.install', {
              language: t(`common.languages.${visitLanguage}`),
            })}
            isLoading={systemSpeech.isInstalling}
            onPress={systemSpeech.installAssets}
          />
        )}
      <ThemedText variant="caption" color="textMuted" align="center">
        {t('speechEngine.footnote')}
      </ThemedText>
    </Screen>
  )
}
