import { describe, expect, it, vi } from 'vitest'
import { createFakeAudioLibrary } from '../../../test/native/fakeAudioLibrary'
import { createMicrophone } from './microphone'

function setUp(platform: 'ios' | 'android') {
  const library = createFakeAudioLibrary(platform)
  const renewals: { wasCapturing: boolean }[] = []
  const microphone = createMicrophone({
    ...library,
    isAndroid: platform === 'android',
    renewBackgroundTask: async () =>
      void renewals.push({ wasCapturing: library.isCapturing() }),
  })
  const sampleCounts: number[] = []
  const listener = {
    onSamples: (samples: Float32Array) => sampleCounts.push(samples.length),
    onInterruption: vi.fn(),
    onBluetoothDetected: vi.fn(),
  }
  return { ...library, microphone, listener, sampleCounts, renewals }
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  it('delivers the short last buffer before stop resolves', async () => {
    const { microphone, listener, sampleCounts, ...library } = setUp(platform)
    library.state.finalFrameCount = 700
    await microphone.start(listener)
    library.captureBuffers(2)

    await microphone.stop()

    expect(sampleCounts).toEqual([1600, 1600, 700])
  })

  it('captures again after a call, through stop and start', async () => {
    const { microphone, listener, sampleCounts, ...library } = setUp(platform)
    await microphone.start(listener)
    library.beginCall()

    await microphone.stop()
    await microphone.start(listener)
    library.captureBuffers(1)

    expect(listener.onInterruption).toHaveBeenCalledOnce()
    expect(sampleCounts).toEqual([1600])
  })

  it('reports a failed stream as an interruption, and can restart', async () => {
    const { microphone, listener, ...library } = setUp(platform)
    await microphone.start(listener)

    library.failStream()
    await microphone.stop()
    await microphone.start(listener)

    expect(listener.onInterruption).toHaveBeenCalledOnce()
    expect(library.isCapturing()).toBe(true)
  })

  it('rejects a start that the library resolved with an error', async () => {
    const { microphone, listener, state } = setUp(platform)
    state.isStartFailing = true

    await expect(microphone.start(listener)).rejects.toMatchObject({
      code: 'microphoneFailed',
    })

    expect(state.isSessionActive).toBe(false)
    state.isStartFailing = false
    await expect(microphone.start(listener)).resolves.toBeUndefined()
  })

  it('refuses a second start and keeps the first recording', async () => {
    const { microphone, listener, isCapturing } = setUp(platform)
    const firstStart = microphone.start(listener)

    await expect(microphone.start(listener)).rejects.toMatchObject({
      code: 'microphoneBusy',
    })

    await firstStart
    expect(isCapturing()).toBe(true)
  })

  it('reports no interruption after stop', async () => {
    const { microphone, listener, beginCall } = setUp(platform)
    await microphone.start(listener)
    await microphone.stop()

    beginCall()

    expect(listener.onInterruption).not.toHaveBeenCalled()
  })
})

it('renews the background task while audio still runs', async () => {
  const { microphone, listener, renewals } = setUp('ios')
  await microphone.start(listener)

  await microphone.stop()
  await microphone.stop()

  expect(renewals).toEqual([{ wasCapturing: true }])
})

it('stops even when the audio session cannot be deactivated', async () => {
  const { microphone, listener, state, isCapturing } = setUp('ios')
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {})
  state.isDeactivationFailing = true
  await microphone.start(listener)

  await microphone.stop()

  expect(isCapturing()).toBe(false)
  expect(warn).toHaveBeenCalledOnce()
  warn.mockRestore()
})

describe('Bluetooth', () => {
  it.each(['Bluetooth SCO', 'Other (26)'])(
    'reports an Android %s input and selects the built-in microphone',
    async (category) => {
      const { microphone, listener, state } = setUp('android')
      state.inputCategories = [category]

      await microphone.start(listener)

      expect(listener.onBluetoothDetected).toHaveBeenCalledOnce()
      expect(state.selectedInputId).toBe('Built-in Mic id')
    }
  )

  it('reports an iOS headset on every recording, not only the first', async () => {
    const { microphone, listener, state } = setUp('ios')
    state.outputCategories = ['BluetoothA2DPOutput']

    await microphone.start(listener)
    await microphone.stop()
    await microphone.start(listener)

    expect(listener.onBluetoothDetected).toHaveBeenCalledTimes(2)
    expect(state.selectedInputId).toBe('MicrophoneBuiltIn id')
  })

  it('reports an Android headset that connects during a recording', async () => {
    const { microphone, listener, state, captureBuffers } = setUp('android')
    await microphone.start(listener)
    state.inputCategories = ['Bluetooth SCO']

    captureBuffers(50)

    await vi.waitFor(() =>
      expect(listener.onBluetoothDetected).toHaveBeenCalledOnce()
    )
  })

  it('does not report a wired headset', async () => {
    const { microphone, listener, state } = setUp('android')
    state.inputCategories = ['Wired Headset']

    await microphone.start(listener)

    expect(listener.onBluetoothDetected).not.toHaveBeenCalled()
  })
})

describe('permission', () => {
  it.each([
    ['ios', 'Denied', 'denied'],
    ['ios', 'Granted', 'granted'],
    ['android', 'Denied', 'undetermined'],
    ['android', 'Undetermined', 'undetermined'],
  ] as const)('reads %s %s as %s', async (platform, checked, expected) => {
    const { microphone, state } = setUp(platform)
    state.checkedPermission = checked

    expect(await microphone.getPermission()).toBe(expected)
  })

  it('learns of a permanent Android denial from the request', async () => {
    const { microphone, state } = setUp('android')
    state.requestedPermission = 'Denied'

    expect(await microphone.requestPermission()).toBe('denied')
  })

  it('includes Android notifications in one request, and ignores their refusal', async () => {
    const { microphone, state } = setUp('android')

    expect(await microphone.requestPermission()).toBe('granted')
    state.checkedPermission = 'Granted'
    await microphone.requestPermission()

    expect(state.androidPermissionRequests).toEqual([
      [
        'android.permission.RECORD_AUDIO',
        'android.permission.POST_NOTIFICATIONS',
      ],
    ])
  })
})
