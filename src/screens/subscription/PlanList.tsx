import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { OptionRow } from '@/components/OptionRow'
import { Skeleton } from '@/components/Skeleton'
import { ThemedText } from '@/components/ThemedText'
import type { Plan } from '@/services/billing'
import { spacing } from '@/theme/metrics'
import type { PlansState } from './usePlans'

interface PlanListProps {
  plans: PlansState
  selectedPlanId: string | undefined
  onSelect(planId: string): void
}

const MONTHS_PER_YEAR = 12

function formatMonthlyPrice(
  { price, currencyCode }: Plan,
  language: string
): string {
  return (price / MONTHS_PER_YEAR).toLocaleString(language, {
    style: 'currency',
    currency: currencyCode,
  })
}

export function PlanList({
  plans,
  selectedPlanId,
  onSelect,
}: PlanListProps): ReactElement | null {
  const { t, i18n } = useTranslation()
  if (plans === 'failed') return null
  if (plans === 'loading') {
    return (
      <Card
        isPadded
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
      >
        <Skeleton width="40%" height={14} />
        <Skeleton width="70%" />
        <Skeleton width="55%" />
      </Card>
    )
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('subscription.plans')}
      style={styles.list}
    >
      {plans.map((plan) => (
        <Card key={plan.id} isSelected={plan.id === selectedPlanId}>
          <OptionRow
            title={t(`subscription.periods.${plan.period}`)}
            titleWeight="semibold"
            subtitle={
              plan.period === 'yearly'
                ? t('subscription.monthlyPrice', {
                    price: formatMonthlyPrice(plan, i18n.language),
                  })
                : undefined
            }
            trailing={
              <ThemedText weight="semibold">{plan.displayPrice}</ThemedText>
            }
            isSelected={plan.id === selectedPlanId}
            onPress={() => onSelect(plan.id)}
          />
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ list: { gap: spacing.md } })
