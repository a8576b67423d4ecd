export type PaywallReason = 'dailyLimit' | 'presets' | 'remoteAi' | 'export'

export type RootStackParamList = {
  Onboarding: undefined
  Record: undefined
  History: undefined
  NoteResult: { noteId: string }
  MaskReview: { noteId: string }
  Qr: { noteId: string }
  ScannerProfile: undefined
  /** Without `noteId`, the captured text starts a new note. */
  DocumentCapture: { noteId?: string }
  Settings: undefined
  SpeechEngine: undefined
  SummaryAi: undefined
  ModelManager: undefined
  VoiceRegistration: undefined
  Dictionary: undefined
  Presets: undefined
  /** Without `presetId`, the form adds a preset. */
  PresetForm: { presetId?: string }
  ImportExport: undefined
  Subscription: { reason?: PaywallReason }
  About: undefined
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
