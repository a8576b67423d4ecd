import { describe, expect, it } from 'vitest'
import { AppError } from '@/types/appError'
import { EMPTY_SOAP } from '@/types/soap'
import {
  scoreConsultation,
  computeTotals,
  type Consultation,
} from './noteScores'

const CONSULTATION: Consultation = {
  id: 'visit',
  language: 'en',
  segments: [
    {
      startMs: 0,
      endMs: 1,
      speaker: 'patient',
      text: "My name is Helen. I have a cough. I'm allergic to latex.",
    },
  ],
  referenceNote: 'Helen has a cough. Takes warfarin.',
}
const writingRouter = {
  summariseNote: async () => ({
    soap: { ...EMPTY_SOAP, s: '[NAME1] has a cough.\nTakes warfarin.' },
    summaryOrigin: { summaryAi: 'local' as const, host: null },
  }),
}
const failingRouter = {
  summariseNote: () =>
    Promise.reject(new AppError('outputIncomplete', 'Truncated')),
}

describe('note scores', () => {
  it('counts flags and omissions, and compares with the masked reference', async () => {
    const { scores } = await scoreConsultation(CONSULTATION, writingRouter)

    expect(scores).toMatchObject({
      lineCount: 2,
      flaggedLineCount: 1,
      omissionCount: 1,
      rougeL: 1,
    })
  })

  it('reports a failed summary by its code', async () => {
    const result = await scoreConsultation(CONSULTATION, failingRouter)

    expect(result).toMatchObject({
      scores: null,
      errorCode: 'outputIncomplete',
    })
  })

  it('counts failures apart from the averages', async () => {
    const results = [
      await scoreConsultation(CONSULTATION, writingRouter),
      await scoreConsultation(CONSULTATION, failingRouter),
    ]

    expect(computeTotals(results)).toMatchObject({
      noteCount: 2,
      failedCount: 1,
      flaggedLineRate: 0.5,
      meanRouge1: 1,
    })
  })
})
