import { isContent } from '../text/token'
import { tokenize } from '../text/tokenize'
import { DENIAL_TOPICS, TOPICS } from '../vocabulary/topics'
import type { TranscriptIndex } from './transcriptIndex'

/** The keys of the words of one cue. */
type Cue = string[]
type CuesByKey = Map<string, Cue[]>

let cueTables: { affirmed: CuesByKey; denied: CuesByKey } | undefined

function parsePhrases(list: string): Cue[] {
  return list.split(', ').map((phrase) =>
    tokenize(phrase)
      .filter(isContent)
      .map(({ key }) => key)
  )
}

function parseTopics(topics: string): CuesByKey {
  const cuesByKey: CuesByKey = new Map()
  for (const line of topics.trim().split(/\n\s*/)) {
    const [terms = [], cues = []] = line.split(' = ').map(parsePhrases)
    for (const key of terms.flat()) {
      cuesByKey.set(key, [...(cuesByKey.get(key) ?? []), ...cues])
    }
  }
  return cuesByKey
}

function isCueSpoken(
  [firstKey = '', ...otherKeys]: Cue,
  isAffirmed: boolean,
  index: TranscriptIndex
): boolean {
  return (index.mentionsByKey.get(firstKey) ?? []).some(
    ({ sentence, polarity }) =>
      !(isAffirmed && polarity === 'negated') &&
      otherKeys.every((key) =>
        sentence.mentions.some((mention) => mention.key === key)
      )
  )
}

/** Whether the visit holds a cue for the concept `key`, as `pillows` is for `orthopnoea`. A denied cue supports only a denial. */
export function isTopicSpoken(
  key: string,
  isAffirmed: boolean,
  index: TranscriptIndex
): boolean {
  cueTables ??= {
    affirmed: parseTopics(TOPICS),
    denied: parseTopics(TOPICS + DENIAL_TOPICS),
  }
  const cues = cueTables[isAffirmed ? 'affirmed' : 'denied'].get(key)
  return cues?.some((cue) => isCueSpoken(cue, isAffirmed, index)) ?? false
}
