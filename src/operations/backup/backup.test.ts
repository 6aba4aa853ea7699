import { readFile, readdir, stat, truncate, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { readMigrations } from '#/db/migrate'
import { createOffice } from '#/testing/builders'
import { callerFor } from '#/testing/http-caller'
import { createInstallation } from '#/testing/installation'
import { upload } from '#/testing/papers'
import { buildWorld } from '#/testing/separation/world'
import { checkFiles } from '../check'
import { upgradeDatabase } from '../upgrade'
import { listBackups } from './backup-folder'
import { backUpIfDue } from './nightly'
import { restoreBackup } from './restore'
import { writeBackup } from './write-backup'

const everyFeature = Object.values(
  import.meta.glob('../../**/*.separation.ts', {
    eager: true,
    import: 'default',
  }),
)

/** An installation with one office, and a way to add a document that gives its file's key. */
async function inUse(env) {
  const place = await createInstallation(env)
  const office = await createOffice(await place.serve())
  const client = await office.addClient()
  const query = async (text, values) =>
    (await place.database.pool.query(text, values)).rows
  async function addFile(text) {
    const bytes = Buffer.from(`%PDF-1.7 ${text}`)
    const { body } = await upload(office.owner, { client_id: client.id, bytes })
    return (
      await query('select file_key from documents where id = $1', [body.id])
    )[0].file_key
  }
  return { ...place, addFile, query, archive: join(place.folder, 'a.tar') }
}

async function everyRow({ database: { pool } }) {
  const tables = await pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  )
  const contents = {}
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(
      `select t::text from ${tablename} t order by 1`,
    )
    contents[tablename] = rows
  }
  return contents
}

const laterRelease = (...sql) => [
  ...readMigrations(),
  { sql, hash: 'later', folderMillis: 0 },
]

test("every feature's rows, the files, the sign-ins and the queued jobs come back", async () => {
  const source = await createInstallation()
  const { target } = await buildWorld(await source.serve(), everyFeature)
  await target.office.addClient({ name: 'a"b\\c\n\u2028{ş,NULL}' })
  const { body: paper } = await upload(target.login)
  const archive = join(source.folder, 'a.tar')
  await writeBackup(source, archive)

  const place = await createInstallation()
  expect(await restoreBackup(place, archive)).toMatchObject({
    missing: [],
    damaged: [],
  })
  expect(await everyRow(place)).toEqual(await everyRow(source))

  const server = await place.serve()
  const login = callerFor(server.http, target.login.token)
  expect((await login.get(`/documents/${paper.id}/file`)).status).toBe(200)
  expect((await login.get('/documents')).body).toEqual(
    (await target.login.get('/documents')).body,
  )
  const queued = ({ database }) =>
    database.pool.query(
      "select name, data from pgboss.job where data ? 'officeId' and state = 'created' order by data::text, name",
    )
  expect((await queued(place)).rows).toEqual((await queued(source)).rows)
})

test('data is overwritten only when asked, and is backed up first', async () => {
  const place = await inUse()
  await place.addFile('first')
  await writeBackup(place, place.archive)
  await place.addFile('second')

  await expect(restoreBackup(place, place.archive)).rejects.toThrow('--replace')
  const { checked, replaced } = await restoreBackup(place, place.archive, {
    replace: true,
  })
  expect(checked).toBe(1)
  expect(
    await restoreBackup(await createInstallation(), replaced),
  ).toMatchObject({ checked: 2, missing: [] })
})

test('an archive that is damaged or cut short changes no row', async () => {
  const place = await inUse()
  await writeBackup(place, place.archive)
  await place.addFile('later')
  const before = await everyRow(place)
  const restore = () => restoreBackup(place, place.archive, { replace: true })

  const bytes = await readFile(place.archive)
  bytes[bytes.indexOf('tables/clients.') + 540] ^= 0xff
  await writeFile(place.archive, bytes)
  await expect(restore()).rejects.toThrow('no row was changed')
  await truncate(place.archive, bytes.indexOf('manifest.json'))
  await expect(restore()).rejects.toThrow('is not a whole backup')
  await writeFile(place.archive, 'not a backup'.repeat(100))
  await expect(restore()).rejects.toThrow('is not a whole backup')
  expect(await everyRow(place)).toEqual(before)
})

test('check and restore name a damaged file and a missing one', async () => {
  const place = await inUse()
  const [damaged, missing] = [
    await place.addFile('a'),
    await place.addFile('b'),
  ]
  await place.addFile('sound')
  await place.files.withLocalPath(damaged, (path) => writeFile(path, 'rot'))
  await place.files.remove(missing)

  expect(await checkFiles(place)).toEqual({
    checked: 3,
    damaged: [damaged],
    missing: [missing],
  })
  expect(await writeBackup(place, place.archive)).toMatchObject({
    missing: [missing],
  })
  const restored = await restoreBackup(
    await createInstallation(),
    place.archive,
  )
  expect(restored.missing.sort()).toEqual([damaged, missing].sort())
})

test('a document deleted during a backup leaves no row without its file', async () => {
  const place = await inUse()
  const key = await place.addFile('withdrawn')
  const files = {
    ...place.files,
    async *list() {
      await place.query('delete from documents')
      await place.files.remove(key)
      yield* place.files.list()
    },
  }
  await writeBackup({ ...place, files }, place.archive)
  expect(
    await restoreBackup(await createInstallation(), place.archive),
  ).toMatchObject({ checked: 0 })
})

test('nightly backups copy each file once, and keep the last few', async () => {
  const place = await inUse({ BACKUP_KEEP: '2' })
  const { backupDir } = place.settings
  const night = (instant) => backUpIfDue(place, new Date(instant))
  const copyOf = (key) => stat(join(backupDir, 'files', key))
  const [kept, erased] = [
    await place.addFile('kept'),
    await place.addFile('erased'),
  ]

  await night('2027-01-06T03:05:00+03:00')
  const { ino, mtimeMs } = await copyOf(kept)
  await place.query('delete from documents where file_key = $1', [erased])
  await night('2027-01-07T02:55:00+03:00')
  await night('2027-01-07T09:00:00+03:00')
  await copyOf(erased)
  await night('2027-01-08T03:05:00+03:00')

  expect((await readdir(backupDir)).sort()).toEqual([
    'files',
    'nightly-2027-01-07-090000.tar',
    'nightly-2027-01-08-030500.tar',
  ])
  expect(await copyOf(kept)).toMatchObject({ ino, mtimeMs })
  await expect(copyOf(erased)).rejects.toThrow('ENOENT')
  const oldest = join(backupDir, 'nightly-2027-01-07-090000.tar')
  expect(await restoreBackup(await createInstallation(), oldest)).toMatchObject(
    { checked: 1, missing: [] },
  )
})

test('a server that lost its data folder leaves the old backups alone', async () => {
  const lost = await inUse()
  await lost.addFile('only copy')
  const { backupDir } = lost.settings
  await backUpIfDue(lost, new Date('2027-01-06T03:05:00+03:00'))

  const empty = await createInstallation({
    BACKUP_DIR: backupDir,
    BACKUP_KEEP: '1',
  })
  await backUpIfDue(empty, new Date('2027-01-07T03:05:00+03:00'))
  await backUpIfDue(empty, new Date('2027-01-08T03:05:00+03:00'))

  const names = await listBackups(backupDir)
  expect(names).toEqual([
    'nightly-2027-01-06-030500.tar',
    'nightly-2027-01-08-030500.tar',
  ])
  expect(await restoreBackup(empty, join(backupDir, names[0]))).toMatchObject({
    checked: 1,
    missing: [],
  })
})

test('a backup dated by a wrong clock neither stops nor displaces the next ones', async () => {
  const place = await createInstallation({ BACKUP_KEEP: '1' })
  await backUpIfDue(place, new Date('2037-01-06T03:05:00+03:00'))
  await backUpIfDue(place, new Date('2027-01-07T03:05:00+03:00'))
  expect(await listBackups(place.settings.backupDir)).toContain(
    'nightly-2027-01-07-030500.tar',
  )
})

test('an upgrade is backed up first and is all or nothing; an older release then refuses', async () => {
  const place = await inUse()
  await place.addFile('old')
  const { backupDir } = place.settings
  await upgradeDatabase(place)
  expect(await listBackups(backupDir)).toEqual([])

  const failing = laterRelease('delete from documents', 'select 1 / 0')
  await expect(upgradeDatabase(place, failing)).rejects.toThrow(
    'is unchanged (division by zero)',
  )
  expect(await place.query('select from documents')).toHaveLength(1)

  const migrations = laterRelease(
    "alter table clients add later text not null default 'yes'",
  )
  await upgradeDatabase(place, migrations)
  await expect(upgradeDatabase(place)).rejects.toThrow('newer release')
  await writeBackup(place, place.archive)
  const other = await createInstallation()
  await expect(restoreBackup(other, place.archive)).rejects.toThrow(
    'newer release',
  )

  const [before] = await listBackups(backupDir)
  await restoreBackup(other, join(backupDir, before), { migrations })
  expect(
    (await other.database.pool.query('select later from clients')).rows,
  ).toEqual([{ later: 'yes' }])
})
