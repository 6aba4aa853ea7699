import { z } from 'zod'
import { errorBody } from '@portal/contract/refusal'
import type { FastifySchema } from 'fastify'
import type { Route } from '@portal/contract/route'

const binary = z.string().meta({ format: 'binary' })

export function successStatus(route: Route): number {
  return route.status ?? (route.reply || route.file ? 200 : 204)
}

function successReply(route: Route): unknown {
  if (!route.file) return route.reply ?? z.null()
  return {
    content: Object.fromEntries(
      route.file.map((type) => [type, { schema: binary }]),
    ),
  }
}

/** What the OpenAPI document says of a route. */
export function describeRoute(route: Route, tag: string): FastifySchema {
  const { access, params, query, form } = route
  const body = form?.safeExtend({ file: binary }) ?? route.body
  return {
    tags: [tag],
    summary: route.summary,
    description: `For: ${access === 'public' ? 'anyone' : access.join(', ')}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(form && { consumes: ['multipart/form-data'] }),
    response: { [successStatus(route)]: successReply(route), '4XX': errorBody },
  }
}
