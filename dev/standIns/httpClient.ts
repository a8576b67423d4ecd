import type { HttpClient, PostReply, PostRequest } from '@/services/network'
import type { Soap } from '@/types/soap'
import type { ModelHost } from './modelHost'

export const SERVER_SOAP: Soap = {
  s: 'Cough for five days.',
  o: 'Temperature 37.8.',
  a: 'Chest infection.',
  p: 'Review in two days.',
}

/** Records each summary request and connects to nothing. */
interface HttpClientStandIn extends HttpClient {
  postRequests: PostRequest[]
  /** By default, answers with `SERVER_SOAP`. */
  answerPost(request: PostRequest): Promise<PostReply>
}

export function createHttpClientStandIn(
  modelHost: ModelHost
): HttpClientStandIn {
  const httpClient: HttpClientStandIn = {
    postRequests: [],
    answerPost: async () => ({
      status: 200,
      body: JSON.stringify(SERVER_SOAP),
    }),
    fetchRangeToFile: modelHost.fetchRangeToFile,
    postJson(request) {
      httpClient.postRequests.push(request)
      return httpClient.answerPost(request)
    },
  }
  return httpClient
}
