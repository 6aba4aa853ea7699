import { buffer } from 'node:stream/consumers'
import { crc32 } from 'node:zlib'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { ZipFile } from 'yazl'
import { formOf } from '#/testing/http-caller'
import { call, listAll, openOffice } from '../support/calls'
import { newDataDir, serve } from '../support/scratch'
import { somePdf } from '../support/workload'

const HEAP_MEGABYTES = 96
const MORE_THAN_THE_HEAP = 128 * 1024 * 1024

function zipBomb() {
  const zip = new ZipFile()
  zip.addBuffer(Buffer.alloc(MORE_THAN_THE_HEAP), 'xl/worksheets/sheet1.xml')
  zip.end()
  return buffer(zip.outputStream)
}

async function hugePng() {
  const create = { width: 8, height: 8, channels: 3, background: 'white' }
  const bytes = await sharp({ create }).png().toBuffer()
  bytes.writeUInt32BE(50_000, 16)
  bytes.writeUInt32BE(50_000, 20)
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29)
  return bytes
}

test(`inputs past the limits are refused by a server with a heap of ${HEAP_MEGABYTES} MB`, async () => {
  const { origin } = await serve({
    DATA_DIR: newDataDir(),
    // Workers keep their own cap.
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}`,
  })
  const { token, clientIds } = await openOffice(origin)
  async function send(line, body) {
    const answer = await call(origin, { line, token, body })
    return `${answer.status} ${answer.body.code}`
  }
  const fields = { category: 'invoice', client_id: clientIds[0] }
  const upload = (...file) => send('POST /documents', formOf(fields, file))

  expect(
    await send('POST /clients', { name: 'a'.repeat(MORE_THAN_THE_HEAP) }),
  ).toBe('413 too_large')
  expect(await upload('dev.pdf', somePdf(MORE_THAN_THE_HEAP))).toBe(
    '413 file_too_large',
  )
  expect(await upload('dev.png', await hugePng())).toBe('413 too_many_pixels')
  expect(
    await send(
      'POST /clients/import?dry_run=false',
      formOf({}, ['liste.xlsx', await zipBomb()]),
    ),
  ).toBe('413 unpacks_too_large')

  await upload('fiş.pdf', somePdf(1000))
  expect(await listAll(origin, token, '/documents')).toMatchObject([
    { file_name: 'fiş.pdf' },
  ])
})
