/** Runs one job at a time on the speech engines, which are stateful and global. */
export interface SpeechQueue {
  /** An urgent job goes before every job that is not urgent and has not started. */
  run<Result>(job: () => Promise<Result>, isUrgent: boolean): Promise<Result>
  /** A long job checks this between blocks of audio, and yields. */
  isUrgentJobWaiting(): boolean
}

export function createSpeechQueue(): SpeechQueue {
  const urgentStarts: (() => void)[] = []
  const normalStarts: (() => void)[] = []
  let isBusy = false

  function startNextJob(): void {
    const start = urgentStarts.shift() ?? normalStarts.shift()
    isBusy = start !== undefined
    start?.()
  }

  return {
    isUrgentJobWaiting: () => urgentStarts.length > 0,

    async run(job, isUrgent) {
      await new Promise<void>((start) => {
        const starts = isUrgent ? urgentStarts : normalStarts
        starts.push(start)
        if (!isBusy) startNextJob()
      })
      try {
        return await job()
      } finally {
        startNextJob()
      }
    },
  }
}
