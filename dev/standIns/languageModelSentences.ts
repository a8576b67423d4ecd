import { EMPTY_SOAP, mapSoap, type Soap, type SoapKey } from '@/types/soap'

const MAX_SECTION_LINE_COUNT = 8
const MAX_SENTENCE_LENGTH = 200
const SPEAKER_LABEL_PATTERN = /^[^:]+: /gm
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.?!])\s+|(?<=[。？！])|\n/
const QUESTION_PATTERN = /[?？]$|か。?$/

/** The first section with a matching cue takes the sentence. */
const SECTION_CUES: [SoapKey, RegExp][] = [
  ['p', /prescrib|I'll|I will|we'll|we will|let's|come back|follow.up|refer/i],
  ['p', /処方|出します|出しましょう|ましょう|再診|来てください|紹介/],
  ['a', /I think|likely|looks like|sounds like|diagnos|consistent with/i],
  ['a', /でしょう|考えられ|と思われ|疑い|診断/],
  ['o', /blood pressure|temperature|pulse|saturation|examin|tender|crackles/i],
  ['o', /血圧|体温|脈拍|酸素|聴診|所見|圧痛|発赤/],
]

function classifySentence(sentence: string): SoapKey {
  return SECTION_CUES.find(([, cue]) => cue.test(sentence))?.[0] ?? 's'
}

/** Sorts the first distinct statements of a labelled transcript into sections by keyword. */
export function sortSentences(transcriptText: string): Soap {
  const sentences = transcriptText
    .replace(SPEAKER_LABEL_PATTERN, '')
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '' && !QUESTION_PATTERN.test(sentence))
    .map((sentence) => [...sentence].slice(0, MAX_SENTENCE_LENGTH).join(''))
  return mapSoap(EMPTY_SOAP, (_, key) =>
    [...new Set(sentences)]
      .filter((sentence) => classifySentence(sentence) === key)
      .slice(0, MAX_SECTION_LINE_COUNT)
      .join('\n')
  )
}
