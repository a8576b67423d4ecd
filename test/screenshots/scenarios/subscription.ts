import type { BillingBehaviour } from '../../../dev/standIns/billing'
import type { Scenario, ScenarioContext } from '../scenario'

function openPaywall({ navigation }: ScenarioContext): void {
  navigation.navigate('Subscription', { reason: 'dailyLimit' })
}

function buildPurchaseScenario(behaviour: BillingBehaviour): Scenario {
  return {
    name: `buy-${behaviour}`,
    async run(context) {
      const { services, press, waitForText, t } = context
      openPaywall(context)
      await waitForText(t('subscription.periods.yearly'))
      services.billing.setBehaviour(behaviour)
      await press(t('subscription.buy'))
    },
  }
}

export const scenarios: Scenario[] = [
  { name: 'plans', run: openPaywall },
  {
    name: 'slow',
    async run(context) {
      context.services.billing.setBehaviour('slow')
      openPaywall(context)
      await context.waitForText(context.t('subscription.title'))
      context.services.clock.advance(6000)
    },
  },
  {
    name: 'plans-failed',
    run({ services, navigation }) {
      services.billing.setBehaviour('failing')
      navigation.navigate('Subscription', {})
    },
  },
  {
    name: 'restore-failed',
    async run(context) {
      const { services, press, waitForText, t } = context
      openPaywall(context)
      await waitForText(t('subscription.periods.yearly'))
      services.billing.setBehaviour('failing')
      await press(t('subscription.restore'))
    },
  },
  buildPurchaseScenario('pending'),
  buildPurchaseScenario('cancelled'),
  buildPurchaseScenario('failing'),
  {
    name: 'subscribed',
    setup: { settings: { entitlement: 'full' } },
    run: openPaywall,
  },
]
