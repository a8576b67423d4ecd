import type { Mention } from '../text/mentions'
import type { TranscriptIndex } from '../transcript/transcriptIndex'
import { checkNumber } from './checkNumber'
import type { Fault } from './fault'

const HOURS_PER_DAY = 24

interface Frequency {
  mention: Mention
  doseCount: number
}

/** Returns the doses that `twice`, `a day` or `six hours` stands for, or 0. */
function getDoseCount(
  { key, quantity, end }: Mention,
  next: Mention | undefined
): number {
  const value = Number(key)
  // The 1回 of `1回2錠` introduces an amount.
  if (quantity?.unit === 'time')
    return next?.quantity && next.start === end ? 0 : value
  if (quantity?.unit === 'hour') return HOURS_PER_DAY / value
  return quantity?.unit === 'day' && value === 1 ? 1 : 0
}

/** Returns the highest frequency between `drug` and the next drug: `twice daily` is 2, and `1日` yields to the `1回` after it. */
function findFrequency(
  drug: Mention,
  mentions: Mention[]
): Frequency | undefined {
  let highest: Frequency | undefined
  const following = mentions.slice(mentions.indexOf(drug) + 1)
  for (const [index, mention] of following.entries()) {
    if (mention.kind === 'drug') break
    const doseCount = getDoseCount(mention, following[index + 1])
    const isPerDay = highest?.mention.quantity?.unit === 'day'
    if (doseCount > (isPerDay ? 0 : (highest?.doseCount ?? 0)))
      highest = { mention, doseCount }
  }
  return highest
}

/** Finds a drug's `daily` or `twice daily` where each frequency spoken of it differs. */
export function checkFrequency(
  mention: Mention,
  index: TranscriptIndex,
  lineMentions: Mention[]
): Fault | null {
  if (mention.kind !== 'drug') return null
  const written = findFrequency(mention, lineMentions)
  if (written?.mention.quantity?.unit !== 'time') return null
  if (checkNumber(written.mention, index)) return null
  const spokenFrequencies = (
    index.mentionsByKey.get(mention.key) ?? []
  ).flatMap((drug) => {
    const { sentence } = drug
    const frequency = findFrequency(drug, sentence.mentions)
    return frequency ? { ...frequency, sentence } : []
  })
  const last = spokenFrequencies.at(-1)
  if (
    !last ||
    spokenFrequencies.some(({ doseCount }) => doseCount === written.doseCount)
  ) {
    return null
  }
  // A lone `a day` may be the `1日` of `1日400ミリ`, which is a daily total.
  if (last.mention.quantity?.unit === 'day') return null
  return {
    flag: {
      kind: 'unitNotSpoken',
      quantity: written.mention.text,
      spokenQuantity: last.mention.text,
    },
    spoken: { ...last.mention, sentence: last.sentence },
  }
}
