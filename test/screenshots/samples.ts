import type { ExportContents } from '@/features/importExport/exportFile'
import type { Language } from '@/types/language'
import type { Entitlement } from '@/types/settings'
import type { AppSetup } from '../arrangeApp'

export const SAMPLE_ENTRIES: Record<Language, ExportContents> = {
  en: {
    terms: [
      { heard: 'am low dipping', corrected: 'amlodipine' },
      { heard: 'met for men', corrected: 'metformin' },
      { heard: 'a fib', corrected: 'atrial fibrillation' },
      { heard: 'crones', corrected: 'Crohn’s' },
      {
        heard: 'hydro chloro thigh aside with ram a pril',
        corrected: 'hydrochlorothiazide with ramipril',
      },
    ],
    presets: [
      {
        name: 'Diabetes review',
        instructions:
          'Give the latest HbA1c first. List each change of dose in the plan.',
        sections: ['S', 'O', 'A', 'P'],
      },
      {
        name: 'Telephone follow-up, same week',
        instructions: '',
        sections: ['A', 'P', 'S'],
      },
    ],
  },
  ja: {
    terms: [
      { heard: '新房再動', corrected: '心房細動' },
      { heard: 'あむろじぴん', corrected: 'アムロジピン' },
      { heard: '外装', corrected: '咳嗽' },
      { heard: 'エーワンシー', corrected: 'HbA1c' },
      {
        heard: '慢性閉塞性は胃疾患の急性憎悪',
        corrected: '慢性閉塞性肺疾患の急性増悪',
      },
    ],
    presets: [
      {
        name: '糖尿病の再診',
        instructions: '直近のHbA1cを最初に書く。用量の変更は計画に列挙する。',
        sections: ['S', 'O', 'A', 'P'],
      },
      {
        name: '電話再診（同じ週の経過確認・処方の継続）',
        instructions: '',
        sections: ['A', 'P', 'S'],
      },
    ],
  },
}

/** Returns the setup of a device that holds the sample terms and presets. */
export function buildSampleSetup(
  entitlement: Entitlement
): (language: Language) => AppSetup {
  return (language) => ({
    settings: { entitlement },
    prepareStores: ({ importExport }) =>
      importExport.applyImport(SAMPLE_ENTRIES[language], 'merge'),
  })
}
