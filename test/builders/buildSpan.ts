import type { MaskSpan } from '@/types/maskSpan'

export function buildSpan(
  original: string,
  placeholder: string,
  overrides: Partial<MaskSpan> = {}
): MaskSpan {
  return {
    type: 'name',
    placeholder,
    original,
    userUnmasked: false,
    ...overrides,
  }
}
