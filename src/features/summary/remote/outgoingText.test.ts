import fc from 'fast-check'
import { expect, it } from 'vitest'
import { addManualSpan, extendMaskMap } from '@/features/masking/maskMap'
import { languageSchema } from '@/types/language'
import type { MaskSpan } from '@/types/maskSpan'
import { DEFAULT_PRESET } from '@/types/preset'
import { speakerSchema } from '@/types/segment'
import { summaryRequestSchema } from '@/types/summaryRequest'
import { buildNote } from '../../../../test/builders/buildNote'
import { buildSegments } from '../../../../test/builders/buildVisitNote'
import { createTestSummaryRouter } from '../../../../test/builders/createTestSummaryRouter'

const SERVER_URL = 'https://notes.example.com/'
const LABEL = 'Ticket-4711'
const WORDS = [
  'Helen Okafor',
  'OKAFOR',
  'Zyxwell',
  '山田花子',
  '090-1234-5678',
  'cough',
  '頭痛',
]
const PHRASES = [
  'My name is Helen Okafor.',
  'Thank you, Mr Brennan.',
  'What is your date of birth?',
  'I was born on 9 March 1961.',
  'My number is 07700 900123.',
  'I live at 14 Mill Lane.',
  '山田花子と申します。',
  '昭和36年3月9日生まれです。',
  '電話番号は090-1234-5678です。',
  '[NAME1]',
  '[NAME',
  '"\\',
]

const textArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(
        fc.constantFrom(...WORDS, ...PHRASES),
        fc.string({ unit: 'grapheme', maxLength: 3 })
      ),
      fc.constantFrom(' ', '', '\n', '、')
    ),
    { maxLength: 5 }
  )
  .map((pieces) => pieces.flat().join(''))

const noteArbitrary = fc
  .record({
    language: fc.constantFrom(...languageSchema.options),
    summaryAi: fc.constantFrom('cloud' as const, 'custom' as const),
    turns: fc.array(
      fc.tuple(fc.constantFrom(...speakerSchema.options), textArbitrary)
    ),
    name: textArbitrary,
    instructions: textArbitrary,
    manualOriginals: fc.subarray(WORDS),
    unmaskedIndexes: fc.array(fc.nat(8)),
  })
  .map(
    ({
      language,
      summaryAi,
      turns,
      name,
      instructions,
      manualOriginals,
      unmaskedIndexes,
    }) => {
      const transcript = buildSegments(turns)
      const texts = transcript.map(({ text }) => text)
      const maskMap = manualOriginals
        .reduce(
          (spans, original) => addManualSpan(spans, original, 'name', texts),
          extendMaskMap([], transcript, language)
        )
        .map((span, index) => ({
          ...span,
          userUnmasked: unmaskedIndexes.includes(index),
        }))
      const preset = { ...DEFAULT_PRESET, name, instructions }
      return buildNote({
        language,
        summaryAi,
        transcript,
        maskMap,
        preset,
        label: LABEL,
        serverUrl: SERVER_URL,
      })
    }
  )

/** A matcher written apart from the app's: Latin text matches as whole words, in any case. */
function containsOriginal(text: string, original: string) {
  const escapedOriginal = original.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
  const wordCharacter = String.raw`[\p{Script=Latin}\p{M}\p{N}]`
  const start = /^[a-z\d]/i.test(original) ? `(?<!${wordCharacter})` : ''
  const end = /[a-z\d]$/i.test(original) ? `(?!${wordCharacter})` : ''
  return new RegExp(start + escapedOriginal + end, 'iu').test(text)
}

it('sends an external host no original and no label, for any transcript, preset and unmasking', async () => {
  const { router, services, summarise } = await createTestSummaryRouter()
  await router.saveServer('cloud', { url: SERVER_URL, key: 'key' })
  let checkedSpanCount = 0

  await fc.assert(
    fc.asyncProperty(noteArbitrary, async (note) => {
      const spans: MaskSpan[] = [...note.maskMap]
      await summarise(note, {
        onBeforeSend: async ({ maskMap }) => void spans.push(...maskMap),
      })

      const request = services.httpClient.postRequests.pop()
      const { transcript, preset } = summaryRequestSchema.parse(
        JSON.parse(request?.body ?? '')
      )
      const sentTexts = [
        ...transcript.map(({ text }) => text),
        preset.name,
        preset.instructions,
      ]
      const leakedSpans = spans.filter(({ original }) =>
        sentTexts.some((text) => containsOriginal(text, original))
      )
      expect(leakedSpans).toEqual([])
      expect(JSON.stringify(request)).not.toContain(LABEL)
      checkedSpanCount += spans.length
    }),
    { seed: 1, numRuns: 200 }
  )
  expect(checkedSpanCount).toBeGreaterThan(1000)
})

it('masks an identifier that only the preset has, and reports it in the map', async () => {
  const { services, summarise } = await createTestSummaryRouter()
  const preset = {
    ...DEFAULT_PRESET,
    instructions: 'Add our phone number, 07700 900123.',
  }
  const spans: MaskSpan[] = []

  await summarise(
    buildNote({ summaryAi: 'custom', serverUrl: SERVER_URL, preset }),
    {
      onBeforeSend: async ({ maskMap }) => void spans.push(...maskMap),
    }
  )

  expect(services.httpClient.postRequests[0]?.body).toContain(
    'number, [PHONE1].'
  )
  expect(spans).toMatchObject([{ original: '07700 900123' }])
})
