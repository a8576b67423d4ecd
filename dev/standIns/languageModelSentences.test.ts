import { expect, it } from 'vitest'
import { sortSentences } from './languageModelSentences'

it('sorts English statements into sections and leaves out questions', () => {
  const soap = sortSentences(
    'Clinician: Any pain?\nPatient: My knee hurts.\nClinician: Pulse is 72. It is likely a sprain. Come back in a week.'
  )

  expect(soap).toEqual({
    s: 'My knee hurts.',
    o: 'Pulse is 72.',
    a: 'It is likely a sprain.',
    p: 'Come back in a week.',
  })
})

it('sorts Japanese statements into sections and leaves out questions', () => {
  const soap = sortSentences(
    '医療者: 痛みますか。\n患者: 喉が痛いです。\n医療者: 体温は37.8度です。風邪でしょう。薬を処方します。'
  )

  expect(soap).toEqual({
    s: '喉が痛いです。',
    o: '体温は37.8度です。',
    a: '風邪でしょう。',
    p: '薬を処方します。',
  })
})
