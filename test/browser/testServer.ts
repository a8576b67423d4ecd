import { mkdtemp, rm } from 'node:fs/promises'
import { join, resolve } from 'node:path'

interface TestServer {
  previewUrl: string
  harnessUrl: string
  close(): Promise<void>
}

const PREVIEW_PATH = 'dev/preview/'
const HARNESS_PATH = 'test/screenshots/harness/'

/** Starts the dev server with its own port and cache and no reloads, so that runs can overlap. */
export async function startTestServer(): Promise<TestServer> {
  const { createServer } = await import('vite')
  const cacheDirectory = await mkdtemp(join('node_modules', '.vite-test-'))
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    root: '.',
    cacheDir: resolve(cacheDirectory),
    logLevel: 'error',
    optimizeDeps: {
      entries: [`${PREVIEW_PATH}*.html`, `${HARNESS_PATH}index.html`],
    },
    server: { port: 0, hmr: false, watch: null, forwardConsole: false },
  })
  await server.listen()
  const [origin] = server.resolvedUrls?.local ?? []
  return {
    previewUrl: `${origin}${PREVIEW_PATH}`,
    harnessUrl: `${origin}${HARNESS_PATH}`,
    async close() {
      await server.close()
      await rm(cacheDirectory, { recursive: true, force: true })
    },
  }
}
