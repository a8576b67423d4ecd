import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppState, useAppStores } from '@/stores/useAppStores'

export function UnreadableNotesBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { reloadUnreadableNotes, deleteNotes } = useAppStores().notes.getState()
  const unreadableNotes = useAppState('notes', (state) => state.unreadableNotes)
  const hasLoadFailed = useAppState('notes', (state) => state.hasLoadFailed)
  const reload = useAsyncAction(reloadUnreadableNotes)
  const deleteDamagedNotes = useAsyncAction(() =>
    deleteNotes(unreadableNotes.map(({ id }) => id))
  )
  const retryAction = { label: t('common.retry'), onPress: reload.run }
  if (hasLoadFailed) {
    return (
      <Banner
        tone="caution"
        message={t('history.loadFailed')}
        action={retryAction}
      />
    )
  }
  if (unreadableNotes.length === 0) return null

  // A keychain or storage error can pass, so deletion is offered only when every note is damaged.
  const errorCode =
    unreadableNotes.find((note) => note.errorCode !== 'recordDamaged')
      ?.errorCode ?? 'recordDamaged'
  return (
    <Banner
      tone="caution"
      title={t('history.unreadable.title', { count: unreadableNotes.length })}
      message={t(
        errorCode === 'recordDamaged'
          ? 'history.unreadable.damaged'
          : `errors.${errorCode}.message`
      )}
      action={
        errorCode === 'recordDamaged'
          ? { label: t('common.delete'), onPress: deleteDamagedNotes.run }
          : retryAction
      }
    />
  )
}
