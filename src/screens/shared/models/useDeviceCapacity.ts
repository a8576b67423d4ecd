import { useEffect, useEffectEvent } from 'react'
import { useAsyncAction } from '@/components/useAsyncAction'
import type { DeviceCapacity } from '@/features/models/modelRequirements'
import { useAppState, useAppStores } from '@/stores/useAppStores'

/** Measures memory and storage on mount, on return to the foreground, and when a model's status changes. */
export function useDeviceCapacity(): DeviceCapacity | null {
  const { models, services, summaryRouter } = useAppStores()
  const statuses = useAppState('models', (state) =>
    Object.values(state.models)
      .map(({ status }) => status)
      .join()
  )
  const measurement = useAsyncAction(async () => {
    await models.getState().measureCapacity()
    // A loaded model lowers the figure, and its release waits for a running summary.
    await summaryRouter.releaseModel()
    await models.getState().measureCapacity()
  })
  const measureCapacity = useEffectEvent(() => void measurement.run())

  useEffect(() => {
    measureCapacity()
    return services.appLifecycle.subscribe((status) => {
      if (status === 'active') measureCapacity()
    })
  }, [services, statuses])

  return useAppState('models', (state) => state.capacity)
}
