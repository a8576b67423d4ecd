import type { NavigationContainerRef } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import type { RootStackParamList } from '@/navigation/routes'
import type { AppStores } from '@/stores/createAppStores'
import type { Language } from '@/types/language'
import type { AppSetup } from '../arrangeApp'
import type { TestServices } from '../fakes/createTestServices'

export type Role = 'button' | 'switch' | 'radio' | 'checkbox' | 'link'

/** Real pointer and keyboard input. A name matches exactly if it can, else as a substring. */
export interface Driver {
  /** `role` defaults to `button`, and `index` to the first match. */
  press(name: string, role?: Role, index?: number): Promise<void>
  fill(label: string, text: string): Promise<void>
  swipeLeft(buttonName: string): Promise<void>
  waitForText(text: string): Promise<void>
  scrollToText(text: string): Promise<void>
}

export interface ScenarioContext extends Driver {
  language: Language
  t: TFunction
  services: TestServices
  stores: AppStores
  navigation: NavigationContainerRef<RootStackParamList>
}

/**
 * One state of one screen. A file in `scenarios/` exports `scenarios: Scenario[]`.
 * All of it runs in the browser, on the fakes and the manual clock of the screen tests.
 */
export interface Scenario {
  name: string
  isTabletOnly?: boolean
  /** The state before the first render; the same options as `renderApp` takes. */
  setup?: AppSetup | ((language: Language) => AppSetup)
  /** Navigates and interacts. The picture is taken once the page is still. */
  run?(context: ScenarioContext): Promise<void> | void
}
