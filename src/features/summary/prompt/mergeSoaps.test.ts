import { expect, it } from 'vitest'
import { EMPTY_SOAP } from '@/types/soap'
import { mergeSoaps } from './mergeSoaps'

function mergePlans(...plans: string[]) {
  return mergeSoaps(plans.map((p) => ({ ...EMPTY_SOAP, p }))).p
}

it('writes a statement of two parts once', () => {
  expect(mergePlans('Rest\nFluids', 'Fluids\nReview')).toBe(
    'Rest\nFluids\nReview'
  )
})

it('ends with the dose that was stated last', () => {
  expect(mergePlans('Warfarin 3 mg', 'Warfarin 5 mg', 'Warfarin 3 mg')).toBe(
    'Warfarin 5 mg\nWarfarin 3 mg'
  )
})

it('keeps a line that one part has twice', () => {
  const plan = 'Amoxicillin\nFor 5 days\nPrednisolone\nFor 5 days'

  expect(mergePlans(plan)).toBe(plan)
})
