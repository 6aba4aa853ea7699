import { routeOf } from './calls'

interface Schema {
  format?: string
  properties?: Record<string, Schema>
  items?: Schema
  anyOf?: Array<Schema>
  oneOf?: Array<Schema>
}

interface Operation {
  parameters?: Array<{ in: string; name: string; schema: Schema }>
  requestBody?: { content: Record<string, { schema: Schema }> }
}

interface RouteInput {
  route: string
  /** Such as `['officers', 'role']`. */
  path: Array<string>
  isId: boolean
}

function leavesOf(
  { format, properties = {}, items, anyOf = [], oneOf = [] }: Schema,
  path: Array<string>,
): Array<Omit<RouteInput, 'route'>> {
  const inner = [
    ...Object.entries(properties).flatMap(([name, schema]) =>
      leavesOf(schema, [...path, name]),
    ),
    ...[...(items ? [items] : []), ...anyOf, ...oneOf].flatMap((schema) =>
      leavesOf(schema, path),
    ),
  ]
  return inner.length > 0 ? inner : [{ path, isId: format === 'uuid' }]
}

/** Every value that a query or a body can carry, from the OpenAPI document's `paths`. */
export function inputsIn(
  paths: Record<string, Record<string, Operation>>,
): Array<RouteInput> {
  return Object.entries(paths).flatMap(([url, methods]) =>
    Object.entries(methods).flatMap(([method, operation]) => {
      const route = routeOf(`${method.toUpperCase()} ${url}`)
      const query = (operation.parameters ?? [])
        .filter((parameter) => parameter.in === 'query')
        .flatMap(({ name, schema }) => leavesOf(schema, [name]))
      const body = Object.values(operation.requestBody?.content ?? {}).flatMap(
        ({ schema }) => leavesOf(schema, []),
      )
      return [...query, ...body].map((leaf) => ({ route, ...leaf }))
    }),
  )
}
