import { anyOf, anyTerm } from '../../patternParts'
import { JAPANESE_PAUSE } from '../fillers'

const RELATIVE =
  anyTerm(`夫 妻 主人 旦那 家内 嫁 婿 息子 娘 [長次三][男女] 孫 父親? 母親? 奥
  兄 姉 弟 妹 甥 姪 いとこ 子供 子ども [上下]の子 末っ子 双子 赤ちゃん ばあ じい 友人 友達 親友 知人 知り合い 同僚 同期 同級生
  上司 部下 先輩 後輩 彼氏 彼女 パートナー`)
const OCCUPATION = anyOf(
  anyTerm(`担当 当直 執刀 通訳 ケアマネ(?:ージャー)? ヘルパー ワーカー ナース スタッフ
    リハビリ 受付 事務 担任 女優 俳優 大臣 監督 教授 旧姓`),
  '[一-鿿][医師士者家手長員官科]' // 主治医, 作曲家, 内科
)
const PERSON = `${anyOf(RELATIVE, OCCUPATION)}(?:さん|様|ちゃん)?`

const HONORIFIC = anyOf(
  anyTerm('さん さま 先生 と申し と書[いき] と読[みむん]'),
  'くん(?!で(?!す))', // Not むくんで (swollen).
  'ちゃん(?!と(?!一緒|遊|[、はも]))', // Not ちゃんと (properly).
  '[様君殿氏](?=$|[、。 ,)]|御)'
)
const ROLE = anyOf(
  '[様君殿氏](?![一-鿿ァ-ヺ])', // Not 水様便 (watery stool) or 六君子湯.
  `[副元前]?${anyTerm(`医師 医長 看護師 師長 薬剤師 技師 [院部課係所社会局校学議市町]長
    主任 教授 博士 監督 選手 委員 議員 大臣 首相 大統領 知事 大使 長官 総裁 [大中少][将佐尉]
    夫人 夫妻 容疑者 被告 弁護士 記者 コーチ`)}`,
  'ら[はがのともに、]|自身|本人|と結婚|(?:と|って)[言い]います',
  `(?:と|って)[言い]う(?:人|方|名前|先生|[一-鿿]{0,3}${PERSON})` // 林という看護師
)
const LABEL = anyTerm(
  '(?<!薬の)名前 氏名 患者名 [名苗]字 旧姓 フリガナ ふりがな 担当医? 主治医 医師名? 署名'
)
const RELATION = anyOf(
  `${PERSON}(?:の|である|[・:])`, // 娘の
  '(?:主治|担当|指導|執刀|研修|当直)医',
  '(?:私|わたし|僕|下|患者(?:さん|様)?)は|うちの'
)

/** An earlier try, or another item of a list: 名前は林、林明です. 子どもはエマとケンです. */
const OTHER_NAME = '[一-鿿ァ-ー]{1,5}'

export const HONORIFIC_PATTERN = new RegExp(`^ ?${HONORIFIC}`)
export const ROLE_PATTERN = new RegExp(`^ ?${ROLE}`)
export const LABEL_PATTERN = new RegExp(
  `${LABEL}[はが: ](?:${OTHER_NAME}、)?${JAPANESE_PAUSE}$|(?:氏名|患者名|と書いて、?)$`
)
export const RELATION_PATTERN = new RegExp(`${RELATION}${JAPANESE_PAUSE}$`)
/** 娘は…です: the subject is a person, and the name is the whole predicate. */
export const PERSON_SUBJECT_PATTERN = new RegExp(
  `${PERSON}[はが](?:${OTHER_NAME}と)?${JAPANESE_PAUSE}$`
)
export const COPULA_PATTERN = new RegExp(
  `^(?:と${OTHER_NAME})?(?:です|で、|(?:と|って)[い言])`
)
export const PREDICATE_PATTERN =
  /^(?:$|です|で[、す]|[、。 ^]|(?:と|って)[い言])/
export const PHRASE_END_PATTERN = /^(?:$|[がはもをにとので、。 (^]|から|って)/
export const SUBJECT_PATTERN = /^(?:[はがと、]|です|でござ|から|によ)/

/** Makes the word before it an eponym, a place or an organisation: 橋本病, 川崎市. */
export const NON_PERSON_PATTERN = new RegExp(
  `^${anyTerm(`氏?病 症 式 法 術 型 窩 分類 反射 徴候 現象 試験 テスト スコア 手術 療法
    体操 母斑 脳症 動脈 [都道府県市区町郡駅港湾線湯散錠] 大学 医院 クリニック 薬局 高校
    [小中]学 銀行 [工産商]業 商店 会社 製[薬作] 時代 地方 内閣 政権 賞 結節 細胞 毒素 骨折 麻痺`)}`
)
/** Makes the word before it a destination or a test: 宮崎に行く, ホフマンは陰性. */
export const NON_PERSON_PREDICATE_PATTERN = new RegExp(
  `^${anyOf(
    '(?:[にへ]|まで)(?:行[きくっか]|旅行|出張|帰|住|引っ?越|転勤)',
    'から(?:戻|帰|引っ?越)|出身|旅行|出張|の実家'
  )}`
)
/** The verb 効く and んです, which read as a name and くん. */
export const KU_VERB_PATTERN =
  /^[行効利歩引吐聞書動働続着付置開響乾渇泣向空浮抜巻疼掻磨届]くん(?:で|だ|じゃ)/
export const TEST_RESULT_PATTERN = /^[はがも]?[陽陰]性/
/** A change of script with no particle: アキレス腱, 丸山ワクチン. */
export const COMPOUND_PATTERN = /^(?:[ァ-ー][一-鿿]|[一-鿿][ァ-ヺ])/
/** Makes the word before it a drug. */
export const MEDICATION_PATTERN = new RegExp(
  `^${anyOf(
    `を?${anyTerm('飲[みんま] 内服 服用 処方 投与 塗[っり] 貼[っり] 中止')}`,
    ' ?[\\d.]+ ?(?:mg|ミリ|錠)'
  )}`
)

export const ANY_CUE_PATTERN = new RegExp(
  anyOf(
    HONORIFIC,
    ROLE,
    LABEL,
    RELATION,
    `${PERSON}[はが]`,
    'です[。、 ]?[ァ-ヺ]'
  )
)
