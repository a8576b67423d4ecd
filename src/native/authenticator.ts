import type ReactNativeBiometrics from 'react-native-biometrics'
import type { Authenticator } from '@/services/authenticator'

interface AuthenticatorLibraries {
  Biometrics: new (options: {
    allowDeviceCredentials: boolean
  }) => Pick<ReactNativeBiometrics, 'isSensorAvailable' | 'simplePrompt'>
  isPasscodeSet(): Promise<boolean>
  /** Label of the iOS prompt's fallback button. */
  passcodeButtonLabel: string
}

export function createAuthenticator({
  Biometrics,
  isPasscodeSet,
  passcodeButtonLabel,
}: AuthenticatorLibraries): Authenticator {
  // With device credentials allowed, the library reports a passcode as a sensor.
  const sensor = new Biometrics({ allowDeviceCredentials: false })
  const prompt = new Biometrics({ allowDeviceCredentials: true })

  return {
    async getMethod() {
      if (!(await isPasscodeSet())) return 'none'
      const { available, biometryType } = await sensor.isSensorAvailable()
      if (!available) return 'passcode'
      // Android reports `Biometrics` for every sensor, and most read fingerprints.
      return biometryType === 'FaceID' ? 'face' : 'fingerprint'
    },
    authenticate: (promptMessage) =>
      prompt
        .simplePrompt({
          promptMessage,
          fallbackPromptMessage: passcodeButtonLabel,
        })
        .then(
          ({ success }) => (success === true ? 'success' : 'cancelled'),
          // Lockout and system cancellation reject, with localised text as the code.
          () => 'failed'
        ),
  }
}
