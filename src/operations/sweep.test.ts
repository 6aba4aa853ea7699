import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { addHours } from 'date-fns/addHours'
import { expect, test } from 'vitest'
import { derivedKey, newFileKey } from '#/integrations/files/file-store'
import { createOffice } from '#/testing/builders'
import { createInstallation } from '#/testing/installation'
import { upload } from '#/testing/papers'
import { sweepFiles } from './sweep'

test('only day-old files of a known office that no row names are swept', async () => {
  const place = await createInstallation()
  const { files } = place
  const office = await createOffice(await place.serve())
  await upload(await office.addLogin(await office.addClient()))
  async function keys() {
    const found = []
    for await (const { key } of files.list()) found.push(key)
    return found.sort()
  }
  const [named] = await keys()
  const kept = [derivedKey(named, 'thumb'), newFileKey(randomUUID())]
  for (const key of [...kept, newFileKey(office.id)]) {
    await files.keep(await files.stage(Buffer.from('x')), key)
  }
  const abandoned = await files.stage(Buffer.from('x'))

  await sweepFiles(place, addHours(new Date(), 22))
  expect(await keys()).toHaveLength(4)
  expect(existsSync(abandoned.path)).toBe(true)
  await sweepFiles(place, addHours(new Date(), 26))
  expect(await keys()).toEqual([named, ...kept].sort())
  expect(existsSync(abandoned.path)).toBe(false)
})
