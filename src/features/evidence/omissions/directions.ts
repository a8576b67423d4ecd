/** `two tablets`, `2錠` */
const TABLET_COUNT = String.raw`\w+ (?:tablet|pill|capsule|puff)s?|[1-9１-９一二三四](?:錠|カプセル|包)`
/** `three times a day`, `twice daily` */
const ENGLISH_COUNT = String.raw`(?:once|twice|\w+ times) (?:(?:a|per|each) (?:day|week|month)|daily|weekly)`
/** `every four to six hours`, `every other day` */
const ENGLISH_INTERVAL = String.raw`every (?:\w+ (?:to \w+ )?hours|other day|day|morning|night|week)`
const ENGLISH_TIME =
  'daily|weekly|nightly|(?:a|per|each) (?:day|week)|at night|at bedtime|in the (?:morning|evening)'
/** `1日3回`, `週に一回` */
const JAPANESE_COUNT = '(?:[1１一]日|週|朝|夕)に?[1-6１-６一二三四五六]回'
const JAPANESE_TIME =
  '毎食後|朝昼[夕晩]|朝夕|朝晩|毎朝|朝食後|夕食後|寝る前|就寝前'
/** `for five days`, `5日分` */
const DURATION = String.raw`for \w+ (?:day|week)s?|[\d０-９一二三四五六七八九十]{1,3}(?:日[分間]|週間分?)`
const AS_NEEDED =
  'as needed|when needed|if needed|if you need it|as required|頓服'
const SEPARATOR = '[\\s,、をでと]*'

const DIRECTION_PATTERN = new RegExp(
  `${SEPARATOR}((?:and )?(?:${[
    TABLET_COUNT,
    ENGLISH_COUNT,
    ENGLISH_INTERVAL,
    ENGLISH_TIME,
    JAPANESE_COUNT,
    JAPANESE_TIME,
    DURATION,
    AS_NEEDED,
  ].join('|')}))`,
  'giy'
)

/** Returns the unbroken run of directions at the start of `text`. */
export function readDirections(text: string): string[] {
  return [...text.matchAll(DIRECTION_PATTERN)].flatMap(
    ([, direction]) => direction ?? []
  )
}
