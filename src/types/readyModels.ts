/** Model paths are relative to the app's data directory. */
export interface ModelFile {
  id: string
  path: string
}

export interface RecognizerFiles {
  modelPath: string
  tokensPath: string
}

export interface LanguageModelFile extends ModelFile {
  contextTokenCount: number
  minFreeMemBytes: number
}

/** The downloaded model in use for each job, or null when none is ready. */
export interface ReadyModels {
  voiceActivity: ModelFile | null
  recognizer: RecognizerFiles | null
  speaker: ModelFile | null
  language: LanguageModelFile | null
}
