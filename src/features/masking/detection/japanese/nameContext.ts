import type { TextRange } from '../../matching/tokenize'
import { anyOf, anyTerm } from '../../patternParts'
import { isInAnswer, type Line } from '../detector'
import { isWholeLine, JAPANESE_FILLER } from '../fillers'

const HONORIFIC =
  anyTerm(`さん さま 様(?![子々態式]) ちゃん くん 君 先生 氏(?!名) 殿
  と申し と言います といいます`)
const ROLE =
  anyTerm(`医師 医長 看護師 師長 薬剤師 技師 [院部課係所社会局校学議市町艦]長
  主任 教授 博士 監督 選手 委員 議員 大臣 首相 大統領 知事 大使 長官 総裁 [大中少][将佐尉]
  夫人 夫妻 容疑者 被告 弁護士 記者 コーチ アナ`)
const RELATIVE =
  anyTerm(`夫 妻 主人 旦那 家内 嫁 婿 息子 娘 [長次三][男女] 孫 父親? 母親?
  兄 姉 弟 妹 甥 姪 いとこ [叔伯祖義][父母] 子供 子ども [上下]の子 友人 友達 同僚 上司 彼氏 彼女`)
const OCCUPATION = anyOf(
  '担当|ケアマネ(?:ージャー)?|ヘルパー|受付|女優|俳優|大臣|監督|教授|旧姓',
  '[一-鿿][医師士者家手長員官科]' // 主治医, 作曲家, 内科
)
const PAUSE = `[、 ]?(?:${JAPANESE_FILLER}[、 ]?){0,2}`

const HONORIFIC_PATTERN = new RegExp(`^ ?${HONORIFIC}`)
const ROLE_PATTERN = new RegExp(`^ ?(?:[副元前]?${ROLE}|ら[はがのともに、])`)
const LABEL_PATTERN = new RegExp(
  `(?<!薬の)(?:名前|氏名|患者名|[名苗]字|旧姓|フリガナ|ふりがな|担当医?|主治医|医師名?|署名)(?:[はが:]| )${PAUSE}$|(?:氏名|患者名)$`
)
const PERSON_PREFIX_PATTERN = new RegExp(
  `${anyOf(RELATIVE, OCCUPATION)}(?:さん|様)?(?:の|である|[・:])${PAUSE}$|(?:私|わたし|僕|下)は${PAUSE}$`
)
const READING_PATTERN = /^と(?:書いて|書き|読み)/
const PREDICATE_PATTERN = /^(?:$|です|で[、す]|[、。 ]|と[い言])/
const PARTICLE_PATTERN = /^(?:$|[がはもをにとので、。]|から)/

/** An eponym, a place or an organisation: 橋本病, 長谷川式, 川崎市, 山田病院. */
const NON_PERSON_PATTERN = new RegExp(
  `^${anyTerm(`氏?病 症 式 法 術 型 分類 反射 徴候 現象 試験 テスト スコア 手術 療法 体操
    [都道府県市区町村郡駅港川山島湾寺城線] 大学 医院 クリニック 薬局 高校 [小中]学 銀行
    [工産商]業 商店 会社 製[薬作] 時代 地方 内閣 政権 賞`)}`
)

const CONTEXT_LENGTH = 16

export function startsWithTitle(text: string): boolean {
  return HONORIFIC_PATTERN.test(text) || ROLE_PATTERN.test(text)
}

function scoreSuffix(textAfter: string): number {
  if (ROLE_PATTERN.test(textAfter)) return 2
  if (NON_PERSON_PATTERN.test(textAfter)) return -Infinity
  return HONORIFIC_PATTERN.test(textAfter) || READING_PATTERN.test(textAfter)
    ? 3
    : 0
}

function scorePrefix(textBefore: string, textAfter: string): number {
  if (
    !PARTICLE_PATTERN.test(textAfter) &&
    !PREDICATE_PATTERN.test(textAfter) &&
    !startsWithTitle(textAfter)
  )
    return 0
  if (LABEL_PATTERN.test(textBefore)) return 3
  return PERSON_PREFIX_PATTERN.test(textBefore) ? 2 : 0
}

/** Scores how strongly the surrounding text says that `range` is a person's name. */
export function scoreNameContext(line: Line, range: TextRange): number {
  const textBefore = line.text.slice(
    Math.max(0, range.start - CONTEXT_LENGTH),
    range.start
  )
  const textAfter = line.text.slice(range.end, range.end + CONTEXT_LENGTH)
  const isAnswer =
    (isInAnswer(line, 'name', range.start) &&
      PREDICATE_PATTERN.test(textAfter)) ||
    (line.continuedTypes.includes('name') && isWholeLine(line, range))
  return (
    scoreSuffix(textAfter) +
    Math.max(scorePrefix(textBefore, textAfter), isAnswer ? 2.5 : 0)
  )
}
