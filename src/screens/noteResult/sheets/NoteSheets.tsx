import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  editLine,
  editSection,
  getDisplayLines,
} from '@/features/noteEditing/editSection'
import { LabelSheet } from '@/screens/shared/note/LabelSheet'
import type { Note } from '@/types/note'
import type { Preset } from '@/types/preset'
import type { ActiveSheet, ShowSheet } from '../activeSheet'
import type { SectionEvidence } from '../useNoteEvidence'
import { DeleteNoteDialog } from './DeleteNoteDialog'
import { EvidenceSheet } from './EvidenceSheet'
import { NoteMenuSheet } from './NoteMenuSheet'
import { OmissionsSheet } from './OmissionsSheet'
import { ResummariseSheet } from './ResummariseSheet'
import { TextEditSheet } from './TextEditSheet'
import { TurnSheet } from './TurnSheet'
import { UndoSummaryDialog } from './UndoSummaryDialog'

interface NoteSheetsProps {
  sheet: ActiveSheet
  note: Note
  evidence: SectionEvidence
  isEditable: boolean
  showSheet: ShowSheet
  onResummarise(preset: Preset): void
}

export function NoteSheets({
  sheet,
  note,
  evidence,
  isEditable,
  showSheet,
  onResummarise,
}: NoteSheetsProps): ReactElement | undefined {
  const { t } = useTranslation()
  const onClose = (): void => showSheet(null)

  switch (sheet.kind) {
    case 'menu':
      return (
        <NoteMenuSheet
          note={note}
          isEditable={isEditable}
          showSheet={showSheet}
        />
      )
    case 'label':
      return (
        <LabelSheet
          noteId={note.id}
          initialLabel={note.label}
          onClose={onClose}
        />
      )
    case 'delete':
      return <DeleteNoteDialog noteId={note.id} onClose={onClose} />
    case 'undo':
      return <UndoSummaryDialog noteId={note.id} onClose={onClose} />
    case 'resummarise':
      return (
        <ResummariseSheet
          note={note}
          pickedPreset={sheet.pickedPreset}
          showSheet={showSheet}
          onStart={onResummarise}
        />
      )
    case 'omissions':
      return (
        <OmissionsSheet
          note={note}
          omissions={evidence.omissions}
          onClose={onClose}
        />
      )
    case 'turn': {
      const segment = note.transcript[sheet.segmentIndex]
      return (
        segment && (
          <TurnSheet
            note={note}
            segment={segment}
            segmentIndex={sheet.segmentIndex}
            onClose={onClose}
          />
        )
      )
    }
    case 'evidence': {
      const { position } = sheet
      const line = evidence.linesByKey[position.soapKey][position.lineIndex]
      return (
        line && (
          <EvidenceSheet
            note={note}
            position={position}
            line={line}
            showSheet={showSheet}
          />
        )
      )
    }
    case 'editLine': {
      const { soapKey, lineIndex } = sheet.position
      return (
        <TextEditSheet
          note={note}
          soapKey={soapKey}
          title={t('note.evidence.editLine')}
          hint={t('note.editor.lineHint')}
          initialText={getDisplayLines(note, soapKey)[lineIndex] ?? ''}
          applyEdit={(current, text) => editLine(current, sheet.position, text)}
          onClose={onClose}
        />
      )
    }
    case 'editSection':
      return (
        <TextEditSheet
          note={note}
          soapKey={sheet.soapKey}
          title={t('note.editor.sectionTitle')}
          hint={t('note.editor.sectionHint')}
          initialText={getDisplayLines(note, sheet.soapKey).join('\n')}
          applyEdit={(current, text) =>
            editSection(current, sheet.soapKey, text)
          }
          onClose={onClose}
        />
      )
  }
}
