const STILL_FRAME_COUNT = 4
const TIMEOUT_MS = 10_000

/** Resolves once `isReady` holds and the page's nodes and text have not changed for a few frames. */
export async function waitUntilStill(isReady = () => true): Promise<void> {
  let stillFrameCount = 0
  const observer = new MutationObserver(() => (stillFrameCount = 0))
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['style'],
  })
  const deadlineMs = performance.now() + TIMEOUT_MS
  try {
    while (stillFrameCount++ < STILL_FRAME_COUNT || !isReady()) {
      if (performance.now() > deadlineMs) {
        throw new Error(`The page was not still and ready in ${TIMEOUT_MS} ms`)
      }
      await new Promise(requestAnimationFrame)
    }
  } finally {
    observer.disconnect()
  }
}
