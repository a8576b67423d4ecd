import { describe, expect, it } from 'vitest'
import { findMemoryIssue, recommendLanguageModel } from './modelRequirements'

const LARGE_DEVICE = {
  freeMemoryBytes: 6e9,
  totalMemoryBytes: 12e9,
  freeStorageBytes: 50e9,
}

describe('findMemoryIssue', () => {
  it('offers a model at exactly its minimum free memory', () => {
    expect(
      findMemoryIssue('gemma4', { ...LARGE_DEVICE, freeMemoryBytes: 4e9 })
    ).toBeNull()
  })

  it('refuses a model one byte below its minimum free memory', () => {
    expect(
      findMemoryIssue('gemma4', { ...LARGE_DEVICE, freeMemoryBytes: 4e9 - 1 })
    ).toBe('freeMemory')
  })

  it('refuses a model on a device with too little memory in total', () => {
    expect(
      findMemoryIssue('gemma4', { ...LARGE_DEVICE, totalMemoryBytes: 6e9 })
    ).toBe('totalMemory')
  })

  it('offers the model in use however little memory it leaves free', () => {
    expect(
      findMemoryIssue(
        'gemma4',
        { ...LARGE_DEVICE, freeMemoryBytes: 1e8 },
        'gemma4'
      )
    ).toBeNull()
  })

  it('offers the speech models when the system reports no free memory', () => {
    expect(
      findMemoryIssue('senseVoice', { ...LARGE_DEVICE, freeMemoryBytes: 0 })
    ).toBeNull()
  })
})

describe('recommendLanguageModel', () => {
  it.each([
    [{}, 'gemma4'],
    [{ freeMemoryBytes: 3.4e9 }, 'qwen3Medium'],
    [{ freeStorageBytes: 2e9 }, 'qwen3Small'],
    [{ freeStorageBytes: 0 }, 'qwen3Small'],
    [{ freeMemoryBytes: 1e9 }, null],
  ])('with %o recommends %s', (limits, expectedId) => {
    expect(recommendLanguageModel({ ...LARGE_DEVICE, ...limits })).toBe(
      expectedId
    )
  })
})
