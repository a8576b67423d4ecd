import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import type { ProjectFiles } from './projectFiles'
import { runCommand } from './runCommand'

registerDynamicLanguage({ swift })

/** The parser recovers by skipping text (`ERROR`) or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isInsertedToken = node.isLeaf() && node.text() === ''
  if (node.kind() === 'ERROR' || isInsertedToken) return [node]
  return node.children().flatMap(findErrorNodes)
}

export function checkSwiftSyntax(files: ProjectFiles): string[] {
  return files
    .listEntries('ios/Shinroku')
    .filter((filePath) => filePath.endsWith('.swift'))
    .flatMap((filePath) =>
      findErrorNodes(parse('swift', files.readText(filePath)).root()).map(
        (node) =>
          `${filePath}:${node.range().start.line + 1} has a syntax error`
      )
    )
}

/** Throws with ktlint's report. ktlint must be on `PATH`. */
export function assertKotlinSyntax(): void {
  runCommand('ktlint', ['--relative', 'android/app/src/**/*.kt'])
}
