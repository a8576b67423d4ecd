import { isSubject } from '../text/attachments'
import type { Mention } from '../text/mentions'
import { isClinical } from '../text/token'
import type { SpokenSentence } from './spokenSentences'
import { findSpokenMentions, type TranscriptIndex } from './transcriptIndex'

const MAX_TURN_COUNT = 3
/** A word that is spoken more often than this locates little, so its later mentions are skipped. */
const MAX_MENTION_COUNT = 30
/** A further turn is shown when it adds this share of the first turn's score. */
const MIN_RELATIVE_SCORE = 0.3

/** One term of a line, with the sentences that hold it. */
interface QueryTerm {
  weight: number
  sentences: SpokenSentence[]
}

function buildQueryTerm(mention: Mention, index: TranscriptIndex): QueryTerm {
  const spokenMentions = findSpokenMentions(index, mention)
  const importance = isSubject(mention) ? 3 : isClinical(mention) ? 2 : 1
  return {
    weight: importance / Math.sqrt(spokenMentions.length),
    sentences: spokenMentions
      .slice(0, MAX_MENTION_COUNT)
      .map(({ sentence }) => sentence),
  }
}

/** Returns the turn that holds the greatest weight of `terms`; its score is 0 when none does. */
function findBestTurn(terms: QueryTerm[]): {
  segmentIndex: number
  score: number
} {
  const scoreBySegment = new Map<number, number>()
  let best = { segmentIndex: -1, score: 0 }
  for (const { weight, sentences } of terms) {
    const countedSegments = new Set<number>()
    for (const { segmentIndex } of sentences) {
      if (countedSegments.has(segmentIndex)) continue
      countedSegments.add(segmentIndex)
      const score = (scoreBySegment.get(segmentIndex) ?? 0) + weight
      scoreBySegment.set(segmentIndex, score)
      if (score > best.score) best = { segmentIndex, score }
    }
  }
  return best
}

/** Returns the matching sentences of the few turns that together cover most of a line. */
export function findEvidenceSentences(
  mentions: Mention[],
  index: TranscriptIndex
): SpokenSentence[] {
  const mentionByKey = new Map(
    mentions.map((mention) => [mention.key, mention])
  )
  const terms = [...mentionByKey.values()].map((mention) =>
    buildQueryTerm(mention, index)
  )
  const evidence = new Set<SpokenSentence>()
  let uncoveredTerms = terms
  let minScore = 0
  for (let turnCount = 0; turnCount < MAX_TURN_COUNT; turnCount++) {
    const { segmentIndex, score } = findBestTurn(uncoveredTerms)
    if (score === 0 || score < minScore) break
    minScore ||= score * MIN_RELATIVE_SCORE
    for (const { sentences } of terms) {
      for (const sentence of sentences) {
        if (sentence.segmentIndex === segmentIndex) evidence.add(sentence)
      }
    }
    uncoveredTerms = uncoveredTerms.filter(
      ({ sentences }) => !sentences.some((sentence) => evidence.has(sentence))
    )
  }
  return [...evidence]
}
