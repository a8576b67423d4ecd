import {
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native'
import type { ReactElement, Ref } from 'react'
import { useStore } from 'zustand'
import { AppProviders } from '@/components/AppProviders'
import { ErrorBoundary } from '@/components/ErrorBoundary'
import { OverlayHost } from '@/components/Overlay'
import { ToastHost } from '@/components/Toast'
import { getInterfaceLanguage } from '@/features/settings/languages'
import { LockGate } from '@/screens/lock/LockGate'
import type { AppStores } from '@/stores/createAppStores'
import { AppStoresContext } from '@/stores/useAppStores'
import { RootNavigator } from './RootNavigator'
import type { RootStackParamList } from './routes'
import { useNavigationTheme } from './useNavigationTheme'

interface AppShellProps {
  stores: AppStores
  /** Receives the navigation container, which mounts at the first unlock. */
  ref?: Ref<NavigationContainerRef<RootStackParamList>>
}

/** The started app. From the top, its layers are the lock, toasts, overlays and screens. */
export function AppShell({ stores, ref }: AppShellProps): ReactElement {
  const theme = useNavigationTheme()
  const isLocked = useStore(stores.lock, (state) => state.isLocked)
  const language = useStore(stores.settings, ({ settings }) =>
    getInterfaceLanguage(settings, stores.services.deviceInfo.getLanguageTags())
  )
  return (
    <AppStoresContext value={stores}>
      <AppProviders language={language}>
        <LockGate>
          <ErrorBoundary>
            <NavigationContainer
              ref={ref}
              theme={theme}
              documentTitle={{ enabled: false }}
            >
              <ToastHost isSuspended={isLocked}>
                <OverlayHost>
                  <RootNavigator />
                </OverlayHost>
              </ToastHost>
            </NavigationContainer>
          </ErrorBoundary>
        </LockGate>
      </AppProviders>
    </AppStoresContext>
  )
}
