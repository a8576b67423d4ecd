import { describe, expect, it } from 'vitest'
import { buildVisitNote } from '../../../test/builders/buildVisitNote'
import { setSpanUnmasked } from './editMasking'
import {
  addOmission,
  editLine,
  editSection,
  getDisplayLines,
  keepLine,
} from './editSection'

const FLAGGED_LINE = { soapKey: 'p', lineIndex: 0 } as const

describe('editSection', () => {
  it('masks a typed phone number', () => {
    const note = editSection(buildVisitNote(), 'p', 'Phone 07700 900123.')

    expect(note.soap.p).toBe('Phone [PHONE1].')
  })

  it('stores a typed known name as its placeholder', () => {
    const note = editSection(buildVisitNote(), 'p', 'Advised grace as well.')

    expect(note.soap.p).toBe('Advised [NAME2] as well.')
  })

  it('stores an unmasked span as its placeholder again', () => {
    const note = setSpanUnmasked(buildVisitNote(), '[NAME2]', true)
    const displayText = getDisplayLines(note, 's').join('\n')

    const editedNote = editSection(
      note,
      's',
      displayText.replace('well', 'ill')
    )

    expect(displayText).toContain('daughter Grace')
    expect(editedNote.soap.s).toContain('daughter [NAME2], who is ill.')
  })

  it('keeps an untouched line whose unmasked span joins a word', () => {
    const note = setSpanUnmasked(
      buildVisitNote({ soap: { s: '[NAME2]s dog.', o: '', a: '', p: '' } }),
      '[NAME2]',
      true
    )

    expect(editSection(note, 's', 'Graces dog.\nCough.').soap.s).toBe(
      '[NAME2]s dog.\nCough.'
    )
  })

  it('changes nothing when only white space differs', () => {
    const note = buildVisitNote({ copyStatus: 'copied' })
    const displayText = ` ${getDisplayLines(note, 's').join('\r\n\n')}\n`

    expect(editSection(note, 's', displayText)).toBe(note)
  })

  it('keeps the flag of an untouched line, and flags no typed line', () => {
    const note = buildVisitNote()

    const editedNote = editSection(note, 'p', `${note.soap.p}\nAspirin 75 mg.`)

    expect(editedNote.flagCount).toBe(1)
  })

  it('marks the copy as outdated and the note as edited', () => {
    const note = editSection(buildVisitNote({ copyStatus: 'copied' }), 'a', '')

    expect(note).toMatchObject({ copyStatus: 'outdated', hasEdits: true })
  })

  it('gives a new span no placeholder that the summariser invented', () => {
    const note = buildVisitNote({
      soap: { s: 'Call [PHONE1].', o: '', a: '', p: '' },
    })

    expect(editSection(note, 'p', 'Phone 07700 900123.').soap.p).toBe(
      'Phone [PHONE2].'
    )
  })
})

describe('editLine', () => {
  it('replaces one line and clears its flag', () => {
    const note = editLine(buildVisitNote(), FLAGGED_LINE, 'Amoxicillin 1 g.')

    expect(note.soap.p).toBe(
      'Amoxicillin 1 g.\nReview in 48 hours if not improving.'
    )
    expect(note.flagCount).toBe(0)
  })

  it('removes a line that is emptied', () => {
    expect(editLine(buildVisitNote(), FLAGGED_LINE, ' ').soap.p).toBe(
      'Review in 48 hours if not improving.'
    )
  })
})

describe('keepLine', () => {
  it('clears the flag and leaves the copy current', () => {
    const note = buildVisitNote({ copyStatus: 'copied' })

    expect(keepLine(note, FLAGGED_LINE)).toMatchObject({
      soap: note.soap,
      flagCount: 0,
      copyStatus: 'copied',
    })
  })
})

describe('addOmission', () => {
  it('appends the line once when tapped twice', () => {
    const omission = { soapKey: 'a', text: 'Allergy: codeine.' } as const

    const note = addOmission(addOmission(buildVisitNote(), omission), omission)

    expect(note.soap.a).toBe(`${buildVisitNote().soap.a}\nAllergy: codeine.`)
  })
})
