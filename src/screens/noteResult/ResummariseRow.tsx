import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import type { ShowSheet } from './activeSheet'

export function ResummariseRow({
  showSheet,
}: {
  showSheet: ShowSheet
}): ReactElement {
  const { t } = useTranslation()
  return (
    <ListRow
      icon={RefreshCw}
      title={t('note.resummarise.action')}
      titleColor="accentText"
      titleWeight="medium"
      onPress={() => showSheet({ kind: 'resummarise' })}
    />
  )
}
