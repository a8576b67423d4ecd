import { expect, it } from 'vitest'
import { createNetworkMonitor } from './networkMonitor'

/** Like the library on iOS, it probes the internet on use unless configured not to. */
function setUp(isConnected: boolean | null) {
  let shouldProbe = () => true
  const state = { probeCount: 0 }
  const readState = () => {
    if (shouldProbe()) state.probeCount += 1
    return { isConnected, isInternetReachable: false }
  }
  const monitor = createNetworkMonitor({
    configure: (options) => void (shouldProbe = options.reachabilityShouldRun),
    fetch: async () => readState(),
    addEventListener(listener) {
      listener(readState())
      return () => {}
    },
  })
  return { monitor, state }
}

it('makes no reachability request', async () => {
  const { monitor, state } = setUp(true)

  await monitor.isConnected()
  monitor.subscribe(() => {})

  expect(state.probeCount).toBe(0)
})

it.each([
  [true, true],
  [null, true],
  [false, false],
])(
  'reads isConnected %s as %s without internet',
  async (reported, expected) => {
    expect(await setUp(reported).monitor.isConnected()).toBe(expected)
  }
)
