import { describe, expect, it } from 'vitest'
import { DEFAULT_PRESET } from '@/types/preset'
import { EMPTY_SOAP, type Soap } from '@/types/soap'
import { buildVisitNote } from '../../../test/builders/buildVisitNote'
import { applySummary, undoSummary, type Summary } from './applySummary'
import { maskMissedText } from './editMasking'
import { editSection } from './editSection'
import { insertCapturedText } from './insertCapturedText'

function buildSummary(soap: Partial<Soap>): Summary {
  return {
    soap: { ...EMPTY_SOAP, ...soap },
    summaryOrigin: { summaryAi: 'custom', host: '192.168.1.20' },
    preset: { ...DEFAULT_PRESET, id: 'brief', name: 'Brief' },
  }
}

describe('applySummary', () => {
  it('masks known and new identifiers in the reply', () => {
    const summary = buildSummary({ s: 'Helen Okafor, phone 07700 900123.' })

    expect(applySummary(buildVisitNote(), summary).soap.s).toBe(
      '[NAME1], phone [PHONE1].'
    )
  })

  it('counts the flagged lines of the new summary', () => {
    const summary = buildSummary({ p: 'Warfarin 12 mg.\nDigoxin 125 mcg.' })

    expect(applySummary(buildVisitNote(), summary).flagCount).toBe(2)
  })

  it('offers no Undo for the first summary', () => {
    const note = buildVisitNote({ soap: EMPTY_SOAP, summaryOrigin: null })

    expect(applySummary(note, buildSummary({})).previousSummary).toBeNull()
  })

  it('marks the copy as outdated', () => {
    const note = buildVisitNote({ copyStatus: 'copied' })

    expect(applySummary(note, buildSummary({})).copyStatus).toBe('outdated')
  })
})

describe('undoSummary', () => {
  it('restores the edits, preset, origin and flag count', () => {
    const note = editSection(buildVisitNote(), 'a', 'Pneumonia, score 1.')

    expect(undoSummary(applySummary(note, buildSummary({})))).toEqual(note)
  })

  it('restores the edits after a second summary that replaced none', () => {
    const note = editSection(buildVisitNote(), 'a', 'Pneumonia, score 1.')
    const firstNote = applySummary(note, buildSummary({ a: 'First.' }))

    const secondNote = applySummary(firstNote, buildSummary({ a: 'Second.' }))

    expect(undoSummary(secondNote).soap.a).toBe('Pneumonia, score 1.')
  })

  it('restores the latest summary when no version has edits', () => {
    const note = applySummary(buildVisitNote(), buildSummary({ a: 'First.' }))

    const secondNote = applySummary(note, buildSummary({ a: 'Second.' }))

    expect(undoSummary(secondNote).soap.a).toBe('First.')
  })

  it('does not bring back text that was masked in between', () => {
    const note = applySummary(buildVisitNote(), buildSummary({}))

    const undoneNote = undoSummary(maskMissedText(note, 'Crackles', 'name'))

    expect(undoneNote.soap.o).not.toContain('Crackles')
  })
})

describe('captured text', () => {
  const summary = buildSummary({ o: 'Chest clear.' })
  const capturedNote = insertCapturedText(
    buildVisitNote({ soap: { ...EMPTY_SOAP, o: 'Crackles.' } }),
    'CRP 4B mg/L\r\n\nNegative\nNegative\nHelen Okafor'
  )

  it('is masked, appended to O and not flagged', () => {
    expect(capturedNote.soap.o).toBe(
      'Crackles.\nCRP 4B mg/L\nNegative\nNegative\n[NAME1]'
    )
    expect(capturedNote.flagCount).toBe(0)
  })

  it('stays in O through a summary, with its repeated lines', () => {
    expect(applySummary(capturedNote, summary).soap.o).toBe(
      'Chest clear.\nCRP 4B mg/L\nNegative\nNegative\n[NAME1]'
    )
  })

  it('stays in its corrected form, without the lines typed elsewhere', () => {
    const editedNote = editSection(
      capturedNote,
      'o',
      'Pale.\nCrackles.\nCRP 48 mg/L\nNegative\nNegative\n[NAME1]'
    )

    expect(applySummary(editedNote, summary).soap.o).toBe(
      'Chest clear.\nCRP 48 mg/L\nNegative\nNegative\n[NAME1]'
    )
  })

  it('does not return after it is deleted', () => {
    const editedNote = editSection(capturedNote, 'o', 'Crackles.')

    expect(applySummary(editedNote, summary).soap.o).toBe('Chest clear.')
  })

  it('survives Undo of an earlier summary', () => {
    const note = insertCapturedText(applySummary(capturedNote, summary), 'Hb 9')

    expect(undoSummary(note).soap.o).toBe(`${capturedNote.soap.o}\nHb 9`)
  })
})
