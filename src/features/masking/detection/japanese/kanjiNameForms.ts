import { hasJapaneseTag, type JapaneseTag } from '../../wordLists/japaneseWords'

/** How much a string looks like a name by itself. */
export interface NameForm {
  score: number
  /** The length of the surname in a full name. */
  surnameLength?: number
}

export const NOT_A_NAME: NameForm = { score: -Infinity }

const MAX_PART_LENGTH = 4
const MAX_GUESSED_LENGTH = 3

function getCharacterShare(text: string, tag: JapaneseTag): number {
  const characters = [...text]
  const typicalCharacters = characters.filter((character) =>
    hasJapaneseTag(character, tag)
  )
  return typicalCharacters.length / characters.length
}

/** From 3 for a listed, unambiguous name down to 0 for a guess. */
export function scoreNamePart(
  text: string,
  part: 'surname' | 'givenName'
): number {
  const isWord = hasJapaneseTag(text, 'word')
  const characterShare = getCharacterShare(text, `${part}Character`)
  if (hasJapaneseTag(text, part)) {
    const isLikely = hasJapaneseTag(text, 'likelyName')
    if (text.length === 1) return isLikely ? 1.5 : 0.5 + characterShare / 2
    if (isLikely) return 3
    return isWord ? 0.5 + characterShare / 2 : 2.5
  }
  if (text.length > MAX_GUESSED_LENGTH) return -Infinity
  if (text.length === 1)
    return characterShare > 0 ? 0 : isWord ? -Infinity : -0.5
  if (isWord)
    return part === 'givenName' && characterShare === 1 ? -0.5 : -Infinity
  if (
    text.length === 3 &&
    (hasJapaneseTag(text.slice(0, 2), 'word') ||
      hasJapaneseTag(text.slice(1), 'word')) &&
    characterShare < 1
  )
    return -Infinity
  return 2 * characterShare - 0.5
}

export function getKanjiNameForm(text: string): NameForm {
  if (hasJapaneseTag(text, 'fullName') && text.length > 2) return { score: 4 }
  let bestForm: NameForm = {
    score: Math.max(
      scoreNamePart(text, 'surname'),
      scoreNamePart(text, 'givenName')
    ),
  }
  const isListed = (
    ['word', 'properNoun', 'surname', 'givenName'] as const
  ).some((tag) => hasJapaneseTag(text, tag))
  if (isListed) return bestForm

  const maxSurnameLength = Math.min(text.length - 1, MAX_PART_LENGTH)
  for (
    let surnameLength = 1;
    surnameLength <= maxSurnameLength;
    surnameLength++
  ) {
    const score =
      scoreNamePart(text.slice(0, surnameLength), 'surname') +
      scoreNamePart(text.slice(surnameLength), 'givenName') +
      (text.length > 2 ? 0.5 : 0)
    if (score > bestForm.score) bestForm = { score, surnameLength }
  }
  return bestForm
}
