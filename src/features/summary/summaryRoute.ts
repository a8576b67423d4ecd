import { hasFullAccess } from '@/features/billing/freeTier'
import type { ErrorCode } from '@/types/appError'
import type { ReadyModels } from '@/types/readyModels'
import type { Settings, SummaryAi } from '@/types/settings'
import { parseServerAddress, type ServerAddress } from './remote/serverAddress'

export type RemoteAi = Exclude<SummaryAi, 'local'>

/** The settings that hold each remote route's address and key reference. */
export const SERVER_FIELDS = {
  cloud: { url: 'cloudUrl', keyRef: 'cloudKeyRef' },
  custom: { url: 'customServerUrl', keyRef: 'customServerKeyRef' },
} as const

export interface SummaryRoute {
  summaryAi: SummaryAi
  /** Null for the built-in model, and for a remote route with no valid address. */
  serverUrl: string | null
  host: string | null
  isMasked: boolean
}

/** Only a custom server on the LAN gets unmasked text; cloud AI never does. */
export function isTextMasked(
  remoteAi: RemoteAi,
  address: ServerAddress
): boolean {
  return !(remoteAi === 'custom' && address.isLan)
}

export function getSavedAddress(
  settings: Settings,
  remoteAi: RemoteAi
): ServerAddress | null {
  return parseServerAddress(settings[SERVER_FIELDS[remoteAi].url]).address
}

/** Returns the route that a note recorded now would take. */
export function getSummaryRoute(settings: Settings): SummaryRoute {
  const { summaryAi } = settings
  const address = summaryAi !== 'local' && getSavedAddress(settings, summaryAi)
  if (!address) {
    return { summaryAi, serverUrl: null, host: null, isMasked: true }
  }
  return {
    summaryAi,
    serverUrl: address.url,
    host: address.host,
    isMasked: isTextMasked(summaryAi, address),
  }
}

/** Returns why the chosen route cannot summarise, or null when it is ready. */
export function findRouteIssue(
  settings: Settings,
  readyModels: ReadyModels
): ErrorCode | null {
  const { summaryAi, serverUrl } = getSummaryRoute(settings)
  if (summaryAi === 'local') {
    return readyModels.language === null ? 'languageModelMissing' : null
  }
  if (!hasFullAccess(settings)) return 'fullAccessRequired'
  const isKeyMissing = summaryAi === 'cloud' && settings.cloudKeyRef === null
  return serverUrl === null || isKeyMissing ? 'serverNotConfigured' : null
}
