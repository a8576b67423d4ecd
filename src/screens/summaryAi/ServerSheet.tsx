import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { useToast } from '@/components/Toast'
import { useAsyncAction } from '@/components/useAsyncAction'
import {
  buildServerFormSchema,
  getSavedKeyStatus,
  type ServerForm,
} from '@/features/summary/remote/serverForm'
import { SERVER_FIELDS, type RemoteAi } from '@/features/summary/summaryRoute'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { ConnectionTestPanel } from './ConnectionTestPanel'
import { DestinationBanner } from './DestinationBanner'
import { RemoveServerButton } from './RemoveServerButton'
import { ServerField } from './ServerField'
import { useConnectionTest } from './useConnectionTest'

interface ServerSheetProps {
  remoteAi: RemoteAi
  onClose(): void
}

export function ServerSheet({
  remoteAi,
  onClose,
}: ServerSheetProps): ReactElement {
  const { t } = useTranslation()
  const showToast = useToast()
  const { summaryRouter } = useAppStores()
  const settings = useAppState('settings', (state) => state.settings)
  const { control, handleSubmit, setFocus, formState } = useForm<ServerForm>({
    defaultValues: { url: settings[SERVER_FIELDS[remoteAi].url], key: '' },
    resolver: zodResolver(buildServerFormSchema(settings, remoteAi)),
  })
  const url = useWatch({ control, name: 'url' })
  const keyStatus = getSavedKeyStatus(settings, remoteAi, url)
  const route = t(`summaryAi.routes.${remoteAi}.title`)

  const { status, startTest, resetTest } = useConnectionTest(remoteAi)
  const testServer = handleSubmit((form) => {
    // The keyboard would cover the result.
    Keyboard.dismiss()
    void startTest(form)
  })
  const save = useAsyncAction(
    handleSubmit(async (form) => {
      await summaryRouter.saveServer(remoteAi, form)
      showToast({ message: t('summaryAi.form.saved', { route }) })
      onClose()
    })
  )

  return (
    <Sheet
      title={route}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={t('summaryAi.form.save')}
          isLoading={save.isPending}
          onPress={() => void save.run()}
        />
      }
    >
      <ServerField
        control={control}
        name="url"
        onEdit={resetTest}
        label={t('summaryAi.form.address')}
        placeholder={t(`summaryAi.form.addressExample.${remoteAi}`)}
        inputMode="url"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('key')}
      />
      <DestinationBanner remoteAi={remoteAi} url={url} />
      <ServerField
        control={control}
        name="key"
        onEdit={resetTest}
        label={t(`summaryAi.form.key.${remoteAi}`)}
        hint={t(`summaryAi.form.keyHint.${keyStatus}`)}
        secureTextEntry
        returnKeyType="done"
      />
      <ConnectionTestPanel status={status} onTest={() => void testServer()} />
      <RemoveServerButton remoteAi={remoteAi} onRemoved={onClose} />
    </Sheet>
  )
}
