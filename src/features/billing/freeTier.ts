import { AppError } from '@/types/appError'
import type { Settings } from '@/types/settings'

export const FREE_NOTES_PER_DAY = 5

export function hasFullAccess(
  settings: Pick<Settings, 'entitlement'>
): boolean {
  return settings.entitlement === 'full'
}

export function assertFullAccess(
  settings: Pick<Settings, 'entitlement'>
): void {
  if (!hasFullAccess(settings)) {
    throw new AppError(
      'fullAccessRequired',
      `Expected entitlement "full", found "${settings.entitlement}"`
    )
  }
}
