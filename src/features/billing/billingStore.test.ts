import { describe, expect, it, vi } from 'vitest'
import { createSettingsStore } from '@/features/settings/settingsStore'
import type { Entitlement } from '@/types/settings'
import { createTestRecordStore } from '../../../test/builders/createTestRecordStore'
import { createTestServices } from '../../../test/fakes/createTestServices'
import { createBillingStore } from './billingStore'
import { PLANS_TIMEOUT_MS } from './plans'

const DAY_MS = 24 * 60 * 60 * 1000

async function openStore(services = createTestServices()) {
  const recordStore = await createTestRecordStore(services)
  const settings = await createSettingsStore(recordStore)
  const store = await createBillingStore({ services, recordStore, settings })
  const actions = store.getState()
  return {
    ...{ services, store, actions },
    getEntitlement: () => settings.getState().settings.entitlement,
    async countNotes(...noteIds: string[]) {
      for (const noteId of noteIds)
        await actions.countNote(noteId, services.clock.getNow().toISOString())
    },
  }
}

describe('the daily count', () => {
  it('leaves no note after the fifth, also after a restart', async () => {
    const { services, countNotes } = await openStore()

    await countNotes('1', '2', '3', '4', '5')

    expect((await openStore(services)).actions.getRemainingNoteCount()).toBe(0)
  })

  it('counts a note once', async () => {
    const { actions, countNotes } = await openStore()

    await countNotes('1', '1')

    expect(actions.getRemainingNoteCount()).toBe(4)
  })

  it('gives back a note that is uncounted', async () => {
    const { actions, countNotes } = await openStore()
    await countNotes('1', '2')

    await actions.uncountNote('1')

    expect(actions.getRemainingNoteCount()).toBe(4)
  })

  it('has no limit with full access', async () => {
    const { actions, countNotes } = await openStore()
    await countNotes('1', '2', '3', '4', '5')

    await actions.buyPlan('monthly')

    expect(actions.getRemainingNoteCount()).toBeNull()
  })
})

describe('purchases', () => {
  it('grants full access on restore', async () => {
    const { actions, getEntitlement } = await openStore()

    await actions.restorePurchases()

    expect(getEntitlement()).toBe('full')
  })

  it.each(['cancelled', 'pending'] as const)(
    'stays free after a %s purchase',
    async (behaviour) => {
      const { services, actions, getEntitlement } = await openStore()
      services.billing.setBehaviour(behaviour)

      expect(await actions.buyPlan('yearly')).toBe(behaviour)

      expect(getEntitlement()).toBe('free')
    }
  )

  it('stays free when the store fails', async () => {
    const { services, actions, getEntitlement } = await openStore()
    services.billing.setBehaviour('failing')

    await expect(actions.buyPlan('yearly')).rejects.toThrow()
    await expect(actions.restorePurchases()).rejects.toThrow()

    expect(getEntitlement()).toBe('free')
  })

  it('finds an interrupted purchase when the plans load', async () => {
    const { services, actions, getEntitlement } = await openStore()
    services.billing.setEntitlement('full')

    await actions.loadPlans()

    await vi.waitFor(() => expect(getEntitlement()).toBe('full'))
  })

  it('stops waiting for plans that never arrive', async () => {
    const { services, actions } = await openStore()
    services.billing.getPlans = () => new Promise(() => {})

    const loading = actions.loadPlans()
    services.clock.advance(PLANS_TIMEOUT_MS)

    await expect(loading).rejects.toMatchObject({ code: 'timeout' })
  })

  it('treats an empty list of plans as a failure', async () => {
    const { services, actions } = await openStore()
    services.billing.getPlans = async () => []

    await expect(actions.loadPlans()).rejects.toMatchObject({
      code: 'requestRefused',
    })
  })
})

describe('refreshEntitlement', () => {
  it('does not contact the store when no purchase is known', async () => {
    const { services, actions } = await openStore()

    await actions.refreshEntitlement()

    expect(services.billing.getRequestCount()).toBe(0)
  })

  it('keeps full access when the store fails', async () => {
    const { services, store, actions, getEntitlement } = await openStore()
    await actions.buyPlan('yearly')
    services.billing.setBehaviour('failing')

    await actions.refreshEntitlement()

    expect(getEntitlement()).toBe('full')
    expect(store.getState().hasCheckFailed).toBe(true)
  })

  it('ends full access when the subscription has lapsed', async () => {
    const { services, actions, getEntitlement } = await openStore()
    await actions.buyPlan('yearly')
    services.billing.setEntitlement('free')

    await actions.refreshEntitlement()

    expect(getEntitlement()).toBe('free')
  })

  it('grants a pending purchase that cleared while the app was closed', async () => {
    const { services, actions } = await openStore()
    services.billing.setBehaviour('pending')
    await actions.buyPlan('yearly')
    services.billing.setEntitlement('full')

    const restarted = await openStore(services)
    await restarted.actions.refreshEntitlement()

    expect(restarted.getEntitlement()).toBe('full')
    expect(restarted.actions.isPurchasePending()).toBe(false)
  })

  it('stops asking about a purchase that has been pending for a week', async () => {
    const { services, actions } = await openStore()
    services.billing.setBehaviour('pending')
    await actions.buyPlan('yearly')

    services.clock.advance(7 * DAY_MS)
    await actions.refreshEntitlement()

    expect(services.billing.getRequestCount()).toBe(1)
  })

  it('ignores a slow answer that a purchase has overtaken', async () => {
    const { services, actions, getEntitlement } = await openStore()
    await actions.restorePurchases()
    let answerCheck: (entitlement: Entitlement) => void = () => {}
    services.billing.entitlement = () =>
      new Promise((resolve) => (answerCheck = resolve))

    const refresh = actions.refreshEntitlement()
    await actions.buyPlan('yearly')
    answerCheck('free')
    await refresh

    expect(getEntitlement()).toBe('full')
  })
})

describe('a purchase during which the app was killed', () => {
  async function relaunchAfterKill(storeEntitlement: Entitlement) {
    const { services, actions } = await openStore()
    const buy = vi
      .spyOn(services.billing, 'buy')
      .mockReturnValue(new Promise(() => {}))
    void actions.buyPlan('monthly')
    await vi.waitFor(() => expect(buy).toHaveBeenCalled())
    services.billing.setEntitlement(storeEntitlement)
    return openStore(services)
  }

  it('is found at the next launch', async () => {
    const { actions, getEntitlement } = await relaunchAfterKill('full')

    await actions.refreshEntitlement()

    expect(getEntitlement()).toBe('full')
  })

  it('is looked for only once', async () => {
    const { actions, services } = await relaunchAfterKill('free')

    await actions.refreshEntitlement()
    await actions.refreshEntitlement()

    expect(services.billing.getRequestCount()).toBe(1)
  })
})
