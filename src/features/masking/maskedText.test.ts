import { describe, expect, it } from 'vitest'
import { buildSpan } from '../../../test/builders/buildSpan'
import { toMaskedText } from './maskedText'

describe('toMaskedText', () => {
  it('ignores case, character width and spacing', () => {
    const maskMap = [
      buildSpan('Ada', '[NAME1]'),
      buildSpan('ガトウ', '[NAME2]'),
    ]

    expect(toMaskedText('ADA Ａｄａ ｶﾞﾄｳ ガ トウ', maskMap)).toBe(
      '[NAME1] [NAME1] [NAME2] [NAME2]'
    )
  })

  it('matches Latin originals as whole words', () => {
    const maskMap = [buildSpan('Don', '[NAME1]')]

    expect(toMaskedText("Don's tendon, don't. Donさん", maskMap)).toBe(
      "[NAME1]'s tendon, don't. [NAME1]さん"
    )
  })

  it('masks a name where it is also an eponym', () => {
    expect(toMaskedText('橋本病', [buildSpan('橋本', '[NAME1]')])).toBe(
      '[NAME1]病'
    )
  })

  it('keeps a word that only contains a very short Japanese name', () => {
    const maskMap = [
      buildSpan('関', '[NAME1]'),
      buildSpan('ゆい', '[NAME2]'),
      buildSpan('リン', '[NAME3]'),
    ]

    expect(
      toMaskedText('関の関節、ゆいはかゆい、リンのインスリン', maskMap)
    ).toBe('[NAME1]の関節、[NAME2]はかゆい、[NAME3]のインスリン')
  })

  it('masks a short Japanese name that spells a word with its particle or honorific', () => {
    const maskMap = [buildSpan('ゆう', '[NAME1]'), buildSpan('王', '[NAME2]')]

    expect(toMaskedText('ゆうが来た。王様', maskMap)).toBe(
      '[NAME1]が来た。[NAME2]様'
    )
  })

  it('keeps a verb whose stem is a one-kanji name', () => {
    expect(
      toMaskedText('歩くんは歩くと痛い', [buildSpan('歩', '[NAME1]')])
    ).toBe('[NAME1]くんは歩くと痛い')
  })

  it.each([
    ['twenty', 'phone', 'twenty five mg'],
    ['one', 'phone', 'pressure one twenty over eighty'],
    ['500', 'phone', 'metformin 500'],
    ['百二十', 'phone', '血圧は百二十八'],
    ['十日', 'dob', '二十日に十日分'],
    ['1日', 'dob', '1日3回'],
    ['一', 'name', '毎朝一錠'],
  ] as const)(
    'keeps the original %s (%s) inside %j',
    (original, type, text) => {
      const placeholder = `[${type.toUpperCase()}1]`
      const maskMap = [buildSpan(original, placeholder, { type })]

      expect(toMaskedText(`${text}\n${original}`, maskMap)).toBe(
        `${text}\n${placeholder}`
      )
    }
  )

  it('masks a span that the user unmasked', () => {
    const maskMap = [buildSpan('Ada', '[NAME1]', { userUnmasked: true })]

    expect(toMaskedText('Ada', maskMap)).toBe('[NAME1]')
  })

  it('leaves nothing of two overlapping originals', () => {
    const maskMap = [
      buildSpan('Ada Lee', '[NAME1]'),
      buildSpan('Lee Roy', '[NAME2]'),
    ]

    expect(toMaskedText('Ada Lee Roy', maskMap)).toBe('[NAME1] [NAME2]')
  })

  it('does not match an original inside a placeholder', () => {
    const maskMap = [buildSpan('Name', '[NAME1]'), buildSpan('1', '[NAME2]')]

    expect(toMaskedText('[NAME1] [DOB1] name 1', maskMap)).toBe(
      '[NAME1] [DOB1] [NAME1] [NAME2]'
    )
  })

  it('treats an original as text, not as a pattern', () => {
    const maskMap = [buildSpan('a.*(b', '[NAME1]')]

    expect(toMaskedText('a.*(b axxb', maskMap)).toBe('[NAME1] axxb')
  })
})
