import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const OPENSSL_ARGUMENTS = [
  'req -x509 -nodes -days 1 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1',
  '-subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem',
].flatMap((line) => line.split(' '))

/** Returns a new self-signed PEM certificate for 127.0.0.1, and its key. Needs `openssl`. */
export function createTestCertificate(): { cert: string; key: string } {
  const directory = mkdtempSync(path.join(tmpdir(), 'shinroku-tls-'))
  try {
    execFileSync('openssl', OPENSSL_ARGUMENTS, {
      cwd: directory,
      stdio: 'pipe',
    })
    return {
      cert: readFileSync(path.join(directory, 'cert.pem'), 'utf8'),
      key: readFileSync(path.join(directory, 'key.pem'), 'utf8'),
    }
  } finally {
    rmSync(directory, { recursive: true })
  }
}
