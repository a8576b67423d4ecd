import type { Driver } from '../scenario'
import type { Variant } from './variants'

/** What the page offers to Node. */
export interface HarnessApi {
  listScenarios(
    area: string
  ): Promise<{ name: string; isTabletOnly: boolean }[]>
  showScenario(area: string, name: string, variant: Variant): Promise<void>
  /** Returns a description of each accessibility or text fault on the page. */
  findProblems(): Promise<string[]>
}

declare global {
  /** Playwright exposes each method of `Driver` on the window. */
  interface Window extends Driver {
    harness: HarnessApi
  }
}
