import { once } from 'node:events'
import { readFileSync, readdirSync, statSync } from 'node:fs'
import { request } from 'node:http'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { VERSION } from '#/paths'
import { PASSWORD } from '#/testing/accounts'
import { freePort } from '#/testing/free-port'
import { call, listAll, must, newClient, openOffice } from '../support/calls'
import { doMainJob } from '../support/main-job'
import { command, newDataDir, scratchFolder, serve } from '../support/scratch'

const refusal = (words) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^[^\n]*${words}[^\n]*\\.\n$`)),
})

test('--version and --help', async () => {
  expect((await command({}, '--version')).output).toBe(`${VERSION}\n`)
  const { output } = await command({}, '--help')
  for (const name of 'serve demo backup restore check reset-password'.split(
    ' ',
  )) {
    expect(output).toContain(`\n  ${name} `)
  }
})

test('a wrong setting, a taken port or a locked folder stops it with one sentence', async () => {
  const DATA_DIR = newDataDir()
  const failing = (settings) =>
    command({ DATA_DIR, PORT: '0', ...settings }, 'serve')
  const other = createServer().listen(0, '127.0.0.1')
  await once(other, 'listening')
  onTestFinished(() => other.close())
  const DATABASE_URL = `postgres://a:hunter2@127.0.0.1:${await freePort()}/x`

  expect(await command({ DATA_DIR }, 'check')).toEqual(
    refusal('No server has kept data'),
  )
  expect(await failing({ PORT: 'eighty' })).toEqual(refusal('PORT must be'))
  expect(await failing({ DATABASE_URL })).toEqual(refusal('cannot be reached'))
  expect(await failing({ PORT: String(other.address().port) })).toEqual(
    refusal('is taken'),
  )
  await serve({ DATA_DIR })
  expect(await failing({})).toEqual(refusal('is in use'))
})

test('SIGTERM lets a call in progress finish, and the data is there afterwards', async () => {
  const settings = { DATA_DIR: newDataDir() }
  const server = await serve(settings)
  const { token } = await openOffice(server.origin)
  const slow = request(`${server.origin}/clients`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  })
  await once(slow, 'continue')
  const stopped = server.stop()
  await expect
    .poll(() =>
      call(server.origin, { line: 'GET /health' }).catch(() => 'closed'),
    )
    .toBe('closed')
  const [reply] = await once(slow.end(JSON.stringify(newClient())), 'response')

  expect(reply.resume().statusCode).toBe(201)
  expect(await stopped).toBe(0)
  const { origin } = await serve(settings)
  expect(await listAll(origin, token, '/clients')).toHaveLength(4)
})

test('backup, check and reset-password work beside the running server', async () => {
  const settings = { DATA_DIR: newDataDir() }
  const server = await serve(settings)
  const { token, email } = await doMainJob(server.origin)
  const archive = join(scratchFolder(), 'office.tar')

  expect(await command(settings, 'backup', archive)).toMatchObject({ code: 0 })
  expect(await command(settings, 'backup', archive)).toEqual(
    refusal('exists already'),
  )
  expect(await command(settings, 'check')).toMatchObject({ code: 0 })
  expect(await command(settings, 'restore', archive)).toEqual(
    refusal('is in use'),
  )

  const moved = { DATA_DIR: newDataDir() }
  expect(await command(moved, 'restore', archive)).toMatchObject({ code: 0 })
  const { origin } = await serve(moved)
  expect(await listAll(origin, token, '/documents')).toHaveLength(1)

  const { output } = await command(settings, 'reset-password', email)
  const [, code] = /Reset code: (\S+)/.exec(output)
  const password = 'yepyeni bir parola'
  await must(server.origin, {
    line: 'POST /auth/password/reset',
    body: { code, password },
  })
  await must(server.origin, {
    line: 'POST /auth/login',
    body: { email, password },
  })
  for (const secret of [token, code, password, PASSWORD]) {
    expect(server.output()).not.toContain(secret)
  }
})

test.skipIf(process.platform === 'win32')(
  'the data folder, and the way in to the running server, are for their owner alone',
  async () => {
    const DATA_DIR = newDataDir()
    await serve({ DATA_DIR })
    const open = ['', ...readdirSync(DATA_DIR)].filter(
      (name) => statSync(join(DATA_DIR, name)).mode & 0o077,
    )
    expect(open).toEqual([])

    const { port } = JSON.parse(readFileSync(join(DATA_DIR, 'control.json')))
    const order = { line: 'POST /', body: { task: 'check' } }
    expect((await call(`http://127.0.0.1:${port}`, order)).status).toBe(401)
  },
)
