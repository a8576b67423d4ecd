// React Native's global `URL` returns wrong hosts, such as 10.0.0.1 for
// `https://public.example/a@10.0.0.1`. This parser is the same on every platform.
import { URL } from 'whatwg-url-minimum'

export interface ServerAddress {
  /** The normalised address. Requests go here, never to the typed text. */
  url: string
  origin: string
  host: string
  /** Whether the host is a private IPv4 address or ends in `.local`. */
  isLan: boolean
}

type AddressIssue = 'invalid' | 'notHttps' | 'hasCredentials'

type AddressResult =
  | { address: ServerAddress; issue: null }
  | { address: null; issue: AddressIssue }

const HTTPS_PREFIX = 'https://'
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i
const IPV4_PATTERN = /^(\d+)\.(\d+)\.\d+\.\d+$/
const ASCII_HOST_PATTERN = /^([a-z\d_-]+\.)*[a-z\d_-]+\.?$/

function isLanHost(host: string): boolean {
  const [, firstOctet, secondOctet] = IPV4_PATTERN.exec(host) ?? []
  return (
    host.endsWith('.local') ||
    firstOctet === '10' ||
    (firstOctet === '172' &&
      Number(secondOctet) >= 16 &&
      Number(secondOctet) <= 31) ||
    (firstOctet === '192' && secondOctet === '168')
  )
}

/**
 * False for a host that the parser rewrote (`012.0.0.1` becomes `10.0.0.1`) or
 * that the phone's network library could rewrite (non-ASCII). Either would
 * classify one host and contact another.
 */
function isHostLiteral(host: string, absoluteText: string): boolean {
  const isIpv6 = host.startsWith('[')
  const [typedHost] = absoluteText.slice(HTTPS_PREFIX.length).split(/[:/?#]/)
  return (
    isIpv6 ||
    (ASCII_HOST_PATTERN.test(host) && typedHost?.toLowerCase() === host)
  )
}

function refuseAddress(issue: AddressIssue): AddressResult {
  return { address: null, issue }
}

/** Parses an HTTPS address, in which the scheme may be left out. */
export function parseServerAddress(text: string): AddressResult {
  const trimmedText = text.trim()
  const absoluteText = SCHEME_PATTERN.test(trimmedText)
    ? trimmedText
    : HTTPS_PREFIX + trimmedText
  const url = URL.parse(absoluteText)

  if (url === null) return refuseAddress('invalid')
  if (url.protocol !== 'https:') return refuseAddress('notHttps')
  if (url.username || url.password) return refuseAddress('hasCredentials')
  const { origin, hostname: host, pathname, search } = url
  if (!isHostLiteral(host, absoluteText)) return refuseAddress('invalid')

  return {
    address: {
      url: origin + pathname + search,
      origin,
      host,
      isLan: isLanHost(host),
    },
    issue: null,
  }
}
