import type { LanguageModel } from '@/services/languageModel'

/** Holds every summary until the returned function is called. It ignores cancellation, as a slow model does. */
export function pauseSummaries(languageModel: LanguageModel): () => void {
  const { complete } = languageModel
  let resume = () => {}
  const resumed = new Promise<void>((resolve) => {
    resume = resolve
  })
  languageModel.complete = async (request) => {
    if (request.grammar === undefined) return complete(request)
    await resumed
    return complete({ ...request, signal: new AbortController().signal })
  }
  return resume
}
