import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useAsyncAction } from '@/components/useAsyncAction'
import { getSavedAddress, type RemoteAi } from '@/features/summary/summaryRoute'
import { useAppState, useAppStores } from '@/stores/useAppStores'

interface RemoveServerButtonProps {
  remoteAi: RemoteAi
  onRemoved(): void
}

/** Renders nothing when `remoteAi` has no saved server. */
export function RemoveServerButton({
  remoteAi,
  onRemoved,
}: RemoveServerButtonProps): ReactElement | null {
  const { t } = useTranslation()
  const { summaryRouter } = useAppStores()
  const settings = useAppState('settings', (state) => state.settings)
  const [isConfirming, setIsConfirming] = useState(false)
  const removal = useAsyncAction(async () => {
    await summaryRouter.removeServer(remoteAi)
    onRemoved()
  })
  const host = getSavedAddress(settings, remoteAi)?.host
  if (host === undefined) return null
  const isInUse = settings.summaryAi === remoteAi
  return (
    <>
      <Button
        label={t('summaryAi.form.remove')}
        variant="dangerTinted"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={Trash}
        title={t('summaryAi.remove.title', { host })}
        message={t(`summaryAi.remove.${isInUse ? 'messageInUse' : 'message'}`)}
        confirmLabel={t('summaryAi.remove.confirm')}
        isDestructive
        isPending={removal.isPending}
        onConfirm={() => void removal.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
