import { z } from 'zod'
import { assertFullAccess } from '@/features/billing/freeTier'
import type { SettingsStore } from '@/features/settings/settingsStore'
import type { SecretStore } from '@/services/cipher'
import { AppError } from '@/types/appError'
import type { Settings } from '@/types/settings'
import { createId } from '@/utils/createId'
import { parseJson } from '@/utils/parseJson'
import { SERVER_FIELDS, type RemoteAi } from '../summaryRoute'
import type { ServerCredentials } from './remoteSummariser'
import { parseServerAddress } from './serverAddress'
import { buildServerFormSchema, type ServerForm } from './serverForm'

/** The keychain item names the only origin that its key may be sent to. */
const savedKeySchema = z.object({ origin: z.string(), key: z.string() })

export interface ServerSettings {
  /** Returns `url` with the key that was saved for its origin, if any. */
  getCredentials(
    remoteAi: RemoteAi,
    url: string | null
  ): Promise<ServerCredentials>
  getFormCredentials(
    remoteAi: RemoteAi,
    form: ServerForm
  ): Promise<ServerCredentials>
  /** Saves the address and the key, and makes `remoteAi` the route of later notes. */
  saveServer(remoteAi: RemoteAi, form: ServerForm): Promise<void>
  /** Deletes the address and the key. If `remoteAi` was the route, the built-in model replaces it. */
  removeServer(remoteAi: RemoteAi): Promise<void>
}

export function createServerSettings(
  secretStore: SecretStore,
  settingsStore: SettingsStore
): ServerSettings {
  const getSettings = (): Settings => settingsStore.getState().settings

  async function readKey(
    remoteAi: RemoteAi,
    origin: string
  ): Promise<string | null> {
    const keyRef = getSettings()[SERVER_FIELDS[remoteAi].keyRef]
    const item = keyRef && (await secretStore.read(keyRef))
    const savedKey = item ? parseJson(item, savedKeySchema) : null
    return savedKey?.origin === origin ? savedKey.key : null
  }

  async function getCredentials(
    remoteAi: RemoteAi,
    url: string | null,
    typedKey = ''
  ): Promise<ServerCredentials> {
    assertFullAccess(getSettings())
    const { address } = parseServerAddress(url ?? '')
    const key =
      typedKey || (address && (await readKey(remoteAi, address.origin)))
    if (address === null || (remoteAi === 'cloud' && key === null)) {
      throw new AppError(
        'serverNotConfigured',
        `The ${remoteAi} route has no ${address ? 'key for its origin' : 'valid address'}`
      )
    }
    return { address, key }
  }

  async function getFormCredentials(
    remoteAi: RemoteAi,
    form: ServerForm
  ): Promise<ServerCredentials> {
    const schema = buildServerFormSchema(getSettings(), remoteAi)
    const { data, error } = schema.safeParse(form)
    if (error) {
      const issues = error.issues.map((issue) => issue.message).join(', ')
      throw new AppError('serverNotConfigured', `Invalid form: ${issues}`)
    }
    return getCredentials(remoteAi, data.url, data.key)
  }

  /** The old key is deleted last, so that a failed save leaves the old server working. */
  async function replaceServer(
    remoteAi: RemoteAi,
    url: string,
    keyRef: string | null,
    summaryAi: Settings['summaryAi']
  ): Promise<void> {
    const fields = SERVER_FIELDS[remoteAi]
    const oldKeyRef = getSettings()[fields.keyRef]
    try {
      await settingsStore.getState().updateSettings({
        [fields.url]: url,
        [fields.keyRef]: keyRef,
        summaryAi,
      })
    } catch (error) {
      if (keyRef !== null) await secretStore.remove(keyRef)
      throw error
    }
    if (oldKeyRef !== null) await secretStore.remove(oldKeyRef)
  }

  return {
    getCredentials,
    getFormCredentials,
    async saveServer(remoteAi, form) {
      const { address, key } = await getFormCredentials(remoteAi, form)
      const keyRef = key && `summaryKey.${createId()}`
      if (keyRef !== null) {
        const item = JSON.stringify({ origin: address.origin, key })
        await secretStore.write(keyRef, item)
      }
      await replaceServer(remoteAi, address.url, keyRef, remoteAi)
    },
    removeServer(remoteAi) {
      const { summaryAi } = getSettings()
      const nextSummaryAi = summaryAi === remoteAi ? 'local' : summaryAi
      return replaceServer(remoteAi, '', null, nextSummaryAi)
    },
  }
}
