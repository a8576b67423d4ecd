export interface PostRequest {
  url: string
  headers: Record<string, string>
  body: string
  /** A backstop for the native request; the caller enforces the total deadline. */
  timeoutMs: number
  maxReplyBytes: number
  signal: AbortSignal
}

export interface PostReply {
  status: number
  body: string
}

export interface RangeRequest {
  url: string
  firstByte: number
  /** Inclusive, as in the `Range` header. */
  lastByte: number
  /** Relative to the data directory. Overwritten with the body, whatever the status. */
  outputPath: string
  signal: AbortSignal
  onProgress(receivedBytes: number): void
}

export interface RangeReply {
  status: number
  contentRange: string | null
}

/**
 * Methods resolve for any HTTP status. They reject with `cancelled`, `timeout`,
 * `unreachable`, `untrustedCertificate`, `replyTooLarge` or a storage code.
 */
export interface HttpClient {
  /** Follows no redirect: a 3xx is returned as it is. */
  postJson(request: PostRequest): Promise<PostReply>
  /** Follows redirects, keeping the `Range` header. */
  fetchRangeToFile(request: RangeRequest): Promise<RangeReply>
}

export interface NetworkMonitor {
  /** True on any network, including a LAN with no internet access. */
  isConnected(): Promise<boolean>
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void
}
