import { z } from 'zod'
import type { ProjectFiles } from './projectFiles'
import { REACT_NATIVE_CLI, runNode } from './runCommand'

const linkedLibrariesSchema = z.record(
  z.string(),
  z.object({ platforms: z.object({ ios: z.unknown(), android: z.unknown() }) })
)
type LinkedLibraries = z.infer<typeof linkedLibrariesSchema>

const packageSchema = z.object({
  dependencies: z.record(z.string(), z.string()),
})

/** Runs the command from which CocoaPods and Gradle learn what to link. */
export function findLinkedLibraries(): LinkedLibraries {
  const config: unknown = JSON.parse(runNode(REACT_NATIVE_CLI, ['config']))
  return z.object({ dependencies: linkedLibrariesSchema }).parse(config)
    .dependencies
}

/** A library with native code must link on both platforms, and be a runtime dependency. */
export function checkAutolinking(
  files: ProjectFiles,
  linkedLibraries: LinkedLibraries
): string[] {
  const runtimeNames = Object.keys(
    packageSchema.parse(JSON.parse(files.readText('package.json'))).dependencies
  )
  const nativeNames = runtimeNames.filter((name) =>
    files.hasFile(`node_modules/${name}/android/build.gradle`)
  )
  return [
    ...nativeNames.flatMap((name) =>
      (['ios', 'android'] as const)
        .filter((platform) => !linkedLibraries[name]?.platforms[platform])
        .map((platform) => `${name} is not linked on ${platform}`)
    ),
    ...Object.keys(linkedLibraries)
      .filter((name) => !runtimeNames.includes(name))
      .map((name) => `${name} is linked but is not a runtime dependency`),
  ]
}
