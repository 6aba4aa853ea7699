import { readdirSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { readSettings } from '#/env'
import { writeBackup } from '#/operations/backup/write-backup'
import { openInstallation } from '#/operations/installation'
import { upgradeDatabase } from '#/operations/upgrade'
import { PACKAGE_ROOT, VERSION } from '#/paths'
import { PASSWORD, signedInAs } from '#/testing/accounts'
import { upload } from '#/testing/papers'
import { ok } from '#/testing/separation/cases'
import { buildWorld } from '#/testing/separation/world'
import { startTestServer } from '#/testing/test-server'
import type { AnyCases } from '#/testing/separation/world'

const sources = join(PACKAGE_ROOT, 'src')
const folder = await mkdtemp(join(tmpdir(), 'fixture-'))
const installation = await openInstallation(readSettings({ DATA_DIR: folder }))
await upgradeDatabase(installation)
const server = await startTestServer(installation)

// The separation tests' seeds put rows in every table.
const everyFeature = await Promise.all(
  readdirSync(sources, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.separation.ts'))
    .map(async (name) => {
      const address = pathToFileURL(join(sources, name)).href
      return ((await import(address)) as { default: AnyCases }).default
    }),
)
await buildWorld(server, everyFeature)

// What the fixture's test looks for.
const owner = signedInAs(
  server,
  await server.nobody.post('/auth/register', {
    office_name: 'Yılmaz Mali Müşavirlik',
    email: 'owner@example.com',
    password: PASSWORD,
  }),
)
const client = await ok(
  owner.post('/clients', { name: 'Işık Gıda', tax_no: '1234567890' }),
)
await ok(
  upload(owner, {
    client_id: client.id,
    bytes: Buffer.from('%PDF-1.7 fixture'),
  }),
)

const { path } = await writeBackup(
  installation,
  join(sources, 'operations/backup/fixtures', `${VERSION}.tar`),
)
await server.close()
await installation.database.close()
await rm(folder, { recursive: true })
console.log(path)
process.exit(0)
