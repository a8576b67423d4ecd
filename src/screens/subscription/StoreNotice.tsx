import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { hasFullAccess } from '@/features/billing/freeTier'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import type { Tone } from '@/theme/colors'
import type { PlansState } from './usePlans'
import type { Purchase, PurchaseOutcome } from './usePurchase'

type Notice = PurchaseOutcome | 'slow' | 'plansFailed' | 'checkFailed'

export const SLOW_STORE_MS = 5000

const NOTICE_TONES: Record<Notice, Tone> = {
  slow: 'neutral',
  plansFailed: 'caution',
  pending: 'accent',
  cancelled: 'neutral',
  buyFailed: 'danger',
  restoreFailed: 'danger',
  nothingToRestore: 'neutral',
  checkFailed: 'neutral',
}

interface StoreNoticeProps {
  plans: PlansState
  purchase: Purchase
}

function useIsSlow(isWaiting: boolean): boolean {
  const { clock } = useAppStores().services
  const [isSlow, setIsSlow] = useState(false)
  useEffect(() => {
    if (!isWaiting) return
    const cancelTimer = clock.startTimer(() => setIsSlow(true), SLOW_STORE_MS)
    return () => {
      cancelTimer()
      setIsSlow(false)
    }
  }, [clock, isWaiting])
  return isSlow
}

export function StoreNotice({
  plans,
  purchase,
}: StoreNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const isSlow = useIsSlow(
    plans === 'loading' || purchase.activeRequest !== null
  )
  const isSubscribed = useAppState('settings', (state) =>
    hasFullAccess(state.settings)
  )
  const isPurchasePending = useAppState('billing', (state) =>
    state.isPurchasePending()
  )
  const hasCheckFailed = useAppState('billing', (state) => state.hasCheckFailed)

  function getNotice(): Notice | null {
    if (isSubscribed) return hasCheckFailed ? 'checkFailed' : null
    if (isSlow) return 'slow'
    if (purchase.outcome) return purchase.outcome
    if (plans === 'failed') return 'plansFailed'
    return isPurchasePending ? 'pending' : null
  }

  const notice = getNotice()
  return (
    notice && (
      <Banner
        tone={NOTICE_TONES[notice]}
        message={t(`subscription.notices.${notice}`)}
      />
    )
  )
}
