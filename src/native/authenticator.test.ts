import { expect, it } from 'vitest'
import { createAuthenticator } from './authenticator'

interface Device {
  hasPasscode?: boolean
  biometryType?: 'FaceID' | 'TouchID' | 'Biometrics'
  response?: 'accept' | 'cancel' | 'lockout'
}

function setUp({ hasPasscode = true, biometryType, response }: Device) {
  /** Like the library, it reports a passcode as a sensor when credentials are allowed. */
  class Biometrics {
    isAvailable: boolean

    constructor(options: { allowDeviceCredentials: boolean }) {
      this.isAvailable =
        biometryType !== undefined ||
        (options.allowDeviceCredentials && hasPasscode)
    }

    async isSensorAvailable() {
      return { available: this.isAvailable, biometryType }
    }

    async simplePrompt() {
      if (!this.isAvailable || response === 'lockout') {
        throw Object.assign(new Error(), { code: '試行回数が上限を超えました' })
      }
      return { success: response === 'accept' }
    }
  }

  return createAuthenticator({
    Biometrics,
    isPasscodeSet: async () => hasPasscode,
    passcodeButtonLabel: 'Enter Passcode',
  })
}

it.each<[Device, string]>([
  [{ biometryType: 'FaceID' }, 'face'],
  [{ biometryType: 'TouchID' }, 'fingerprint'],
  [{ biometryType: 'Biometrics' }, 'fingerprint'],
  [{}, 'passcode'],
  [{ hasPasscode: false }, 'none'],
])('finds the method of %j to be %s', async (device, expectedMethod) => {
  expect(await setUp(device).getMethod()).toBe(expectedMethod)
})

it.each([
  ['accept', 'success'],
  ['cancel', 'cancelled'],
  ['lockout', 'failed'],
] as const)(
  'maps %s at the passcode prompt to %s',
  async (response, result) => {
    expect(await setUp({ response }).authenticate('Unlock')).toBe(result)
  }
)
