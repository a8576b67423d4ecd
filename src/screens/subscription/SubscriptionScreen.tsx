import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Screen } from '@/components/Screen'
import { useToast } from '@/components/Toast'
import { useAsyncAction } from '@/components/useAsyncAction'
import { FREE_NOTES_PER_DAY, hasFullAccess } from '@/features/billing/freeTier'
import {
  LEGAL_URLS,
  MANAGE_SUBSCRIPTION_URLS,
} from '@/features/billing/storeLinks'
import type { RootStackParamList } from '@/navigation/routes'
import { useAppState, useAppStores } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { PlanList } from './PlanList'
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
  const { appLifecycle, haptics } = useAppStores().services
  const isSubscribed = useAppState('settings', (state) =>
    hasFullAccess(state.settings)
  )
  const link = useAsyncAction((url: string) => appLifecycle.openUrl(url))
  const { plans, reloadPlans } = usePlans()
  const [chosenPlanId, setChosenPlanId] = useState<string>()
  const planId =
    chosenPlanId ?? (Array.isArray(plans) ? plans[0]?.id : undefined)
  const { reason } = route.params

  const { activeRequest, outcome, buyPlan, restorePurchases } = usePurchase(
    () => {
      haptics.trigger('success')
      showToast({ message: t('subscription.purchased') })
      if (reason && navigation.isFocused()) navigation.goBack()
    }
  )

  const manageButton = (
    <Button
      label={t('subscription.manage')}
      variant="tinted"
      onPress={() => link.run(Platform.select(MANAGE_SUBSCRIPTION_URLS))}
    />
  )
  const purchaseButtons = (
    <View style={styles.purchaseButtons}>
      <Button
        label={t('subscription.buy')}
        isLoading={activeRequest === 'buy'}
        isDisabled={!planId || activeRequest === 'restore'}
        onPress={() => planId && buyPlan(planId)}
      />
      <Button
        label={t('subscription.restore')}
        variant="plain"
        isLoading={activeRequest === 'restore'}
        isDisabled={activeRequest === 'buy'}
        onPress={restorePurchases}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('subscription.renewal')}
      </AppText>
    </View>
  )

  return (
    <Screen
      onBack={navigation.goBack}
      backIcon="close"
      footer={
        <>
          <StoreNotice
            isWaiting={plans === 'loading' || activeRequest !== null}
            outcome={outcome}
          />
          {isSubscribed ? manageButton : purchaseButtons}
        </>
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {t(isSubscribed ? 'subscription.activeTitle' : 'subscription.title')}
        </AppText>
        <AppText color="textMuted">
          {isSubscribed
            ? t('subscription.activeMessage')
            : t(`subscription.reasons.${reason ?? 'none'}`, {
                limit: FREE_NOTES_PER_DAY,
              })}
        </AppText>
      </View>
      <TierTable />
      {!isSubscribed && (
        <PlanList
          plans={plans}
          selectedPlanId={planId}
          onSelect={setChosenPlanId}
          onRetry={reloadPlans}
        />
      )}
      <ButtonRow>
        {(['terms', 'privacy'] as const).map((page) => {
          const url = LEGAL_URLS[page]
          return (
            url && (
              <Button
                key={page}
                label={t(`subscription.${page}`)}
                variant="plain"
                onPress={() => link.run(url)}
              />
            )
          )
        })}
      </ButtonRow>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  purchaseButtons: { gap: 2 },
})
