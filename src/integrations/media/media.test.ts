import { randomBytes } from 'node:crypto'
import { PDFDocument } from 'pdf-lib'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { detectKind } from './file-kind'
import { previewOf } from './media'

const pdf = Buffer.from('%PDF-1.7\n')

test("a PDF's header may start anywhere in the first 1,024 bytes", async () => {
  const after = (bytes) => Buffer.concat([Buffer.alloc(bytes, ' '), pdf])
  expect(await detectKind(after(0))).toBe('pdf')
  expect(await detectKind(after(1023))).toBe('pdf')
  expect(await detectKind(after(1024))).toBeNull()
})

test('a ZIP that begins with a stored PDF is not a PDF', async () => {
  const header = Buffer.alloc(30)
  header.write('PK\x03\x04', 'latin1')
  expect(await detectKind(Buffer.concat([header, pdf]))).toBeNull()
})

test('the thumbnail of a huge page is small', async () => {
  const poster = await PDFDocument.create()
  poster.addPage([14_400, 7_200]).drawText('Poster')
  const preview = await previewOf(await poster.save(), 'pdf')
  expect(preview).toMatchObject({ state: 'read', pageCount: 1, text: 'Poster' })
  expect(await sharp(preview.thumbnail).metadata()).toMatchObject({
    width: 320,
    height: 160,
  })
}, 60_000)

test('damaged files say so', async () => {
  const noise = randomBytes(500)
  expect(await previewOf(Buffer.concat([pdf, noise]), 'pdf')).toEqual({
    state: 'damaged',
  })
  expect(await previewOf(noise, 'image')).toEqual({ state: 'damaged' })
}, 60_000)
