import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { beforeAll, describe, expect, it } from 'vitest'
import { checkAutolinking } from '../../scripts/checkNative/autolinking'
import { checkBundleSources } from '../../scripts/checkNative/bundles'
import {
  generateModuleSpecs,
  type ModuleSpec,
} from '../../scripts/checkNative/codegen'
import { checkModuleImplementations } from '../../scripts/checkNative/moduleImplementations'
import {
  checkAndroidPermissions,
  checkIosPermissionTexts,
} from '../../scripts/checkNative/permissions'
import {
  checkPrivacySettings,
  REQUIRED_SETTINGS,
} from '../../scripts/checkNative/privacySettings'
import {
  projectFiles,
  type ProjectFiles,
} from '../../scripts/checkNative/projectFiles'
import { checkSwiftSyntax } from '../../scripts/checkNative/syntax'
import { checkXcodeProject } from '../../scripts/checkNative/xcodeProject'

const SWIFT = 'ios/Shinroku/Modules'
const KOTLIN = 'android/app/src/main/java/app/shinroku/modules'

/** Returns the real project with one edit to one file. */
function editProject(
  editedPath: string,
  pattern: string | RegExp,
  replacement: string
): ProjectFiles {
  const text = projectFiles.readText(editedPath)
  const editedText = text.replace(pattern, replacement)
  if (editedText === text) throw new Error(`${editedPath} lacks ${pattern}`)
  return {
    ...projectFiles,
    readText: (filePath) =>
      filePath === editedPath ? editedText : projectFiles.readText(filePath),
  }
}

describe('module implementations', () => {
  let specs: ModuleSpec[]
  beforeAll(() => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'shinroku-'))
    specs = generateModuleSpecs(outputDirectory)
    rmSync(outputDirectory, { recursive: true })
  }, 60_000)

  it.each([
    [`${SWIFT}/BillingModule.swift`, 'func buyPlan', 'func buy', 'buyPlan:'],
    [`${SWIFT}/HttpPostModule.swift`, 'body: S', 'text: S', 'sendRequest:'],
    [`${SWIFT}/SRKDisplayModule.mm`, ')setKeepAwake', ')keep', 'setKeepAwake:'],
    [`${SWIFT}/SRKDisplayModule.mm`, / \[Dis.*Awake.*/, '', 'not forward'],
    [
      `${KOTLIN}/BillingModule.kt`,
      'override fun buy',
      '// fun buy',
      'buyPlan(',
    ],
    [`${KOTLIN}/HttpPostModule.kt`, 'Ms: Double', 'Ms: Int', 'sendRequest('],
    [`${KOTLIN}/ShinrokuPackage.kt`, /.*::BillingModule,/, '', 'not register'],
  ])('reports %s without %s', (filePath, pattern, replacement, problem) => {
    const files = editProject(filePath, pattern, replacement)

    expect(checkModuleImplementations(files, specs)).toEqual([
      expect.stringContaining(problem),
    ])
  })

  it('reports a module with no iOS provider', () => {
    const unmappedSpecs = specs
      .slice(0, 1)
      .map((spec) => ({ ...spec, iosProviderName: null }))

    expect(checkModuleImplementations(projectFiles, unmappedSpecs)).toEqual([
      expect.stringContaining('modulesProvider'),
    ])
  })
})

describe('Xcode project', () => {
  it.each([
    ['BillingModule.swift in Sources', 1],
    ['Inter-Bold.otf in Resources', 1],
    ['InfoPlist.strings in Resources', 2],
  ])('reports the absence of %s', (entry, expectedCount) => {
    const files = editProject(
      'ios/Shinroku.xcodeproj/project.pbxproj',
      new RegExp(`\\w+ /\\* ${entry} \\*/,`),
      ''
    )

    expect(checkXcodeProject(files)).toHaveLength(expectedCount)
  })

  it('reports a built file that was deleted', () => {
    const deletedPath = `${SWIFT}/PcmConverter.swift`
    const hasFile = (filePath: string) => filePath !== deletedPath

    expect(checkXcodeProject({ ...projectFiles, hasFile })).toEqual([
      `${deletedPath} is in the Xcode project but missing`,
    ])
  })
})

describe('privacy settings', () => {
  it.each(REQUIRED_SETTINGS)(
    'reports $filePath without $purpose',
    ({ filePath, purpose, pattern }) => {
      const files = editProject(filePath, pattern, '')

      expect(checkPrivacySettings(files)).toEqual([
        `${filePath} lacks ${purpose}`,
      ])
    }
  )

  it('does not accept a setting that is commented out', () => {
    const files = editProject('ios/Podfile', "ENV['RNLLAMA", "# ENV['RNLLAMA")

    expect(checkPrivacySettings(files)).toHaveLength(1)
  })

  it.each([
    ['completed successfully"', 'completed successfully: ${result?.text}"'],
    ['"Recognition completed"', `"Recognition result: '$fullText'"`],
  ])('reports the unpatched form of %s', (patched, original) => {
    const files = editProject(
      'node_modules/@siteed/sherpa-onnx.rn/android/src/main/kotlin/net/siteed/sherpaonnx/handlers/ASRHandler.kt',
      patched,
      original.replaceAll('$', '$$$$')
    )

    expect(checkPrivacySettings(files)).toEqual([
      expect.stringContaining('logs the transcript'),
    ])
  })
})

describe('permissions', () => {
  it("reports a library's permission that the app does not remove", () => {
    const files = editProject(
      'android/app/src/main/AndroidManifest.xml',
      /.*WRITE_EXTERNAL_STORAGE.*/,
      ''
    )

    expect(
      checkAndroidPermissions(files, ['react-native-blob-util'])
    ).toContain('Android requests the unused permission WRITE_EXTERNAL_STORAGE')
  })

  it('reports a permission text with no Japanese', () => {
    const stringsPath = 'ios/Shinroku/ja.lproj/InfoPlist.strings'
    const files = editProject(stringsPath, /"NSCamera.*/, '')

    expect(checkIosPermissionTexts(files)).toEqual([
      `${stringsPath} lacks NSCameraUsageDescription`,
    ])
  })
})

it('reports a library that links on one platform, or by accident', () => {
  const problems = checkAutolinking(projectFiles, {
    'llama.rn': { platforms: { ios: {}, android: null } },
    'a-test-tool': { platforms: { ios: {}, android: {} } },
  })

  expect(problems).toContain('llama.rn is not linked on android')
  expect(problems).not.toContain('llama.rn is not linked on ios')
  expect(problems).toContain(
    'a-test-tool is linked but is not a runtime dependency'
  )
})

it.each([
  ['an unclosed call', 'available_memory()))', 'available_memory())'],
  ['an unclosed class', /\}\n$/, ''],
])('reports %s in Swift', (_name, pattern, replacement) => {
  const filePath = `${SWIFT}/AvailableMemoryModule.swift`
  const files = editProject(filePath, pattern, replacement)

  expect(checkSwiftSyntax({ ...files, listEntries: () => [filePath] })).toEqual(
    expect.arrayContaining([expect.stringContaining('has a syntax error')])
  )
})

describe('bundle sources', () => {
  it("reports the project's development code, and not a library's", () => {
    const sourcePaths = [
      'src/native/createNativeServices.ts',
      'node_modules/library/dev/index.js',
      'dev/standIns/cipher.ts',
      'test/fakes/clock.ts',
    ].map((sourcePath) => path.resolve(sourcePath))

    expect(checkBundleSources(sourcePaths)).toEqual([
      'dev/standIns/cipher.ts is in the release bundle',
      'test/fakes/clock.ts is in the release bundle',
    ])
  })

  it('does not pass a source map whose paths it cannot read', () => {
    expect(checkBundleSources(['/[metro-project]/dev/a.ts'])).toHaveLength(1)
  })
})
