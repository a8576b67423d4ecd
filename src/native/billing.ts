import type { Billing } from '@/services/billing'
import type { Entitlement } from '@/types/settings'
import type { Spec as BillingModule } from './specs/NativeBilling'

function toEntitlement(isSubscribed: boolean): Entitlement {
  return isSubscribed ? 'full' : 'free'
}

export function createBilling(store: BillingModule): Billing {
  return {
    getPlans: () => store.getPlans(),
    buy: (planId) => store.buyPlan(planId),
    restore: () => store.restorePurchases().then(toEntitlement),
    entitlement: () => store.hasActiveSubscription().then(toEntitlement),
  }
}
