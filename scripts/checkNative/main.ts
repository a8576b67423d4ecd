// Checks what can be checked of the phone app without Xcode or the Android SDK.
import { rmSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { checkAutolinking, findLinkedLibraries } from './autolinking'
import { checkBundle } from './bundles'
import { generateModuleSpecs } from './codegen'
import { checkModuleImplementations } from './moduleImplementations'
import { checkAndroidPermissions, checkIosPermissionTexts } from './permissions'
import { checkPrivacySettings } from './privacySettings'
import { projectFiles as files } from './projectFiles'
import { assertKotlinSyntax, checkSwiftSyntax } from './syntax'
import { checkXcodeProject } from './xcodeProject'

const OUTPUT_DIRECTORY = '.cache/checkNative'

/** A check fails by returning problems or by throwing. Later checks still run. */
function runCheck(name: string, check: () => string[] | void): void {
  let problems: string[]
  try {
    problems = check() ?? []
  } catch (error) {
    problems = [error instanceof Error ? error.message : String(error)]
  }
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`)
  for (const problem of problems) console.log(`       ${problem}`)
  if (problems.length > 0) process.exitCode = 1
}

const { values: options } = parseArgs({
  options: { 'skip-bundles': { type: 'boolean' } },
})
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })

runCheck('Codegen and module implementations', () =>
  checkModuleImplementations(files, generateModuleSpecs(OUTPUT_DIRECTORY))
)
runCheck('Autolinking and Android permissions', () => {
  const linkedLibraries = findLinkedLibraries()
  return [
    ...checkAutolinking(files, linkedLibraries),
    ...checkAndroidPermissions(files, Object.keys(linkedLibraries)),
  ]
})
runCheck('iOS permission texts', () => checkIosPermissionTexts(files))
runCheck('Xcode project', () => checkXcodeProject(files))
runCheck('Privacy patches and settings', () => checkPrivacySettings(files))
runCheck('Swift syntax', () => checkSwiftSyntax(files))
runCheck('Kotlin syntax and style', assertKotlinSyntax)
if (!options['skip-bundles']) {
  runCheck('iOS bundle', () => checkBundle('ios', OUTPUT_DIRECTORY))
  runCheck('Android bundle', () => checkBundle('android', OUTPUT_DIRECTORY))
}
