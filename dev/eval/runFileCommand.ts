/** Runs a command whose one argument is a file path. A failure prints its message and exits with 2. */
export async function runFileCommand(
  usage: string,
  run: (filePath: string) => void | Promise<void>
): Promise<void> {
  try {
    const [filePath, ...extraArguments] = process.argv.slice(2)
    if (!filePath || extraArguments.length > 0) {
      throw new Error(`Usage: ${usage}`)
    }
    await run(filePath)
  } catch (error) {
    console.error(error instanceof Error ? error.message : error)
    process.exitCode = 2
  }
}
