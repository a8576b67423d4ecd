import { FREE_NOTES_PER_DAY } from '@/features/billing/freeTier'
import { createNoteScenario } from '../noteScenario'
import type { Scenario } from '../scenario'

const createScenario = createNoteScenario('DocumentCapture')

const DOCUMENT_TEXTS = {
  en: 'Full blood count\nHb 132 g/L\nWBC 12.4 ×10⁹/L\nCRP 48 mg/L',
  ja: '血液検査結果\nHb 13.2 g/dL\n白血球 12400 /μL\nCRP 4.8 mg/dL',
}

const tabletScenarios: Scenario[] = [
  createScenario({ name: 'camera' }),
  createScenario({
    name: 'no-text',
    async run({ press, waitForText, t }) {
      await press(t('capture.capture'))
      await waitForText(t('capture.noText.title'))
    },
  }),
  createScenario({
    name: 'failed',
    async run({ services, press, waitForText, t }) {
      services.textRecognizer.recognizeText = () =>
        Promise.reject(new Error('Text recognition failed'))
      await press(t('capture.capture'))
      await waitForText(t('capture.failed.title'))
    },
  }),
  createScenario({
    name: 'review',
    async run({ services, language, press, waitForText, t }) {
      services.textRecognizer.text = DOCUMENT_TEXTS[language]
      await press(t('capture.capture'))
      await waitForText(t('capture.review.notice'))
    },
  }),
  createScenario({
    name: 'denied',
    setup: {
      prepareServices({ camera }) {
        camera.permission.status = 'denied'
      },
    },
  }),
  {
    name: 'limit',
    async run({ stores, navigation }) {
      for (let count = 0; count < FREE_NOTES_PER_DAY; count++) {
        await stores.noteActions.createDocumentNote(DOCUMENT_TEXTS.en)
      }
      navigation.navigate('DocumentCapture', {})
    },
  },
  {
    name: 'new-note',
    async run({ services, navigation, language, press, waitForText, t }) {
      services.textRecognizer.text = DOCUMENT_TEXTS[language]
      navigation.navigate('DocumentCapture', {})
      await press(t('capture.capture'))
      await press(t('capture.createNote'))
      await waitForText(t('note.showQr'))
    },
  },
]

export const scenarios = tabletScenarios.map((scenario) => ({
  ...scenario,
  isTabletOnly: true,
}))
