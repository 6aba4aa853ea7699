import multipart from '@fastify/multipart'
import swagger from '@fastify/swagger'
import Fastify, { LogController } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { noSuchRoute } from '@portal/contract/common-refusals'
import { sendError } from './errors'
import { readCertificate, secureEveryReply } from './transport-security'
import type { AddressInfo } from 'node:net'
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyServerOptions,
} from 'fastify'
import type { Settings } from '#/env'

const MAX_JSON_BYTES = 2 * 1024 * 1024
const SILENT_CONNECTION_MS = 5 * 60_000
const CLOSING_GRACE_MS = 10_000

/** Parsing drops every member that the contract does not name. */
function serializerFor({
  schema,
}: {
  schema: z.ZodType
}): (data: unknown) => string {
  let compiled: z.ZodType | undefined
  return (data) => JSON.stringify((compiled ??= z.compile(schema)).parse(data))
}

/** Given at creation, so that Fastify does not load its own compilers. Its types know only those. */
const schemaController = {
  compilersFactory: {
    // The router validates, once it knows the caller.
    buildValidator: () => () => () => true,
    buildSerializer: () => serializerFor,
  },
} as unknown as FastifyServerOptions['schemaController']

export function originOf(app: FastifyInstance, settings: Settings): string {
  if (settings.publicUrl) return settings.publicUrl
  const host = settings.host.includes(':')
    ? `[${settings.host}]`
    : settings.host
  return `http://${host}:${(app.server.address() as AddressInfo | null)?.port ?? settings.port}`
}

/** Fastify with our conventions, and no routes of the product yet. */
export async function createHttpServer(
  log: FastifyBaseLogger,
  settings: Settings,
  /** Rejects while the server cannot work. */
  checkHealth: () => Promise<unknown>,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    // Addresses can hold invite codes and download tickets.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendError,
    connectionTimeout: SILENT_CONNECTION_MS,
    trustProxy: settings.trustedProxies,
    return503OnClosing: false,
    // A HEAD would run an export, and be audited as a view.
    exposeHeadRoutes: false,
    schemaController,
    ...(settings.tls && { https: readCertificate(settings.tls) }),
  }) as FastifyInstance
  secureEveryReply(app, settings)
  app.addHook('preClose', (done) => {
    setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS).unref()
    done()
  })

  // Many HTTP clients name JSON as the type of an empty body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  )

  app.setErrorHandler(sendError)
  app.setNotFoundHandler((request, reply) =>
    sendError(noSuchRoute(), request, reply),
  )

  await app.register(multipart)
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Accounting office', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  })
  const hidden = { schema: { hide: true }, exposeHeadRoute: true }
  app.get('/openapi.json', hidden, () => app.swagger())
  app.get('/health', hidden, () => checkHealth().then(() => ({ status: 'ok' })))
  return app
}
