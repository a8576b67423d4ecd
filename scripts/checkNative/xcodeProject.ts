import path from 'node:path'
import { parse } from '@bacons/xcode/json'
import { z } from 'zod'
import type { ProjectFiles } from './projectFiles'

const PROJECT_PATH = 'ios/Shinroku.xcodeproj/project.pbxproj'
const SOURCE_DIRECTORIES = ['ios/Shinroku', 'assets/fonts']

const BUILD_PHASES_BY_EXTENSION: Record<string, string> = {
  '.m': 'PBXSourcesBuildPhase',
  '.mm': 'PBXSourcesBuildPhase',
  '.swift': 'PBXSourcesBuildPhase',
  '.otf': 'PBXResourcesBuildPhase',
  '.storyboard': 'PBXResourcesBuildPhase',
  '.strings': 'PBXResourcesBuildPhase',
  '.xcassets': 'PBXResourcesBuildPhase',
  '.xcprivacy': 'PBXResourcesBuildPhase',
}

const objectSchema = z.object({
  isa: z.string(),
  path: z.string().optional(),
  children: z.array(z.string()).optional(),
  files: z.array(z.string()).optional(),
  fileRef: z.string().optional(),
  mainGroup: z.string().optional(),
})
const projectSchema = z.object({
  rootObject: z.string(),
  objects: z.record(z.string(), objectSchema),
})
type Project = z.infer<typeof projectSchema>

/** Maps each reference's id to its files: one, or a variant group's translations. */
function resolvePaths({ objects, rootObject }: Project): Map<string, string[]> {
  const pathsById = new Map<string, string[]>()
  const visitNode = (id: string, directory: string): string[] => {
    const ownPath = path.posix.join(directory, objects[id]?.path ?? '')
    const childPaths = objects[id]?.children?.flatMap((childId) =>
      visitNode(childId, ownPath)
    )
    pathsById.set(id, childPaths ?? [ownPath])
    return childPaths ?? [ownPath]
  }
  visitNode(objects[rootObject]?.mainGroup ?? '', 'ios')
  return pathsById
}

function listPhasePaths(project: Project, phaseType: string): string[] {
  const pathsById = resolvePaths(project)
  return Object.values(project.objects)
    .filter((object) => object.isa === phaseType)
    .flatMap((phase) => phase.files ?? [])
    .flatMap((id) => pathsById.get(project.objects[id]?.fileRef ?? '') ?? [])
}

/** Reports files that Xcode would not build, and built files that do not exist. */
export function checkXcodeProject(files: ProjectFiles): string[] {
  const project = projectSchema.parse(parse(files.readText(PROJECT_PATH)))
  const sourcePaths = SOURCE_DIRECTORIES.flatMap(files.listEntries)
  const phaseTypes = new Set(Object.values(BUILD_PHASES_BY_EXTENSION))

  return [...phaseTypes].flatMap((phaseType) => {
    const phasePaths = listPhasePaths(project, phaseType)
    const expectedPaths = sourcePaths.filter(
      (filePath) =>
        BUILD_PHASES_BY_EXTENSION[path.extname(filePath)] === phaseType
    )
    return [
      ...expectedPaths
        .filter((filePath) => !phasePaths.includes(filePath))
        .map((filePath) => `${filePath} is not in the Xcode ${phaseType}`),
      ...phasePaths
        .filter((filePath) => !files.hasFile(filePath))
        .map((filePath) => `${filePath} is in the Xcode project but missing`),
    ]
  })
}
