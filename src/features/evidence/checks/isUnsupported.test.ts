import { describe, expect, it } from 'vitest'
import { findLineFlags } from '../../../../test/builders/buildCheckedNote'

const ENGLISH_TURNS = [
  'P: My knee hurts and it stops me sleeping.',
  'C: Take ibuprofen.',
]
const JAPANESE_TURNS = ['P: 頭が痛いです。', 'C: 首は硬くないですね。']

describe('isUnsupported', () => {
  it.each([
    [ENGLISH_TURNS, 'Known asthma.'],
    [ENGLISH_TURNS, 'No palpitations.'],
    [ENGLISH_TURNS, 'Shoulder pain.'],
    [ENGLISH_TURNS, 'Enjoys gardening and crosswords.'],
    [ENGLISH_TURNS, 'Knee pain and vomiting.'],
    [ENGLISH_TURNS, 'Ibuprofen for the left shoulder.'],
    [['C: Your lungs are clear.'], 'Crackles.'],
    [['C: Blood pressure is 118 over 76.'], 'Hypertension.'],
    [JAPANESE_TURNS, '心電図で心房細動。'],
  ])('flags a line that %j does not support: “%s”', (turns, line) => {
    expect(findLineFlags(turns, line)).toEqual([{ kind: 'unsupported' }])
  })

  it.each([
    [ENGLISH_TURNS, 'Knee pain with insomnia.'],
    [ENGLISH_TURNS, 'Simple analgesia.'],
    [ENGLISH_TURNS, 'Plan:'],
    [['C: Your lungs are clear.'], 'No crackles or wheeze.'],
    [['P: I sleep on three pillows.'], 'Orthopnoea.'],
    [['C: The veins in your neck are up.'], 'JVD.'],
    [['P: My back hurts on the left.'], 'Left-sided back pain.'],
    [JAPANESE_TURNS, '頭痛あり。'],
    [JAPANESE_TURNS, '項部硬直なし。'],
  ])('accepts a paraphrase of %j: “%s”', (turns, line) => {
    expect(findLineFlags(turns, line)).toEqual([])
  })
})
