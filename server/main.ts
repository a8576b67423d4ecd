import { buildServer } from './buildServer'
import { readConfig } from './config'

async function startServer(): Promise<void> {
  const config = readConfig(process.env)
  const server = buildServer(config, (entry) =>
    console.log(JSON.stringify({ time: new Date(), ...entry }))
  )
  const url = await server.listen({ host: config.host, port: config.port })
  console.log(`Summary server listening on ${url}`)
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close())
  }
}

startServer().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
