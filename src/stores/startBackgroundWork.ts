import type { AppStores } from './createAppStores'

/** Starts what runs without a tap: at launch, and as the app leaves and returns. */
export function startBackgroundWork({
  billing,
  models,
  notes,
  pipeline,
  retention,
  services,
  summaryRouter,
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
      billing.getState().refreshEntitlement(),
    ])
  }

  void Promise.allSettled([services.fileSystem.removeTemporaryFiles()])
  models.getState().resumeDownloads()
  refreshInForeground()

  services.appLifecycle.subscribe((status) => {
    if (status === 'active') refreshInForeground()
    // The system ends the largest background apps first, which would end a recording.
    if (status === 'background')
      void Promise.allSettled([summaryRouter.releaseModel()])
  })
}
