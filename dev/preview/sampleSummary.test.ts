import { expect, it } from 'vitest'
import { findPreparedSoap, summariseRequest } from './sampleSummary'
import { SAMPLE_VISITS } from './sampleVisits'

it.each(['en', 'ja'])(
  'answers a whole %s visit with its prepared note',
  (language) => {
    const { turns, soap } = SAMPLE_VISITS[language]
    const transcript = turns.map(([speaker, text]) => ({ speaker, text }))

    expect(summariseRequest({ transcript })).toEqual(soap)
  }
)

it('omits the lines that a visit stopped early did not reach', () => {
  expect(
    findPreparedSoap('A productive cough for 5 days, worse at night.')
  ).toEqual({
    s: 'Productive cough for 5 days, worse at night.',
    o: '',
    a: '',
    p: '',
  })
})
