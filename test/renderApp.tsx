import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native'
import { act, render, waitFor } from '@testing-library/react-native'
import type { TFunction } from 'i18next'
import { expect } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import { AppShell } from '@/navigation/AppShell'
import type { RootStackParamList } from '@/navigation/routes'
import { createAppStores, type AppStores } from '@/stores/createAppStores'
import { arrangeServices, arrangeStores, type AppSetup } from './arrangeApp'
import type { TestServices } from './fakes/createTestServices'

export interface RenderedApp {
  services: TestServices
  stores: AppStores
  navigation: NavigationContainerRef<RootStackParamList>
  t: TFunction
  navigate<Route extends keyof RootStackParamList>(
    route: Route,
    params?: RootStackParamList[Route]
  ): Promise<void>
}

/** Starts the app as `App` does and renders it; query it with Testing Library's `screen`. */
export async function renderApp(setup: AppSetup = {}): Promise<RenderedApp> {
  const services = await arrangeServices(setup)
  const stores = await createAppStores(services)
  await arrangeStores(stores, setup)

  const navigation = createNavigationContainerRef<RootStackParamList>()
  render(<AppShell ref={navigation} stores={stores} />)
  await act(async () => {})
  if (!setup.isLocked) {
    await waitFor(() => expect(navigation.isReady()).toBe(true))
  }

  return {
    services,
    stores,
    navigation,
    t: createI18n(setup.language ?? 'en').t,
    navigate: (route, params) =>
      act(async () =>
        navigation.dispatch(CommonActions.navigate(route, params))
      ),
  }
}
