// Prints, for each document of a JSON Lines file, the ranges that the app replaces.
import { readJsonLines } from './jsonLines'
import { findMaskedRanges, maskingCaseSchema } from './maskingCases'
import { runFileCommand } from './runFileCommand'

void runFileCommand('npm run -s eval:masking -- CASES.jsonl', (casesPath) => {
  for (const maskingCase of readJsonLines(casesPath, maskingCaseSchema)) {
    const spans = findMaskedRanges(maskingCase)
    console.log(JSON.stringify({ id: maskingCase.id, spans }))
  }
})
