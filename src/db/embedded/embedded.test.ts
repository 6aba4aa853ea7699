import { fdatasyncSync, readlinkSync } from 'node:fs'
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'
import { afterAll, expect, test, vi } from 'vitest'
import { openFolderDatabase } from './folder-database'
import { lockFolder } from './folder-lock'
import { keepUp } from './upkeep'

vi.mock('node:fs', async (original) => {
  const fs = await original()
  return { ...fs, fdatasyncSync: vi.fn(fs.fdatasyncSync) }
})

const dir = await mkdtemp(join(tmpdir(), 'embedded-'))
const folder = join(dir, 'database')
// What a kill during first creation leaves behind.
await mkdir(`${folder}.new`)
await writeFile(join(`${folder}.new`, 'PG_VERSION'), '18')

const database = await openFolderDatabase(folder)
const query = async (text) => (await database.pool.query(text)).rows
await query('create table notes (n integer)')

afterAll(async () => {
  await database.close()
  await rm(dir, { recursive: true })
})

test('a half-made database is made again', async () => {
  expect(await readdir(dir)).toEqual(['database'])
})

test.runIf(process.platform === 'linux')('a commit syncs the log', async () => {
  const synced = []
  fdatasyncSync.mockImplementationOnce((fd) =>
    synced.push(readlinkSync(`/proc/self/fd/${fd}`)),
  )
  await query('insert into notes values (1)')
  expect(synced).toEqual([expect.stringContaining('/pg_wal/')])
})

test('a commit that cannot be synced fails, and the database restarts itself', async () => {
  await query('insert into notes values (2)')
  fdatasyncSync.mockImplementationOnce(() => {
    throw Object.assign(new Error('disk full'), { code: 'ENOSPC' })
  })
  await expect(query('insert into notes values (3)')).rejects.toThrow()

  await query('insert into notes values (4)')
  expect(await query('select n from notes where n in (2, 4)')).toHaveLength(2)
})

test('answers are not kept in memory', async () => {
  setFlagsFromString('--expose-gc')
  const collectGarbage = runInNewContext('gc')
  async function heapMegabytesAfter(rows) {
    await query(`select repeat('a', 10000) from generate_series(1, ${rows})`)
    await query('select')
    collectGarbage()
    return process.memoryUsage().heapUsed / 2 ** 20
  }
  const before = await heapMegabytesAfter(1)
  expect(await heapMegabytesAfter(4000)).toBeLessThan(before + 10)
})

test('upkeep vacuums, analyses and checkpoints', async () => {
  await query('create table worn as select generate_series(1, 5000) as n')
  await query('delete from worn where n > 100')
  await keepUp(database)

  expect(
    await query(
      `select reltuples, relpages from pg_class where relname = 'worn'`,
    ),
  ).toEqual([{ reltuples: 100, relpages: 1 }])
  const [{ bytes }] = await query(
    'select (pg_current_wal_lsn() - redo_lsn)::integer as bytes from pg_control_checkpoint()',
  )
  expect(bytes).toBeLessThan(10_000)
})

test('a folder admits one holder at a time', () => {
  const release = lockFolder(dir)
  expect(() => lockFolder(dir)).toThrow('is in use')
  release()
  lockFolder(dir)()
})
