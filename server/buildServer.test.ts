import Fastify, { type FastifyReply } from 'fastify'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import type { ChatMessage } from '@/services/languageModel'
import { EMPTY_SOAP } from '@/types/soap'
import { createNodeHttpClient } from '../dev/node/httpClient'
import { buildVisitNote } from '../test/builders/buildVisitNote'
import { createTestCertificate } from '../test/builders/createTestCertificate'
import {
  buildLongTranscript,
  createTestSummaryRouter,
} from '../test/builders/createTestSummaryRouter'
import { buildServer, MAX_BODY_BYTES } from './buildServer'

const KEY = 'a-key-for-the-tests'
const OUTPUT = '{"s": ["Cough", "No fever"], "o": [], "a": [], "p": []}'
const tls = await createTestCertificate()

function buildCompletion(content: string, finishReason = 'stop') {
  return { choices: [{ finish_reason: finishReason, message: { content } }] }
}

/** Starts the real server, a scripted runtime behind it, and the app's client. */
async function startServers(
  answer: (reply: FastifyReply) => unknown = () => buildCompletion(OUTPUT)
) {
  const runtimeRequests: { messages: ChatMessage[] }[] = []
  const runtime = Fastify({ forceCloseConnections: true })
  runtime.post<{ Body: { messages: ChatMessage[] } }>(
    '/v1/chat/completions',
    async (request, reply) => {
      runtimeRequests.push(request.body)
      return answer(reply)
    }
  )
  const loopback = { host: '127.0.0.1', port: 0 }
  const runtimeUrl = `${await runtime.listen(loopback)}/v1`
  const logEntries: object[] = []
  const server = buildServer(
    {
      ...loopback,
      key: KEY,
      tls,
      maxConcurrentCount: 1,
      runtime: { url: runtimeUrl, model: 'small', contextTokenCount: 4096 },
    },
    (entry) => logEntries.push(entry)
  )
  const url = await server.listen(loopback)
  onTestFinished(async () => {
    await runtime.close()
    server.server.closeAllConnections()
    await server.close()
  })

  const client = await createTestSummaryRouter({
    httpClient: createNodeHttpClient('.', tls.cert),
  })
  await client.router.saveServer('cloud', { url, key: KEY })
  const note = buildVisitNote({ summaryAi: 'cloud', serverUrl: url })
  const postBody = (body: string) =>
    server.inject({
      method: 'POST',
      url: '/?name=Okafor',
      headers: {
        authorization: `Bearer ${KEY}`,
        'content-type': 'application/json',
      },
      body,
    })
  return { ...client, server, url, note, postBody, runtimeRequests, logEntries }
}

describe("the app's client over TLS", () => {
  it("gets a note made with the app's own prompt and schema", async () => {
    const { model, note, summarise, runtimeRequests } = await startServers()

    const { soap } = await summarise(note)
    await summarise({ ...note, summaryAi: 'local' })

    expect(soap).toEqual({ ...EMPTY_SOAP, s: 'Cough\nNo fever' })
    expect(runtimeRequests).toMatchObject([
      {
        model: 'small',
        messages: model.requests[0]?.messages,
        response_format: {
          json_schema: { schema: { required: ['s', 'o', 'a', 'p'] } },
        },
      },
    ])
  })

  it('has every turn of a long visit summarised, in parts', async () => {
    const { note, summarise, runtimeRequests } = await startServers()
    const transcript = buildLongTranscript(300)

    await summarise({ ...note, transcript })

    const prompts = JSON.stringify(runtimeRequests)
    expect(runtimeRequests.length).toBeGreaterThan(3)
    expect(transcript.filter(({ text }) => !prompts.includes(text))).toEqual([])
  })

  it('is refused with a wrong key', async () => {
    const { router, url, note, summarise, runtimeRequests } =
      await startServers()
    await router.saveServer('cloud', { url, key: 'a-wrong-key' })

    await expect(summarise(note)).rejects.toMatchObject({ code: 'keyRefused' })
    expect(runtimeRequests).toEqual([])
  })

  it('sends nothing to a server whose certificate it does not trust', async () => {
    const { note, logEntries } = await startServers()
    const { summarise } = await createTestSummaryRouter({
      httpClient: createNodeHttpClient('.'),
    })

    await expect(
      summarise({ ...note, summaryAi: 'custom' })
    ).rejects.toMatchObject({ code: 'untrustedCertificate' })
    expect(logEntries).toEqual([])
  })

  it.each<[string, (reply: FastifyReply) => unknown]>([
    ['is truncated', () => buildCompletion(OUTPUT, 'length')],
    [
      'loops',
      () =>
        buildCompletion(OUTPUT.replace('"Cough"', '"Cough","Cough","Cough"')),
    ],
    ['is prose', () => buildCompletion('Cough for five days.')],
    ['is an error', (reply) => reply.code(400).send('Cannot read "Cough"')],
    ['is a redirect', (reply) => reply.redirect('/v1/chat/completions', 307)],
  ])(
    "fails, with no text in the log, when the runtime's reply %s",
    async (_, answer) => {
      const { note, summarise, logEntries, runtimeRequests } =
        await startServers(answer)

      await expect(summarise(note)).rejects.toMatchObject({
        code: 'requestRefused',
      })

      expect(runtimeRequests).toHaveLength(1)
      expect(logEntries[0]).toMatchObject({ status: 502 })
      expect(JSON.stringify(logEntries)).not.toMatch(/cough/i)
    }
  )

  it('is refused at the concurrency limit, until the running client leaves', async () => {
    let isRuntimeAborted = false
    const answer = vi.fn<(reply: FastifyReply) => unknown>(() =>
      buildCompletion(OUTPUT)
    )
    answer.mockImplementationOnce((reply) => {
      reply.raw.on('close', () => (isRuntimeAborted = true))
      return new Promise(() => {})
    })
    const { note, summarise, runtimeRequests } = await startServers(answer)
    const controller = new AbortController()
    const runningSummary = summarise(note, { signal: controller.signal })
    await vi.waitUntil(() => runtimeRequests.length, { timeout: 20_000 })

    await expect(summarise(note)).rejects.toThrow('status 503')
    controller.abort()
    await expect(runningSummary).rejects.toMatchObject({ code: 'cancelled' })
    await vi.waitUntil(() => isRuntimeAborted, { timeout: 20_000 })

    expect((await summarise(note)).soap.s).toContain('Cough')
  })
})

describe('the server', () => {
  it('answers a health check with no key', async () => {
    const { server } = await startServers()

    expect((await server.inject('/health')).json()).toEqual({ status: 'ok' })
  })

  it('refuses a summary with no key', async () => {
    const { server } = await startServers()

    const reply = await server.inject({ method: 'POST', url: '/', body: {} })

    expect(reply.statusCode).toBe(401)
  })

  it.each([
    [400, 'Bad Request', 'Okafor has a cough'],
    [400, 'Missing or invalid field: language', '{"language": "Okafor"}'],
    [400, 'Missing or invalid field: body', '"Okafor"'],
    [413, 'Payload Too Large', JSON.stringify('Okafor'.padEnd(MAX_BODY_BYTES))],
  ])('answers %i "%s" and logs no text', async (status, error, body) => {
    const { postBody, logEntries } = await startServers()

    const reply = await postBody(body)

    expect([reply.statusCode, reply.json()]).toEqual([status, { error }])
    expect(logEntries).toHaveLength(2)
    expect(JSON.stringify(logEntries)).not.toContain('Okafor')
  })
})
