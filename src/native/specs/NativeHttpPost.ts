import { TurboModuleRegistry, type TurboModule } from 'react-native'

export type HttpReply = {
  status: number
  body: string
}

/**
 * A POST with no redirects, cookies or disk cache. React Native's `fetch` follows
 * every redirect, which would send the body to a host that nobody chose.
 */
export interface Spec extends TurboModule {
  /**
   * `timeoutMs` covers the whole exchange. Rejects with the code `cancelled`,
   * `timeout`, `untrustedCertificate`, `replyTooLarge` or `unreachable`.
   */
  sendRequest(
    requestId: string,
    url: string,
    headers: { [name: string]: string },
    body: string,
    timeoutMs: number,
    maxReplyBytes: number
  ): Promise<HttpReply>
  cancelRequest(requestId: string): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeHttpPost')
