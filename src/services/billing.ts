import type { Entitlement } from '@/types/settings'

export interface Plan {
  id: string
  period: 'monthly' | 'yearly'
  /** The store's localised price, such as `$19.99`. */
  displayPrice: string
  /** The price in the major unit of `currencyCode`. */
  price: number
  currencyCode: string
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled'

/** Each method rejects when the store is unreachable or refuses. */
export interface Billing {
  getPlans(): Promise<Plan[]>
  buy(planId: string): Promise<PurchaseResult>
  restore(): Promise<Entitlement>
  entitlement(): Promise<Entitlement>
}
