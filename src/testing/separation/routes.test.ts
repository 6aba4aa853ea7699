import { describe, expect, test } from 'vitest'
import { useServer } from '../use-server'
import {
  contentOf,
  crossings,
  idsIn,
  routeOf,
  routesIn,
  send,
  toRequest,
  withUnknown,
} from './calls'
import { rowsOf, tablesOf } from './catalogue'
import { inputsIn } from './route-inputs'
import { buildWorld, secretsOf, userAs } from './world'

const PUBLIC_ROUTES = [
  'GET /auth/options',
  'POST /auth/code/request',
  'POST /auth/code/verify',
  'POST /auth/invite/accept',
  'POST /auth/invite/preview',
  'POST /auth/login',
  'POST /auth/password/reset',
  'POST /auth/register',
]

const startedAt = new Date()
const server = await useServer({ clock: () => startedAt })
const { body: openApi } = await server.nobody.get('/openapi.json')
const rolesOf = routesIn(openApi)
const tables = await tablesOf(server)

const files = import.meta.glob('../../**/*.separation.ts', {
  eager: true,
  import: 'default',
})
const anyIds = new Proxy({}, { get: () => crypto.randomUUID() })
const entries = Object.entries(files).flatMap(([file, cases]) =>
  cases.routes(anyIds).map((call, index) => ({
    file: file.replace(/.*\//, ''),
    route: routeOf(toRequest(call).line),
    text: JSON.stringify(toRequest(call)),
    cases,
    on: (side) => toRequest(cases.routes(side.ids.get(cases))[index]),
  })),
)
const reads = entries.filter(({ route }) => route.startsWith('GET'))
const unfiltered = (request) => ({ line: request.line.replace(/\?.*/, '') })

/** Each outsider's answer to each of their own reads, with and without its filters. */
async function readEverything(outsiders) {
  await server.jobs.runQueued()
  const answers = new Map()
  for (const entry of reads) {
    const replies = []
    for (const { user, side } of outsiders) {
      const own = entry.on(side)
      replies.push([await send(user, own), await send(user, unfiltered(own))])
    }
    answers.set(entry, replies)
  }
  return answers
}

/** Reads share one world, which holds every feature's data. */
async function buildFullWorld() {
  let before
  const world = await buildWorld(server, Object.values(files), async (them) => {
    // Reading can itself mark things as seen.
    await readEverything(them)
    before = await readEverything(them)
  })
  return { ...world, before, after: await readEverything(world.outsiders) }
}
let fullWorld

async function expectNoLeak(reply, secrets, why) {
  expect(reply.status, why).toBeLessThan(500)
  const content = await contentOf(reply.bytes)
  const leaked = [...secrets].filter((secret) => content.includes(secret))
  expect(leaked, why).toEqual([])
}

async function expectRefused(outsider, request, secrets) {
  const why = `${outsider.name}: ${request.line} ${JSON.stringify(request.body)}`
  const foreign = await send(outsider.user, request)
  const unknown = await send(outsider.user, withUnknown(request, secrets))
  const onlyFilters = !idsIn(unfiltered(request)).some((id) => secrets.has(id))
  const maySkip =
    request.skipsForeignIds || (request.line.startsWith('GET') && onlyFilters)
  if (!maySkip) expect(foreign.status, why).toBe(403)
  expect([foreign.status, foreign.body], why).toEqual([
    unknown.status,
    unknown.body,
  ])
  await expectNoLeak(foreign, secrets, why)
  return foreign.status === 403
}

/** Returns whether every attempt got a 403. */
async function tryForeignIds(entry, { target }, outsider) {
  const secrets = secretsOf(target, outsider)
  const request = entry.on(target)
  const attempts = [request, ...crossings(entry.on(outsider.side), request)]
  let allForbidden = true
  for (const attempt of attempts) {
    if (!idsIn(attempt).some((id) => secrets.has(id))) continue
    if (!(await expectRefused(outsider, attempt, secrets))) allForbidden = false
  }
  return allForbidden
}

async function expectReadsUnmoved(entry, { target, outsiders, before, after }) {
  const answers = (replies) => replies.map(({ status, body }) => [status, body])
  for (const [index, outsider] of outsiders.entries()) {
    const replies = after.get(entry)[index]
    for (const reply of replies) {
      await expectNoLeak(reply, secretsOf(target, outsider), outsider.name)
    }
    if (entry.on(target).shared) continue
    expect(answers(replies), `${outsider.name} can tell`).toEqual(
      answers(before.get(entry)[index]),
    )
  }
}

async function checkEntry(entry) {
  const isRead = reads.includes(entry)
  const world = await (isRead
    ? (fullWorld ??= buildFullWorld())
    : buildWorld(server, [entry.cases]))
  const { target, outsiders, deactivated } = world
  const request = entry.on(target)
  const roles = rolesOf.get(entry.route)
  const [{ side: far }] = outsiders
  const offices = [target.office.id, far.office.id]
  const before = await rowsOf(server, tables, offices)

  expect((await send(server.nobody, request)).status).toBe(401)
  expect((await send(deactivated, request)).status).toBe(401)
  for (const role of ['owner', 'staff', 'client']) {
    if (roles.includes(role)) continue
    expect((await send(userAs(target, role), request)).status, role).toBe(403)
  }
  let allForbidden = true
  for (const outsider of outsiders) {
    if (!(await tryForeignIds(entry, world, outsider))) allForbidden = false
  }
  const ofTarget = (rows) =>
    allForbidden ? rows : rows.filter((row) => row.includes(target.client.id))
  if (!isRead) {
    const after = await rowsOf(server, tables, offices)
    expect(ofTarget(after), 'a refusal changed rows').toEqual(ofTarget(before))
  }

  const farRows = await rowsOf(server, tables, [far.office.id])
  const forged = { office_id: far.office.id, uploaded_by: far.owner.id }
  const allowed = await send(userAs(target, request.as ?? roles[0]), {
    ...request,
    body: { ...request.body, ...forged, role: 'owner' },
  })
  expect(allowed.status, allowed.bytes.toString()).toBeLessThan(300)
  expect(await rowsOf(server, tables, [far.office.id])).toEqual(farRows)

  if (isRead) return expectReadsUnmoved(entry, world)
  for (const outsider of outsiders) {
    const reply = await send(outsider.user, entry.on(outsider.side))
    await expectNoLeak(reply, secretsOf(target, outsider), outsider.name)
  }
}

test('every route has an entry, and only the ways in are public', () => {
  const routes = [...rolesOf.keys()].sort()
  const open = routes.filter((route) => rolesOf.get(route).includes('anyone'))
  expect(open).toEqual(PUBLIC_ROUTES)
  const covered = [...open, ...entries.map(({ route }) => route)]
  expect(routes.filter((route) => !covered.includes(route))).toEqual([])
})

test('every id that a query or a body can carry is named by an entry', () => {
  const ids = inputsIn(openApi.paths).filter(({ isId }) => isId)
  const unnamed = ids.filter(({ route, path }) => {
    const named = new RegExp(`[?&]${path.at(-1)}=|"${path.at(-1)}":`)
    return !entries.some(
      (each) => each.route === route && named.test(each.text),
    )
  })
  expect(ids).not.toEqual([])
  expect(unnamed.map(({ route, path }) => `${route} ${path}`)).toEqual([])
})

test('no route takes a role, an office or an uploader', () => {
  const taken = inputsIn(openApi.paths).map(({ path }) => path.join('.'))
  expect(taken).toContain('client_id')
  for (const name of ['role', 'office_id', 'uploaded_by']) {
    expect(taken).not.toContain(name)
  }
})

describe.each([...new Set(entries.map(({ file }) => file))])('%s', (file) => {
  for (const entry of entries.filter((each) => each.file === file)) {
    // The first read also builds the full world.
    test(entry.route, { timeout: 600_000 }, () => checkEntry(entry))
  }
})
