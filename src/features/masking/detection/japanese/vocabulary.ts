import { splitTerms } from '../../patternParts'

/** Clinical and everyday words that the word list holds as names. Only a cue makes them one. */
export const NON_NAME_WORDS = new Set(
  splitTerms(`大網 小網 前下 上行 下行 完治 正常 清明 小指 中和 見方 根本 真中 真下
    秋口 五月 大目 小股 水落 黒子 根元 小片 中程 真正 温水 小溝 上枝 中筋 前野 四方
    山道 大福 大葉 小形 細目 平手 平生 高地 上中`)
)

/** Eponyms that clinicians say without 病 or 症候群, and drug brands that are names too. */
export const EPONYMS = new Set(
  splitTerms(`アジソン アスペルガー アルツハイマー ウィルソン ウェルニッケ ギラン
    クッシング クローン グラム ケルニッヒ コッヘル シェーグレン シャルコー ジャクソン
    ダウン ダグラス ドップラー トゥレット ネラトン バセドウ バセドー バビンスキー
    バレー バレット パーキンソン ハンチントン ブルガダ ブルンベルグ フォーリー
    ベーチェット ペアン ヘバーデン ホジキン ホルター マーフィー マルファン メニエール
    ヤール ラセーグ リンゲル レイノー レビー レントゲン ロンベルグ クラリス ユリーフ
    マイザー モーラス フランドル`)
)

/** Kinship terms, replies and symptoms that are also the reading of some name. */
export const NON_NAME_READINGS = new Set(
  splitTerms(`みな みんな たく あか おく かあ とう じい ばあ にい ねえ おじ おば
    おかあ おとう おじい おばあ おにい おねえ おこ むすこ むすめ まご だんな よめ
    おつかれ ごくろう おかげ おたがい はい ええ いえ いいえ そう うん えと あの まだ ない
    なし あり いい こと もの ほう とき ため まま それ これ どこ だれ なん なに わん ねこ
    うち いま また もう さま さん ちゃん くん です すか ます ぼく きん ばい けさ あさ
    せき たん ねつ かぜ けが いたみ かゆみ むくみ しみ いびき あざ こぶ たこ おなか みみ
    のど くび かた むね こし ひざ ひじ あし ゆび おしり くすり うさぎ くま ぞう`)
)

/** Take honorifics as names do: お子さん, 奥様, 大家さん. */
export const COMMON_ADDRESSEES = new Set(
  splitTerms(`子 奥 皆 客 孫 嫁 婿 姉 兄 母 父 娘 妹 弟 姪 甥 坊 嬢 赤 神 仏 殿 同 多 若
    隣 宅 旦那 主人 息子 大家 八百屋 夫人 先生 ケアマネ 大 長男 次男 三男 長女 次女 三女
    親方 仲居 本家 デイ コック ワン`)
)
