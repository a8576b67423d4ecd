import { generate } from 'selfsigned'

/** The `GeneralName` tag of an IP address in X.509. */
const IP_ADDRESS_TYPE = 7

/** Returns a new self-signed PEM certificate for 127.0.0.1, and its key. */
export async function createTestCertificate(): Promise<{
  cert: string
  key: string
}> {
  const pems = await generate([{ name: 'commonName', value: 'test' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [{ type: IP_ADDRESS_TYPE, ip: '127.0.0.1' }],
      },
    ],
  })
  return { cert: pems.cert, key: pems.private }
}
