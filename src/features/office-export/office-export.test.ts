import { buffer } from 'node:stream/consumers'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import yauzl from 'yauzl'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'
import { listRecordTables } from './office-export-store'

const server = await useServer()
const office = await createOffice(server)
const client = await office.addClient({ name: '=Işık Gıda' })
const bytes = Buffer.from('%PDF-1.7\nfatura')
const { body: document } = await upload(office.owner, {
  client_id: client.id,
  period: '2026-12',
  bytes,
})

async function download(headers) {
  const reply = await office.owner.get('/office/export', headers)
  const zip = await yauzl.fromBufferPromise(reply.bytes)
  const entries = {}
  for await (const entry of zip.eachEntry()) {
    entries[entry.fileName] = await buffer(
      await zip.openReadStreamPromise(entry),
    )
  }
  return entries
}

test('it holds each document, and says where', async () => {
  const { body: binned } = await upload(office.owner, { client_id: client.id })
  await office.owner.delete(`/documents/${binned.id}`)

  const entries = await download({ 'accept-language': 'tr' })
  const path = Object.keys(entries).find((name) => name.startsWith('Evraklar/'))
  expect(path).toMatch(/Işık Gıda\/2026-12\/Faturalar\/fatura\.pdf$/)
  expect(entries[path]).toEqual(bytes)
  const paths = String(entries['Kayıtlar/document_paths.csv'])
  expect(paths).toContain(`${document.id};${path}`)
  expect(paths).toContain(`${binned.id};Silinenler/`)
})

test('records come whole over many pages, exact in JSON and harmless in Excel', async () => {
  await server.db.execute(sql`
    insert into audit_events (office_id, action, subject, at)
    select ${office.id}, 'create', 'slot', now() from generate_series(1, 2500)`)
  const line = { number: 'A1', date: '2026-12-05', counterparty: 'Ege' }
  await office.owner.post('/invoices', {
    client_id: client.id,
    lines: [{ ...line, net: '1000.50', vat_rate: 20 }],
  })

  const entries = await download()
  const records = (name) => JSON.parse(entries[`Records/json/${name}.json`])
  const views = records('audit_events').filter((row) => row.subject === 'slot')
  expect(new Set(views.map(({ id }) => id)).size).toBe(2500)
  expect(views).toHaveLength(2500)
  expect(records('audit_events')).toContainEqual(
    expect.objectContaining({ action: 'export', subject: 'office' }),
  )
  expect(records('invoices')).toMatchObject([{ ...line, net: '1000.50' }])
  expect(records('clients')).toMatchObject([{ name: '=Işık Gıda' }])
  expect(String(entries['Records/clients.csv'])).toContain(";'=Işık Gıda;")
  expect(String(entries['Records/invoices.csv'])).toContain('1000,50')
})

test('it holds nothing that signs anyone in', async () => {
  await office.owner.post(`/clients/${client.id}/invite`)
  const entries = await download()
  expect(JSON.parse(entries['Records/json/invites.json'])).toHaveLength(1)
  expect(Object.values(entries).join()).not.toMatch(/hash|token|sealed/)
})

test('every table has a key to page by', async () => {
  for (const { name, key, columns } of await office.owner.inScope(
    listRecordTables,
  )) {
    expect(key, name).not.toEqual([])
    expect(
      columns.map((c) => c.name),
      name,
    ).toEqual(expect.arrayContaining(key))
  }
})
