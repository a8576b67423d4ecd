import type { AppStores } from './createAppStores'

/** Starts what runs without a tap: at launch, and on each return to the foreground. */
export function startBackgroundWork({
  billing,
  models,
  notes,
  pipeline,
  retention,
  services,
}: AppStores): void {
  async function loadAndSweepNotes(): Promise<void> {
    // The first sweep hides expired notes at once, before anything is rendered.
    await Promise.all([retention.sweepNotes(), notes.getState().loadNotes()])
    await retention.sweepNotes()
    pipeline.getState().resumeWaitingNotes()
  }

  // Each task records its own failure, or is repeated on the next return or launch.
  function refreshInForeground(): void {
    void Promise.allSettled([
      loadAndSweepNotes(),
      pipeline.getState().flushUnwrittenAudio(),
      billing.getState().refreshEntitlement(),
    ])
  }

  void Promise.allSettled([services.fileSystem.removeTemporaryFiles()])
  models.getState().resumeDownloads()
  refreshInForeground()

  services.appLifecycle.subscribe((status) => {
    if (status === 'active') refreshInForeground()
  })
}
