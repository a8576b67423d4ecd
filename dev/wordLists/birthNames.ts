import { execFileSync } from 'node:child_process'
import { join } from 'node:path'

const MIN_BIRTH_COUNT = 200
const MIN_BIRTH_YEAR = 1930

/** Reads the given names of US birth records, which cover more origins and decades than the census. */
export function readBirthNames(packageDirectory: string): string[] {
  const options = {
    cwd: join(packageDirectory, 'sqlite'),
    encoding: 'utf8',
  } as const
  execFileSync('unzip', ['-q', 'us-name-data.sqlite.zip'], options)
  const query = `SELECT name FROM usNameData WHERE year >= ${MIN_BIRTH_YEAR}
    GROUP BY name HAVING SUM(births) >= ${MIN_BIRTH_COUNT}`
  return execFileSync('sqlite3', ['us-name-data.sqlite', query], options)
    .trim()
    .split('\n')
}
