export interface ViterbiStep {
  /** The log-likelihood of the step in each state. */
  scores: number[]
  /** The cost of being in a different state from the previous step. */
  switchCost: number
}

export function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values))
}

/** Returns the state of each step on the path with the highest total score. */
export function findBestPath(steps: ViterbiStep[]): number[] {
  let paths: number[][] = []
  let totals: number[] = []
  for (const { scores, switchCost } of steps) {
    const bestState = findMaxIndex(totals)
    const switchTotal = (totals[bestState] ?? 0) - switchCost
    const stayTotals = scores.map((_, state) => totals[state] ?? 0)
    paths = stayTotals.map((stayTotal, state) => [
      ...(paths[stayTotal >= switchTotal ? state : bestState] ?? []),
      state,
    ])
    totals = stayTotals.map(
      (stayTotal, state) =>
        Math.max(stayTotal, switchTotal) + (scores[state] ?? 0)
    )
  }
  return paths[findMaxIndex(totals)] ?? []
}
