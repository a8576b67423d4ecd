import { act, fireEvent, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'
import type { AppSetup } from '../../../test/arrangeApp'
import { renderApp } from '../../../test/renderApp'
import { pressControl } from '../../../test/screenActions'

const LAN_URL = 'https://192.168.1.20:8443/'

const typeText = (label: string | RegExp, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text))

async function openScreen(
  setup: AppSetup = { settings: { entitlement: 'full' } }
) {
  const app = await renderApp(setup)
  await app.navigate('SummaryAi')
  return { ...app, getSettings: () => app.stores.settings.getState().settings }
}

async function openCustomServerForm() {
  const app = await openScreen()
  await pressControl(/Custom server/, 'radio')
  await typeText('Address', LAN_URL)
  return app
}

it('leads from a locked route to the paywall and keeps the built-in model', async () => {
  const { navigation, getSettings } = await openScreen({})

  await pressControl(/Cloud AI/, 'radio')

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Subscription',
    params: { reason: 'remoteAi' },
  })
  expect(getSettings().summaryAi).toBe('local')
})

it('says that a model is needed, and links to Model Manager', async () => {
  const { navigation } = await openScreen({ modelIds: [] })
  expect(
    screen.getByText('Download a model in Model Manager.')
  ).toBeOnTheScreen()

  await pressControl(/Model Manager/)

  expect(navigation.getCurrentRoute()?.name).toBe('ModelManager')
})

it('says whether text goes masked as the address is typed', async () => {
  await openCustomServerForm()
  expect(screen.getByText(/^Unmasked text.*192\.168\.1\.20/)).toBeOnTheScreen()

  await typeText('Address', 'https://192.168.1.20.example.com')

  expect(
    screen.getByText('Masked text goes to 192.168.1.20.example.com.')
  ).toBeOnTheScreen()
})

it('changes the route only when the server is saved', async () => {
  const { getSettings } = await openCustomServerForm()
  expect(getSettings().summaryAi).toBe('local')

  await pressControl('Save and use')

  expect(
    await screen.findByRole('radio', { name: /Custom server/, checked: true })
  ).toBeOnTheScreen()
  expect(getSettings().customServerUrl).toBe(LAN_URL)
})

it('explains an invalid address and a missing cloud key', async () => {
  await openScreen()
  await pressControl(/Cloud AI/, 'radio')
  await typeText('Address', 'http://notes.example.com')

  await pressControl('Save and use')

  expect(
    screen.getByText('The address must start with https://.')
  ).toBeOnTheScreen()
  expect(screen.getByText('Enter the key for this address.')).toBeOnTheScreen()
})

it('shows a failed save and keeps what was typed', async () => {
  const { services, t } = await openCustomServerForm()
  await typeText(/^Key/, 'typed-key')
  services.secretStore.isFailing = true

  await pressControl('Save and use')

  expect(
    await screen.findByText(t('errors.keychainFailed.title'))
  ).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Key/)).toHaveDisplayValue('typed-key')
})

it('asks before closing a changed form', async () => {
  await openCustomServerForm()

  await pressControl('Close')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

it('shows a passed connection test until the address changes', async () => {
  await openCustomServerForm()
  await pressControl('Test connection')
  expect(await screen.findByText(/^Connected/)).toBeOnTheScreen()

  await typeText('Address', 'https://192.168.1.21')

  expect(screen.queryByText(/^Connected/)).toBeNull()
})

it('gives the cause of a failed connection test', async () => {
  const { services, t } = await openCustomServerForm()
  services.httpClient.answerPost = async () => ({ status: 401, body: '' })

  await pressControl('Test connection')

  expect(
    await screen.findByText(t('errors.keyRefused.title'))
  ).toBeOnTheScreen()
})

it('removes a server after a confirmation', async () => {
  const { getSettings } = await openScreen({
    settings: {
      entitlement: 'full',
      summaryAi: 'custom',
      customServerUrl: LAN_URL,
    },
  })
  await pressControl(/Address and key of Custom server/)
  await pressControl('Remove server')

  await pressControl('Remove')

  expect(
    await screen.findByText('Summaries send no text off this device.')
  ).toBeOnTheScreen()
  expect(getSettings().customServerUrl).toBe('')
})
