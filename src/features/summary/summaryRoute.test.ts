import { describe, expect, it } from 'vitest'
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings'
import { findRouteIssue, getSummaryRoute } from './summaryRoute'

const NO_MODELS = {
  voiceActivity: null,
  recognizer: null,
  speaker: null,
  language: null,
}
const settings: Settings = {
  ...DEFAULT_SETTINGS,
  entitlement: 'full',
  cloudUrl: 'https://10.0.0.1/',
  cloudKeyRef: 'key',
  customServerUrl: 'https://scribe.local:8443/',
}

describe('getSummaryRoute', () => {
  it.each([
    ['local', null, null, true],
    ['cloud', 'https://10.0.0.1/', '10.0.0.1', true],
    ['custom', 'https://scribe.local:8443/', 'scribe.local', false],
  ] as const)(
    'describes the %s route',
    (summaryAi, serverUrl, host, isMasked) => {
      expect(getSummaryRoute({ ...settings, summaryAi })).toEqual({
        summaryAi,
        serverUrl,
        host,
        isMasked,
      })
    }
  )
})

describe('findRouteIssue', () => {
  it.each<[string | null, Partial<Settings>]>([
    ['languageModelMissing', { summaryAi: 'local' }],
    ['fullAccessRequired', { summaryAi: 'custom', entitlement: 'free' }],
    ['serverNotConfigured', { summaryAi: 'custom', customServerUrl: '' }],
    ['serverNotConfigured', { summaryAi: 'cloud', cloudKeyRef: null }],
    [null, { summaryAi: 'cloud' }],
    [null, { summaryAi: 'custom' }],
  ])('returns %s for %o', (issue, changes) => {
    expect(findRouteIssue({ ...settings, ...changes }, NO_MODELS)).toBe(issue)
  })
})
