import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'
import { readSettings } from '#/env'
import { createDiskStore } from '#/integrations/files/disk-store'
import { makeDurableFolder } from '#/integrations/files/durable'
import { createLog } from '#/log'
import { readSecret } from '#/operations/secret-file'
import { createTestDatabase } from './test-database'
import { startTestServer } from './test-server'
import type { Installation } from '#/operations/installation'
import type { TestServer } from './test-server'

interface TestInstallation extends Installation {
  /** For archives. The data folder lies within it. */
  folder: string
  /** A server on what the installation holds now. */
  serve: () => Promise<TestServer>
}

/** Migrated and empty. It ends with the test. */
export async function createInstallation(
  env?: NodeJS.ProcessEnv,
): Promise<TestInstallation> {
  const folder = await mkdtemp(join(tmpdir(), 'office-test-'))
  const settings = readSettings({ DATA_DIR: join(folder, 'data'), ...env })
  await makeDurableFolder(settings.dataDir)
  const installation = {
    settings,
    database: await createTestDatabase(),
    files: createDiskStore(join(settings.dataDir, 'files')),
    secret: await readSecret(settings.dataDir),
    log: createLog('silent'),
  }
  onTestFinished(async () => {
    await installation.database.close()
    await rm(folder, { recursive: true })
  })
  return {
    ...installation,
    folder,
    async serve() {
      const secret = await readSecret(settings.dataDir)
      const server = await startTestServer({ ...installation, secret })
      onTestFinished(() => server.close())
      return server
    },
  }
}
