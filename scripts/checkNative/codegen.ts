import { findCaptures, projectFiles } from './projectFiles'
import { runNode } from './runCommand'

/** What codegen requires of the module `Native<name>`. */
export interface ModuleSpec {
  name: string
  /** Objective-C selectors, such as `buyPlan:resolve:reject:`. */
  selectors: string[]
  /** Methods with their Java types, such as `buyPlan(String, Promise)`. */
  javaSignatures: string[]
  /** The class that iOS looks up for the module, or null if none is configured. */
  iosProviderName: string | null
}

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js'
const IOS_OUTPUT = 'build/generated/ios/ReactCodegen'
// This script ignores `javaPackageName`, which the Gradle build honours.
const JAVA_OUTPUT =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs'

/** Returns the selector of each `- (void)` method that `source` declares or defines. */
export function findSelectors(source: string): string[] {
  return findCaptures(source, /^- \(void\)([^;{]*)/gm).map(toSelector)
}

/** `buyPlan:(NSString *)planId resolve:resolve` becomes `buyPlan:resolve:`. */
export function toSelector(message: string): string {
  return message.match(/\w+:/g)?.join('') ?? message.trim()
}

function findJavaSignatures(source: string): string[] {
  // `buyPlan(String planId, Promise promise)` loses its parameter names.
  return findCaptures(source, /public abstract \w+ (\w+\(.*\));/g).map(
    (declaration) => declaration.replace(/ \w+(?=[,)])/g, '')
  )
}

/** Runs codegen for the app and every library, and reads the app's own modules back. */
export function generateModuleSpecs(outputDirectory: string): ModuleSpec[] {
  runNode(CODEGEN_SCRIPT, ['-p', '.', '-t', 'all', '-o', outputDirectory])
  const readOutput = (filePath: string): string =>
    projectFiles.readText(`${outputDirectory}/${filePath}`)
  const header = readOutput(`${IOS_OUTPUT}/ShinrokuSpecs/ShinrokuSpecs.h`)
  const providers = readOutput(`${IOS_OUTPUT}/RCTModuleProviders.mm`)

  const protocols = [
    ...header.matchAll(/@protocol Native(\w+)Spec([^]*?)@end/g),
  ]
  if (protocols.length === 0) {
    throw new Error('Codegen generated no module of ShinrokuSpecs')
  }
  return protocols.map(([, name = '', body = '']) => ({
    name,
    selectors: findSelectors(body),
    javaSignatures: findJavaSignatures(
      readOutput(`${JAVA_OUTPUT}/Native${name}Spec.java`)
    ),
    iosProviderName:
      providers.match(new RegExp(`@"Native${name}": @"(\\w+)"`))?.[1] ?? null,
  }))
}
