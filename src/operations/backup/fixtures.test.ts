import { readdirSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { expect, test } from 'vitest'
import { PASSWORD, signedInAs } from '#/testing/accounts'
import { createInstallation } from '#/testing/installation'
import { restoreBackup } from './restore'

const folder = fileURLToPath(new URL('fixtures/', import.meta.url))

test.each(readdirSync(folder))('the backup %s still opens', async (name) => {
  const place = await createInstallation()
  expect(await restoreBackup(place, folder + name)).toMatchObject({
    missing: [],
    damaged: [],
  })

  const server = await place.serve()
  const login = { email: 'owner@example.com', password: PASSWORD }
  const owner = signedInAs(
    server,
    await server.nobody.post('/auth/login', login),
  )
  const [paper] = (await owner.get('/documents')).body.items
  expect(paper.client_name).toBe('Işık Gıda')
  const word = encodeURIComponent(paper.file_name.slice(0, 3))
  expect((await owner.get(`/documents?q=${word}`)).body.items).toEqual([paper])
  expect((await owner.get('/clients?q=gida')).body.items).toHaveLength(1)
  const { bytes } = await owner.get(`/documents/${paper.id}/file`)
  expect(bytes.toString()).toBe('%PDF-1.7 fixture')
  const board = await owner.get('/board?period=2027-06&state=not_asked')
  expect(board.body.items).toMatchObject([{ client_name: 'Işık Gıda' }])
  const totals = await owner.get('/returns/totals?type=vat&year=2027')
  expect(totals.body.items).toMatchObject(Array(12).fill({ pending: 1 }))
})
