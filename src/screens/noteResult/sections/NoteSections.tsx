import { useNavigation } from '@react-navigation/native'
import ScanText from 'lucide-react-native/icons/scan-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { SectionHeader } from '@/components/SectionHeader'
import { findKeptMaskedSpans } from '@/features/noteOutput/formatNote'
import { getSectionKeys } from '@/features/noteOutput/noteSections'
import { KeptMaskedCard } from '@/screens/shared/note/KeptMaskedCard'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { Note } from '@/types/note'
import type { ShowSheet } from '../activeSheet'
import type { SectionEvidence } from '../useNoteEvidence'
import { OmissionsCard } from './OmissionsCard'
import { SoapSection } from './SoapSection'

interface NoteSectionsProps {
  note: Note
  evidence: SectionEvidence
  showSheet: ShowSheet
}

/** The body of a ready note. */
export function NoteSections({
  note,
  evidence,
  showSheet,
}: NoteSectionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deviceInfo } = useAppStores().services
  const isClipboardShared = useAppState(
    'settings',
    ({ settings }) => !settings.appOnlyStorage
  )
  return (
    <>
      <Card hasDividers>
        {getSectionKeys(note).map((soapKey) => (
          <SoapSection
            key={soapKey}
            note={note}
            soapKey={soapKey}
            lines={evidence.linesByKey[soapKey]}
            showSheet={showSheet}
          />
        ))}
        {deviceInfo.isTablet() && (
          <ListRow
            icon={ScanText}
            title={t('capture.title')}
            titleColor="accentText"
            titleWeight="medium"
            onPress={() =>
              navigation.navigate('DocumentCapture', { noteId: note.id })
            }
          />
        )}
      </Card>
      {isClipboardShared && (
        <KeptMaskedCard
          message={t('note.keptMasked')}
          spans={findKeptMaskedSpans(note)}
        />
      )}
      {evidence.omissions.length > 0 && (
        <>
          <SectionHeader title={t('note.omissions.title')} />
          <OmissionsCard note={note} omissions={evidence.omissions} />
        </>
      )}
    </>
  )
}
