// Model-written. `lexicon.ts` describes the format.

export const UNITS = `
  mg, mgs, milligram, milligramme, ミリグラム
  mcg, ug, μg, microgram, microgramme, mics, マイクログラム, マイクロ
  g, gram, gramme, gm, グラム
  kg, kgs, kilo, kilogram, キロ, キログラム
  lb, lbs, pound
  ml, mls, cc, millilitre, milliliter, ミリリットル
  l, litre, liter, リットル
  mm, millimetre, millimeter, ミリメートル
  cm, centimetre, centimeter, センチ, センチメートル
  milli, ミリ
  unit, iu, international unit, 単位; meq, milliequivalent
  tablet, tab, pill, capsule, 錠, カプセル; puff, 吸入
  percent, per cent, %, パーセント
  degree, °, °c, °f, celsius, centigrade, fahrenheit, 度
  mmhg, mm hg, millimeters of mercury, millimetres of mercury
  bpm, beat; mmol, millimole; mg/dl, milligrams per deciliter
  minute, min, mins, 分, 分間
  hour, hr, hrs, h, hourly, 時間
  day, d, night, 日, 日間, 日分
  week, wk, wks, 週, 週間
  month, mth, mths, mo, か月, ヶ月, カ月, ヵ月, ケ月
  year, yr, yrs, yo, y/o, 年, 年間, 歳, 才
  time, x, 回`

interface UnitScale {
  dimension: 'mass' | 'volume' | 'length' | 'duration'
  /** In micrograms, millilitres, millimetres or minutes. */
  size: number
}

const DAY_MINUTES = 24 * 60

export const SCALE_BY_UNIT: Partial<Record<string, UnitScale>> = {
  mcg: { dimension: 'mass', size: 1 },
  mg: { dimension: 'mass', size: 1e3 },
  g: { dimension: 'mass', size: 1e6 },
  kg: { dimension: 'mass', size: 1e9 },
  lb: { dimension: 'mass', size: 453_592_370 },
  ml: { dimension: 'volume', size: 1 },
  l: { dimension: 'volume', size: 1000 },
  mm: { dimension: 'length', size: 1 },
  cm: { dimension: 'length', size: 10 },
  minute: { dimension: 'duration', size: 1 },
  hour: { dimension: 'duration', size: 60 },
  day: { dimension: 'duration', size: DAY_MINUTES },
  week: { dimension: 'duration', size: 7 * DAY_MINUTES },
  month: { dimension: 'duration', size: 30 * DAY_MINUTES },
  year: { dimension: 'duration', size: 360 * DAY_MINUTES },
}

/** Japanese speakers say ミリ (`milli`) for each of these. */
export const MILLI_UNITS = ['mg', 'ml', 'mm', 'mmhg']

export const DOSE_UNITS = ['mg', 'mcg', 'g', 'ml', 'milli', 'unit', 'meq']
