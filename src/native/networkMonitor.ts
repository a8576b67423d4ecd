import type { NetworkMonitor } from '@/services/network'

interface NetworkState {
  /** Null until the system has answered. */
  isConnected: boolean | null
}

/** The part of `@react-native-community/netinfo` that the adapter uses. */
interface NetInfoLibrary {
  configure(options: { reachabilityShouldRun: () => boolean }): void
  fetch(): Promise<NetworkState>
  addEventListener(listener: (state: NetworkState) => void): () => void
}

/** An unknown state counts as connected, so that the request itself decides. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false
}

export function createNetworkMonitor(netInfo: NetInfoLibrary): NetworkMonitor {
  // By default the library polls a Google host on iOS, from its first use.
  netInfo.configure({ reachabilityShouldRun: () => false })

  return {
    isConnected: async () => isConnected(await netInfo.fetch()),
    subscribe: (listener) =>
      netInfo.addEventListener((state) => listener(isConnected(state))),
  }
}
