import { z } from 'zod'
import { mergeSoaps } from '@/features/summary/prompt/mergeSoaps'
import { parseOutput } from '@/features/summary/prompt/modelOutput'
import { buildOutputSchema } from '@/features/summary/prompt/outputFormat'
import {
  buildPromptParts,
  type PromptPart,
} from '@/features/summary/prompt/promptParts'
import { AppError } from '@/types/appError'
import type { SectionName, Soap } from '@/types/soap'
import type { SummaryRequest } from '@/types/summaryRequest'
import type { RuntimeConfig } from './config'

const TEMPERATURE = 0.2
const MAX_OUTPUT_TOKEN_COUNT = 4096

const choiceSchema = z.object({
  finish_reason: z.string(),
  message: z.object({ content: z.string().nullable() }),
})
const chatCompletionSchema = z.object({
  choices: z.tuple([choiceSchema], choiceSchema),
})

async function postChatCompletion(
  runtime: RuntimeConfig,
  body: object,
  signal: AbortSignal
): Promise<Response> {
  try {
    return await fetch(`${runtime.url}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(runtime.key && { Authorization: `Bearer ${runtime.key}` }),
      },
      body: JSON.stringify(body),
      redirect: 'manual',
      signal,
    })
  } catch {
    throw new AppError('unreachable', 'No connection to RUNTIME_URL')
  }
}

async function summarisePart(
  runtime: RuntimeConfig,
  part: PromptPart,
  sections: SectionName[],
  signal: AbortSignal
): Promise<Soap> {
  const schema = z.toJSONSchema(buildOutputSchema(sections))
  const body = {
    model: runtime.model,
    messages: part.messages,
    max_tokens: Math.min(part.maxTokenCount, MAX_OUTPUT_TOKEN_COUNT),
    temperature: TEMPERATURE,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'note', strict: true, schema },
    },
  }
  const response = await postChatCompletion(runtime, body, signal)
  // A runtime's error body can quote the prompt, so only its status is reported.
  const { data } = chatCompletionSchema.safeParse(
    await response.json().catch(() => null)
  )
  if (!response.ok || !data) {
    throw new AppError(
      'languageModelFailed',
      `The runtime replied with status ${response.status} and no chat completion`
    )
  }
  const [choice] = data.choices
  if (choice.finish_reason !== 'stop') {
    throw new AppError('outputIncomplete', 'The model output is truncated')
  }
  return parseOutput(choice.message.content ?? '', sections)
}

/** Summarises with the app's own prompt, in parts when the transcript exceeds the context. */
export async function summariseWithRuntime(
  runtime: RuntimeConfig,
  request: SummaryRequest,
  signal: AbortSignal
): Promise<Soap> {
  const parts = await buildPromptParts(request, {
    contextTokenCount: runtime.contextTokenCount,
    // The API has no tokenizer, and no token is shorter than a byte.
    countTokens: async (text) => Buffer.byteLength(text),
  })
  const { sections } = request.preset
  const soaps: Soap[] = []
  for (const part of parts) {
    soaps.push(await summarisePart(runtime, part, sections, signal))
  }
  return mergeSoaps(soaps)
}
