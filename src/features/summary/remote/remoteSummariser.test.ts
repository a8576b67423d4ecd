import { describe, expect, it, vi } from 'vitest'
import { AppError } from '@/types/appError'
import { DEFAULT_PRESET } from '@/types/preset'
import { EMPTY_SOAP } from '@/types/soap'
import { SERVER_SOAP } from '../../../../dev/standIns/httpClient'
import { buildVisitNote } from '../../../../test/builders/buildVisitNote'
import { createTestSummaryRouter } from '../../../../test/builders/createTestSummaryRouter'

const PUBLIC_URL = 'https://notes.example.com/'
const LAN_URL = 'https://192.168.1.20/'
const note = buildVisitNote({ summaryAi: 'custom', serverUrl: PUBLIC_URL })

async function createRouter() {
  const fixture = await createTestSummaryRouter()
  const { httpClient } = fixture.services
  const waitForRequest = () =>
    vi.waitUntil(() => httpClient.postRequests[0], { interval: 1 })
  return { ...fixture, httpClient, waitForRequest }
}

describe('the request', () => {
  it('holds masked turns, the language and the preset, and nothing else', async () => {
    const { httpClient, summarise } = await createRouter()

    const summary = await summarise({
      ...note,
      transcript: note.transcript.slice(1, 2),
    })

    expect(httpClient.postRequests.map(({ body }) => JSON.parse(body))).toEqual(
      [
        {
          language: 'en',
          transcript: [
            { speaker: 'patient', text: 'Yes, it’s [NAME1], born [DOB1].' },
          ],
          preset: {
            name: 'SOAP',
            instructions: '',
            sections: ['S', 'O', 'A', 'P'],
          },
        },
      ]
    )
    expect(summary).toEqual({
      soap: SERVER_SOAP,
      summaryOrigin: { summaryAi: 'custom', host: 'notes.example.com' },
    })
  })

  it('is unmasked for a custom server on the LAN, and still has no label', async () => {
    const { httpClient, summarise } = await createRouter()
    const onBeforeSend = vi.fn()

    await summarise({ ...note, serverUrl: LAN_URL }, { onBeforeSend })

    expect(httpClient.postRequests[0]?.body).toContain('Helen Okafor')
    expect(httpClient.postRequests[0]?.body).not.toContain(note.label)
    expect(onBeforeSend.mock.calls[0]?.[0].disclosure).toEqual({
      host: '192.168.1.20',
      isMasked: false,
    })
  })

  it('is masked for cloud AI at a LAN address', async () => {
    const { httpClient, router, summarise } = await createRouter()
    await router.saveServer('cloud', { url: LAN_URL, key: 'key' })

    await summarise({ ...note, summaryAi: 'cloud', serverUrl: LAN_URL })

    expect(httpClient.postRequests[0]?.body).toContain('[NAME1]')
    expect(httpClient.postRequests[0]?.body).not.toContain('Okafor')
  })

  it("goes to the note's own address after the setting has changed", async () => {
    const { httpClient, router, summarise } = await createRouter()
    await router.saveServer('custom', { url: LAN_URL, key: '' })

    await summarise(note)

    expect(httpClient.postRequests.map(({ url }) => url)).toEqual([PUBLIC_URL])
  })

  it('is not sent when the disclosure cannot be stored', async () => {
    const { httpClient, summarise } = await createRouter()
    const onBeforeSend = () =>
      Promise.reject(new AppError('storageFull', 'Full'))

    await expect(summarise(note, { onBeforeSend })).rejects.toMatchObject({
      code: 'storageFull',
    })
    expect(httpClient.postRequests).toEqual([])
  })

  it('is not sent without full access', async () => {
    const { httpClient, settings, summarise } = await createRouter()
    await settings.getState().updateSettings({ entitlement: 'free' })

    await expect(summarise(note)).rejects.toMatchObject({
      code: 'fullAccessRequired',
    })
    expect(httpClient.postRequests).toEqual([])
  })

  it.each([null, 'http://192.168.1.20'])(
    'is not sent to the address %s',
    async (serverUrl) => {
      const { summarise } = await createRouter()

      await expect(summarise({ ...note, serverUrl })).rejects.toMatchObject({
        code: 'serverNotConfigured',
      })
    }
  )

  it('is neither sent nor disclosed offline', async () => {
    const { services, summarise } = await createRouter()
    services.networkMonitor.setConnected(false)
    const onBeforeSend = vi.fn()

    await expect(summarise(note, { onBeforeSend })).rejects.toMatchObject({
      code: 'offline',
    })
    expect(onBeforeSend).not.toHaveBeenCalled()
  })
})

describe('the deadline', () => {
  it('ends the request at 30 seconds, even if the HTTP client never settles', async () => {
    const { httpClient, services, summarise, waitForRequest } =
      await createRouter()
    httpClient.answerPost = () => new Promise(() => {})
    const summary = summarise(note)
    const { signal } = await waitForRequest()

    services.clock.advance(29_999)
    expect(signal.aborted).toBe(false)
    services.clock.advance(1)

    await expect(summary).rejects.toMatchObject({ code: 'timeout' })
    expect(signal.aborted).toBe(true)
  })

  it('is not reported for a request that the caller cancels', async () => {
    const { httpClient, summarise, waitForRequest } = await createRouter()
    httpClient.answerPost = () => new Promise(() => {})
    const controller = new AbortController()
    const summary = summarise(note, { signal: controller.signal })
    const request = await waitForRequest()

    controller.abort()

    await expect(summary).rejects.toMatchObject({ code: 'cancelled' })
    expect(request.signal.aborted).toBe(true)
  })

  it('is not a failure in the background: the request is repeated on return', async () => {
    const { httpClient, services, summarise, waitForRequest } =
      await createRouter()
    vi.spyOn(httpClient, 'answerPost').mockReturnValueOnce(
      new Promise(() => {})
    )
    const summary = summarise(note)
    await waitForRequest()

    services.appLifecycle.setStatus('background')
    services.clock.advance(30_000)
    services.appLifecycle.setStatus('active')

    expect((await summary).soap).toEqual(SERVER_SOAP)
    expect(httpClient.postRequests).toHaveLength(2)
  })
})

describe('the reply', () => {
  const validBody = JSON.stringify(SERVER_SOAP)

  it.each([
    ['redirectRefused', 307, validBody],
    ['keyRefused', 401, ''],
    ['keyRefused', 403, ''],
    ['requestRefused', 503, validBody],
    ['timeout', 504, ''],
    ['replyMalformed', 200, '<html>Helen</html>'],
    ['replyMalformed', 200, '{"s": "Helen"}'],
    ['replyMalformed', 200, '{"s": 1, "o": "", "a": "", "p": ""}'],
  ])(
    'fails with %s for status %i and the body %s',
    async (code, status, body) => {
      const { httpClient, summarise } = await createRouter()
      httpClient.answerPost = async () => ({ status, body })

      await expect(summarise(note)).rejects.toMatchObject({
        code,
        message: expect.not.stringContaining('Helen'),
      })
      expect(httpClient.postRequests).toHaveLength(1)
    }
  )

  it('fails with replyTooLarge above the size limit', async () => {
    const { httpClient, summarise } = await createRouter()
    const body = JSON.stringify({ ...EMPTY_SOAP, s: 'a'.repeat(300_000) })
    httpClient.answerPost = async () => ({ status: 200, body })

    await expect(summarise(note)).rejects.toMatchObject({
      code: 'replyTooLarge',
    })
  })

  it("is reduced to the preset's sections", async () => {
    const { summarise } = await createRouter()
    const preset = { ...DEFAULT_PRESET, sections: ['A' as const] }

    const { soap } = await summarise({ ...note, preset })

    expect(soap).toEqual({ ...EMPTY_SOAP, a: SERVER_SOAP.a })
  })
})
