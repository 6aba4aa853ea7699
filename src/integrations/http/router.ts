import { forbidden, unauthorized } from '@portal/contract/common-refusals'
import { parseOrRefuse } from '@portal/contract/issues'
import { readBearer } from '../auth/tokens'
import { withoutBlanks } from './blank-fields'
import { runOnce } from './idempotency'
import { languageOf } from './language'
import { describeRoute, successStatus } from './route-schema'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { Language } from '@portal/contract/phrase'
import type { Route, RouteReply, RouteValues } from '@portal/contract/route'
import type { Caller, InScope, UserScope } from '#/db/scope'
import type { Scopes } from '#/db/scopes'
import type { Secrets } from '../secrets/secrets'

export interface PublicCall<T extends Route> extends RouteValues<T> {
  request: FastifyRequest
  reply: FastifyReply
  language: Language
}

export interface ScopedCall<T extends Route> extends PublicCall<T> {
  scope: UserScope
}

export interface OpenCall<T extends Route> extends PublicCall<T> {
  caller: Caller
  /** Opens a transaction, checking the token afresh. */
  inScope: InScope<UserScope>
  /** The same, for the one transaction whose result answers a repeated Idempotency-Key. */
  once: InScope<UserScope>
}

/** A handler that sends a file returns Fastify's reply. */
type Result<T extends Route> = Promise<
  T extends { file: unknown } ? unknown : RouteReply<T>
>

export interface Router {
  /** Runs the handler in one scoped transaction. A GET's is read-only unless it says `writes`. */
  serve: <T extends Route>(
    route: T,
    handler: (call: ScopedCall<T>) => Result<T>,
    options?: { writes?: boolean },
  ) => void
  /** For uploads, downloads and slow work, during which no transaction may stay open. */
  serveOpen: <T extends Route>(
    route: T,
    handler: (call: OpenCall<T>) => Result<T>,
  ) => void
  servePublic: <T extends Route & { access: 'public' }>(
    route: T,
    handler: (call: PublicCall<T>) => Result<T>,
  ) => void
}

export interface Gate {
  scopes: Scopes
  secret: string
  secrets: Secrets
}

function readCall<T extends Route>(
  route: T,
  request: FastifyRequest,
  reply: FastifyReply,
): PublicCall<T> {
  // A route that takes both JSON and a form reads the form itself.
  const json = route.form && request.isMultipart() ? undefined : route.body
  const query = route.query && withoutBlanks(route.query, request.query)
  // In a PATCH, a blank asks for the field to be cleared.
  const body =
    json && route.method !== 'PATCH'
      ? withoutBlanks(json, request.body)
      : request.body
  return {
    params: route.params && parseOrRefuse(route.params, request.params),
    query: route.query && parseOrRefuse(route.query, query),
    body: json && parseOrRefuse(json, body ?? {}),
    request,
    reply,
    language: languageOf(request),
  } as PublicCall<T>
}

export function createRouter(
  app: FastifyInstance,
  tag: string,
  { scopes, secret, secrets }: Gate,
): Router {
  function add(
    route: Route,
    handler: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
  ): void {
    const status = successStatus(route)
    app.route({
      method: route.method,
      url: route.path.replace(/\{(\w+)\}/g, ':$1'),
      schema: describeRoute(route, tag),
      async handler(request, reply) {
        const result = await handler(request, reply.code(status))
        if (route.file) return result
        return route.reply ? result : reply.send()
      },
    })
  }

  /** Token and role come before validation, so that a stranger learns nothing from it. */
  function asCaller<T>(
    { access }: Route,
    request: FastifyRequest,
    readOnly: boolean,
    work: (scope: UserScope) => Promise<T>,
  ): Promise<T> {
    const token = readBearer(request.headers.authorization, secret)
    if (!token) throw unauthorized()
    return scopes.asUser(
      token,
      async (scope) => {
        if (!access.includes(scope.caller.role)) throw forbidden()
        return work(scope)
      },
      { readOnly },
    )
  }

  return {
    serve(route, handler, { writes = route.method !== 'GET' } = {}) {
      add(route, (request, reply) =>
        asCaller(route, request, !writes, (scope) => {
          const call = { ...readCall(route, request, reply), scope }
          return runOnce(scope, request, secrets, () => handler(call))
        }),
      )
    },

    serveOpen(route, handler) {
      add(route, async (request, reply) => {
        const inScope: InScope<UserScope> = (work) =>
          asCaller(route, request, false, work)
        const once: InScope<UserScope> = (work) =>
          inScope((scope) =>
            runOnce(scope, request, secrets, () => work(scope)),
          )
        const caller = await asCaller(route, request, true, (scope) =>
          Promise.resolve(scope.caller),
        )
        const call = readCall(route, request, reply)
        return handler({ ...call, caller, inScope, once })
      })
    },

    servePublic(route, handler) {
      add(route, (request, reply) => handler(readCall(route, request, reply)))
    },
  }
}
