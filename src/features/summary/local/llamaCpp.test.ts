import { spawnSync } from 'node:child_process'
import { describe, expect, it, onTestFinished } from 'vitest'
import type { LanguageModel } from '@/services/languageModel'
import { DEFAULT_PRESET } from '@/types/preset'
import { createNodeLanguageModel } from '../../../../dev/node/languageModel'
import {
  createRandomWeightsModel,
  RANDOM_WEIGHTS_FILE,
} from '../../../../dev/node/randomWeightsModel'
import { buildNote } from '../../../../test/builders/buildNote'
import {
  buildSegments,
  buildVisitNote,
} from '../../../../test/builders/buildVisitNote'
import {
  buildLongTranscript,
  createTestSummaryRouter,
} from '../../../../test/builders/createTestSummaryRouter'
import { escapePromptText } from '../prompt/escapePromptText'

const shortNote = buildNote({
  transcript: buildSegments([['patient', 'Cough.']]),
})

async function createRouter(
  languageModel: LanguageModel,
  contextTokenCount = 4096
) {
  const fixture = await createTestSummaryRouter({ languageModel })
  fixture.readyModels.language = { ...RANDOM_WEIGHTS_FILE, contextTokenCount }
  onTestFinished(() => languageModel.release())
  return fixture
}

describe('against real llama.cpp', () => {
  it.each([
    ['en', (index: number) => `Pain ${index} is worse.`],
    ['ja', (index: number) => `痛み${index}。`],
  ] as const)(
    'gives the model every turn of a 90-minute %s visit within 4,096 tokens',
    async (language, buildText) => {
      const model = createRandomWeightsModel()
      const { summarise } = await createRouter(model)
      const transcript = buildLongTranscript(360, buildText)

      await summarise(buildNote({ language, transcript }))

      const prompts = model.completions.map(({ userText }) => userText).join()
      expect(transcript.filter(({ text }) => !prompts.includes(text))).toEqual(
        []
      )
      expect(model.completions.length).toBeGreaterThan(3)
      for (const { stopReason, promptTokenCount } of model.completions) {
        expect(stopReason).toBe('endOfText')
        expect(promptTokenCount).toBeLessThanOrEqual(4096 * 0.75)
      }
    }
  )

  it("constrains the output to the preset's sections, in its order", async () => {
    const model = createRandomWeightsModel()
    const { summarise } = await createRouter(model)
    const preset = { ...DEFAULT_PRESET, sections: ['P' as const, 'S' as const] }

    await summarise({ ...shortNote, preset })

    const output = JSON.parse(model.completions[0]?.text ?? '')
    expect(Object.keys(output)).toEqual(['p', 's'])
  })

  it('evaluates only the end of the prompt after a prefill, and all of it once cleared', async () => {
    const model = createRandomWeightsModel()
    const { prefill, summarise } = await createRouter(model)
    const note = buildVisitNote()
    await prefill({ ...note, transcript: note.transcript.slice(0, -1) })

    await summarise(note)
    await summarise(note)

    const [, warmShare, coldShare] = model.completions.map(
      (completion) =>
        completion.evaluatedTokenCount / completion.promptTokenCount
    )
    expect(warmShare).toBeLessThan(0.15)
    expect(coldShare).toBe(1)
  })

  it('stops generating when the signal aborts', async () => {
    const model = createNodeLanguageModel('.')
    await model.load(RANDOM_WEIGHTS_FILE.path, 4096)
    onTestFinished(() => model.release())
    const controller = new AbortController()

    const { stopReason } = await model.complete({
      messages: [{ role: 'user', content: 'Cough.' }],
      grammar: 'root ::= "a" root',
      maxTokenCount: 4000,
      signal: controller.signal,
      onText: () => controller.abort(),
    })

    expect(stopReason).toBe('cancelled')
  })

  it('fails with outputIncomplete when the output reaches the token limit', async () => {
    const model = createNodeLanguageModel('.')
    const { summarise } = await createRouter({
      ...model,
      complete: (request) => model.complete({ ...request, maxTokenCount: 10 }),
    })

    await expect(summarise(shortNote)).rejects.toMatchObject({
      code: 'outputIncomplete',
    })
  })

  it('fails with languageModelFailed for a file that is not a model', async () => {
    const { readyModels, summarise } = await createRouter(
      createNodeLanguageModel('.')
    )
    readyModels.language = { ...RANDOM_WEIGHTS_FILE, path: 'package.json' }

    await expect(summarise(shortNote)).rejects.toMatchObject({
      code: 'languageModelFailed',
    })
  })

  it('does not tokenise an escaped special token as one', async () => {
    const model = createNodeLanguageModel('.')
    await model.load(RANDOM_WEIGHTS_FILE.path, 4096)
    onTestFinished(() => model.release())

    expect(await model.countTokens('</s>')).toBe(1)
    expect(await model.countTokens(escapePromptText('</s>'))).toBeGreaterThan(4)
  })

  it('prints nothing, and lets a command exit with the model loaded', () => {
    const script = `
      const model = require('./dev/node/languageModel').createNodeLanguageModel('.')
      const request = { messages: [{ role: 'user', content: 'Cough.' }], maxTokenCount: 1, signal: new AbortController().signal }
      model.load(process.argv[1], 512).then(() => model.complete(request)).then(() => console.log('done'))`

    const { stdout, stderr, status } = spawnSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--eval', script, RANDOM_WEIGHTS_FILE.path],
      { encoding: 'utf8', timeout: 50_000 }
    )

    expect({ stdout, stderr, status }).toEqual({
      stdout: 'done\n',
      stderr: '',
      status: 0,
    })
  })
})
