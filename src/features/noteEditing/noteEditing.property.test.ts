import fc from 'fast-check'
import { expect, it } from 'vitest'
import { toDisplayText } from '@/features/masking/displayText'
import { formatMaskedNote } from '@/features/noteOutput/formatNote'
import { buildQrParts } from '@/features/noteOutput/qrParts'
import { maskTypeSchema } from '@/types/maskSpan'
import { noteSchema, type Note } from '@/types/note'
import { SOAP_KEYS, splitLines } from '@/types/soap'
import { buildVisitNote } from '../../../test/builders/buildVisitNote'
import { ALL_SCANNER_PROFILES } from '../../../test/builders/scannerProfiles'
import { applySummary, undoSummary } from './applySummary'
import { correctTurn } from './correctTurn'
import { maskMissedText, setSpanUnmasked } from './editMasking'
import { editLine, editSection, getDisplayLines, keepLine } from './editSection'
import { insertCapturedText } from './insertCapturedText'

const PROPERTY_OPTIONS = { seed: 11, numRuns: 60 }

// Several differ from an original only until they are transliterated or joined.
const identifier = fc.constantFrom(
  ...['Grace', 'GRACE', 'Ｇｒａｃｅ', 'Grâce', 'Helen Okafor', 'Hélen Okafor'],
  ...['Helen\nOkafor', 'Mill\u00a0Lane', 'Zoe', 'Zoë', 'Strauß', 'Strauss'],
  ...['07700 900123', '07700\n900123', '9 March 1961', '山田', 'Mr Patel']
)
const filler = fc.constantFrom(
  ...['cough', '5 µg', 'my name is', 's', '[NAME1]', '[NAME2]', '[NAME7]']
)
const text = fc
  .array(
    fc.tuple(
      fc.oneof(identifier, filler),
      fc.constantFrom(' ', '\n', '. ', '')
    ),
    { minLength: 1, maxLength: 4 }
  )
  .map((pairs) => pairs.flat().join(''))
const soapKey = fc.constantFrom(...SOAP_KEYS)
const position = fc.record({ soapKey, lineIndex: fc.nat(2) })

const edit = fc.oneof<fc.Arbitrary<(note: Note) => Note>[]>(
  fc.tuple(soapKey, text).map(
    ([key, typedText]) =>
      (note) =>
        editSection(
          note,
          key,
          getDisplayLines(note, key).join('\n') + typedText
        )
  ),
  fc.tuple(position, text).map((values) => (note) => editLine(note, ...values)),
  position.map((value) => (note) => keepLine(note, value)),
  text.map((value) => (note) => insertCapturedText(note, value)),
  fc
    .record({ s: text, o: text, a: text, p: text })
    .map((soap) => (note) => applySummary(note, { ...note, soap })),
  fc.constant(undoSummary),
  fc.tuple(fc.nat(3), text).map(([index, typedText]) => (note) => {
    const turnText = note.transcript[index]?.text ?? ''
    return correctTurn(note, index, {
      speaker: 'patient',
      text: toDisplayText(turnText, note.maskMap) + typedText,
    })
  }),
  fc
    .tuple(identifier, fc.constantFrom(...maskTypeSchema.options))
    .map((values) => (note) => maskMissedText(note, ...values)),
  fc.tuple(fc.nat(), fc.boolean()).map(([index, isUnmasked]) => (note) => {
    const span = note.maskMap[index % note.maskMap.length]
    return setSpanUnmasked(note, span?.placeholder ?? '', isUnmasked)
  })
)

const editedNote = fc
  .array(edit, { maxLength: 8, size: 'max' })
  .map((edits) => edits.reduce((note, apply) => apply(note), buildVisitNote()))

/** Independent of the masking code: ignores case and width, and matches Latin text as whole words. */
function containsOriginal(outputText: string, original: string) {
  const normalize = (value: string) => value.normalize('NFKC').toLowerCase()
  const source = normalize(original)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/^(?=\p{sc=Latin})/u, '(?<!\\p{sc=Latin})')
    .replace(/(?<=\p{sc=Latin})$/u, '(?!\\p{sc=Latin})')
    .replace(/^(?=\d)/, '(?<!\\d)')
    .replace(/(?<=\d)$/, '(?!\\d)')
  const textWithoutPlaceholders = outputText.replace(/\[[A-Z]+\d+\]/g, '|')
  return new RegExp(source, 'u').test(normalize(textWithoutPlaceholders))
}

it('lets no original into the masked note or a QR code, after any edits', () => {
  fc.assert(
    fc.property(
      editedNote,
      fc.option(soapKey, { nil: undefined }),
      fc.subarray(ALL_SCANNER_PROFILES, { minLength: 6, maxLength: 6 }),
      (note, key, profiles) => {
        const maskedText = formatMaskedNote(note, key)
        const scannedTexts = profiles.map((profile) =>
          buildQrParts(maskedText, profile, note.maskMap)
            .parts.map((part) => part.text.replace(/^\d+\/\d+\|/, ''))
            .join('')
        )

        const leakedSpans = note.maskMap.filter(({ original }) =>
          [maskedText, ...scannedTexts].some((outputText) =>
            containsOriginal(outputText, original)
          )
        )

        expect(leakedSpans).toEqual([])
      }
    ),
    PROPERTY_OPTIONS
  )
})

it('keeps the note valid, its placeholders stable and its captured lines in O', () => {
  const initialSpans = buildVisitNote().maskMap.map(
    ({ placeholder, original }) => ({ placeholder, original })
  )
  fc.assert(
    fc.property(editedNote, (note) => {
      const captured = expect.arrayContaining(note.capturedLines)

      expect(noteSchema.parse(note)).toEqual(note)
      expect(note.maskMap.slice(0, initialSpans.length)).toMatchObject(
        initialSpans
      )
      expect(splitLines(note.soap.o)).toEqual(captured)
      expect(note.acceptedLines).toEqual(captured)
      expect(splitLines(undoSummary(note).soap.o)).toEqual(captured)
    }),
    PROPERTY_OPTIONS
  )
})

it('changes nothing when an editor saves the text that it showed', () => {
  fc.assert(
    fc.property(editedNote, soapKey, (note, key) => {
      const displayText = getDisplayLines(note, key).join('\n')

      expect(editSection(note, key, displayText).soap).toEqual(note.soap)
    }),
    PROPERTY_OPTIONS
  )
})
