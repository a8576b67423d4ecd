import type { SettingsStore } from '@/features/settings/settingsStore'
import type { Services } from '@/services'
import type { MaskSpan } from '@/types/maskSpan'
import type { Disclosure, Note, SummaryOrigin } from '@/types/note'
import { DEFAULT_PRESET } from '@/types/preset'
import type { ReadyModels } from '@/types/readyModels'
import type { Soap } from '@/types/soap'
import { throwIfAborted } from '@/utils/abort'
import { assertConnected } from '@/utils/assertConnected'
import { createBuiltInModel } from './local/builtInModel'
import type { ModelDependencies } from './local/modelRunner'
import { createCachedTurnMasker, maskTurns } from './maskTurns'
import { prepareOutgoingText } from './remote/outgoingText'
import {
  createRemoteSummariser,
  type RemoteServices,
} from './remote/remoteSummariser'
import type { ServerForm } from './remote/serverForm'
import {
  createServerSettings,
  type ServerSettings,
} from './remote/serverSettings'
import { isTextMasked, type RemoteAi } from './summaryRoute'

/** All that a summary reads of a note. The label is not part of it. */
export type SummaryNote = Pick<
  Note,
  | 'id'
  | 'transcript'
  | 'maskMap'
  | 'preset'
  | 'language'
  | 'summaryAi'
  | 'serverUrl'
>

export interface SummariseNoteOptions {
  signal: AbortSignal
  onPartialSoap?: (soap: Soap) => void
  /** Awaited just before text leaves the phone; nothing is sent if it rejects. */
  onBeforeSend?: (outgoing: {
    disclosure: Disclosure
    maskMap: MaskSpan[]
  }) => Promise<void>
}

export interface SummaryResult {
  /** Not yet masked. */
  soap: Soap
  summaryOrigin: SummaryOrigin
}

export interface SummaryRouter extends Pick<
  ServerSettings,
  'saveServer' | 'removeServer'
> {
  /** Summarises by the note's own route and address, whatever the settings are now. */
  summariseNote(
    note: SummaryNote,
    options: SummariseNoteOptions
  ): Promise<SummaryResult>
  /** Does the built-in model's work on a transcript that is still growing. Never rejects. */
  prefillNote(note: SummaryNote, signal: AbortSignal): Promise<void>
  /** Erases a note's text from the model's context and caches, without waiting for another note. */
  clearCache(noteId: string): Promise<void>
  /** Frees the model's memory. During a summary it resolves at once, and frees it afterwards. */
  releaseModel(): Promise<void>
  /** Has the server in `form` summarise a fixed sentence, and rejects as a summary would. */
  testConnection(
    remoteAi: RemoteAi,
    form: ServerForm,
    signal: AbortSignal
  ): Promise<void>
}

interface RouterDependencies {
  services: ModelDependencies['services'] &
    RemoteServices &
    Pick<Services, 'networkMonitor' | 'secretStore'>
  settings: SettingsStore
  getReadyModels(): ReadyModels
}

const CONNECTION_TEST_TURNS = [
  { speaker: 'unknown' as const, text: 'This is a connection test.' },
]

export function createSummaryRouter({
  services,
  settings,
  getReadyModels,
}: RouterDependencies): SummaryRouter {
  const builtInModel = createBuiltInModel({ services, getReadyModels })
  const maskLiveTurns = createCachedTurnMasker()
  const serverSettings = createServerSettings(services.secretStore, settings)

  async function summariseLocally(
    note: SummaryNote,
    { signal, onPartialSoap }: SummariseNoteOptions
  ): Promise<SummaryResult> {
    const turns = maskTurns(note.transcript, note.maskMap)
    const soap = await builtInModel
      .createSummariser(note.id)
      .summarise(turns, note.preset, {
        language: note.language,
        signal,
        onPartialSoap,
      })
    return { soap, summaryOrigin: { summaryAi: 'local', host: null } }
  }

  async function summariseRemotely(
    note: SummaryNote,
    remoteAi: RemoteAi,
    { signal, onBeforeSend }: SummariseNoteOptions
  ): Promise<SummaryResult> {
    const credentials = await serverSettings.getCredentials(
      remoteAi,
      note.serverUrl
    )
    await assertConnected(services.networkMonitor)
    const { host } = credentials.address
    const isMasked = isTextMasked(remoteAi, credentials.address)
    const { turns, preset, maskMap } = prepareOutgoingText(note, isMasked)

    throwIfAborted(signal)
    await onBeforeSend?.({ disclosure: { host, isMasked }, maskMap })
    const summariser = createRemoteSummariser(services, credentials)
    const soap = await summariser.summarise(turns, preset, {
      language: note.language,
      signal,
    })
    return { soap, summaryOrigin: { summaryAi: remoteAi, host } }
  }

  return {
    summariseNote: (note, options) =>
      note.summaryAi === 'local'
        ? summariseLocally(note, options)
        : summariseRemotely(note, note.summaryAi, options),

    async prefillNote(note, signal) {
      if (note.summaryAi !== 'local') return
      const { id, language, preset, transcript, maskMap } = note
      await builtInModel.prefill(
        id,
        () => ({
          language,
          preset,
          transcript: maskLiveTurns(transcript, maskMap),
        }),
        signal
      )
    },

    async testConnection(remoteAi, form, signal) {
      const credentials = await serverSettings.getFormCredentials(
        remoteAi,
        form
      )
      await assertConnected(services.networkMonitor)
      const { name, instructions, sections } = DEFAULT_PRESET
      await createRemoteSummariser(services, credentials).summarise(
        maskTurns(CONNECTION_TEST_TURNS, []),
        { name, instructions, sections },
        { language: 'en', signal }
      )
    },

    clearCache: builtInModel.clearCache,
    releaseModel: builtInModel.release,
    saveServer: serverSettings.saveServer,
    removeServer: serverSettings.removeServer,
  }
}
