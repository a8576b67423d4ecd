import { spawnSync } from 'node:child_process'

export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js'

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024

/** Returns the standard output. Throws with all output when the command fails. */
export function runCommand(command: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  })
  if (error) throw new Error(`${command} could not be run: ${error.message}`)
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with ${status}\n${stdout}${stderr}`
    )
  }
  return stdout
}

export function runNode(scriptPath: string, args: string[]): string {
  return runCommand(process.execPath, [scriptPath, ...args])
}
