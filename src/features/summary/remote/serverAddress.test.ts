import { BlockList, isIPv4 } from 'node:net'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { parseServerAddress } from './serverAddress'

it.each([
  'https://10.0.0.1',
  'https://172.16.0.1',
  'https://172.31.255.255',
  'https://192.168.1.20:8443/notes',
  'HTTPS://Scribe.Local/',
  ' 192.168.1.20:8443 ',
])('counts %s as LAN', (text) => {
  expect(parseServerAddress(text).address?.isLan).toBe(true)
})

it.each([
  'https://172.15.0.1',
  'https://172.32.0.1',
  'https://192.169.0.1',
  'https://127.0.0.1',
  'https://localhost',
  'https://local',
  'https://public.example/a@10.0.0.1',
  'https://public.example/10.0.0.1',
  'https://public.example?host=192.168.1.20',
  'https://public.example#@scribe.local',
  'https://scribe.local.example.com',
  'https://scribe.local.',
  'https://10.0.0.1.example.com',
  'https://[fd00::1]',
  'https://[::ffff:192.168.1.20]',
])('counts %s as external', (text) => {
  expect(parseServerAddress(text).address?.isLan).toBe(false)
})

it.each([
  ['http://192.168.1.20', 'notHttps'],
  ['file:///notes', 'notHttps'],
  ['https://192.168.1.20@public.example', 'hasCredentials'],
  ['https://user:secret@192.168.1.20', 'hasCredentials'],
  ['https://010.0.0.1', 'invalid'],
  ['https://012.0.0.1', 'invalid'],
  ['https://192.168.001.020', 'invalid'],
  ['https://0xa.0.0.1', 'invalid'],
  ['https://167772161', 'invalid'],
  ['https://10.1', 'invalid'],
  ['https://10.0.0.1\\@public.example', 'invalid'],
  ['https://public.example／.local', 'invalid'],
  ['https://１０.0.0.1', 'invalid'],
  ['https://public.example%2F.local', 'invalid'],
  ['https://.local', 'invalid'],
  ['https://scribe.local:99999', 'invalid'],
  ['', 'invalid'],
])('refuses "%s" as %s', (text, issue) => {
  expect(parseServerAddress(text)).toEqual({ address: null, issue })
})

it('normalises the address and drops its fragment', () => {
  expect(
    parseServerAddress('Notes.Example.com:443/a/../v1?x=1#top').address
  ).toEqual({
    url: 'https://notes.example.com/v1?x=1',
    origin: 'https://notes.example.com',
    host: 'notes.example.com',
    isLan: false,
  })
})

it("agrees with Node's parser and subnet rules on every address that it accepts", () => {
  const privateRanges = new BlockList()
  privateRanges.addSubnet('10.0.0.0', 8)
  privateRanges.addSubnet('172.16.0.0', 12)
  privateRanges.addSubnet('192.168.0.0', 16)
  const hosts = [
    '10.0.0.1',
    '172.20.0.1',
    '192.168.0.1',
    'a.local',
    'a.example',
  ]
  const unit = fc.constantFrom(...hosts, ...hosts, ...'@/\\:?#.0 \t。%')
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 4 }), (text) => {
      const { address } = parseServerAddress(`https://${text}`)
      fc.pre(address !== null)

      const { hostname } = new URL(address.url)
      expect(address.host).toBe(hostname)
      expect(address.isLan).toBe(
        isIPv4(hostname)
          ? privateRanges.check(hostname)
          : hostname.endsWith('.local')
      )
      expect(parseServerAddress(address.url).address).toEqual(address)
    }),
    { seed: 1, numRuns: 1000 }
  )
})
