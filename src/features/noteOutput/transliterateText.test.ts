import { describe, expect, it } from 'vitest'
import { transliterateText } from './transliterateText'

describe('transliterateText', () => {
  it.each([
    ['50 \u00b5g, 50 \u03bcg, 50㎍', '50 mcg, 50 mcg, 50mcg'],
    ['88 µmol/L', '88 micromol/L'],
    ['37.8 °C, 37.8℃, 90°', '37.8 degC, 37.8degC, 90deg'],
    ['SpO₂ ≥ 94%', 'SpO2 >= 94%'],
    ['WBC 12 ×10⁹/L', 'WBC 12 x10^9/L'],
    ['10¹² and 10⁻³', '10^12 and 10^-3'],
    ['1½ tablets, ¼ dose', '1 1/2 tablets, 1/4 dose'],
    ['left ≠ right', 'left != right'],
    ['left =\u0338 right', 'left != right'],
    ['①5 mg', '(1)5 mg'],
    ['2·5 mg', '2.5 mg'],
    ['·5 mg warfarin', '*5 mg warfarin'],
    ['3·10⁹/L', '3*10^9/L'],
    ['O₂2ℓ/min, B₁₂1000 mcg', 'O2 2L/min, B12 1000 mcg'],
    ['BSA m²1.6, ㎡1.6, ½5 mg', 'BSA m^2 1.6, m2 1.6, 1/2 5 mg'],
    ['Ménière’s, Me\u0301nie\u0300re', "Meniere's, Meniere"],
    ['β-blocker, stage Ⅲ, ５㎎', 'beta-blocker, stage III, 5mg'],
    ['Na\t140', 'Na 140'],
  ])('spells %s in ASCII', (text, expectedText) => {
    expect(transliterateText(text, 'ascii')).toBe(expectedText)
  })

  it.each([
    ['体温 37.8℃、①咳', '体温 37.8℃、①咳'],
    ['SpO₂ ≥ 94%', 'SpO2 ≧ 94%'],
    ['O₂2L、SpO₂９７％', 'O2 2L、SpO2 ９７％'],
    ['50 \u00b5g', '50 \u03bcg'],
    ['2\u301c3日', '2\uff5e3日'],
    ['10⁴/㎕', '10^4/\u03bcl'],
  ])('spells %s in Shift JIS', (text, expectedText) => {
    expect(transliterateText(text, 'shiftJis')).toBe(expectedText)
  })

  it('keeps a character that has no spelling', () => {
    expect(transliterateText('が 😀 đ', 'ascii')).toBe('が 😀 đ')
  })

  it('changes nothing in UTF-8', () => {
    const text = 'Me\u0301nie\u0300re 50 µg\t10⁹'

    expect(transliterateText(text, 'utf8')).toBe(text)
  })
})
