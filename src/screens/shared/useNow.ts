import { useEffect, useState } from 'react'
import { useAppStores } from '@/stores/useAppStores'

const REFRESH_INTERVAL_MS = 60_000

/** The current time, refreshed each minute and on return to the foreground. */
export function useNow(): Date {
  const { appLifecycle, clock } = useAppStores().services
  const [now, setNow] = useState(() => clock.getNow())

  useEffect(() => {
    const refreshNow = (): void => setNow(clock.getNow())
    const cancelTimer = clock.startTimer(refreshNow, REFRESH_INTERVAL_MS)
    const unsubscribe = appLifecycle.subscribe(refreshNow)
    return () => {
      cancelTimer()
      unsubscribe()
    }
  }, [appLifecycle, clock, now])

  return now
}
