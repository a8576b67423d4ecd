import { addDays } from 'date-fns/addDays'
import { isAfter } from 'date-fns/isAfter'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { SettingsStore } from '@/features/settings/settingsStore'
import type { Services } from '@/services'
import type { Plan, PurchaseResult } from '@/services/billing'
import type { RecordStore } from '@/storage/recordStore'
import type { Entitlement } from '@/types/settings'
import {
  addCountedNote,
  countRemainingNotes,
  countedNoteSchema,
} from './dailyCount'
import { hasFullAccess } from './freeTier'
import { fetchPlans } from './plans'

/** The app stores do not report a declined pending purchase, so one is watched for this long. */
const PENDING_PURCHASE_DAYS = 7

const billingRecordSchema = z.object({
  countedNotes: z.array(countedNoteSchema),
  pendingUntil: z.iso.datetime().nullable(),
  /** Set while the store's sheet is open, so that a purchase that outlives the app is found. */
  isPurchaseStarted: z.boolean(),
})
type BillingRecord = z.infer<typeof billingRecordSchema>

export interface BillingState extends BillingRecord {
  /** True when the last entitlement check failed. The entitlement is then as it was. */
  hasCheckFailed: boolean
  /** Null is no limit. */
  getRemainingNoteCount(): number | null
  /** Idempotent. `createdAt` is an ISO date and time. */
  countNote(noteId: string, createdAt: string): Promise<void>
  uncountNote(noteId: string): Promise<void>
  isPurchasePending(): boolean
  /** For the paywall. It checks the entitlement too, which finds an interrupted purchase. */
  loadPlans(): Promise<Plan[]>
  buyPlan(planId: string): Promise<PurchaseResult>
  restorePurchases(): Promise<Entitlement>
  /** Contacts the app store only when a purchase is known. A failure sets `hasCheckFailed`. */
  refreshEntitlement(): Promise<void>
}
export type BillingStore = StoreApi<BillingState>

interface BillingDependencies {
  services: Pick<Services, 'billing' | 'clock'>
  recordStore: RecordStore
  settings: SettingsStore
}

export async function createBillingStore({
  services,
  recordStore,
  settings,
}: BillingDependencies): Promise<BillingStore> {
  const { billing, clock } = services
  const record = await recordStore.openRecord({
    type: 'billing',
    version: 1,
    schema: billingRecordSchema,
    defaultValue: {
      countedNotes: [],
      pendingUntil: null,
      isPurchaseStarted: false,
    },
  })
  let answerCount = 0
  // Play refunds a purchase that no query acknowledges within three days.
  let wasPurchaseInterrupted = record.initialValue.isPurchaseStarted

  return createStore<BillingState>()((set, get) => {
    async function updateRecord(
      getChanges: (stored: BillingRecord) => Partial<BillingRecord>
    ): Promise<void> {
      set(
        await record.update((stored) => ({ ...stored, ...getChanges(stored) }))
      )
    }

    async function saveEntitlement(entitlement: Entitlement): Promise<void> {
      answerCount++
      if (entitlement !== settings.getState().settings.entitlement) {
        await settings.getState().updateSettings({ entitlement })
      }
      set({ hasCheckFailed: false })
      if (entitlement === 'full' && get().pendingUntil !== null) {
        await updateRecord(() => ({ pendingUntil: null }))
      }
    }

    async function checkEntitlement(): Promise<void> {
      const initialAnswerCount = answerCount
      try {
        const entitlement = await billing.entitlement()
        // A slow answer must not undo a purchase that completed meanwhile.
        if (answerCount === initialAnswerCount)
          await saveEntitlement(entitlement)
      } catch {
        set({ hasCheckFailed: true })
      }
    }

    return {
      ...record.initialValue,
      hasCheckFailed: false,
      getRemainingNoteCount: () =>
        hasFullAccess(settings.getState().settings)
          ? null
          : countRemainingNotes(get().countedNotes, clock.getNow()),
      countNote: (id, createdAt) =>
        updateRecord(({ countedNotes }) => ({
          countedNotes: addCountedNote(
            countedNotes,
            { id, createdAt },
            clock.getNow()
          ),
        })),
      uncountNote: (id) =>
        updateRecord(({ countedNotes }) => ({
          countedNotes: countedNotes.filter(({ noteId }) => noteId !== id),
        })),
      isPurchasePending() {
        const { pendingUntil } = get()
        return pendingUntil !== null && isAfter(pendingUntil, clock.getNow())
      },
      loadPlans() {
        void checkEntitlement()
        return fetchPlans(services)
      },
      async buyPlan(planId) {
        wasPurchaseInterrupted = false
        await updateRecord(() => ({ isPurchaseStarted: true }))
        const result = await billing.buy(planId)
        if (result === 'purchased') await saveEntitlement('full')
        if (result === 'pending') {
          const pendingUntil = addDays(clock.getNow(), PENDING_PURCHASE_DAYS)
          await updateRecord(() => ({
            pendingUntil: pendingUntil.toISOString(),
          }))
        }
        await updateRecord(() => ({ isPurchaseStarted: false }))
        return result
      },
      async restorePurchases() {
        const entitlement = await billing.restore()
        await saveEntitlement(entitlement)
        return entitlement
      },
      async refreshEntitlement() {
        const isPurchaseKnown =
          hasFullAccess(settings.getState().settings) ||
          get().isPurchasePending()
        if (isPurchaseKnown || wasPurchaseInterrupted) await checkEntitlement()
        if (wasPurchaseInterrupted && !get().hasCheckFailed) {
          wasPurchaseInterrupted = false
          await updateRecord(() => ({ isPurchaseStarted: false }))
        }
      },
    }
  })
}
