import { describe, expect, it, vi } from 'vitest'
import { AppError } from '@/types/appError'
import { buildVisitNote } from '../../../../test/builders/buildVisitNote'
import { createTestSummaryRouter } from '../../../../test/builders/createTestSummaryRouter'
import type { RemoteAi } from '../summaryRoute'

const OLD_URL = 'https://old.example.com/'
const NEW_URL = 'https://new.example.com/'
const { signal } = new AbortController()

async function createRouterWithKey(remoteAi: RemoteAi) {
  const fixture = await createTestSummaryRouter()
  await fixture.router.saveServer(remoteAi, { url: OLD_URL, key: ' old-key ' })
  const { postRequests } = fixture.services.httpClient
  return {
    ...fixture,
    postRequests,
    getSecrets: () => [...fixture.services.secretStore.secrets.values()].join(),
    async getSentAuthorization(serverUrl: string, summaryAi = remoteAi) {
      await fixture.summarise(buildVisitNote({ summaryAi, serverUrl }))
      return postRequests.at(-1)?.headers.Authorization
    },
  }
}

describe('saveServer', () => {
  it('chooses the route, and keeps the key in the keychain only', async () => {
    const { settings, getSecrets, getSentAuthorization } =
      await createRouterWithKey('cloud')

    expect(settings.getState().settings).toMatchObject({
      summaryAi: 'cloud',
      cloudUrl: OLD_URL,
    })
    expect(JSON.stringify(settings.getState())).not.toContain('old-key')
    expect(getSecrets()).toContain('old-key')
    expect(await getSentAuthorization(OLD_URL)).toBe('Bearer old-key')
  })

  it('keeps the key when only the path changes', async () => {
    const { router, getSentAuthorization } = await createRouterWithKey('cloud')

    await router.saveServer('cloud', { url: `${OLD_URL}v2`, key: '' })

    expect(await getSentAuthorization(`${OLD_URL}v2`)).toBe('Bearer old-key')
  })

  it.each([NEW_URL, 'https://old.example.com:8443/'])(
    'deletes the key when the origin changes to %s',
    async (url) => {
      const { router, getSecrets, getSentAuthorization } =
        await createRouterWithKey('custom')

      await router.saveServer('custom', { url, key: '' })

      expect(await getSentAuthorization(url)).toBeUndefined()
      expect(getSecrets()).not.toContain('old-key')
    }
  )

  it.each([
    ['no key for a new cloud origin', ''],
    ['a key that would add a header', 'key\r\nHost: other'],
  ])('refuses %s', async (_, key) => {
    const { router } = await createRouterWithKey('cloud')

    await expect(
      router.saveServer('cloud', { url: NEW_URL, key })
    ).rejects.toMatchObject({ code: 'serverNotConfigured' })
  })

  it('needs full access', async () => {
    const { router, settings } = await createTestSummaryRouter()
    await settings.getState().updateSettings({ entitlement: 'free' })

    await expect(
      router.saveServer('custom', { url: NEW_URL, key: '' })
    ).rejects.toMatchObject({ code: 'fullAccessRequired' })
  })

  it('leaves the old server working when the settings cannot be written', async () => {
    const { router, services, getSecrets, getSentAuthorization } =
      await createRouterWithKey('cloud')
    vi.spyOn(services.fileSystem, 'writeFile').mockRejectedValue(
      new AppError('storageFull', 'Full')
    )

    await expect(
      router.saveServer('cloud', { url: NEW_URL, key: 'new-key' })
    ).rejects.toMatchObject({ code: 'storageFull' })

    expect(await getSentAuthorization(OLD_URL)).toBe('Bearer old-key')
    expect(getSecrets()).not.toContain('new-key')
  })
})

describe('a saved key', () => {
  it('is not sent for a queued note that has the earlier address', async () => {
    const { router, getSentAuthorization } = await createRouterWithKey('custom')
    await router.saveServer('custom', { url: NEW_URL, key: 'new-key' })

    expect(await getSentAuthorization(OLD_URL)).toBeUndefined()
  })

  it('is not sent when the address setting changes without it', async () => {
    const { settings, postRequests, getSentAuthorization } =
      await createRouterWithKey('cloud')
    await settings.getState().updateSettings({ cloudUrl: NEW_URL })

    await expect(getSentAuthorization(NEW_URL)).rejects.toMatchObject({
      code: 'serverNotConfigured',
    })
    expect(postRequests).toEqual([])
  })

  it('is deleted with its server, and the built-in model becomes the route', async () => {
    const { router, settings, getSecrets } = await createRouterWithKey('cloud')

    await router.removeServer('cloud')

    expect(getSecrets()).not.toContain('old-key')
    expect(settings.getState().settings).toMatchObject({
      summaryAi: 'local',
      cloudUrl: '',
      cloudKeyRef: null,
    })
  })
})

describe('testConnection', () => {
  it('sends one fixed sentence with the saved key', async () => {
    const { router, postRequests } = await createRouterWithKey('cloud')

    await router.testConnection('cloud', { url: OLD_URL, key: '' }, signal)

    expect(postRequests[0]?.headers.Authorization).toBe('Bearer old-key')
    expect(JSON.parse(postRequests[0]?.body ?? '').transcript).toEqual([
      { speaker: 'unknown', text: 'This is a connection test.' },
    ])
  })

  it('does not send the saved key to a newly typed host', async () => {
    const { router, postRequests } = await createRouterWithKey('custom')

    await router.testConnection('custom', { url: NEW_URL, key: '' }, signal)

    expect(postRequests[0]?.url).toBe(NEW_URL)
    expect(JSON.stringify(postRequests)).not.toContain('old-key')
  })
})
