import type { Billing, Plan } from '@/services/billing'
import { AppError } from '@/types/appError'
import type { Entitlement } from '@/types/settings'

export const BILLING_BEHAVIOURS = [
  'succeeding',
  'pending',
  'cancelled',
  'failing',
  'slow',
] as const
export type BillingBehaviour = (typeof BILLING_BEHAVIOURS)[number]

const SLOW_ANSWER_MS = 8000

const PLANS: Plan[] = [
  {
    id: 'monthly',
    period: 'monthly',
    displayPrice: '$19.99',
    price: 19.99,
    currencyCode: 'USD',
  },
  {
    id: 'yearly',
    period: 'yearly',
    displayPrice: '$199.00',
    price: 199,
    currencyCode: 'USD',
  },
]

interface BillingStandIn extends Billing {
  /** `pending` and `cancelled` are results of `buy`; `failing` and `slow` affect every method. */
  setBehaviour(behaviour: BillingBehaviour): void
  /** Sets what the store holds, as when a pending purchase clears or a subscription lapses. */
  setEntitlement(entitlement: Entitlement): void
  getRequestCount(): number
}

export function createBillingStandIn(): BillingStandIn {
  let behaviour: BillingBehaviour = 'succeeding'
  let storeEntitlement: Entitlement = 'free'
  let requestCount = 0

  async function receiveRequest(): Promise<void> {
    requestCount++
    if (behaviour === 'failing') {
      throw new AppError('unreachable', 'The billing stand-in is set to fail')
    }
    if (behaviour === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS))
    }
  }

  return {
    setBehaviour(value) {
      behaviour = value
    },
    setEntitlement(value) {
      storeEntitlement = value
    },
    getRequestCount: () => requestCount,
    async getPlans() {
      await receiveRequest()
      return PLANS
    },
    async buy(planId) {
      await receiveRequest()
      if (!PLANS.some(({ id }) => id === planId)) {
        throw new AppError('requestRefused', `No plan has the id "${planId}"`)
      }
      if (behaviour === 'pending' || behaviour === 'cancelled') return behaviour
      storeEntitlement = 'full'
      return 'purchased'
    },
    async restore() {
      await receiveRequest()
      storeEntitlement = 'full'
      return storeEntitlement
    },
    async entitlement() {
      await receiveRequest()
      return storeEntitlement
    },
  }
}
