import { z } from 'zod'
import type { Settings } from '@/types/settings'
import { getSavedAddress, SERVER_FIELDS, type RemoteAi } from '../summaryRoute'
import { parseServerAddress } from './serverAddress'

/** Visible ASCII, which is all that an `Authorization` header carries unchanged. */
const KEY_PATTERN = /^[!-~]{0,4096}$/

export interface ServerForm {
  url: string
  /** Empty keeps the saved key if the origin is unchanged, and otherwise means no key. */
  key: string
}

export const SERVER_FORM_ISSUES = [
  'addressRequired',
  'invalid',
  'notHttps',
  'hasCredentials',
  'keyRequired',
  'keyInvalid',
] as const
type ServerFormIssue = (typeof SERVER_FORM_ISSUES)[number]

/** Returns what happens to the saved key of `remoteAi` if its address becomes `url`. */
export function getSavedKeyStatus(
  settings: Settings,
  remoteAi: RemoteAi,
  url: string
): 'none' | 'kept' | 'dropped' {
  const savedAddress = getSavedAddress(settings, remoteAi)
  const keyRef = settings[SERVER_FIELDS[remoteAi].keyRef]
  if (savedAddress === null || keyRef === null) return 'none'
  const origin = parseServerAddress(url).address?.origin
  return origin === savedAddress.origin ? 'kept' : 'dropped'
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
      const hasKey =
        key !== '' || getSavedKeyStatus(settings, remoteAi, url) === 'kept'
      if (remoteAi === 'cloud' && !hasKey) addIssue('key', 'keyRequired')
    })
}
