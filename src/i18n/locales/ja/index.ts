import about from './about.json'
import capture from './capture.json'
import common from './common.json'
import dictionary from './dictionary.json'
import errors from './errors.json'
import history from './history.json'
import importExport from './importExport.json'
import lock from './lock.json'
import maskReview from './maskReview.json'
import models from './models.json'
import note from './note.json'
import onboarding from './onboarding.json'
import presets from './presets.json'
import qr from './qr.json'
import record from './record.json'
import settings from './settings.json'
import speechEngine from './speechEngine.json'
import subscription from './subscription.json'
import summaryAi from './summaryAi.json'
import voice from './voice.json'

export const ja = {
  about,
  capture,
  common,
  dictionary,
  errors,
  history,
  importExport,
  lock,
  maskReview,
  models,
  note,
  onboarding,
  presets,
  qr,
  record,
  settings,
  speechEngine,
  subscription,
  summaryAi,
  voice,
}
