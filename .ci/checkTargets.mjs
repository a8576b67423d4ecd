// Compares the scorers' reports in the given directory with the project's targets.
import { readFileSync } from 'node:fs'

function readReport(name) {
  return JSON.parse(readFileSync(`${process.argv[2]}/${name}.json`, 'utf8'))
}

function findGroup(reportName, language, source) {
  return readReport(reportName).groups.find(
    (group) => group.language === language && group.source === source
  )
}

const english = findGroup('masking', 'en', 'all')
const dialogue = findGroup('masking', 'ja', 'synthetic-dialogue')
const wikipedia = findGroup('masking', 'ja', 'ner-wikipedia')
const caseReports = findGroup('masking', 'ja', 'medtxt-cr')
const aciBench = findGroup('evidence', 'en', 'aci-bench')
const primock = findGroup('evidence', 'en', 'primock57')
const japanese = findGroup('evidence', 'ja', 'all')
const speech = readReport('speech').overall

const MINIMUMS = [
  ['English masking recall', english.recall, 0.95],
  ['English masking precision', english.precision, 0.9],
  ['Japanese dialogue recall', dialogue.recall, 0.95],
  ['Japanese dialogue precision', dialogue.precision, 0.9],
  ['Japanese Wikipedia recall', wikipedia.recall, 0.78],
  ['Japanese Wikipedia precision', wikipedia.precision, 0.85],
  ['ACI-Bench detection', aciBench.detectionRate, 0.94],
  ['ACI-Bench negation', aciBench.byType.negation.detectionRate, 0.85],
  ['PriMock57 detection', primock.detectionRate, 0.85],
  ['Japanese detection', japanese.detectionRate, 0.92],
  ['Turn accuracy', speech.turnAccuracy, 0.96],
]

const MAXIMUMS = [
  ['Case report false positives', caseReports.falsePositiveRate, 0.5],
  ['ACI-Bench false flags', aciBench.falseFlagRate, 0.06],
  ['PriMock57 false flags', primock.falseFlagRate, 0.12],
  ['Japanese false flags', japanese.falseFlagRate, 0.06],
  ['Word error rate', speech.wordErrorRate, 0.12],
]

// The negated comparisons also catch a figure that is missing from a report.
const missedTargets = [
  ...MINIMUMS.filter(([, value, minimum]) => !(value >= minimum)),
  ...MAXIMUMS.filter(([, value, maximum]) => !(value <= maximum)),
]

for (const [name, value, target] of missedTargets) {
  console.error(`${name} is ${value}; the target is ${target}`)
}
process.exitCode = missedTargets.length > 0 ? 1 : 0
