import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { persist } from 'zustand/middleware'
import { conditionsSchema, type Conditions } from './conditions'

/** Shared by the panel and the app's frame. */
export interface PreviewState {
  conditions: Conditions
  audioFile: File | null
  /** Set by the panel for the next launch, which erases the device first. */
  pendingReset: 'ready' | 'newInstall' | null
  launchCount: number
  /** What the audio source is doing, as a sentence for the panel. */
  audioStatus: string
  clipboardText: string
  /** The transcript in the latest request to the summary server's stand-in. */
  serverText: string
}
type PreviewStore = StoreApi<PreviewState>

declare global {
  interface Window {
    previewStore?: PreviewStore
  }
}

const storedStateSchema = z
  .object({ conditions: conditionsSchema })
  .catch({ conditions: conditionsSchema.parse({}) })

function createPreviewStore(): PreviewStore {
  return createStore<PreviewState>()(
    persist(
      (): PreviewState => ({
        conditions: conditionsSchema.parse({}),
        audioFile: null,
        pendingReset: null,
        launchCount: 0,
        audioStatus: '',
        clipboardText: '',
        serverText: '',
      }),
      {
        name: 'shinroku-preview',
        partialize: ({ conditions }) => ({
          conditions: { ...conditions, appStatus: 'active', phoneCall: 'none' },
        }),
        merge: (storedState, state) => ({
          ...state,
          ...storedStateSchema.parse(storedState),
        }),
      }
    )
  )
}

/** The panel's page owns the store, so that it outlives a reload of the frame. */
export const previewStore = (window.parent.previewStore ??=
  createPreviewStore())

export function getConditions(): Conditions {
  return previewStore.getState().conditions
}
