import { findCaptures, readCode, type ProjectFiles } from './projectFiles'

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml'
const INFO_PLIST_PATH = 'ios/Shinroku/Info.plist'
const LANGUAGES = ['en', 'ja']

const USED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'VIBRATE',
  'WAKE_LOCK',
]

/** Approximates the manifest merger; it cannot see dependencies from Maven. */
function listMergedPermissions(
  files: ProjectFiles,
  libraryNames: string[]
): string[] {
  const elements = [
    MANIFEST_PATH,
    ...libraryNames.map(
      (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`
    ),
  ].flatMap((filePath) =>
    findCaptures(readCode(files, filePath), /<uses-permission([^>]*)>/g)
  )
  const findNames = (matchingElements: string[]): string[] =>
    findCaptures(matchingElements.join(), /permission\.(\w+)"/g)
  const removedNames = findNames(
    elements.filter((element) => element.includes('tools:node="remove"'))
  )
  return [...new Set(findNames(elements))].filter(
    (name) => !removedNames.includes(name)
  )
}

export function checkAndroidPermissions(
  files: ProjectFiles,
  libraryNames: string[]
): string[] {
  const names = listMergedPermissions(files, libraryNames)
  return [
    ...names
      .filter((name) => !USED_ANDROID_PERMISSIONS.includes(name))
      .map((name) => `Android requests the unused permission ${name}`),
    ...USED_ANDROID_PERMISSIONS.filter((name) => !names.includes(name)).map(
      (name) => `Android does not request the permission ${name}`
    ),
  ]
}

export function checkIosPermissionTexts(files: ProjectFiles): string[] {
  const keys = findCaptures(
    readCode(files, INFO_PLIST_PATH),
    /<key>(\w+UsageDescription)</g
  )
  return LANGUAGES.flatMap((language) => {
    const stringsPath = `ios/Shinroku/${language}.lproj/InfoPlist.strings`
    const translatedKeys = findCaptures(
      readCode(files, stringsPath),
      /^"(\w+)" = ".+";$/gm
    )
    return keys
      .filter((key) => !translatedKeys.includes(key))
      .map((key) => `${stringsPath} lacks ${key}`)
  })
}
