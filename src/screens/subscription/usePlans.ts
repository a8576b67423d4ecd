import { useCallback, useEffect, useState } from 'react'
import type { Plan } from '@/services/billing'
import { useAppStores } from '@/stores/useAppStores'

export type PlansState = Plan[] | 'loading' | 'failed'

export function usePlans(): { plans: PlansState; reloadPlans(): void } {
  const { billing } = useAppStores()
  const [plans, setPlans] = useState<PlansState>('loading')

  const loadPlans = useCallback(() => {
    billing
      .getState()
      .loadPlans()
      .then(setPlans, () => setPlans('failed'))
  }, [billing])
  useEffect(loadPlans, [loadPlans])

  return {
    plans,
    reloadPlans() {
      setPlans('loading')
      loadPlans()
    },
  }
}
