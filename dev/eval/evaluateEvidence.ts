// Prints, for each note of a JSON Lines file, the lines that the app flags and their turns.
import { evidenceCaseSchema, predictLines } from './evidenceCases'
import { readJsonLines } from './jsonLines'
import { runFileCommand } from './runFileCommand'

void runFileCommand('npm run -s eval:evidence -- CASES.jsonl', (casesPath) => {
  for (const evidenceCase of readJsonLines(casesPath, evidenceCaseSchema)) {
    const lines = predictLines(evidenceCase)
    console.log(JSON.stringify({ id: evidenceCase.id, lines }))
  }
})
