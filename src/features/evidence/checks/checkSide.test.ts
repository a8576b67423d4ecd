import { describe, expect, it } from 'vitest'
import { findLineFlags } from '../../../../test/builders/buildCheckedNote'

describe('checkSide', () => {
  it.each([
    ['My right knee hurts.', 'Left knee pain.'],
    ['My right knee hurts.', 'L knee pain.'],
    ['My right knee hurts, and my left wrist.', 'Left knee pain.'],
    ['I left work because my right knee hurts.', 'Left knee pain.'],
    [
      'The right knee is swollen, but the left knee looks fine.',
      'Left knee swelling.',
    ],
    ['I hear crackles at the right base.', 'Crackles at the left base.'],
    ['My knee hurts, on the right.', 'Left knee pain.'],
    ['右の膝が痛いです。', '左膝痛。'],
  ])('flags the other side than that of “%s” in “%s”', (turn, line) => {
    expect(findLineFlags([turn], line)).toEqual([
      { kind: 'sideConflict', side: 'left', spokenSide: 'right' },
    ])
  })

  it('does not take a conversational “right” for a side', () => {
    const turns = ['P: My left ear hurts.', 'C: Right, ear pain. All right.']

    expect(findLineFlags(turns, 'Right ear pain.')).toMatchObject([
      { kind: 'sideConflict', side: 'right' },
    ])
  })

  it('accepts either side when both were spoken of', () => {
    const turns = ['My right knee hurts and my left knee hurts too.']

    expect(findLineFlags(turns, 'Left knee pain.')).toEqual([])
  })
})
