import type { TextRange } from '../../matching/tokenize'
import { anyOf, anyTerm } from '../../patternParts'
import { isExpected, isInAnswer, type Line } from '../detector'
import { isWholeLine, JAPANESE_PAUSE } from '../fillers'
import { COMMON_ADDRESSEES } from './vocabulary'

const CONTEXT_LENGTH = 16

/** What each kind of context adds to the score of a name's form. */
const CONTEXT_SCORES = {
  honorific: 3,
  label: 3,
  answer: 2.5,
  role: 2.25,
  relation: 2,
  subject: 0.5,
}

const HONORIFIC = anyOf(
  anyTerm('さん さま ちゃん くん 先生 と申し と書[いき] と読み'),
  '[様君殿氏](?=$|[、。 ,)]|御)'
)
const ROLE = anyOf(
  '[様君殿氏](?![一-鿿ァ-ヺ])', // Not 水様便 (watery stool) or 六君子湯.
  `[副元前]?${anyTerm(`医師 医長 看護師 師長 薬剤師 技師 [院部課係所社会局校学議市町]長
    主任 教授 博士 監督 選手 委員 議員 大臣 首相 大統領 知事 大使 長官 総裁 [大中少][将佐尉]
    夫人 夫妻 容疑者 被告 弁護士 記者 コーチ`)}`,
  'ら[はがのともに、]|自身|本人|と結婚|と[言い]います'
)
const RELATIVE =
  anyTerm(`夫 妻 主人 旦那 家内 嫁 婿 息子 娘 [長次三][男女] 孫 父親? 母親?
  兄 姉 弟 妹 甥 姪 いとこ 子供 子ども [上下]の子 友人 友達 同僚 上司 彼氏 彼女`)
const OCCUPATION = anyOf(
  anyTerm(
    '担当 ケアマネ(?:ージャー)? ヘルパー 受付 女優 俳優 大臣 監督 教授 旧姓'
  ),
  '[一-鿿][医師士者家手長員官科]' // 主治医, 作曲家, 内科
)
const LABEL = anyTerm(
  '(?<!薬の)名前 氏名 患者名 [名苗]字 旧姓 フリガナ ふりがな 担当医? 主治医 医師名? 署名'
)
const RELATION = anyOf(
  `${anyOf(RELATIVE, OCCUPATION)}(?:さん|様)?(?:の|である|[・:])`, // 娘の
  '(?:私|わたし|僕|下|患者(?:さん|様)?)は|と書いて|うちの'
)

const HONORIFIC_PATTERN = new RegExp(`^ ?${HONORIFIC}`)
const ROLE_PATTERN = new RegExp(`^ ?${ROLE}`)
const LABEL_PATTERN = new RegExp(
  `${LABEL}(?:[はが: ])${JAPANESE_PAUSE}$|(?:氏名|患者名)$`
)
const RELATION_PATTERN = new RegExp(`${RELATION}${JAPANESE_PAUSE}$`)
const PREDICATE_PATTERN = /^(?:$|です|で[、す]|[、。 ]|と[い言])/
const PHRASE_END_PATTERN = /^(?:$|[がはもをにとので、。 (]|から)/
const SUBJECT_PATTERN = /^(?:[はがと、]|です|でござ|から|によ)/

/** Makes the word before it an eponym, a place or an organisation: 橋本病, 川崎市. */
export const NON_PERSON_PATTERN = new RegExp(
  `^${anyTerm(`氏?病 症 式 法 術 型 窩 分類 反射 徴候 現象 試験 テスト スコア 手術 療法
    体操 母斑 脳症 動脈 [都道府県市区町郡駅港湾線湯散錠] 大学 医院 クリニック 薬局 高校
    [小中]学 銀行 [工産商]業 商店 会社 製[薬作] 時代 地方 内閣 政権 賞`)}`
)
/** Makes the word before it a drug. */
const MEDICATION_PATTERN = new RegExp(
  `^${anyOf(
    `を?${anyTerm('飲[みんま] 内服 服用 処方 投与 塗[っり] 貼[っり] 中止')}`,
    ' ?[\\d.]+ ?(?:mg|ミリ|錠)'
  )}`
)

const ANY_CUE_PATTERN = new RegExp(anyOf(HONORIFIC, ROLE, LABEL, RELATION))

/** Whether anything in the line could support a name that its form alone does not. */
export function hasNameCue(line: Line): boolean {
  return isExpected(line, 'name') || ANY_CUE_PATTERN.test(line.text)
}

export function getMaxContextScore(hasCue: boolean): number {
  return hasCue
    ? CONTEXT_SCORES.honorific + CONTEXT_SCORES.label
    : CONTEXT_SCORES.subject
}

export function startsWithTitle(text: string): boolean {
  return HONORIFIC_PATTERN.test(text) || ROLE_PATTERN.test(text)
}

function scoreSuffix(textAfter: string, isKatakana: boolean): number {
  if (HONORIFIC_PATTERN.test(textAfter)) return CONTEXT_SCORES.honorific
  if (ROLE_PATTERN.test(textAfter)) return CONTEXT_SCORES.role
  if (NON_PERSON_PATTERN.test(textAfter)) return -Infinity
  return isKatakana && MEDICATION_PATTERN.test(textAfter) ? -Infinity : 0
}

function scorePrefix(line: Line, range: TextRange, textAfter: string): number {
  if (!PHRASE_END_PATTERN.test(textAfter) && !startsWithTitle(textAfter)) {
    return 0
  }
  const contextStart = Math.max(0, range.start - CONTEXT_LENGTH)
  const textBefore = line.text.slice(contextStart, range.start)
  if (LABEL_PATTERN.test(textBefore)) return CONTEXT_SCORES.label

  const isAnswer = line.continuedTypes.includes('name')
    ? isWholeLine(line, range)
    : isInAnswer(line, 'name', range.start) && PREDICATE_PATTERN.test(textAfter)
  if (isAnswer) return CONTEXT_SCORES.answer
  if (RELATION_PATTERN.test(textBefore)) return CONTEXT_SCORES.relation
  return SUBJECT_PATTERN.test(textAfter) ? CONTEXT_SCORES.subject : 0
}

/** Scores how strongly the surrounding text says that `range` is a person's name. */
export function scoreNameContext(line: Line, range: TextRange): number {
  const name = line.text.slice(range.start, range.end)
  if (COMMON_ADDRESSEES.has(name)) return -Infinity
  const textAfter = line.text.slice(range.end, range.end + CONTEXT_LENGTH)
  return (
    scoreSuffix(textAfter, /^[ァ-ヺ]/.test(name)) +
    scorePrefix(line, range, textAfter)
  )
}
