import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { CenteredMessage } from '@/components/CenteredMessage'
import type { Plan } from '@/services/billing'
import type { Purchase } from './usePurchase'

interface PurchaseButtonsProps {
  /** Undefined until the plans have loaded. */
  plan: Plan | undefined
  purchase: Purchase
  /** Replaces Buy with Retry. */
  onReloadPlans?(): void
}

export function PurchaseButtons({
  plan,
  purchase,
  onReloadPlans,
}: PurchaseButtonsProps): ReactElement {
  const { t } = useTranslation()
  const { activeRequest } = purchase
  return (
    <View style={styles.buttons}>
      {onReloadPlans ? (
        <Button label={t('common.retry')} onPress={onReloadPlans} />
      ) : (
        <Button
          label={t('subscription.buy')}
          isLoading={activeRequest === 'buy'}
          isDisabled={!plan || activeRequest === 'restore'}
          onPress={() => plan && purchase.buyPlan(plan.id)}
        />
      )}
      <Button
        label={t('subscription.restore')}
        variant="plain"
        isLoading={activeRequest === 'restore'}
        isDisabled={activeRequest === 'buy'}
        onPress={purchase.restorePurchases}
      />
      {/* On a small phone the plans are below the fold, so the price is repeated beside Buy. */}
      {plan && (
        <CenteredMessage variant="caption">
          {t(`subscription.renewal.${plan.period}`, {
            price: plan.displayPrice,
          })}
        </CenteredMessage>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ buttons: { gap: 2 } })
