import fc from 'fast-check'
import { expect, test } from 'vitest'
import { routeOf, routesIn, send, toRequest } from '../separation/calls'
import { buildWorld, userAs } from '../separation/world'
import { useServer } from '../use-server'
import { awkward, fitting } from './values'

// Each route is called as the separation tests call it, with some of its inputs
// replaced by values drawn from its schema, or by awkward ones.

const seed = Number(process.env.FUZZ_SEED ?? 1)
const numRuns = Number(process.env.FUZZ_RUNS ?? 40)

const server = await useServer()
const { body: openApi } = await server.nobody.get('/openapi.json')
const rolesOf = routesIn(openApi)
const allCases = Object.values(
  import.meta.glob('../../**/*.separation.ts', {
    eager: true,
    import: 'default',
  }),
)
const anyIds = new Proxy({}, { get: () => crypto.randomUUID() })
const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [
    `${method.toUpperCase()} ${path}`,
    operation,
  ]),
)

/** A new office, and a call that succeeds in it. A public route has none. */
async function soundCall(line) {
  const matches = (call) => routeOf(toRequest(call).line) === routeOf(line)
  const cases = allCases.find(({ routes }) => routes(anyIds).some(matches))
  const { target } = await buildWorld(server, cases ? [cases] : [])
  const ids = target.ids.get(cases) ?? { client: target.client.id }
  const request = toRequest(cases?.routes(ids).find(matches) ?? line)
  const roles = rolesOf.get(routeOf(line))
  const callers = roles.map((role) =>
    role === 'anyone' ? server.nobody : userAs(target, role),
  )
  return { request, callers, ids: Object.values(ids) }
}

/** Up to three of the route's inputs, each with a new value. */
function changesTo({ parameters = [], requestBody }, ids) {
  const body = Object.values(requestBody?.content ?? {})[0]?.schema ?? {}
  const members = (body.anyOf ?? body.oneOf ?? [body]).flatMap((one) =>
    Object.entries(one.properties ?? {}),
  )
  const inputs = [
    ...parameters,
    ...members.map(([name, schema]) => ({ in: 'body', name, schema })),
    { in: 'query', name: 'unknown', schema: {} },
  ]
  const change = fc.oneof(
    ...inputs.map((input) =>
      fc.record({
        place: fc.constant(input.in),
        name: fc.constant(input.name),
        at: fc.nat(),
        value: fc.oneof(
          { weight: 3, arbitrary: fitting(input.schema, ids) },
          { weight: 1, arbitrary: awkward },
        ),
      }),
    ),
  )
  return fc.array(change, { minLength: 1, maxLength: 3 })
}

const asText = (value) =>
  (typeof value === 'string'
    ? value
    : JSON.stringify(value ?? '')
  ).toWellFormed()

/** The file under this name, with the text written over some part, or cut off there. */
function damaged(contents, text, at) {
  const bytes = Buffer.from(contents)
  const offset = at % (bytes.length + 1)
  bytes.write(text, offset)
  return [text, at % 4 === 0 ? bytes.subarray(0, offset) : bytes]
}

function changed(request, template, changes) {
  const [method, path, query] = request.line.split(/[ ?]/)
  const parts = path.split('/')
  const search = new URLSearchParams(query)
  const body = { ...request.body }
  let { file } = request
  for (const { place, name, value, at } of changes) {
    if (place === 'path')
      parts[template.split('/').indexOf(`{${name}}`)] = encodeURIComponent(
        asText(value),
      )
    else if (place === 'query') search.set(name, asText(value))
    else if (name === 'file') file = damaged(file?.[1] ?? '', asText(value), at)
    else body[name] = file ? asText(value) : value
  }
  return { line: `${method} ${parts.join('/')}?${search}`, body, file }
}

test.each(operations)('%s never fails with a 5xx', async (line, operation) => {
  const { request, callers, ids } = await soundCall(line)
  const body = Object.values(operation.requestBody?.content ?? {})[0]?.schema
  const calls = fc.record({
    caller: fc.nat(callers.length - 1),
    body:
      request.body || !body ? fc.constant(request.body) : fitting(body, ids),
    changes: changesTo(operation, ids),
  })
  for (const call of fc.sample(calls, { seed, numRuns })) {
    const sent = changed({ ...request, body: call.body }, line, call.changes)
    const { status } = await send(callers[call.caller], sent)
    expect(status, JSON.stringify(sent).slice(0, 1000)).toBeLessThan(500)
  }
})
