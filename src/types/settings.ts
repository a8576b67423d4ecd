import { z } from 'zod'
import { languageSchema } from './language'
import { DEFAULT_PRESET } from './preset'
import {
  STANDARD_SCANNER_PROFILE,
  scannerProfileSchema,
} from './scannerProfile'

export const speechEngineSchema = z.enum(['system', 'downloadable'])
export type SpeechEngine = z.infer<typeof speechEngineSchema>

export const summaryAiSchema = z.enum(['local', 'cloud', 'custom'])
export type SummaryAi = z.infer<typeof summaryAiSchema>

export const entitlementSchema = z.enum(['free', 'full'])
export type Entitlement = z.infer<typeof entitlementSchema>

export const RETENTION_HOURS_OPTIONS = [0, 24, 72, 168] as const
export const retentionHoursSchema = z.literal(RETENTION_HOURS_OPTIONS)
export type RetentionHours = z.infer<typeof retentionHoursSchema>

export const ONBOARDING_STEPS = [
  'microphone',
  'speechEngine',
  'voice',
  'summaryAi',
] as const
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number]

export const settingsSchema = z.object({
  /** Null follows the device. */
  interfaceLanguage: languageSchema.nullable(),
  /** Null follows the interface language until the clinician chooses one. */
  visitLanguage: languageSchema.nullable(),
  presetId: z.string(),
  speechEngine: speechEngineSchema,
  liveTranscription: z.boolean(),
  isLiveTranscriptHidden: z.boolean(),
  summaryAi: summaryAiSchema,
  /** Catalogue id of the built-in model that the clinician chose. */
  languageModelId: z.string().nullable(),
  /** Normalised HTTPS address, or empty when not configured. */
  cloudUrl: z.string(),
  /** Name of the keychain item that holds the key for `cloudUrl`. */
  cloudKeyRef: z.string().nullable(),
  customServerUrl: z.string(),
  customServerKeyRef: z.string().nullable(),
  retentionHours: retentionHoursSchema,
  noHistory: z.boolean(),
  appOnlyStorage: z.boolean(),
  scannerProfile: scannerProfileSchema,
  /** The last successful answer of the app store. */
  entitlement: entitlementSchema,
  /** Null once onboarding is complete. */
  onboardingStep: z.enum(ONBOARDING_STEPS).nullable(),
})
export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  interfaceLanguage: null,
  visitLanguage: null,
  presetId: DEFAULT_PRESET.id,
  speechEngine: 'downloadable',
  liveTranscription: true,
  isLiveTranscriptHidden: false,
  summaryAi: 'local',
  languageModelId: null,
  cloudUrl: '',
  cloudKeyRef: null,
  customServerUrl: '',
  customServerKeyRef: null,
  retentionHours: 72,
  noHistory: false,
  appOnlyStorage: true,
  scannerProfile: STANDARD_SCANNER_PROFILE,
  entitlement: 'free',
  onboardingStep: 'microphone',
}
