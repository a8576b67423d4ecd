// Summarises each consultation with the model in LLM_MODEL_PATH. Prints a line
// of JSON for each note as it finishes, then one with the totals by language.
import { existsSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { CONTEXT_TOKEN_COUNT } from '@/features/models/modelCatalogue'
import { createSettingsStore } from '@/features/settings/settingsStore'
import {
  createSummaryRouter,
  type SummaryRouter,
} from '@/features/summary/summaryRouter'
import { openRecordStore } from '@/storage/recordStore'
import { createNodeLanguageModel } from '../node/languageModel'
import { createStandInServices } from '../standIns/createStandInServices'
import { readJsonLines } from './jsonLines'
import {
  consultationSchema,
  scoreConsultation,
  computeTotals,
  type NoteResult,
} from './noteScores'
import { runFileCommand } from './runFileCommand'

async function createRouter(): Promise<SummaryRouter> {
  const modelPath = process.env.LLM_MODEL_PATH
  if (!modelPath || !existsSync(modelPath)) {
    throw new Error('LLM_MODEL_PATH must be the path of a GGUF file')
  }
  const services = {
    ...createStandInServices(),
    languageModel: createNodeLanguageModel('.', availableParallelism()),
  }
  const language = {
    id: 'evaluated',
    path: modelPath,
    contextTokenCount: CONTEXT_TOKEN_COUNT,
    minFreeMemBytes: 0,
  }
  return createSummaryRouter({
    services,
    settings: await createSettingsStore(await openRecordStore(services)),
    getReadyModels: () => ({
      language,
      voiceActivity: null,
      recognizer: null,
      speaker: null,
    }),
  })
}

async function evaluateNotes(consultationsPath: string): Promise<void> {
  const consultations = readJsonLines(consultationsPath, consultationSchema)
  const router = await createRouter()
  const results: NoteResult[] = []
  for (const consultation of consultations) {
    const result = await scoreConsultation(consultation, router)
    results.push(result)
    console.log(JSON.stringify(result))
  }
  await router.releaseModel()

  const languages = new Set(results.map(({ language }) => language))
  const totals = [...languages].map((language) => ({
    language,
    ...computeTotals(results.filter((result) => result.language === language)),
  }))
  console.log(JSON.stringify({ totals }))
}

void runFileCommand(
  'npm run -s eval:notes -- CONSULTATIONS.jsonl',
  evaluateNotes
)
