import { AppError } from '@/types/appError'
import type { AppSetup } from '../../arrangeApp'
import type { Scenario, ScenarioContext } from '../scenario'

const FULL_ACCESS: AppSetup = { settings: { entitlement: 'full' } }
const WITH_SERVERS: AppSetup = {
  ...FULL_ACCESS,
  async prepareStores({ summaryRouter }) {
    await summaryRouter.saveServer('cloud', {
      url: 'https://summaries.eu-west.clinical-notes.example.com',
      key: 'cloud-key',
    })
    await summaryRouter.saveServer('custom', {
      url: 'https://192.168.1.20:8443',
      key: 'custom-key',
    })
  },
}

function openScreen({ navigation }: ScenarioContext): void {
  navigation.navigate('SummaryAi')
}

async function openNewServer(
  context: ScenarioContext,
  remoteAi: 'cloud' | 'custom',
  url: string
): Promise<void> {
  const { press, fill, t } = context
  openScreen(context)
  await press(t(`summaryAi.routes.${remoteAi}.title`), 'radio')
  await fill(t('summaryAi.form.address'), url)
}

async function openSavedServer(context: ScenarioContext): Promise<void> {
  openScreen(context)
  await context.press('192.168.1.20')
}

export const scenarios: Scenario[] = [
  { name: 'free', run: openScreen },
  {
    name: 'no-model',
    setup: { ...FULL_ACCESS, modelIds: [] },
    run: openScreen,
  },
  { name: 'servers', setup: WITH_SERVERS, run: openScreen },
  {
    name: 'lapsed',
    setup: {
      settings: {
        summaryAi: 'custom',
        customServerUrl: 'https://scribe.local',
      },
    },
    run: openScreen,
  },
  {
    name: 'form-empty',
    setup: FULL_ACCESS,
    run: (context) => openNewServer(context, 'custom', ''),
  },
  {
    name: 'form-invalid',
    setup: FULL_ACCESS,
    async run(context) {
      const { press, waitForText, t } = context
      await openNewServer(context, 'cloud', 'http://notes.example.com')
      await press(t('summaryAi.form.save'))
      await waitForText(t('summaryAi.form.issues.notHttps'))
    },
  },
  {
    name: 'test-passed',
    setup: FULL_ACCESS,
    async run(context) {
      const { press, scrollToText, t } = context
      await openNewServer(context, 'custom', 'https://notes.example.com')
      await press(t('summaryAi.form.test'))
      await scrollToText(t('summaryAi.form.testPassed'))
    },
  },
  {
    name: 'test-failed',
    setup: WITH_SERVERS,
    async run(context) {
      const { services, press, scrollToText, t } = context
      services.httpClient.answerPost = () =>
        Promise.reject(new AppError('untrustedCertificate', 'Self-signed'))
      await openSavedServer(context)
      await press(t('summaryAi.form.test'))
      await scrollToText(t('summaryAi.form.testAdvice.untrustedCertificate'))
    },
  },
  {
    name: 'remove',
    setup: WITH_SERVERS,
    async run(context) {
      await openSavedServer(context)
      await context.press(context.t('summaryAi.form.remove'))
    },
  },
]
