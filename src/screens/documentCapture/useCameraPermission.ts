import { useEffect, useState } from 'react'
import type { PermissionStatus } from '@/services/permission'
import { useAppStores } from '@/stores/useAppStores'

/** Asks once on mount, and notices a permission granted later in the system's settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera, appLifecycle } = useAppStores().services
  const [permission, setPermission] = useState<PermissionStatus>('undetermined')

  useEffect(() => {
    const showDenied = (): void => setPermission('denied')
    camera
      .requestPermission()
      .then(
        (status) => setPermission(status === 'granted' ? status : 'denied'),
        showDenied
      )
    return appLifecycle.subscribe((appStatus) => {
      if (appStatus !== 'active') return
      camera.getPermission().then((status) => {
        if (status === 'granted') setPermission(status)
      }, showDenied)
    })
  }, [camera, appLifecycle])

  return permission
}
