import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { request as httpRequest } from 'node:http'
import { dirname } from 'node:path'
import { crc32 } from 'node:zlib'
import sharp from 'sharp'
import { expect, test, vi } from 'vitest'
import { MAX_FILE_BYTES } from '@portal/contract/documents'
import { createOffice } from '#/testing/builders'
import { formOf } from '#/testing/http-caller'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'

const server = await useServer({ env: { OFFICE_STORAGE_GB: '0.03' } })
const origin = await server.http.listen({ port: 0, host: '127.0.0.1' })
const probe = await server.services.files.stage(Buffer.alloc(0))
await probe.discard()
const staging = () => readdir(dirname(probe.path))

const pdfOf = (size) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size - 9)])

async function arrange() {
  const office = await createOffice(server)
  const client = await office.addClient()
  const login = await office.addLogin(client)
  const { body } = await office.owner.post('/requests', {
    client_ids: [client.id],
    category: 'invoice',
    period: '2026-12',
  })
  const request_id = body.items[0].id
  async function stored() {
    const keys = []
    for await (const { key } of server.services.files.list(office.id)) {
      keys.push(key)
    }
    return keys
  }
  const status = async () =>
    (await login.get(`/requests/${request_id}`)).body.status
  async function expectNothingLeft() {
    expect((await login.get('/documents')).body.items).toEqual([])
    expect(await stored()).toEqual([])
    await vi.waitFor(async () => expect(await staging()).toEqual([]), 20_000)
    expect(await status()).toBe('open')
  }
  return {
    office,
    client,
    login,
    request_id,
    stored,
    status,
    expectNothingLeft,
  }
}

/** Opens an upload over a real socket, with the file first. The caller writes the file's bytes. */
function startUpload(login, request_id, size) {
  const part = (name, more = '') =>
    `--b\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`
  const head = part('file', '; filename="tarama.pdf"')
  const tail = `\r\n${part('category')}invoice\r\n${part('request_id')}${request_id}\r\n--b--\r\n`
  const call = httpRequest(`${origin}/documents`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${login.token}`,
      connection: 'keep-alive',
      'content-type': 'multipart/form-data; boundary=b',
      ...(size && { 'content-length': head.length + size + tail.length }),
    },
  })
  const reply = new Promise((resolve) => {
    call.on('error', resolve).on('response', async (response) => {
      const text = Buffer.concat(await response.toArray()).toString()
      resolve({ status: response.statusCode, body: JSON.parse(text) })
    })
  })
  call.write(head)
  const write = (bytes) => new Promise((done) => call.write(bytes, done))
  return { write, reply, end: () => call.end(tail), cut: () => call.destroy() }
}

const uploadsToldTo = async (user) =>
  (await user.get('/notifications')).body.items.filter(
    ({ kind }) => kind === 'upload',
  )

test('an upload is stored byte for byte, fulfils its request and notifies the office', async () => {
  const { office, client, login, request_id, status } = await arrange()
  const [theirs, other] = [
    await office.addStaff([client]),
    await office.addStaff(),
  ]
  const bytes = pdfOf(5000)
  const reply = await upload(login, { bytes, request_id, period: '2020-01' })
  expect(reply.status).toBe(201)
  expect(reply.body).toMatchObject({
    client_id: client.id,
    category: 'invoice',
    period: '2026-12',
    file_name: 'fatura.pdf',
    mime: 'application/pdf',
    size_bytes: 5000,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    uploaded_by: login.id,
    seen_by_office: false,
    late: false,
  })
  expect(await status()).toBe('fulfilled')
  expect(await uploadsToldTo(office.owner)).toMatchObject([
    { ref_id: reply.body.id },
  ])
  expect(await uploadsToldTo(theirs)).toHaveLength(1)
  expect(await uploadsToldTo(other)).toHaveLength(0)

  const file = await office.owner.get(`/documents/${reply.body.id}/file`)
  expect(file.bytes.equals(bytes)).toBe(true)
  expect(file.headers).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
  })
})

test('a name keeps its quotation marks, and `file_name` comes before it', async () => {
  const { login } = await arrange()
  const name = '"Öz" Gıda %10.pdf'
  expect((await upload(login, { name })).body.file_name).toBe(name)
  const renamed = await upload(login, { name, file_name: '../Şubat' })
  expect(renamed.body.file_name).toBe('Şubat.pdf')
})

test('a lost reply and three retries make one document and one notification', async () => {
  const { office, login, request_id, stored } = await arrange()
  const headers = { 'idempotency-key': randomUUID() }
  const send = () => upload(login, { bytes: pdfOf(100), request_id, headers })
  const replies = [
    ...(await Promise.all([send(), send(), send()])),
    await send(),
  ]
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201, 201])
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1)
  expect(await stored()).toHaveLength(1)
  expect(await uploadsToldTo(office.owner)).toHaveLength(1)
})

test.each([
  [
    'an empty file',
    { bytes: Buffer.alloc(0), name: 'boş.pdf' },
    422,
    'boş.pdf',
  ],
  [
    'a page named .pdf',
    { bytes: Buffer.from('<html>'), name: 'ş.pdf' },
    415,
    'ş.pdf',
  ],
  ['one byte too many', { bytes: pdfOf(MAX_FILE_BYTES + 1) }, 413, '20 MB'],
  ['an unknown category', { category: 'bill' }, 422, 'category'],
  ['a malformed period', { period: '2026-13' }, 422, 'period'],
  ['a malformed id', { request_id: 'x' }, 422, 'request_id'],
  ['an unknown request', { request_id: randomUUID() }, 403, 'access'],
  ['another client', { client_id: randomUUID() }, 403, 'access'],
])('%s is refused and leaves nothing', async (_, input, status, named) => {
  const { login, request_id, expectNothingLeft } = await arrange()
  const reply = await upload(login, { request_id, ...input })
  expect(reply.status).toBe(status)
  expect(reply.body.message).toContain(named)
  await expectNothingLeft()
})

test('a form without a file, with two, or that is no form is refused', async () => {
  const { login, expectNothingLeft } = await arrange()
  const post = async (...sent) =>
    (await login.post('/documents', ...sent)).body.code
  const file = ['a.pdf', pdfOf(50)]
  const multipart = (rest) => ({ 'content-type': `multipart/form-data${rest}` })
  expect(await post(formOf({ category: 'other' }))).toBe('file_missing')
  expect(await post(formOf({ category: 'other' }, file, file))).toBe(
    'too_many_files',
  )
  expect(await post({ category: 'other' })).toBe('unsupported_media_type')
  expect(await post('--b\r\nbroken', multipart('; boundary=b'))).toBe(
    'unreadable',
  )
  expect(await post('no boundary', multipart(''))).toBe('unreadable')
  await expectNothingLeft()
})

test('a small PNG that declares 50,000 × 50,000 pixels is refused', async () => {
  const { login, expectNothingLeft } = await arrange()
  const create = { width: 8, height: 8, channels: 3, background: 'white' }
  const bytes = await sharp({ create }).png().toBuffer()
  bytes.writeUInt32BE(50_000, 16)
  bytes.writeUInt32BE(50_000, 20)
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29)
  const reply = await upload(login, { bytes, name: 'dev.png' })
  expect(reply.status).toBe(413)
  expect(reply.body.message).toContain('“dev.png” is 50000 × 50000 pixels')

  const jpeg = await sharp({ create }).jpeg().toBuffer()
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc0))
  jpeg.writeUInt16BE(50_000, frame + 5)
  jpeg.writeUInt16BE(50_000, frame + 7)
  expect((await upload(login, { bytes: jpeg })).body.code).toBe(
    'too_many_pixels',
  )
  await expectNothingLeft()
})

test.each([
  ['that declares its size', 200 * 1024 * 1024, 1024],
  ['of unknown size', undefined, MAX_FILE_BYTES + 1024],
])('a file over 20 MB %s gets 413 before its end', async (_, size, sent) => {
  const { login, request_id, expectNothingLeft } = await arrange()
  const call = startUpload(login, request_id, size)
  await call.write(pdfOf(sent))
  expect(await call.reply).toMatchObject({
    status: 413,
    body: { message: '“tarama.pdf” is larger than 20 MB.' },
  })
  call.cut()
  await expectNothingLeft()
})

test('a connection cut at half leaves no document and no file', async () => {
  const { login, request_id, expectNothingLeft } = await arrange()
  const call = startUpload(login, request_id, 2_000_000)
  await call.write(pdfOf(1_000_000))
  await vi.waitFor(async () => expect(await staging()).toHaveLength(1), 20_000)
  call.cut()
  await expectNothingLeft()
})

test('4 MB at 0.5 Mbit/s completes, and holds up no other call', async () => {
  const { login, request_id, status } = await arrange()
  const bytes = pdfOf(4 * 1024 * 1024)
  const bytesPerSecond = 62_500
  const call = startUpload(login, request_id, bytes.length)
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  try {
    for (let sent = 0; sent < bytes.length; sent += bytesPerSecond) {
      await call.write(bytes.subarray(sent, sent + bytesPerSecond))
      expect(await status()).toBe('open')
      vi.advanceTimersByTime(1000)
    }
  } finally {
    vi.useRealTimers()
  }
  call.end()
  expect(await call.reply).toMatchObject({
    status: 201,
    body: { size_bytes: bytes.length },
  })
})

test('exactly 20 MB is taken; past the quota nothing is, until room is made', async () => {
  const { login } = await arrange()
  const bytes = pdfOf(MAX_FILE_BYTES)
  const first = await upload(login, { bytes })
  expect(first.status).toBe(201)
  expect((await upload(login, { bytes })).body.code).toBe('storage_full')
  expect((await upload((await arrange()).login, { bytes })).status).toBe(201)
  await login.delete(`/documents/${first.body.id}`)
  expect((await upload(login, { bytes })).status).toBe(201)
})

test('a file for a request that was cancelled meanwhile is kept and flagged', async () => {
  const { office, login, request_id, status } = await arrange()
  await office.owner.patch(`/requests/${request_id}`, { status: 'cancelled' })
  const reply = await upload(login, { request_id })
  expect(reply.body).toMatchObject({ request_id, late: true })
  expect(await status()).toBe('cancelled')
})

test('the office uploads for a client that it names, with no review', async () => {
  const { office, client, request_id, status } = await arrange()
  const other = await office.addClient()
  expect((await upload(office.owner)).body.fields).toHaveProperty('client_id')
  const crossed = await upload(office.owner, {
    client_id: other.id,
    request_id,
  })
  expect(crossed.body.code).toBe('request_mismatch')
  expect(await status()).toBe('open')
  const { body } = await upload(office.owner, { request_id })
  expect(body).toMatchObject({
    client_id: client.id,
    origin: 'office',
    review: 'accepted',
  })
})

test('the same bytes are flagged within one client only', async () => {
  const { office, login } = await arrange()
  const neighbour = await office.addLogin(await office.addClient())
  const bytes = pdfOf(100)
  const flags = []
  for (const sender of [login, neighbour, login]) {
    flags.push((await upload(sender, { bytes })).body.duplicate)
  }
  expect(flags).toEqual([false, false, true])
})
