import { hasFullAccess } from '@/features/billing/freeTier'
import {
  findRouteIssue,
  getSummaryRoute,
} from '@/features/summary/summaryRoute'
import type { ErrorCode } from '@/types/appError'
import type { Note } from '@/types/note'
import type { ReadyModels } from '@/types/readyModels'
import type { Settings } from '@/types/settings'

export type RecoveryAction =
  | 'retry'
  | 'summariseOnDevice'
  | 'useCurrentServer'
  | 'changeLanguage'
  | 'changeEngine'
  | 'openModelManager'
  | 'openSummaryAi'
  | 'openPaywall'
  | 'writeByHand'

interface RecoveryContext {
  /** A failed note, or a ready one whose Re-summarise failed. */
  note: Note
  errorCode: ErrorCode
  settings: Settings
  readyModels: ReadyModels
  isSystemEngineAvailable: boolean
}

const SERVER_SETUP_CODES: ErrorCode[] = [
  'serverNotConfigured',
  'keyRefused',
  'redirectRefused',
  'replyMalformed',
  'untrustedCertificate',
]

const MODEL_CHOICE_CODES: ErrorCode[] = [
  'insufficientMemory',
  'languageModelFailed',
  'outputIncomplete',
]

type Candidate = RecoveryAction | false

function listTranscriptionActions({
  note,
  errorCode,
  isSystemEngineAvailable,
}: RecoveryContext): Candidate[] {
  const changeEngine =
    (note.speechEngine === 'system' || isSystemEngineAvailable) &&
    'changeEngine'
  switch (errorCode) {
    case 'noTextRecognised':
      return ['changeLanguage', changeEngine, 'retry']
    case 'systemSpeechUnavailable':
      return [changeEngine, 'retry']
    case 'storageFull':
    case 'storageFailed':
    case 'keychainFailed':
      return ['retry']
    default:
      return ['retry', changeEngine]
  }
}

/** A note keeps its own route, so a server chosen later is used only on request. */
function hasOtherServer({
  note,
  settings,
  readyModels,
}: RecoveryContext): boolean {
  const { summaryAi, serverUrl } = getSummaryRoute(settings)
  const isSameRoute =
    summaryAi === note.summaryAi && serverUrl === note.serverUrl
  return (
    serverUrl !== null &&
    !isSameRoute &&
    findRouteIssue(settings, readyModels) === null
  )
}

function listSummaryActions(context: RecoveryContext): Candidate[] {
  const { note, errorCode, settings, readyModels } = context
  const isLocal = note.summaryAi === 'local'
  const isModelReady = readyModels.language !== null
  return [
    !isLocal && isModelReady && 'summariseOnDevice',
    isLocal && !isModelReady && 'openModelManager',
    hasOtherServer(context) && 'useCurrentServer',
    errorCode === 'fullAccessRequired' &&
      !hasFullAccess(settings) &&
      'openPaywall',
    SERVER_SETUP_CODES.includes(errorCode) && 'openSummaryAi',
    'retry',
    isLocal &&
      isModelReady &&
      MODEL_CHOICE_CODES.includes(errorCode) &&
      'openModelManager',
    note.status === 'failed' && 'writeByHand',
  ]
}

function listCandidates(context: RecoveryContext): Candidate[] {
  switch (context.note.failedStep) {
    case 'transcribing':
      return listTranscriptionActions(context)
    case 'masking':
      return ['retry', 'writeByHand']
    default:
      return listSummaryActions(context)
  }
}

/** Returns the next steps after a failure, the most promising first. */
export function listRecoveryActions(
  context: RecoveryContext
): RecoveryAction[] {
  return listCandidates(context).filter((action) => action !== false)
}
