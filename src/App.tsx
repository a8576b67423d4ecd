import { useEffect, useState, type ReactElement } from 'react'
import { AppProviders } from '@/components/AppProviders'
import { getInterfaceLanguage } from '@/features/settings/languages'
import { AppShell } from '@/navigation/AppShell'
import { StartupFailedScreen } from '@/screens/startup/StartupFailedScreen'
import type { Services } from '@/services'
import { createAppStores, type AppStores } from '@/stores/createAppStores'
import { getErrorCode, type ErrorCode } from '@/types/appError'

type Startup = { stores: AppStores } | { errorCode: ErrorCode }

async function startApp(services: Services): Promise<Startup> {
  try {
    return { stores: await createAppStores(services) }
  } catch (error) {
    return { errorCode: getErrorCode(error) }
  }
}

// Android can recreate the activity, and so remount the app, in a running process.
// A second set of stores would recover the recording that the first is still making.
const startupByServices = new WeakMap<Services, Promise<Startup>>()

export function App({ services }: { services: Services }): ReactElement | null {
  const [startup, setStartup] = useState<Startup | null>(null)

  useEffect(() => {
    const pendingStartup = startupByServices.get(services) ?? startApp(services)
    startupByServices.set(services, pendingStartup)
    void pendingStartup.then(setStartup)
  }, [services])

  const hasStarted = startup !== null
  useEffect(() => {
    if (hasStarted) void services.appLifecycle.hideSplashScreen()
  }, [services, hasStarted])

  async function retryStartup(): Promise<void> {
    const pendingStartup = startApp(services)
    startupByServices.set(services, pendingStartup)
    setStartup(await pendingStartup)
  }

  if (startup === null) return null
  if ('stores' in startup) return <AppShell stores={startup.stores} />

  const deviceLanguage = getInterfaceLanguage(
    { interfaceLanguage: null },
    services.deviceInfo.getLanguageTags()
  )
  return (
    <AppProviders language={deviceLanguage}>
      <StartupFailedScreen
        errorCode={startup.errorCode}
        onRetry={retryStartup}
      />
    </AppProviders>
  )
}
