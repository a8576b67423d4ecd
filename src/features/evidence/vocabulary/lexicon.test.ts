import { describe, expect, it } from 'vitest'
import { isContent } from '../text/token'
import { tokenize } from '../text/tokenize'
import { BODY_PARTS, MEASUREMENTS } from './anatomy'
import { EXPANSIONS } from './care'
import { DRUGS } from './drugs'
import { CONDITIONS, GENERAL_FINDINGS, LOCAL_FINDINGS } from './findings'
import { DENIAL_TOPICS, TOPICS } from './topics'

function listKeys(text: string) {
  return tokenize(text).map(({ key }) => key)
}

function listEntries(list: string) {
  return list.trim().split(/\s*[;\n]\s*/)
}

describe('the lexicon', () => {
  it.each(
    Object.entries({
      BODY_PARTS,
      MEASUREMENTS,
      DRUGS,
      CONDITIONS,
      GENERAL_FINDINGS,
      LOCAL_FINDINGS,
    })
  )('has no term of %s that another concept hides', (_, list) => {
    const hiddenTerms = listEntries(list).flatMap((entry) => {
      const terms = entry.split(', ')
      return terms.filter((term) => listKeys(term).join() !== terms[0])
    })

    expect(hiddenTerms).toEqual([])
  })

  it('reads each abbreviation as its expansion', () => {
    for (const entry of listEntries(EXPANSIONS)) {
      const [terms, expansion] = entry.split(' = ')
      for (const term of terms.split(', ')) {
        expect(listKeys(term), term).toEqual(listKeys(expansion))
      }
    }
  })

  it('finds content in each term and cue of the topics', () => {
    const phrases = listEntries(TOPICS + DENIAL_TOPICS).flatMap((entry) =>
      entry.split(/ = |, /)
    )

    expect(
      phrases.filter((phrase) => !tokenize(phrase).some(isContent))
    ).toEqual([])
  })

  it('matches inflections and American spellings', () => {
    expect(listKeys('Edema, coughing, rashes')).toEqual(
      listKeys('oedema, cough, rash')
    )
  })
})
