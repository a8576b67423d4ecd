import { useState } from 'react'
import { useAppStores } from '@/stores/useAppStores'

export type PurchaseOutcome =
  'pending' | 'cancelled' | 'buyFailed' | 'restoreFailed' | 'nothingToRestore'
type StoreRequest = 'buy' | 'restore'

export interface Purchase {
  activeRequest: StoreRequest | null
  /** How the last request ended, when it did not give full access. */
  outcome: PurchaseOutcome | null
  buyPlan(planId: string): Promise<void>
  restorePurchases(): Promise<void>
}

export function usePurchase(onPurchased: () => void): Purchase {
  const { buyPlan, restorePurchases } = useAppStores().billing.getState()
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null)
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null)

  async function trackRequest(
    request: StoreRequest,
    answer: Promise<PurchaseOutcome | 'purchased'>
  ): Promise<void> {
    setActiveRequest(request)
    setOutcome(null)
    const result = await answer.catch(() => `${request}Failed` as const)
    setActiveRequest(null)
    if (result === 'purchased') {
      onPurchased()
    } else {
      setOutcome(result)
    }
  }

  return {
    activeRequest,
    outcome,
    buyPlan: (planId) => trackRequest('buy', buyPlan(planId)),
    restorePurchases: () =>
      trackRequest(
        'restore',
        restorePurchases().then((entitlement) =>
          entitlement === 'full' ? 'purchased' : 'nothingToRestore'
        )
      ),
  }
}
