// Writes the licence of each runtime dependency to the file that About shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'

const OUTPUT_PATH = 'src/screens/about/libraryNotices.json'

interface Manifest {
  license: string
  dependencies: Record<string, string>
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'))
}

const notices = Object.keys(readManifest('.').dependencies).map((name) => {
  const directory = `node_modules/${name}`
  const credit = readManifest(directory).license
  const fileName = readdirSync(directory).find((entry) =>
    /^licen[cs]e/i.test(entry)
  )
  const notice = fileName
    ? readFileSync(`${directory}/${fileName}`, 'utf8').trim()
    : credit
  return { name, credit, notice }
})

writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`)
