import { buildListNotes } from '../listNotes'
import type { Scenario, ScenarioContext } from '../scenario'

/** Opens Settings, then presses each row or button in turn. */
function openRows(...keys: string[]) {
  return async ({ press, t }: ScenarioContext) => {
    for (const key of ['record.settings', ...keys]) await press(t(key))
  }
}

export const scenarios: Scenario[] = [
  { name: 'top', run: openRows() },
  {
    name: 'bottom',
    async run(context) {
      await openRows()(context)
      await context.scrollToText(context.t('settings.about'))
    },
  },
  {
    name: 'not-ready',
    setup: { modelIds: [], hasVoiceprint: false },
    run: openRows(),
  },
  { name: 'retention-sheet', run: openRows('settings.retention.title') },
  {
    name: 'retention-dialog',
    setup: (language) => ({
      notes: buildListNotes(language).map((note) => ({
        ...note,
        hasBeenOpened: true,
      })),
    }),
    async run(context) {
      await openRows('settings.retention.title')(context)
      await context.press(context.t('settings.retention.options.0'), 'radio')
    },
  },
  {
    name: 'app-only-warning',
    async run(context) {
      await openRows()(context)
      await context.press(context.t('settings.appOnlyStorage.title'), 'switch')
    },
  },
  { name: 'language-sheet', run: openRows('settings.language') },
  { name: 'speech-engine', run: openRows('settings.speechEngine') },
  {
    name: 'speech-engine-system',
    setup: {
      settings: { speechEngine: 'system' },
      prepareServices({ systemSpeechEngine }) {
        systemSpeechEngine.setStatus('assetsMissing')
      },
    },
    run: openRows('settings.speechEngine'),
  },
  { name: 'about', run: openRows('settings.about') },
  {
    name: 'about-notice',
    async run(context) {
      await openRows('settings.about')(context)
      await context.press('SenseVoice Small')
    },
  },
]
