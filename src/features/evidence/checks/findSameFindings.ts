import { countSharedContext, isDecided, type Mention } from '../text/mentions'
import type { SpokenMention } from '../transcript/transcriptIndex'

/** Chest pain is not knee pain. */
function hasCompatibleSite(mention: Mention, spoken: Mention): boolean {
  if (mention.site === spoken.site) return true
  if (!mention.site) return countSharedContext(mention, spoken) > 0
  // Speech and chart often name one sided part differently: `右の親指の関節`, `右母趾`.
  const side =
    mention.key === 'pain'
      ? undefined
      : mention.context.find(({ kind }) => kind === 'side')
  return spoken.context.some(
    ({ key }) => key === mention.site || key === side?.key
  )
}

function hasCircumstance({ context }: Mention): boolean {
  return context.some(({ kind }) => kind === 'circumstance')
}

/** `No pain when I squeeze the heel` does not deny heel pain. */
function isNarrowerDenial(mention: Mention, spoken: SpokenMention): boolean {
  return (
    spoken.key === 'pain' &&
    spoken.polarity === 'negated' &&
    hasCircumstance(spoken) &&
    !hasCircumstance(mention) &&
    spoken.sentence.speaker === 'clinician' &&
    !spoken.sentence.questionType
  )
}

/**
 * Returns the affirmed or denied mentions of the same finding in the same person
 * and body part. A line with only `tender`, or a visit with only `tender here?`,
 * matches any body part.
 */
export function findSameFindings(
  mention: Mention,
  spokenMentions: SpokenMention[]
): SpokenMention[] {
  const decided = spokenMentions.filter(
    (spoken) =>
      isDecided(spoken) &&
      !isNarrowerDenial(mention, spoken) &&
      Boolean(spoken.relative) === Boolean(mention.relative)
  )
  const isSiteIgnored =
    (!mention.site && mention.context.length <= 1) ||
    spokenMentions.every(({ site }) => !site)
  const sameSite = decided.filter((spoken) =>
    hasCompatibleSite(mention, spoken)
  )
  return sameSite.length === 0 && isSiteIgnored ? decided : sameSite
}
