import { KANJI } from '../../patternParts'
import {
  findMatches,
  isExpected,
  type Detector,
  type Line,
  type Match,
} from '../detector'

/** A word and then one of its kanji: 太陽の陽, 美しいの美, 渡邉の邉. */
const DESCRIPTION_PATTERN = new RegExp(
  `[${KANJI}]{0,3}?([${KANJI}])[${KANJI}]{0,2}[いうきくしぶむる]{0,2}の\\1(?![${KANJI}])`,
  'g'
)
const WRITING_PATTERN =
  /漢字|[のうな]字|と書[いきく]|(?:難しい|簡単な)[ほ方]|点が/

function findDescriptions(line: Line): Match[] {
  return isExpected(line, 'name') || WRITING_PATTERN.test(line.text)
    ? findMatches(line.text, DESCRIPTION_PATTERN)
    : []
}

/** Masks how a name is written as one phrase, because its kanji alone is in ordinary words. */
export const kanjiDescriptionDetector: Detector = {
  type: 'name',
  findRanges: findDescriptions,
}
