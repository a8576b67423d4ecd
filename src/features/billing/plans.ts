import type { Services } from '@/services'
import type { Plan } from '@/services/billing'
import { AppError } from '@/types/appError'

export const PLANS_TIMEOUT_MS = 30_000
const PERIOD_ORDER: Plan['period'][] = ['yearly', 'monthly']

/** Resolves at least one plan, yearly first, or rejects. */
export async function fetchPlans({
  billing,
  clock,
}: Pick<Services, 'billing' | 'clock'>): Promise<Plan[]> {
  const plans = await new Promise<Plan[]>((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => {
      reject(
        new AppError('timeout', `getPlans exceeded ${PLANS_TIMEOUT_MS} ms`)
      )
    }, PLANS_TIMEOUT_MS)
    billing.getPlans().then(resolve, reject).finally(cancelTimer)
  })
  if (plans.length === 0) {
    throw new AppError('requestRefused', 'getPlans returned no plan')
  }
  return PERIOD_ORDER.flatMap((period) =>
    plans.filter((plan) => plan.period === period)
  )
}
