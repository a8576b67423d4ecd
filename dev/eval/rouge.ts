/** F1 scores from 0 to 1. */
export interface RougeScores {
  rouge1: number
  rouge2: number
  rougeL: number
}

/** A Latin word, a number such as `37.8`, or one Japanese character. */
const TOKEN_PATTERN = /\p{Script=Latin}+|\d+(?:\.\d+)?|\p{L}/gu

function splitTokens(text: string): string[] {
  return text.normalize('NFKC').toLowerCase().match(TOKEN_PATTERN) ?? []
}

function listBigrams(tokens: string[]): string[] {
  return tokens.slice(1).map((token, index) => `${tokens[index]} ${token}`)
}

function countOverlap(candidate: string[], reference: string[]): number {
  const remainingCounts = new Map<string, number>()
  for (const item of reference) {
    remainingCounts.set(item, (remainingCounts.get(item) ?? 0) + 1)
  }
  return candidate.filter((item) => {
    const remainingCount = remainingCounts.get(item) ?? 0
    remainingCounts.set(item, remainingCount - 1)
    return remainingCount > 0
  }).length
}

/** Returns the length of the longest common subsequence. */
function countSubsequence(candidate: string[], reference: string[]): number {
  let previousRow: number[] = []
  for (const token of candidate) {
    const row: number[] = []
    reference.forEach((referenceToken, index) => {
      row[index] =
        token === referenceToken
          ? (previousRow[index - 1] ?? 0) + 1
          : Math.max(row[index - 1] ?? 0, previousRow[index] ?? 0)
    })
    previousRow = row
  }
  return previousRow.at(-1) ?? 0
}

function computeF1(
  candidate: string[],
  reference: string[],
  countMatches: typeof countOverlap
): number {
  const totalLength = candidate.length + reference.length
  return totalLength === 0
    ? 0
    : (2 * countMatches(candidate, reference)) / totalLength
}

/** Scores English by unstemmed words and Japanese by characters. */
export function computeRouge(
  candidateText: string,
  referenceText: string
): RougeScores {
  const candidate = splitTokens(candidateText)
  const reference = splitTokens(referenceText)
  return {
    rouge1: computeF1(candidate, reference, countOverlap),
    rouge2: computeF1(
      listBigrams(candidate),
      listBigrams(reference),
      countOverlap
    ),
    rougeL: computeF1(candidate, reference, countSubsequence),
  }
}
