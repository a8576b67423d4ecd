import { splitTerms } from '../../patternParts'
import { FILLER_WORDS, NAME_PARTICLES, RELATIVE_TERMS } from './vocabulary'
import { isInitial, type Word } from './words'

export type NameCue =
  /** Says outright that a name follows: `my name is`, `Mrs`. */
  | 'label'
  /** A title that is an ordinary word too: `doctor`, `miss`. */
  | 'title'
  | 'greeting'
  /** A relative or a role: `my son`, `our physio`. */
  | 'relative'
  /** The speaker, the listener or the patient: `I'm`. */
  | 'person'
  /** Often precedes a name, and as often anything else: `it's`, `spoke to`. */
  | 'mention'
  /** Rules out a person: `the`, `went to`. */
  | 'thing'

const PHRASES: Record<NameCue, string> = {
  label: `mr mrs mx dr prof mister missus name name_is name_was names_are
    surname surname_is forename first_name last_name middle_name family_name
    maiden_name dictating_on signed_by`,
  title: 'doctor ms miss professor nurse sir dame reverend',
  greeting: `hi hello hey hiya dear bye goodbye thanks thank_you welcome cheers
    good_morning good_afternoon good_evening hi_there hello_there meet_you
    must_be call_me calls_me known_as registered_as go_by take_care`,
  relative: RELATIVE_TERMS,
  person: `i'm i_am you're speaking_with baby boy girl gp patient patient_is pt kin attn cc you_again you_today you_doing
    doing_today feeling_today to_see_you he's_called she's_called named named_him named_her
    called_him called_her`,
  mention: `this_is it's it_is that's is_that is_this are_you called with ask
    tell told see saw call speak_to spoke_to talk_to talked_to speaking_to
    for by and re so okay ok alright right well now morning going_on you_in
    come_in on_in hear_from heard_from letter_from call_from message_from`,
  thing: `the a an in at from near outside_of part_of go_to goes_to went_to
    going_to been_to trip_to moved_to flew_to travelled_to traveled_to take
    takes taking took start started prescribe prescribed continue on saint st
    north south east west central drug_name drug_name_is brand_name
    brand_name_is generic_name generic_name_is medication_name test_name
    trade_name its_name_is dog cat dog_name_is cat_name_is`,
}

const CUES_BY_PHRASE = new Map(
  Object.entries(PHRASES).flatMap(([cue, phrases]) =>
    // Object.entries widens the keys of a record to string.
    splitTerms(phrases).map((phrase) => [phrase, cue as NameCue] as const)
  )
)
const MAX_PHRASE_LENGTH = 3
const MAX_SKIPPED_COUNT = 4

const ABBREVIATED_TITLES = new Set(splitTerms('mr mrs ms mx dr prof st'))
const DETERMINERS = new Set(splitTerms('the a an my your his her our their to'))
const GIVING_VERBS = new Set(splitTerms('give gives gave given giving'))
const PAUSE_PATTERN = /^[ ,:("-]*$/
const FULL_STOP_PATTERN = /^ ?\. ?$/

/** Returns the index of the nearest word before `index`, fillers, initials and particles aside. */
function findPreviousIndex(words: Word[], index: number): number {
  const isSkipped = (word: Word | undefined): boolean =>
    word !== undefined &&
    (FILLER_WORDS.has(word.key) ||
      NAME_PARTICLES.has(word.key) ||
      isInitial(word))
  let previousIndex = index - 1
  while (
    index - previousIndex <= MAX_SKIPPED_COUNT &&
    isSkipped(words[previousIndex])
  ) {
    previousIndex -= 1
  }
  return previousIndex
}

function findPhraseCue(words: Word[], lastIndex: number): NameCue | null {
  let phrase = ''
  let longestCue: NameCue | null = null
  for (let offset = 0; offset < MAX_PHRASE_LENGTH; offset++) {
    const key = words[lastIndex - offset]?.key
    if (!key) break
    phrase = phrase ? `${key} ${phrase}` : key
    longestCue = CUES_BY_PHRASE.get(phrase) ?? longestCue
  }
  return longestCue
}

/** Corrects a cue by the words around it: `MR` the murmur, `the doctor`. */
function refineCue(
  cue: NameCue,
  cueWord: Word,
  words: Word[],
  cueIndex: number
): NameCue {
  if (ABBREVIATED_TITLES.has(cueWord.key) && cueWord.casing === 'upper') {
    return 'person'
  }
  const previousKey = words[cueIndex - 1]?.key ?? ''
  if (cueWord.key === 'name' && !cueWord.isPossessive) {
    const isField =
      words[cueIndex + 1]?.gap.includes(':') ||
      CUES_BY_PHRASE.has(`${previousKey} name`)
    return cue === 'label' && !isField ? 'person' : cue
  }
  // `a friend called`
  if (
    cueWord.key === 'called' &&
    CUES_BY_PHRASE.get(previousKey) === 'relative'
  ) {
    return 'person'
  }
  // `gave my son calpol`
  if (cue === 'relative' && GIVING_VERBS.has(words[cueIndex - 2]?.key ?? '')) {
    return 'mention'
  }
  if (cueWord.isPossessive && cue !== 'label') return 'mention'
  const hasDeterminer = DETERMINERS.has(previousKey)
  return cue === 'title' && hasDeterminer && cueWord.casing !== 'title'
    ? 'person'
    : cue
}

/** Returns what the words before `words[index]` say about it. */
export function findNameCue(words: Word[], index: number): NameCue | null {
  const cueIndex = findPreviousIndex(words, index)
  const cueWord = words[cueIndex]
  const gap = words[cueIndex + 1]?.gap ?? ''
  if (!cueWord) return null
  const isAdjacent =
    PAUSE_PATTERN.test(gap) ||
    (ABBREVIATED_TITLES.has(cueWord.key) && FULL_STOP_PATTERN.test(gap))
  const cue = isAdjacent ? findPhraseCue(words, cueIndex) : null
  return cue && refineCue(cue, cueWord, words, cueIndex)
}
