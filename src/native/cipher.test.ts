import fc from 'fast-check'
import nodeCrypto from 'node:crypto'
import { expect, it } from 'vitest'
import { createWebCipher } from '../../dev/standIns/cipher'
import { createCipher } from './cipher'

const cipher = createCipher(nodeCrypto)
const webCipher = createWebCipher()
const parameters = {
  key: cipher.generateRandomBytes(32),
  nonce: cipher.generateRandomBytes(12),
  associatedData: new TextEncoder().encode('note:1'),
}

it('exchanges identical ciphertexts with Web Crypto', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), async (plaintext) => {
      const webCiphertext = await webCipher.encrypt(plaintext, parameters)

      expect(await cipher.encrypt(plaintext, parameters)).toEqual(webCiphertext)
      expect(await cipher.decrypt(webCiphertext, parameters)).toEqual(plaintext)
    }),
    { seed: 1, numRuns: 50 }
  )
})

it('rejects a change to any byte', async () => {
  const ciphertext = await cipher.encrypt(Uint8Array.of(1, 2, 3), parameters)

  for (const changedIndex of ciphertext.keys()) {
    const changed = ciphertext.map((byte, index) =>
      index === changedIndex ? byte ^ 1 : byte
    )
    await expect(cipher.decrypt(changed, parameters)).rejects.toThrow()
  }
})

it('rejects other associated data', async () => {
  const ciphertext = await cipher.encrypt(Uint8Array.of(1), parameters)
  const associatedData = new TextEncoder().encode('note:2')

  await expect(
    cipher.decrypt(ciphertext, { ...parameters, associatedData })
  ).rejects.toThrow()
})

it('rejects a truncated tag, which OpenSSL would accept', async () => {
  const tag = await cipher.encrypt(new Uint8Array(), parameters)

  await expect(cipher.decrypt(tag.subarray(0, 12), parameters)).rejects.toThrow(
    RangeError
  )
})
