import staticFiles from '@fastify/static'
import type { FastifyInstance } from 'fastify'

/** These files carry a hash of their contents in their names. */
const HASHED = /^\/app\/(_expo|assets)\//

/** Serves the app's browser build under `/app/`. */
export async function serveWebApp(
  http: FastifyInstance,
  folder: string,
): Promise<void> {
  const hidden = { schema: { hide: true } }
  http.get('/', hidden, (_, reply) => reply.redirect('/app/'))

  await http.register(
    async (app) => {
      await app.register(staticFiles, {
        root: folder,
        preCompressed: true,
        cacheControl: false,
      })
      app.addHook('onSend', async (request, reply) => {
        const lasting = HASHED.test(request.url) && reply.statusCode < 400
        reply.header(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        )
      })
      // Every screen's address loads the same page.
      app.setNotFoundHandler((request, reply) =>
        HASHED.test(request.url)
          ? reply.code(404).send()
          : reply.sendFile('index.html'),
      )
    },
    { prefix: '/app' },
  )
}
