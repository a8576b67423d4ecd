import { expect, it } from 'vitest'
import { readConfig } from './config'

const environment = {
  SERVER_KEY: 'a-key-for-the-tests',
  TLS_CERTIFICATE_PATH: 'LICENSE',
  TLS_KEY_PATH: 'LICENSE',
  RUNTIME_URL: 'http://127.0.0.1:8080/v1/',
  RUNTIME_MODEL: 'small',
  RUNTIME_CONTEXT_TOKENS: '8192',
}

it('listens on loopback by default', () => {
  expect(readConfig(environment)).toMatchObject({
    host: '127.0.0.1',
    port: 8443,
    runtime: { url: 'http://127.0.0.1:8080/v1', contextTokenCount: 8192 },
  })
})

it('names every variable that is not set', () => {
  for (const name of Object.keys(environment)) {
    expect(() => readConfig({})).toThrow(`${name}: Not set`)
  }
})

it.each([
  ['SERVER_KEY', 'short'],
  ['SERVER_HOST', ''],
  ['TLS_KEY_PATH', 'missing.pem'],
  ['RUNTIME_URL', 'localhost:8080'],
  ['RUNTIME_CONTEXT_TOKENS', '2048'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readConfig({ ...environment, [name]: value })).toThrow(
    `${name}: `
  )
})
