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

interface Candidate {
  weightByKey: Map<string, number>
  sentences: Set<SpokenSentence>
}

function getWeight(mention: Mention, spokenCount: number): number {
  const importance = isSubject(mention) ? 3 : isClinical(mention) ? 2 : 1
  return importance / Math.sqrt(spokenCount)
}

function findCandidates(
  mentions: Mention[],
  index: TranscriptIndex
): Candidate[] {
  const candidateBySegment = new Map<number, Candidate>()
  for (const mention of mentions) {
    const spokenMentions = findSpokenMentions(index, mention)
    const weight = getWeight(mention, spokenMentions.length)
    for (const { sentence } of spokenMentions.slice(0, MAX_MENTION_COUNT)) {
      const candidate = candidateBySegment.get(sentence.segmentIndex) ?? {
        weightByKey: new Map(),
        sentences: new Set(),
      }
      candidateBySegment.set(sentence.segmentIndex, candidate)
      candidate.weightByKey.set(mention.key, weight)
      candidate.sentences.add(sentence)
    }
  }
  return [...candidateBySegment.values()]
}

function findBestCandidate(
  candidates: Candidate[],
  coveredKeys: Set<string>
): { candidate?: Candidate; score: number } {
  let best: { candidate?: Candidate; score: number } = { score: 0 }
  for (const candidate of candidates) {
    let score = 0
    candidate.weightByKey.forEach((weight, key) => {
      if (!coveredKeys.has(key)) score += weight
    })
    if (score > best.score) best = { candidate, score }
  }
  return best
}

/** Returns the matching sentences of the few turns that together cover most of a line. */
export function findEvidenceSentences(
  mentions: Mention[],
  index: TranscriptIndex
): SpokenSentence[] {
  const candidates = findCandidates(mentions, index)
  const coveredKeys = new Set<string>()
  const sentences: SpokenSentence[] = []
  let minScore = 0
  for (let turnCount = 0; turnCount < MAX_TURN_COUNT; turnCount++) {
    const { candidate, score } = findBestCandidate(candidates, coveredKeys)
    if (!candidate || score < minScore) break
    minScore ||= score * MIN_RELATIVE_SCORE
    candidate.weightByKey.forEach((_, key) => coveredKeys.add(key))
    sentences.push(...candidate.sentences)
  }
  return sentences
}
