import fc from 'fast-check'
import { expect, it } from 'vitest'
import { CONTEXT_TOKEN_COUNT as BUILT_IN_CONTEXT_TOKEN_COUNT } from '@/features/models/modelCatalogue'
import {
  DEFAULT_PRESET,
  MAX_PRESET_INSTRUCTIONS_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from '@/types/preset'
import type { SummaryRequest } from '@/types/summaryRequest'
import { joinMessageContents } from './messages'
import { buildPromptParts, type PromptPart } from './promptParts'

const CONTEXT_TOKEN_COUNT = 4096
const LONGEST_PRESET_REQUEST: SummaryRequest = {
  language: 'ja',
  preset: {
    ...DEFAULT_PRESET,
    name: '詳'.repeat(MAX_PRESET_NAME_LENGTH),
    instructions: '詳'.repeat(MAX_PRESET_INSTRUCTIONS_LENGTH),
  },
  transcript: [{ speaker: 'patient', text: '咳が出ます。' }],
}

function buildParts(texts: string[], instructions = '') {
  return buildPromptParts(
    {
      language: 'en',
      preset: { ...DEFAULT_PRESET, instructions },
      transcript: texts.map((text) => ({ speaker: 'patient', text })),
    },
    {
      contextTokenCount: CONTEXT_TOKEN_COUNT,
      countTokens: async (text) => Buffer.byteLength(text),
    }
  )
}

function getLines(part: PromptPart | undefined) {
  return part?.messages[1]?.content.match(/(?<=^Patient: ).*/gm) ?? []
}

const numberedTurns = fc
  .array(fc.tuple(fc.constantFrom('pain ', '痛み', '<'), fc.nat(900)), {
    maxLength: 20,
  })
  .map((turns) =>
    turns.map(([word, count], index) => `#${index}#${word.repeat(count)}`)
  )

it('fits every part in the context, with a quarter left for the output', async () => {
  await fc.assert(
    fc.asyncProperty(numberedTurns, async (texts) => {
      for (const { messages, maxTokenCount } of await buildParts(texts)) {
        const promptBytes = Buffer.byteLength(joinMessageContents(messages))
        expect(promptBytes + maxTokenCount).toBeLessThan(CONTEXT_TOKEN_COUNT)
        expect(maxTokenCount).toBeGreaterThanOrEqual(CONTEXT_TOKEN_COUNT / 4)
      }
    }),
    { seed: 1, numRuns: 50 }
  )
})

it('changes no full part when turns are appended', async () => {
  await fc.assert(
    fc.asyncProperty(numberedTurns, fc.nat(20), async (texts, turnCount) => {
      const fullParts = (await buildParts(texts.slice(0, turnCount))).slice(
        0,
        -1
      )

      const laterParts = await buildParts(texts)

      expect(laterParts.slice(0, fullParts.length)).toEqual(fullParts)
    }),
    { seed: 1, numRuns: 50 }
  )
})

it.each([
  ['words', (index: number) => `word${index} `],
  ['unbroken Japanese', (index: number) => `症状${index}`],
])('loses nothing of one enormous turn of %s', async (_, buildWord) => {
  const text = Array.from({ length: 5000 }, (_, index) =>
    buildWord(index)
  ).join('')

  const parts = await buildParts([text])

  const distinctLines = [...new Set(parts.flatMap(getLines))]
  expect(parts.length).toBeGreaterThan(10)
  expect(distinctLines.join('').replaceAll(' ', '')).toBe(
    text.replaceAll(' ', '')
  )
})

it('starts a part with the last line of the part before', async () => {
  const texts = Array.from({ length: 200 }, (_, index) => `Answer ${index}.`)

  const [first, second] = await buildParts(texts)

  expect(getLines(second)[0]).toMatch(/^Answer/)
  expect(getLines(second)[0]).toBe(getLines(first).at(-1))
})

it('returns no part for a transcript with no text', async () => {
  expect(await buildParts(['', ' '])).toEqual([])
})

it('fits the longest Japanese preset in the built-in context at two tokens a character', async () => {
  const parts = await buildPromptParts(LONGEST_PRESET_REQUEST, {
    contextTokenCount: BUILT_IN_CONTEXT_TOKEN_COUNT,
    countTokens: async (text) => text.length * 2,
  })

  expect(parts).toHaveLength(1)
})

it('fits the longest Japanese preset in 12,288 tokens at one token a byte', async () => {
  const parts = await buildPromptParts(LONGEST_PRESET_REQUEST, {
    contextTokenCount: 12_288,
    countTokens: async (text) => Buffer.byteLength(text),
  })

  expect(parts).toHaveLength(1)
})

it('rejects instructions that leave no room for the transcript', async () => {
  await expect(buildParts(['Cough.'], '詳'.repeat(2000))).rejects.toThrow(
    /leave no room for the transcript/
  )
})
