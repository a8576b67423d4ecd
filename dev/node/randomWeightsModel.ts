import { fileURLToPath } from 'node:url'
import type { Completion, LanguageModel } from '@/services/languageModel'
import type { LanguageModelFile } from '@/types/readyModels'
import { createNodeLanguageModel } from './languageModel'

/** Two layers of seeded random weights, and about one token a byte. */
export const RANDOM_WEIGHTS_FILE: LanguageModelFile = {
  id: 'random-weights',
  path: fileURLToPath(
    new URL('../../test/fixtures/random-weights.gguf', import.meta.url)
  ),
  contextTokenCount: 8192,
  minFreeMemBytes: 0,
}

interface RandomWeightsModel extends LanguageModel {
  /** Each finished call of `complete`, with the text of its last message. */
  completions: (Completion & { userText: string })[]
}

/** Allows a section two statements of four characters. */
function limitGrammar(grammar: string): string {
  return grammar.replace('statement)*', 'statement)?').replace(')+', '){1,4}')
}

/**
 * Real llama.cpp for `RANDOM_WEIGHTS_FILE`. Random weights almost never close a
 * string, so the grammar's repetitions are bounded to let an output end.
 */
export function createRandomWeightsModel(): RandomWeightsModel {
  const languageModel = createNodeLanguageModel('.')
  const completions: RandomWeightsModel['completions'] = []
  return {
    ...languageModel,
    completions,
    async complete(request) {
      const completion = await languageModel.complete({
        ...request,
        grammar: request.grammar && limitGrammar(request.grammar),
      })
      const userText = request.messages.at(-1)?.content ?? ''
      completions.push({ ...completion, userText })
      return completion
    },
  }
}
