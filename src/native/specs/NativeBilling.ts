import { TurboModuleRegistry, type TurboModule } from 'react-native'

export type StorePlan = {
  id: string
  period: 'monthly' | 'yearly'
  displayPrice: string
  price: number
  currencyCode: string
}

/** StoreKit 2 and Play Billing. Each method rejects when the store fails. */
export interface Spec extends TurboModule {
  getPlans(): Promise<StorePlan[]>
  buyPlan(planId: string): Promise<'purchased' | 'pending' | 'cancelled'>
  /** Resolves whether a subscription is active after synchronising with the store. */
  restorePurchases(): Promise<boolean>
  hasActiveSubscription(): Promise<boolean>
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling')
