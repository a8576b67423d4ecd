import { findSelectors, toSelector, type ModuleSpec } from './codegen'
import { findCaptures, readCode, type ProjectFiles } from './projectFiles'

const IOS_DIRECTORY = 'ios/Shinroku/Modules'
const ANDROID_DIRECTORY = 'android/app/src/main/java/app/shinroku/modules'

const JAVA_PRIMITIVES: Record<string, string> = {
  Boolean: 'boolean',
  Double: 'double',
}

/** Returns the name and parameters of each function after `keywords`. */
function findFunctions(
  source: string,
  keywords: string
): { name: string; parameters: string[] }[] {
  const pattern = new RegExp(`${keywords} (\\w+)\\(([^)]*)\\)`, 'g')
  return [...source.matchAll(pattern)].map(([, name = '', list = '']) => ({
    name,
    parameters: list
      .split(',')
      .map((parameter) => parameter.trim())
      .filter((parameter) => parameter !== ''),
  }))
}

/** `buyPlan(_ planId: String, resolve: …)` has the selector `buyPlan:resolve:`. */
function findSwiftSelectors(source: string): string[] {
  return findFunctions(source, '@objc public static func').map(
    ({ name, parameters }) => {
      const labels = parameters.map((parameter) => parameter.split(/[ :]/)[0])
      return (
        name +
        labels
          .map((label) => `${label}:`)
          .join('')
          .replace(/^_/, '')
      )
    }
  )
}

function findKotlinSignatures(source: string): string[] {
  return findFunctions(source, 'override fun').map(({ name, parameters }) => {
    const types = parameters
      .map((parameter) => parameter.replace(/^\w+: /, ''))
      .map((type) => JAVA_PRIMITIVES[type] ?? type)
    return `${name}(${types.join(', ')})`
  })
}

function findMissing(
  expectedItems: string[],
  actualItems: string[],
  problem: string
): string[] {
  return expectedItems
    .filter((item) => !actualItems.includes(item))
    .map((item) => `${problem} ${item}`)
}

function checkIosModule(files: ProjectFiles, spec: ModuleSpec): string[] {
  const className = `${spec.name}Module`
  const swiftPath = `${IOS_DIRECTORY}/${className}.swift`
  const bridgePath = `${IOS_DIRECTORY}/SRK${className}.mm`
  const bridge = readCode(files, bridgePath)
  const callPattern = new RegExp(`\\[${className} ([^\\]]*)\\]`, 'g')

  return [
    ...findMissing(
      spec.selectors,
      findSwiftSelectors(readCode(files, swiftPath)),
      `${swiftPath} does not implement`
    ),
    ...findMissing(
      spec.selectors,
      findSelectors(bridge),
      `${bridgePath} does not implement`
    ),
    ...findMissing(
      spec.selectors,
      findCaptures(bridge, callPattern).map(toSelector),
      `${bridgePath} does not forward`
    ),
    ...findMissing(
      [`SRK${className}`],
      [spec.iosProviderName ?? ''],
      'codegenConfig.ios.modulesProvider does not name'
    ),
  ]
}

function checkAndroidModule(files: ProjectFiles, spec: ModuleSpec): string[] {
  const modulePath = `${ANDROID_DIRECTORY}/${spec.name}Module.kt`
  const packagePath = `${ANDROID_DIRECTORY}/ShinrokuPackage.kt`

  return [
    ...findMissing(
      spec.javaSignatures,
      findKotlinSignatures(readCode(files, modulePath)),
      `${modulePath} does not implement`
    ),
    ...findMissing(
      [`Native${spec.name}Spec.NAME to ::${spec.name}Module`],
      findCaptures(readCode(files, packagePath), /(\w+\.NAME to ::\w+)/g),
      `${packagePath} does not register`
    ),
  ]
}

export function checkModuleImplementations(
  files: ProjectFiles,
  specs: ModuleSpec[]
): string[] {
  return specs.flatMap((spec) => [
    ...checkIosModule(files, spec),
    ...checkAndroidModule(files, spec),
  ])
}
