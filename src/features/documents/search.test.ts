import { expect, test } from 'vitest'
import { paperPdf } from '#/demo/papers/paper-pdf'
import { newFileKey } from '#/integrations/files/file-store'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'
import { fileReturnPapers, setReturnPapersHidden } from './filing'

const server = await useServer()
const office = await createOffice(server)
const [client, other] = [await office.addClient(), await office.addClient()]
const login = await office.addLogin(client)

const names = async (user, query) =>
  (await user.get(`/documents?${new URLSearchParams(query)}`)).body.items
    .map(({ file_name }) => file_name)
    .sort()

test('words are found in names at once, and in PDFs after the job', async () => {
  const bytes = await paperPdf([['IŞIK İNŞAAT'], ['Çimento', '1.234,56']])
  await upload(login, { name: 'Şubat ödeme.pdf'.normalize('NFD'), bytes })
  await upload(office.owner, {
    name: 'IMG_2031.pdf',
    client_id: other.id,
    bytes,
  })
  const find = (q, user = office.owner) => names(user, { q })
  expect(await find('subat ODE')).toEqual(['Şubat ödeme.pdf'])
  expect(await find('2031')).toEqual(['IMG_2031.pdf'])

  await server.jobs.runQueued()
  for (const q of ['isik', 'ışık inş', 'CIMENTO', '1.234,56']) {
    expect(await find(q)).toHaveLength(2)
  }
  expect(await find('çimento şubat')).toEqual(['Şubat ödeme.pdf'])
  expect(await find('çimento', login)).toEqual(['Şubat ödeme.pdf'])
  expect(await find('çimento', await office.addStaff([other]))).toEqual([
    'IMG_2031.pdf',
  ])
  expect(await find('çimento', (await createOffice(server)).owner)).toEqual([])
  for (const q of ['%', '_', "' or 1=1 --", 'demir']) {
    expect(await find(q)).toEqual([])
  }
})

test('a word too common to gather is still found, with or without a rare one', async () => {
  const busy = await createOffice(server)
  const { id: client_id } = await busy.addClient()
  const many = Array.from({ length: 2100 }, (_, n) => `kalem${n}`)
  const bytes = await paperPdf(
    Array.from({ length: 30 }, (_, row) => [
      many.slice(row * 70, row * 70 + 70).join(' '),
    ]),
  )
  await upload(busy.owner, { client_id, name: 'uzun.pdf', bytes })
  await upload(busy.owner, { client_id, name: 'kalem.pdf' })
  await upload(busy.owner, { client_id, name: 'silgi.pdf' })
  await server.jobs.runQueued()
  expect(await names(busy.owner, { q: 'kalem' })).toEqual([
    'kalem.pdf',
    'uzun.pdf',
  ])
  expect(await names(busy.owner, { q: 'kalem uzun' })).toEqual(['uzun.pdf'])
})

test('pages hold each document once, even when all arrived in one instant', async () => {
  server.setNow('2027-01-05T09:00:00Z')
  for (let n = 0; n < 5; n += 1) {
    await upload(login, { category: 'receipt', period: '2026-11' })
  }
  const seen = []
  let cursor = ''
  do {
    const { body } = await login.get(
      `/documents?category=receipt&period=2026-11&limit=2&cursor=${cursor}`,
    )
    seen.push(...body.items.map(({ id }) => id))
    cursor = body.next_cursor
  } while (cursor)
  expect([seen.length, new Set(seen).size]).toEqual([5, 5])
  expect((await login.get('/documents?cursor=x')).status).toBe(422)
})

test('filed returns stand apart from the current tax certificate', async () => {
  const shop = await office.addClient()
  const shopLogin = await office.addLogin(shop)
  for (const year of [2025, 2026]) {
    server.setNow(`${year}-06-01T09:00:00Z`)
    await upload(office.owner, {
      client_id: shop.id,
      category: 'certificate',
      name: `levha ${year}.pdf`,
    })
  }
  server.setNow()
  const { files } = server.services
  const staged = await files.stage(await paperPdf([['TAHAKKUK']]))
  const file_key = newFileKey(office.id)
  await files.keep(staged, file_key)
  const paper = {
    client_id: shop.id,
    period: '2026-11',
    file_key,
    file_name: 'kdv.pdf',
    size_bytes: staged.size,
    sha256: staged.sha256,
  }
  const ids = await office.owner.inScope((scope) =>
    fileReturnPapers(scope, server.services, [paper]),
  )

  expect((await shopLogin.get('/documents/shelves')).body).toMatchObject({
    shelves: [
      {
        shelf: 'certificate',
        files: 2,
        latest: [{ file_name: 'levha 2026.pdf' }, {}],
      },
      { shelf: 'return', files: 1 },
    ],
    tax_certificate: { file_name: 'levha 2026.pdf' },
  })
  expect(await names(shopLogin, { of_returns: true })).toEqual(['kdv.pdf'])
  expect((await office.owner.delete(`/documents/${ids[0]}`)).body.code).toBe(
    'belongs_to_return',
  )
  await office.owner.inScope((scope) => setReturnPapersHidden(scope, ids, true))
  expect((await shopLogin.get(`/documents/${ids[0]}/file`)).status).toBe(403)
  expect(await names(office.owner, { deleted: true })).toEqual([])
})

test('a newer official paper does not take the place of the tax certificate', async () => {
  const { owner, addClient } = await createOffice(server)
  const client_id = (await addClient()).id
  async function currentAfter(day, name) {
    server.setNow(`${day}T09:00:00Z`)
    await upload(owner, { client_id, category: 'certificate', name })
    const { body } = await owner.get(
      `/documents/shelves?client_id=${client_id}`,
    )
    return body.tax_certificate.file_name
  }
  const levha = 'VERGİ LEVHASI.pdf'
  expect(await currentAfter('2025-05-02', levha)).toBe(levha)
  expect(await currentAfter('2026-01-10', 'İmza sirküleri.pdf')).toBe(levha)
  expect(await currentAfter('2026-05-20', 'tarama.pdf')).toBe('tarama.pdf')
})
