import type { Language } from '@/types/language'
import type { Soap, SoapKey } from '@/types/soap'

interface SampleVisit {
  turns: [speaker: 'clinician' | 'patient', text: string][]
  /** Words of the last instruction, which a recording that stopped early lacks. */
  closingWords: string
  soap: Soap
  /** For each line of `soap`, words of the turn that supports it. */
  soapCues: Record<SoapKey, string[]>
  /** Spoken for Voice Registration. */
  voiceSampleText: string
  documentLines: string[]
}

/** Invented visits. The people, addresses and numbers are fictional. */
export const SAMPLE_VISITS: Record<Language, SampleVisit> = {
  en: {
    turns: [
      ['clinician', 'Good morning. Your name and date of birth, please?'],
      ['patient', 'My name is Helen Okafor, born 9 March 1961.'],
      ['clinician', 'And your address and phone number?'],
      ['patient', '14 Mill Lane. My number is 07700 900123.'],
      ['clinician', 'What brings you in?'],
      ['patient', 'A productive cough for 5 days, worse at night.'],
      ['clinician', 'Any chest pain or allergies?'],
      ['patient', 'No chest pain, and no allergies.'],
      [
        'clinician',
        'Your temperature is 37.8, and I hear crackles at the right base. This is likely a chest infection.',
      ],
      [
        'clinician',
        'Take amoxicillin 500 mg three times a day for 5 days. Come back in 48 hours if you are not improving.',
      ],
      ['patient', 'Thank you, doctor.'],
    ],
    closingWords: 'not improving',
    soap: {
      s: 'Productive cough for 5 days, worse at night.\nNo chest pain.\nNo allergies.',
      o: 'Temperature 37.8.\nCrackles at the right base.',
      a: 'Likely chest infection.',
      p: 'Amoxicillin 500 mg three times a day for 5 days.\nCome back in 48 hours if not improving.',
    },
    soapCues: {
      s: ['worse at night', 'No chest pain', 'no allergies'],
      o: ['37.8', 'right base'],
      a: ['chest infection'],
      p: ['a day for 5 days', 'not improving'],
    },
    voiceSampleText:
      'Good morning, please take a seat. What brings you in today? I will ask a few questions, examine you, and then we can decide together what to do next.',
    documentLines: [
      'Laboratory report',
      'Patient: Helen Okafor',
      'Haemoglobin 13.1 g/dL',
      'White cell count 12.4',
      'CRP 48 mg/L',
      'Creatinine 0.8 mg/dL',
    ],
  },
  ja: {
    turns: [
      ['clinician', 'お名前と生年月日をお願いします。'],
      ['patient', '山田花子です。昭和36年3月9日生まれです。'],
      ['clinician', 'ご住所とお電話番号は？'],
      ['patient', '東京都中野区本町3丁目2番1号、090-0000-1234です。'],
      ['clinician', '今日はどうされましたか。'],
      ['patient', '5日前から咳と痰があり、夜に悪化します。胸痛はありません。'],
      [
        'clinician',
        '体温は37.8度、右下肺野に水泡音があります。肺炎の疑いです。',
      ],
      [
        'clinician',
        'アモキシシリン500mgを1日3回、5日分出します。改善しなければ2日後に再診してください。',
      ],
      ['patient', 'わかりました。'],
    ],
    closingWords: '再診してください',
    soap: {
      s: '5日前から咳と痰。夜に悪化。\n胸痛なし。',
      o: '体温37.8度。\n右下肺野に水泡音あり。',
      a: '肺炎の疑い。',
      p: 'アモキシシリン500mg 1日3回、5日分。\n改善しなければ2日後に再診。',
    },
    soapCues: {
      s: ['夜に悪化', '胸痛はありません'],
      o: ['37.8', '右下肺野'],
      a: ['肺炎の疑い'],
      p: ['5日分', '再診してください'],
    },
    voiceSampleText:
      'おはようございます。どうぞおかけください。今日はどうされましたか。いくつか質問をして、診察をしてから、これからのことを一緒に決めましょう。',
    documentLines: [
      '検査結果報告書',
      '氏名：山田花子',
      'ヘモグロビン 13.1 g/dL',
      '白血球数 12400 /μL',
      'CRP 4.8 mg/dL',
      'クレアチニン 0.8 mg/dL',
    ],
  },
}
