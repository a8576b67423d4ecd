import type { CSSProperties, ReactElement } from 'react'
import { useStore } from 'zustand'
import { hasRealSpeechEngines } from '../conditions'
import { getDisplay } from '../displays'
import { previewStore } from '../previewStore'

/** An iframe gives the app a window of the device's size. */
export function DeviceFrame(): ReactElement {
  const conditions = useStore(previewStore, (state) => state.conditions)
  const launchCount = useStore(previewStore, (state) => state.launchCount)
  const { width, height } = getDisplay(conditions)
  // The app reads these once, so a change relaunches it.
  const launchKey = [
    launchCount,
    conditions.display,
    conditions.deviceLanguage,
    hasRealSpeechEngines(conditions),
  ].join()
  const size: CSSProperties = { width, height }
  return (
    <main className="device" style={size}>
      <iframe key={launchKey} title="Shinroku" src="./app.html" />
    </main>
  )
}
