import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { existsSync, readdirSync } from 'node:fs'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { promisify } from 'node:util'
import pg from 'pg'
import { freePort } from './free-port'

const run = promisify(execFile)
const DEBIAN_VERSIONS = '/usr/lib/postgresql'

export interface Postgres {
  /** As the superuser. */
  url: string
  /** The address of a new database, for an owner with no more rights than the manual asks for. */
  createDatabase: () => Promise<string>
  /** Stops it as a power cut would. */
  crash: () => Promise<void>
  start: () => Promise<void>
  /** Also deletes its data. */
  stop: () => Promise<void>
}

function findPrograms(): string {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []
  const folder = [
    ...debian.reverse().map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((candidate) => existsSync(join(candidate, 'initdb')))
  if (!folder) {
    throw new Error(
      'This needs PostgreSQL 15 or later, with initdb on PATH (on Debian: sudo apt-get install postgresql).',
    )
  }
  return folder
}

/** PostgreSQL refuses to run as root. */
async function unprivileged(): Promise<{ uid?: number; gid?: number }> {
  if (process.getuid?.() !== 0) return {}
  const id = async (flag: string): Promise<number> =>
    Number((await run('id', [flag, 'nobody'])).stdout)
  return { uid: await id('-u'), gid: await id('-g') }
}

/** A throw-away PostgreSQL on loopback. `settings` are as in postgresql.conf. */
export async function startPostgres(
  settings: Record<string, string> = {},
): Promise<Postgres> {
  const programs = findPrograms()
  const user = await unprivileged()
  const folder = await mkdtemp(join(tmpdir(), 'postgres-'))
  if (user.uid && user.gid) await chown(folder, user.uid, user.gid)
  const data = join(folder, 'data')
  const port = await freePort()
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`

  async function call(program: string, ...args: Array<string>): Promise<void> {
    await run(join(programs, program), ['-D', data, ...args], {
      ...user,
      cwd: folder,
    })
  }

  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: "''",
    ...settings,
  }).flatMap(([name, value]) => ['-o', `-c ${name}=${value}`])
  const start = (): Promise<void> =>
    call('pg_ctl', 'start', '-l', join(folder, 'log'), ...options)
  const crash = (): Promise<void> => call('pg_ctl', 'stop', '-m', 'immediate')

  async function execute(statement: string): Promise<void> {
    const client = new pg.Client(url)
    await client.connect()
    await client.query(statement).finally(() => client.end())
  }

  await call(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  )
  await start()
  await execute('create role portal login createrole')

  return {
    url,
    start,
    crash,
    async createDatabase() {
      const name = `office_${randomUUID().slice(0, 8)}`
      await execute(`create database ${name} owner portal`)
      return `postgres://portal@127.0.0.1:${port}/${name}`
    },
    async stop() {
      await crash()
      await rm(folder, { recursive: true, force: true })
    },
  }
}
