import {
  createStandInServices,
  type StandInServices,
} from '../../dev/standIns/createStandInServices'
import { createManualClock, type ManualClock } from './clock'

export type TestServices = StandInServices & { clock: ManualClock }

/** Returns a new installation: no models, no settings, and a clock that the test moves. */
export function createTestServices(): TestServices {
  return { ...createStandInServices(), clock: createManualClock() }
}
