import { findKanji } from '../text/lexemes'
import { isDecided, type Mention } from '../text/mentions'
import { isFinding } from '../text/token'
import {
  findSpokenMentions,
  type SpokenMention,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'
import type { Fault } from './fault'

/** A Japanese chart term with its result: `腱肥厚なし`, `潜血陽性`. A condition such as `安静時` is not part of it. */
const RESULT_PATTERN =
  /((?:(?!時)[一-鿿ァ-ヺー])+)(あり|なし|陽性|陰性)(?=[、。]|$)/g
/** A deficit is spoken with the opposite polarity: 嗅覚低下 is `においがわからない`. */
const DEFICIT_PATTERN = /低下|不|障害|困難|減|異常|問題|制限/
/** Suffixes that most chart terms share. */
const GENERIC_KANJI = '部性症感歴的度状化'

function isComparable({ kind }: Mention): boolean {
  return kind !== 'bodyPart' && kind !== 'side' && kind !== 'number'
}

/** Returns the decided spoken mentions that share the most kanji, or a concept, with `terms`. */
function findClosestMentions(
  terms: Mention[],
  index: TranscriptIndex
): SpokenMention[] {
  const kanji = terms
    .flatMap(({ text }) => findKanji(text))
    .filter((character) => !GENERIC_KANJI.includes(character))
  const matches = [
    ...kanji.flatMap((character) => index.mentionsByKanji.get(character) ?? []),
    ...terms.flatMap((term) => findSpokenMentions(index, term)),
  ].filter(
    (spoken) => isComparable(spoken) && isDecided(spoken) && !spoken.relative
  )
  const countByMention = new Map<SpokenMention, number>()
  let maxCount = 0
  for (const spoken of matches) {
    const count = (countByMention.get(spoken) ?? 0) + 1
    countByMention.set(spoken, count)
    maxCount = Math.max(maxCount, count)
  }
  return matches.filter((spoken) => countByMention.get(spoken) === maxCount)
}

/**
 * Finds the results that `checkNegation` cannot decide, because the finding
 * was spoken in other words, and that their kanji contradict: `肥厚あり` for
 * `厚くありません`.
 */
export function findKanjiConflicts(
  text: string,
  mentions: Mention[],
  index: TranscriptIndex
): Fault[] {
  return [...text.matchAll(RESULT_PATTERN)].flatMap((match): Fault[] => {
    const [, finding = '', result] = match
    const terms = mentions.filter(
      (mention) =>
        isComparable(mention) &&
        mention.start >= match.index &&
        mention.start < match.index + finding.length
    )
    const isSpoken = terms.some(
      (term) =>
        isFinding(term) && findSpokenMentions(index, term).some(isDecided)
    )
    if (isSpoken || DEFICIT_PATTERN.test(finding)) return []
    const isNegatedInNote = result === 'なし' || result === '陰性'
    const closest = findClosestMentions(terms, index)
    const [spoken] = closest
    if (
      !spoken ||
      closest.some(
        ({ polarity }) => (polarity === 'negated') === isNegatedInNote
      )
    )
      return []
    return [
      { flag: { kind: 'negationConflict', finding, isNegatedInNote }, spoken },
    ]
  })
}
