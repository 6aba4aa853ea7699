import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { get } from 'node:http'
import contentDisposition from 'content-disposition'
import { eq } from 'drizzle-orm'
import { expect, test, vi } from 'vitest'
import yauzl from 'yauzl'
import { documents } from '#/db/schema/documents'
import { readSheets } from '#/integrations/sheets/read-sheets'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const turkish = { 'accept-language': 'tr' }

async function unzip(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes)
  const files = {}
  for await (const entry of zip.eachEntry()) {
    const stream = await zip.openReadStreamPromise(entry)
    files[entry.fileName] = Buffer.concat(await stream.toArray())
  }
  return files
}

async function arrange(name = 'Işık İnşaat A.Ş.') {
  const office = await createOffice(server)
  const client = await office.addClient({ name })
  const login = await office.addLogin(client)
  const paths = async (query = '', user = office.owner) => {
    const { bytes } = await user.get(`/documents/archive?${query}`)
    return Object.keys(await unzip(bytes))
      .filter((path) => path !== 'Index.xlsx')
      .sort()
  }
  return { office, owner: office.owner, client, login, paths }
}

test('two files of one Turkish name both keep it, in download and ZIP', async () => {
  const { owner, login } = await arrange()
  const name = 'Şubat ödeme İş.pdf'
  const contents = []
  for (const form of ['NFC', 'NFD']) {
    const { body } = await upload(login, {
      name: name.normalize(form),
      period: '2027-02',
    })
    const { headers, bytes } = await owner.get(`/documents/${body.id}/file`)
    const { parameters } = contentDisposition.parse(
      headers['content-disposition'],
    )
    expect(parameters.filename).toBe(name)
    contents.push(bytes.toString())
  }
  const { 'Dizin.xlsx': index, ...files } = await unzip(
    (await owner.get('/documents/archive', turkish)).bytes,
  )
  const folder = 'Işık İnşaat A.Ş/2027-02/Faturalar'
  expect(Object.keys(files)).toEqual([
    `${folder}/${name}`,
    `${folder}/Şubat ödeme İş (2).pdf`,
  ])
  expect(Object.values(files).map(String).sort()).toEqual(contents.sort())
  const sheet = JSON.stringify(await readSheets(index))
  for (const text of ['Mükellef', ...Object.keys(files)])
    expect(sheet).toContain(text)
})

test('names cannot leave their folder; namesakes and rejected files stay apart', async () => {
  const { office, owner, login, paths } = await arrange('../C: Ltd')
  const { body } = await upload(login, { name: 'a:b?.pdf' })
  await owner.post(`/documents/${body.id}/reject`, { reason: 'Eksik' })
  const namesake = await office.addClient({ name: '../C: Ltd' })
  await upload(owner, { client_id: namesake.id })
  expect(await paths()).toEqual([
    '.._C_ Ltd (2)/No period/Invoices/Rejected/a_b_.pdf',
    '.._C_ Ltd/No period/Invoices/fatura.pdf',
  ])
  expect(await paths('', login)).toHaveLength(1)
})

test('"only new" goes by what this user has exported, under any filter', async () => {
  const { office, owner, client, login, paths } = await arrange('A')
  await upload(login, { name: '1.pdf', category: 'receipt' })
  await upload(login, { name: '2.pdf' })
  expect(await paths('category=invoice')).toEqual([
    'A/No period/Invoices/2.pdf',
  ])
  const { body } = await owner.get('/documents/archive/size')
  expect([body.all.files, body.new.files]).toEqual([2, 1])
  expect(await paths('only_new=true')).toEqual(['A/No period/Receipts/1.pdf'])
  expect(await paths('only_new=true')).toEqual([])
  expect(
    await paths('only_new=true', await office.addStaff([client])),
  ).toHaveLength(2)
})

test('a file that is refiled, or no longer rejected, is new again', async () => {
  const { owner, login, paths } = await arrange('A')
  const { id } = (await upload(login, { name: '1.pdf', period: '2026-11' }))
    .body
  await paths()
  await owner.post('/documents/accept', { ids: [id] })
  expect(await paths('only_new=true')).toEqual([])

  await owner.patch(`/documents/${id}`, { period: '2026-12' })
  expect(await paths('only_new=true')).toEqual(['A/2026-12/Invoices/1.pdf'])
  await owner.post(`/documents/${id}/reject`, { reason: 'Okunmuyor' })
  await paths()
  await owner.post('/documents/accept', { ids: [id] })
  expect(await paths('only_new=true')).toEqual(['A/2026-12/Invoices/1.pdf'])
  expect(await paths('only_new=true')).toEqual([])
})

test('a download that is cut short does not count as exported', async () => {
  const { owner, login } = await arrange()
  const bytes = Buffer.concat([Buffer.from('%PDF-'), randomBytes(15_000_000)])
  for (let n = 0; n < 3; n += 1) await upload(login, { bytes })
  const read = vi.spyOn(server.services.files, 'read')
  const origin = await server.http.listen({ port: 0, host: '127.0.0.1' })
  const headers = { authorization: `Bearer ${owner.token}` }
  const call = get(`${origin}/documents/archive`, { headers, agent: false })
  const [response] = await once(call, 'response')
  response.destroy()
  await vi.waitFor(async () => {
    expect((await read.mock.results.at(-1).value).destroyed).toBe(true)
  }, 20_000)
  expect(read.mock.calls.length).toBeLessThan(3)
  read.mockRestore()
  expect((await owner.get('/documents/archive/size')).body.new.files).toBe(3)
})

test('a file that is missing from the disk is named in the index, and the rest arrive', async () => {
  const { owner, login } = await arrange('A')
  const { body } = await upload(login, { name: 'kayıp.pdf' })
  await upload(login)
  const [row] = await server.db
    .select()
    .from(documents)
    .where(eq(documents.id, body.id))
  await server.services.files.remove(row.file_key)
  const files = await unzip((await owner.get('/documents/archive')).bytes)
  expect(Object.keys(files)).toEqual([
    'A/No period/Invoices/fatura.pdf',
    'Index.xlsx',
  ])
  expect(JSON.stringify(await readSheets(files['Index.xlsx']))).toContain(
    'Missing from the server',
  )
  expect((await owner.get(`/documents/${body.id}/file`)).body.code).toBe(
    'file_lost',
  )
})

test('a ticket fetches its own address once, within a minute', async () => {
  const { owner, login } = await arrange()
  const { body: sent } = await upload(login)
  const ticketFor = async (
    path = '/documents/archive?q=fatura+f%27',
    user = owner,
  ) => (await user.post('/download-tickets', { path }, turkish)).body.path
  const visit = async (path) => (await server.nobody.get(path)).status

  const path = await ticketFor()
  expect(path).not.toContain(owner.token)
  expect(await unzip((await server.nobody.get(path)).bytes)).toHaveProperty([
    'Dizin.xlsx',
  ])
  expect(await visit(path)).toBe(401)
  expect(await visit((await ticketFor()).replace('/archive', ''))).toBe(401)
  expect(await visit('/documents/archive?ticket=x')).toBe(401)

  const stranger = (await createOffice(server)).owner
  expect(
    await visit(await ticketFor(`/documents/${sent.id}/file`, stranger)),
  ).toBe(403)

  const old = await ticketFor()
  server.setNow(new Date(Date.now() + 61_000).toISOString())
  expect(await visit(old)).toBe(401)
})
