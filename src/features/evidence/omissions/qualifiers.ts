// Wording that makes a spoken value something other than a present fact about
// the patient. An omission is added with one tap, so any of it withholds one.

function buildPattern(englishPhrases: string, japanesePhrases: string): RegExp {
  const toAlternatives = (list: string): string => list.split(', ').join('|')
  return new RegExp(
    `\\b(?:${toAlternatives(englishPhrases)})\\b|${toAlternatives(japanesePhrases)}`,
    'i'
  )
}

export const OTHER_PERSON_PATTERN = buildPattern(
  'friends?, neighbou?r, colleague, co-?worker, roommate, people, patients, someone, (?:my|our) (?:dog|cat) (?:is|takes), fo?etal, i (?:read|heard)',
  '友達, 友人, 知人, 知り合い, 同僚, 人も, 方も, 胎児, 赤ちゃんの, テレビ, ネットで'
)

export const OUTGROWN_ALLERGY_PATTERN = buildPattern(
  'thought, grew out, outgr[eo]wn?, negative, not any ?more, no longer, used to',
  '治りました, 治った, 陰性, 今は食べ, 今は大丈夫, と思ってい'
)

/** A limit, an option, a step, or a dose by weight or concentration. */
export const INDIRECT_DOSE_PATTERN = buildPattern(
  'max, maximum, limit, more than, exceed, overdose, option, (?:per|a) (?:kilo\\w*|kg|pound), per \\w+ (?:ml|mils?|millilit\\w+), half, double',
  'まで(?!通り|どおり), 最大, 上限, キロあたり, /kg, 半分, 半錠, 倍'
)

export const PAST_DOSE_PATTERN = buildPattern(
  '(?:was|were) taking, took, tried, ran out, run out',
  '以前, 昔, 前は, (?:飲んで|使って)い?(?:ました|た)'
)

export const SWITCH_PATTERN = buildPattern(
  'switch\\w*, chang\\w*, replac\\w*, swap\\w*',
  '変え, 変更, 切り替'
)

/** Takes back the dose that was just spoken. */
export const CORRECTION_PATTERN = buildPattern(
  'make (?:that|it), scratch that, sorry, i meant, rather not, ran out, (?:stop|stopped|hold|drop) (?:taking )?(?:that|it|them|those)',
  'やっぱり, 訂正, 間違, ではなく, じゃなく, それは?を?(?:やめ|中止), 切れて'
)

/** A threshold, a goal, or a reading from another time or place. */
export const INDIRECT_READING_PATTERN = buildPattern(
  'below, under, above, (?:less|more|higher|lower) than, a normal, ideal\\w*, call (?:me|us), you said, you told, on oxygen, my (?:blood|pulse|temp\\w*), (?:at|in) the (?:pharmacy|hospital|er|emergency|dentist|morning)s?, want your',
  '以上, 以下, 未満, 目指, 理想, 基準, 正常値, 朝[のは], 夜[のは], 手帳, 薬局, 入院'
)
