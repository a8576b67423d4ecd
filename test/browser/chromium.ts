import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name))
      )
      .find(existsSync)
  if (executablePath === undefined) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`
    )
  }
  return executablePath
}
