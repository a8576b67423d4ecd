/** `passcode` means no enrolled biometrics; `none` means no passcode either. */
export type AuthenticationMethod = 'face' | 'fingerprint' | 'passcode' | 'none'

export type AuthenticationResult = 'success' | 'cancelled' | 'failed'

export interface Authenticator {
  getMethod(): Promise<AuthenticationMethod>
  /** Falls back to the passcode. The promise can stay pending after backgrounding. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>
}
