import { startTestServer } from './testServer'

/** Playwright passes the environment to its workers, and calls the result at the end. */
export default async function startServer(): Promise<() => Promise<void>> {
  const { previewUrl, harnessUrl, close } = await startTestServer()
  process.env.PREVIEW_URL = previewUrl
  process.env.HARNESS_URL = harnessUrl
  return close
}
