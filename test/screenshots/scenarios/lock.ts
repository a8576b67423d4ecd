import type { Scenario } from '../scenario'

export const scenarios: Scenario[] = [
  { name: 'locked', setup: { isLocked: true } },
  {
    name: 'passcode',
    setup: {
      isLocked: true,
      prepareServices({ authenticator }) {
        authenticator.method = 'passcode'
      },
    },
  },
  {
    name: 'failed',
    setup: { isLocked: true },
    async run({ services, press, waitForText, t }) {
      services.authenticator.result = 'failed'
      await press(t('lock.unlock'))
      await waitForText(t('lock.failed'))
    },
  },
  {
    name: 'no-passcode',
    setup: {
      isLocked: true,
      prepareServices({ authenticator }) {
        authenticator.method = 'none'
      },
    },
  },
  {
    name: 'after-background',
    run({ services, navigation }) {
      navigation.navigate('Record')
      services.appLifecycle.setStatus('background')
    },
  },
  {
    name: 'startup-failed',
    setup: {
      prepareServices({ secretStore }) {
        secretStore.isFailing = true
      },
    },
  },
]
