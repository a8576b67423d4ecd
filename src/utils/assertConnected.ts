import type { NetworkMonitor } from '@/services/network'
import { AppError } from '@/types/appError'

export async function assertConnected(
  networkMonitor: NetworkMonitor
): Promise<void> {
  if (!(await networkMonitor.isConnected())) {
    throw new AppError('offline', 'The device has no network connection')
  }
}
