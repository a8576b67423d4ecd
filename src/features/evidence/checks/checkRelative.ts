import type { Mention } from '../text/mentions'
import { isFinding } from '../text/token'
import {
  findSpokenMentions,
  type SpokenMention,
  type TranscriptIndex,
} from '../transcript/transcriptIndex'
import type { Fault } from './fault'

/** A denial or an unanswered question gives the finding to nobody. */
function isReported({ polarity, sentence }: SpokenMention): boolean {
  if (polarity === 'affirmed') return true
  return polarity !== 'negated' && !sentence.questionType
}

/** Finds a finding that the line gives to the patient and that was reported only of relatives. */
export function checkRelative(
  mention: Mention,
  index: TranscriptIndex,
  lineMentions: Mention[]
): Fault | null {
  if (!isFinding(mention) || mention.polarity !== 'affirmed') return null
  if (lineMentions.some(({ kind }) => kind === 'relative')) return null
  const reports = findSpokenMentions(index, mention).filter(isReported)
  const [spoken] = reports
  if (!spoken?.relative || reports.some(({ relative }) => !relative)) {
    return null
  }
  return {
    flag: {
      kind: 'relativeFinding',
      finding: mention.phrase,
      spokenRelative: spoken.relative.text,
    },
    spoken,
  }
}
