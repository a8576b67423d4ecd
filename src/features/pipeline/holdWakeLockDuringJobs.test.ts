import { describe, expect, it } from 'vitest'
import { pauseSummaries } from '../../../test/fakes/pausedSummaries'
import { startTestApp, waitUntilIdle } from '../../../test/startTestApp'

describe('the screen stays on', () => {
  it('during Re-summarise, since the built-in model runs only in the foreground', async () => {
    const app = await startTestApp()
    const { id, preset } = app.getNote(await app.recordVisit())
    const resumeSummaries = pauseSummaries(app.services.languageModel)

    const summary = app.pipeline.getState().resummariseNote(id, preset)
    await waitUntilIdle()
    expect(app.services.displayController.wakeLockCount).toBe(1)

    resumeSummaries()
    await summary
    expect(app.services.displayController.wakeLockCount).toBe(0)
  })

  it('for a waiting visit only once its speech model has arrived', async () => {
    const app = await startTestApp({ modelIds: ['qwen3Small'] })
    pauseSummaries(app.services.languageModel)
    await app.recordVisit()
    expect(app.services.displayController.wakeLockCount).toBe(0)

    await app.models.getState().downloadModel('senseVoice')
    await waitUntilIdle()

    expect(app.services.displayController.wakeLockCount).toBe(1)
  })
})
