export interface Clock {
  getNow(): Date
  /** Returns the function that cancels. Android runs no timer in the background. */
  startTimer(callback: () => void, delayMs: number): () => void
}
