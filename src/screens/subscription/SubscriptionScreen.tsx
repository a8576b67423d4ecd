import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Screen } from '@/components/Screen'
import { ThemedText } from '@/components/ThemedText'
import { useToast } from '@/components/Toast'
import { FREE_NOTES_PER_DAY, hasFullAccess } from '@/features/billing/freeTier'
import type { RootStackParamList } from '@/navigation/routes'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { PlanList } from './PlanList'
import { PurchaseButtons } from './PurchaseButtons'
import { LegalLinks, ManageSubscriptionLink } from './StoreLinks'
import { StoreNotice } from './StoreNotice'
import { TierTable } from './TierTable'
import { usePlans } from './usePlans'
import { usePurchase } from './usePurchase'

export function SubscriptionScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Subscription'>): ReactElement {
  const { t } = useTranslation()
  const showToast = useToast()
  const { haptics } = useAppStores().services
  const isSubscribed = useAppState('settings', (state) =>
    hasFullAccess(state.settings)
  )
  const { plans, reloadPlans } = usePlans()
  const [chosenPlanId, setChosenPlanId] = useState<string>()
  const loadedPlans = Array.isArray(plans) ? plans : []
  const plan =
    loadedPlans.find(({ id }) => id === chosenPlanId) ?? loadedPlans[0]
  const { reason } = route.params

  const purchase = usePurchase(() => {
    haptics.trigger('success')
    showToast({ message: t('subscription.purchased') })
    if (reason && navigation.isFocused()) navigation.goBack()
  })

  return (
    <Screen
      onBack={navigation.goBack}
      backIcon="close"
      footer={
        <>
          <StoreNotice plans={plans} purchase={purchase} />
          {isSubscribed ? (
            <ManageSubscriptionLink />
          ) : (
            <PurchaseButtons
              plan={plan}
              purchase={purchase}
              onReloadPlans={plans === 'failed' ? reloadPlans : undefined}
            />
          )}
        </>
      }
    >
      <View style={styles.heading}>
        <ThemedText role="heading" variant="title">
          {t(isSubscribed ? 'subscription.activeTitle' : 'subscription.title')}
        </ThemedText>
        <ThemedText color="textMuted">
          {isSubscribed
            ? t('subscription.activeMessage')
            : t(`subscription.reasons.${reason ?? 'none'}`, {
                limit: FREE_NOTES_PER_DAY,
              })}
        </ThemedText>
      </View>
      <TierTable />
      {!isSubscribed && (
        <PlanList
          plans={plans}
          selectedPlanId={plan?.id}
          onSelect={setChosenPlanId}
        />
      )}
      <LegalLinks />
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
})
