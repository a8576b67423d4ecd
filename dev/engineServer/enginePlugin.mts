import { fileURLToPath } from 'node:url'
import type { Plugin } from 'vite'
import type * as RequestHandlerModule from './handleEngineRequest'

const HANDLER_PATH = fileURLToPath(
  new URL('handleEngineRequest.ts', import.meta.url)
)

/** Serves the real engines at `/engines`. They load at the first request that needs them. */
export function createEnginePlugin(): Plugin {
  return {
    name: 'engines',
    config: () => ({
      define: {
        'import.meta.env.HAS_LANGUAGE_MODEL': Boolean(
          process.env.LLM_MODEL_PATH
        ),
        'import.meta.env.HAS_SPEAKER_MODEL': Boolean(
          process.env.SPEAKER_MODEL_PATH
        ),
      },
    }),
    configureServer(server) {
      server.middlewares.use('/engines', (request, response, next) => {
        server
          .ssrLoadModule(HANDLER_PATH)
          .then((module) =>
            // `ssrLoadModule` cannot know the type of the module at a path.
            (module as typeof RequestHandlerModule).handleEngineRequest(
              request,
              response
            )
          )
          .catch(next)
      })
    },
  }
}
