import { describe, expect, it } from 'vitest'
import { markSpans } from '../../../../../test/maskingExamples'

describe('Japanese names', () => {
  it.each([
    '{小野寺}{由美子}と申します。 // {小野寺}さんですね。',
    '{髙橋}{陽翔}くんのお母さんですね。',
    'お名前をお願いします。 // {すずき}{はなこ}です。',
    'えーと{さとう}さんですね',
    '孫の{はると}が熱を出して、妻の{よしこ}も咳をしています。',
    '{𠮷田}さん、🙂さん',
    '主治医の{林}です。',
    '{佐々木}医師より引き継ぎ。',
    '{中村}{ハル}様',
    '氏名：{山田}　{太郎}\nフリガナ：{ﾔﾏﾀﾞ} {ﾀﾛｳ}',
    '{マイケル}・{ジョンソン}さんと{陳}さん。',
  ])('masks %j', (example) => {
    expect(markSpans(example, 'name', 'ja')).toBe(example)
  })

  it.each([
    '川崎病、橋本脳症、太田母斑、長谷川式、高安動脈炎。',
    'パーキンソンの薬です。シェーグレンは否定的。ダグラス窩。',
    'アムロジピン・メトホルミンとクラリスを出します。',
    '母のアムロジピンが切れて、娘の目が赤くて、母の実家で休みました。',
    '皆さん、お子さんも奥さんも栄養士さんもおばあちゃんも。',
    '正中切開で大網を切除。前下行枝に高度狭窄。水様便。六君子湯。',
    '平成元年９月に郭清。',
    'お薬の名前はわかりますか。 // アムロジピンです。',
    'お名前は。 // {金城}です。 // 今日はどうしました。 // めまいです。',
  ])('keeps the clinical and everyday words of %j', (example) => {
    expect(markSpans(example, 'name', 'ja')).toBe(example)
  })

  it('finds a Japanese name in an English visit', () => {
    const example = 'The letter is for {山田}{花子}.'

    expect(markSpans(example, 'name', 'en')).toBe(example)
  })
})
