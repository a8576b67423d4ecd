import type { Note } from '@/types/note'
import type { Segment, Speaker } from '@/types/segment'
import { buildNote } from './buildNote'
import { buildSpan } from './buildSpan'

export function buildSegments(turns: [Speaker, string][]): Segment[] {
  return turns.map(([speaker, text], index) => ({
    startMs: index * 7000 + 3000,
    endMs: index * 7000 + 9000,
    speaker,
    text,
  }))
}

/** A ready note with four masked spans, and a plan whose dose was not spoken. */
export function buildVisitNote(overrides: Partial<Note> = {}): Note {
  return buildNote({
    label: 'Ticket 14',
    durationSec: 380,
    summaryOrigin: { summaryAi: 'local', host: null },
    transcript: buildSegments([
      ['clinician', 'Good morning. Can you confirm your details?'],
      ['patient', 'Yes, it’s Helen Okafor, born 9 March 1961.'],
      ['patient', 'I’ve had a productive cough for 5 days, worse at night.'],
      ['clinician', 'Any chest pain or shortness of breath?'],
      ['patient', 'No, none. I live with my daughter Grace, and she is well.'],
      [
        'clinician',
        'Your temperature is 37.8 and oxygen saturation is 97% on air.',
      ],
      ['clinician', 'I can hear crackles at the right base.'],
      ['clinician', 'This is likely a lower respiratory tract infection.'],
      [
        'clinician',
        'I’ll give you amoxicillin, 500 milligrams, three times a day.',
      ],
      ['patient', 'Okay. I use the pharmacy on Mill Lane.'],
      [
        'clinician',
        'Come back for review in 48 hours if you are not improving.',
      ],
    ]),
    maskMap: [
      buildSpan('Helen Okafor', '[NAME1]'),
      buildSpan('9 March 1961', '[DOB1]', { type: 'dob' }),
      buildSpan('Grace', '[NAME2]'),
      buildSpan('Mill Lane', '[ADDRESS1]', { type: 'address' }),
    ],
    soap: {
      s: 'Productive cough for 5 days, worse at night.\nNo chest pain or shortness of breath.\nLives with daughter [NAME2], who is well.',
      o: 'Temp 37.8 °C, SpO₂ 97% on air.\nCrackles at the right base.',
      a: 'Likely lower respiratory tract infection.',
      p: 'Amoxicillin 250 mg three times a day.\nReview in 48 hours if not improving.',
    },
    flagCount: 1,
    ...overrides,
  })
}

/** The Japanese counterpart of `buildVisitNote`. */
export function buildJapaneseVisitNote(overrides: Partial<Note> = {}): Note {
  return buildVisitNote({
    label: '受付 14',
    language: 'ja',
    transcript: buildSegments([
      ['clinician', 'おはようございます。お名前と生年月日をお願いします。'],
      ['patient', '山田花子です。昭和36年3月9日生まれです。'],
      ['patient', '5日前から湿性の咳が出て、夜間にひどくなります。'],
      ['clinician', '胸痛や呼吸困難はありますか。'],
      ['patient', 'ありません。長女の美咲と同居しています。'],
      ['clinician', '体温は37.8度、SpO2は室内気で97%です。'],
      ['clinician', '右下肺野に水泡音が聞こえます。'],
      ['clinician', 'アモキシシリンを500ミリグラム、1日3回で出します。'],
      ['patient', 'わかりました。薬局は本町三丁目のところです。'],
      ['clinician', '改善しなければ2日後に再診してください。'],
    ]),
    maskMap: [
      buildSpan('山田花子', '[NAME1]'),
      buildSpan('昭和36年3月9日', '[DOB1]', { type: 'dob' }),
      buildSpan('美咲', '[NAME2]'),
      buildSpan('本町三丁目', '[ADDRESS1]', { type: 'address' }),
    ],
    soap: {
      s: '5日前から湿性の咳。夜間に増悪。\n胸痛・呼吸困難なし。\n長女[NAME2]と同居。',
      o: '体温 37.8℃、SpO₂ 97%（室内気）。\n右下肺野に水泡音。',
      a: '',
      p: 'アモキシシリン 250 mg 1日3回。\n改善なければ2日後に再診。',
    },
    ...overrides,
  })
}
