import http from 'node:http'
import net from 'node:net'
import { afterEach, expect, it, vi } from 'vitest'
import { convertToInt16 } from '@/utils/pcm'
import { startTestApp, VISIT_TURNS } from '../startTestApp'

afterEach(() => vi.restoreAllMocks())

it('writes no transcript, name, label or raw audio during a visit', async () => {
  const app = await startTestApp()
  await app.startVisit('Ticket 14')
  await app.speak()
  await app.stopVisit()

  const samples = app.services
    .synthesize(VISIT_TURNS[0][1], 0)
    .slice(4000, 4012)
  const secrets = [
    ...['cough', 'Helen', 'Okafor', '900123', 'Ticket'].flatMap((text) => [
      Buffer.from(text),
      Buffer.from(text, 'utf16le'),
      Buffer.from(Buffer.from(text).toString('base64').slice(0, 6)),
    ]),
    Buffer.from(samples.buffer),
    Buffer.from(convertToInt16(samples).buffer),
  ]
  const writtenBytes = Buffer.concat([
    ...app.storage.writtenBytes,
    Buffer.from(
      JSON.stringify([
        app.listNoteData(),
        [...app.services.secretStore.secrets],
      ])
    ),
  ])

  expect(app.listNotes()[0].soap.s).toContain('cough')
  expect(writtenBytes.length).toBeGreaterThan(300_000)
  expect(secrets.filter((secret) => writtenBytes.includes(secret))).toEqual([])
})

it('makes no network request from launch to a copied note, with default settings', async () => {
  const spies = [
    vi.spyOn(globalThis, 'fetch'),
    vi.spyOn(http, 'request'),
    vi.spyOn(net.Socket.prototype, 'connect'),
  ]
  const app = await startTestApp({
    prepareServices({ systemSpeechEngine }) {
      spies.push(vi.spyOn(systemSpeechEngine, 'installAssets'))
    },
  })

  const note = app.getNote(await app.recordVisit())
  await app.goToBackground()
  await app.goToForeground()

  expect(note.copyStatus).toBe('copied')
  expect(app.services.httpClient.postRequests).toEqual([])
  expect(app.services.modelHost.requests).toEqual([])
  expect(app.services.billing.getRequestCount()).toBe(0)
  spies.forEach((spy) => expect(spy).not.toHaveBeenCalled())
})
