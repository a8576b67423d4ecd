import { useEffect, useState } from 'react'
import { useAppStores } from '@/stores/useAppStores'

export function useIsConnected(): boolean {
  const { networkMonitor } = useAppStores().services
  const [isConnected, setIsConnected] = useState(true)
  useEffect(() => {
    networkMonitor
      .isConnected()
      .then(setIsConnected, () => setIsConnected(false))
    return networkMonitor.subscribe(setIsConnected)
  }, [networkMonitor])
  return isConnected
}
