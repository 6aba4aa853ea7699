import { mkdir } from 'node:fs/promises'
import { expect, test, vi } from 'vitest'
import { lockFolder } from '#/db/embedded/folder-lock'
import { createInstallation } from '#/testing/installation'
import { openInstallation } from './installation'
import { embeddedFolder, movingOut, refuseMovedOut } from './moving-out'

test('a move to PostgreSQL needs the server stopped, and retires the embedded database once it is made', async () => {
  const { settings } = await createInstallation()
  const { dataDir } = settings
  await mkdir(embeddedFolder(dataDir))
  const move = (restore) =>
    movingOut({ ...settings, databaseUrl: 'postgres://' }, restore)
  const restore = vi.fn()

  const stopServer = lockFolder(dataDir)
  await expect(move(restore)).rejects.toThrow('is in use')
  expect(restore).not.toHaveBeenCalled()
  stopServer()

  await expect(move(() => Promise.reject(new Error('cut')))).rejects.toThrow(
    'cut',
  )
  await movingOut(settings, restore)
  expect(() => refuseMovedOut(dataDir)).not.toThrow()

  await move(restore)
  await expect(openInstallation(settings)).rejects.toThrow(
    'has moved to PostgreSQL',
  )
})
