import { expect, it } from 'vitest'
import type { EvidenceFlag } from '@/features/evidence/evidenceTypes'
import { createI18n } from '@/i18n/createI18n'
import { describeFlag } from './describeFlag'

const QUOTING_FLAGS: EvidenceFlag[] = [
  { kind: 'numberNotSpoken', number: '120/80' },
  { kind: 'unitNotSpoken', quantity: '100 mg', spokenQuantity: '100 mcg' },
  { kind: 'drugNotSpoken', drug: '$t(note.title) {{number}}' },
  { kind: 'negationConflict', finding: 'fever', isNegatedInNote: true },
  { kind: 'negationConflict', finding: 'fever', isNegatedInNote: false },
  {
    kind: 'valueMisattached',
    value: '5 mg',
    subject: 'aspirin',
    spokenSubject: 'ramipril',
  },
  { kind: 'relativeFinding', finding: 'asthma', spokenRelative: 'mother' },
]

it.each(['en', 'ja'] as const)(
  'quotes every value of a flag in %s',
  (language) => {
    const { t } = createI18n(language)
    for (const flag of QUOTING_FLAGS) {
      const quotedValues = Object.values(flag).filter(
        (value) => typeof value === 'string' && value !== flag.kind
      )
      for (const value of quotedValues) {
        expect(describeFlag(flag, t)).toContain(value)
      }
    }
  }
)

it('tells which of the note and the visit has the side or the denial', () => {
  const { t } = createI18n('en')

  expect(
    describeFlag({ kind: 'sideConflict', side: 'left', spokenSide: 'right' }, t)
  ).toBe('The note says left, but right was heard.')
  expect(
    describeFlag(
      { kind: 'negationConflict', finding: 'fever', isNegatedInNote: true },
      t
    )
  ).toBe('The note denies “fever”, but it was reported.')
})
