import { z } from 'zod'
import type { Settings } from '@/types/settings'
import { getSavedAddress, SERVER_FIELDS, type RemoteAi } from '../summaryRoute'
import { parseServerAddress, type AddressIssue } from './serverAddress'

/** Visible ASCII, which is all that an `Authorization` header carries unchanged. */
const KEY_PATTERN = /^[!-~]{0,4096}$/

export interface ServerForm {
  url: string
  /** Empty keeps the saved key if the origin is unchanged, and otherwise means no key. */
  key: string
}

export type ServerFormIssue =
  AddressIssue | 'addressRequired' | 'keyRequired' | 'keyInvalid'

/** Whether `remoteAi` has a saved key that may be sent to `url`. */
export function hasSavedKeyFor(
  settings: Settings,
  remoteAi: RemoteAi,
  url: string
): boolean {
  const savedAddress = getSavedAddress(settings, remoteAi)
  return (
    settings[SERVER_FIELDS[remoteAi].keyRef] !== null &&
    savedAddress !== null &&
    savedAddress.origin === parseServerAddress(url).address?.origin
  )
}

/** Each issue's message is a `ServerFormIssue`. */
export function buildServerFormSchema(
  settings: Settings,
  remoteAi: RemoteAi
): z.ZodType<ServerForm, ServerForm> {
  return z
    .object({ url: z.string().trim(), key: z.string().trim() })
    .superRefine(({ url, key }, context) => {
      const addIssue = (
        field: keyof ServerForm,
        message: ServerFormIssue
      ): void => context.addIssue({ code: 'custom', path: [field], message })

      const { issue } = parseServerAddress(url)
      if (issue) addIssue('url', url === '' ? 'addressRequired' : issue)
      if (!KEY_PATTERN.test(key)) addIssue('key', 'keyInvalid')
      const hasKey = key !== '' || hasSavedKeyFor(settings, remoteAi, url)
      if (remoteAi === 'cloud' && !hasKey) addIssue('key', 'keyRequired')
    })
}
