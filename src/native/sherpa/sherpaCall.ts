import { AppError } from '@/types/appError'
import { callNative } from '../nativeError'

/** The library rejects for some failures and resolves `success: false` for others. */
export async function callSherpa<Result extends { success: boolean }>(
  operationName: string,
  operation: () => Promise<Result>
): Promise<Result> {
  const result = await callNative(
    'transcriptionFailed',
    operationName,
    operation
  )
  if (!result.success) {
    throw new AppError(
      'transcriptionFailed',
      `${operationName} returned success: false`
    )
  }
  return result
}

/** Returns a function that calls `initialize` unless its `config` is already loaded. */
export function createModelLoader<Config>(
  operationName: string,
  initialize: (config: Config) => Promise<{ success: boolean }>
): (config: Config) => Promise<void> {
  let loadedConfigJson: string | null = null
  return async (config) => {
    const configJson = JSON.stringify(config)
    if (configJson === loadedConfigJson) return
    // The native side releases the earlier model even when loading fails.
    loadedConfigJson = null
    await callSherpa(operationName, () => initialize(config))
    loadedConfigJson = configJson
  }
}
