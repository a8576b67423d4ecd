import { describe, expect, it } from 'vitest'
import { findLineFlags } from '../../../../test/builders/buildCheckedNote'

describe('checkFrequency', () => {
  it.each([
    [
      'Take ibuprofen 400 mg every six hours.',
      'Ibuprofen 400 mg daily.',
      'six hours',
    ],
    ['Ramipril once a day and metformin twice a day.', 'Ramipril BID.', 'once'],
    ['カロナールを1日3回飲んでください。', 'カロナール1日1回。', '3回'],
  ])(
    'flags a frequency that differs from “%s”',
    (turn, line, spokenQuantity) => {
      expect(findLineFlags([turn], line)).toMatchObject([
        { kind: 'unitNotSpoken', spokenQuantity },
      ])
    }
  )

  it.each([
    ['Take metformin two times a day.', 'Metformin twice daily.'],
    ['Take lisinopril 10 mg a day.', 'Lisinopril 10 mg daily.'],
    ['Continue the lisinopril.', 'Lisinopril daily.'],
    ['カロナールを1回300ミリ、1日3回です。', 'カロナール1回300mg。'],
  ])('accepts “%s” written as “%s”', (turn, line) => {
    expect(findLineFlags([turn], line)).toEqual([])
  })
})
