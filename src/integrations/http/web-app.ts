import helmet from '@fastify/helmet'
import staticFiles from '@fastify/static'
import type { FastifyInstance } from 'fastify'

/** These files carry a hash of their contents in their names. */
const HASHED = /^\/app\/(_expo|assets)\//

const OWN = ["'self'"]
const OWN_AND_LOCAL = [...OWN, 'blob:', 'data:']

/** Nothing may be loaded from, or sent to, another host. */
const POLICY = {
  defaultSrc: OWN,
  // pdf.js decodes some scans in WebAssembly.
  scriptSrc: [...OWN, "'wasm-unsafe-eval'"],
  // React Native for Web writes its styles at run time.
  styleSrc: [...OWN, "'unsafe-inline'"],
  imgSrc: OWN_AND_LOCAL,
  fontSrc: OWN_AND_LOCAL,
  connectSrc: OWN_AND_LOCAL,
  workerSrc: [...OWN, 'blob:'],
  // Printing shows the file in a frame.
  frameSrc: [...OWN, 'blob:'],
  objectSrc: ['blob:'],
  baseUri: ["'none'"],
  formAction: OWN,
  frameAncestors: ["'none'"],
}

/** Serves the app's browser build under `/app/`. */
export async function serveWebApp(
  http: FastifyInstance,
  folder: string,
): Promise<void> {
  const hidden = { schema: { hide: true } }
  http.get('/', hidden, (_, reply) => reply.redirect('/app/'))

  await http.register(
    async (app) => {
      await app.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: POLICY },
        frameguard: { action: 'deny' },
        // Sent for every reply alike, where the server is encrypted.
        hsts: false,
      })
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
