import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'

/** Unpacks `packageSpec` under `parentDirectory`, without running its scripts, and returns its directory. */
export function downloadPackage(
  packageSpec: string,
  parentDirectory: string
): string {
  const archiveName = execFileSync('npm', ['pack', '--silent', packageSpec], {
    cwd: parentDirectory,
    encoding: 'utf8',
  }).trim()
  const directory = join(parentDirectory, archiveName.replace(/\.tgz$/, ''))
  mkdirSync(directory)
  execFileSync(
    'tar',
    ['-xzf', archiveName, '-C', directory, '--strip-components=1'],
    { cwd: parentDirectory }
  )
  return directory
}
