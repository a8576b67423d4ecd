import { readFileSync } from 'node:fs'
import path from 'node:path'
import { z } from 'zod'
import { REACT_NATIVE_CLI, runCommand, runNode } from './runCommand'

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
}

const DEVELOPMENT_PATH_PATTERN = new RegExp(
  [
    // dev/standIns/cipher.ts
    '^(dev|test|server|scripts)/',
    // src/storage/recordStore.test.ts
    '^src/.*\\.test\\.tsx?$',
  ].join('|')
)

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

/** `sourcePaths` are the absolute paths in a bundle's source map. */
export function checkBundleSources(sourcePaths: string[]): string[] {
  const relativePaths = sourcePaths.map((sourcePath) =>
    path.relative('.', sourcePath).replaceAll(path.sep, '/')
  )
  if (!relativePaths.includes('src/native/createNativeServices.ts')) {
    return ['The source map does not list src/native/createNativeServices.ts']
  }
  return relativePaths
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `${sourcePath} is in the release bundle`)
}

/** Makes the release bundle and its bytecode as the native build does. */
export function checkBundle(
  platform: 'ios' | 'android',
  outputDirectory: string
): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle.js`)
  const sourceMapPath = `${bundlePath}.map`
  runNode(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
    ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]
  )
  const sourceMap: unknown = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  return checkBundleSources(sourceMapSchema.parse(sourceMap).sources)
}
