import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { useAsyncAction } from '@/components/useAsyncAction'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { Note } from '@/types/note'

export function NoteFooter({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { noteActions, services } = useAppStores()
  // Stop, or another copy, may have replaced this note on the clipboard.
  const isOnClipboard = useAppState(
    'notes',
    (state) => state.clipboardNoteId === note.id
  )
  const copyStatus =
    note.copyStatus === 'copied' && !isOnClipboard
      ? 'outdated'
      : note.copyStatus
  const copyNote = useAsyncAction(async () => {
    await noteActions.copyNote(note.id)
    services.haptics.trigger('success')
  })
  return (
    <ButtonRow>
      <Button
        variant="tinted"
        icon={copyStatus === 'copied' ? Check : Copy}
        label={t(`note.copy.${copyStatus}`)}
        onPress={copyNote.run}
      />
      <Button
        icon={QrCode}
        label={t('note.showQr')}
        onPress={() => navigation.navigate('Qr', { noteId: note.id })}
      />
    </ButtonRow>
  )
}
