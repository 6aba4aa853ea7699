import { readdirSync } from 'node:fs'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { formOf } from '#/testing/http-caller'
import {
  hasSampleFormats,
  sampleBytes,
  samplePath,
  upload,
} from '#/testing/papers'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const office = await createOffice(server)
const login = await office.addLogin(await office.addClient())

const samplesIn = (folder) =>
  hasSampleFormats
    ? readdirSync(samplePath(folder)).map((name) => `${folder}/${name}`)
    : []

async function send(path) {
  const { body } = await upload(login, { name: path, bytes: sampleBytes(path) })
  await server.jobs.runQueued()
  const read = (part) => login.get(`/documents/${body.id}${part}`)
  return {
    row: (await read('')).body,
    file: (await read('/file')).bytes,
    thumbnail: await read('/thumbnail'),
  }
}

const coarse = (image) =>
  sharp(image).resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer()

describe.skipIf(!hasSampleFormats)('real files', { timeout: 120_000 }, () => {
  test.each(['jpeg', 'png', 'pdf'].flatMap(samplesIn))(
    '%s is stored unchanged',
    async (path) => {
      const { row, file, thumbnail } = await send(path)
      expect(file.equals(sampleBytes(path))).toBe(true)
      if (path.startsWith('pdf/password-')) {
        expect(row.preview).toBe('locked')
        expect(thumbnail.body.message).toContain('password')
      } else {
        expect(row.preview).toBe('ready')
        expect((await sharp(thumbnail.bytes).metadata()).format).toBe('jpeg')
      }
    },
  )

  test('all eight orientations give the same upright thumbnail', async () => {
    const upright = await coarse(sampleBytes('jpeg/orientation-1.jpg'))
    for (let turn = 1; turn <= 8; turn += 1) {
      const { bytes } = (await send(`jpeg/orientation-${turn}.jpg`)).thumbnail
      const { width, height } = await sharp(bytes).metadata()
      expect(height).toBeGreaterThan(width)
      const gaps = [...(await coarse(bytes))].map((value, at) =>
        Math.abs(value - upright[at]),
      )
      expect(Math.max(...gaps)).toBeLessThan(20)
    }
  })

  test.each(samplesIn('heic'))(
    '%s becomes a JPEG with no location',
    async (path) => {
      const { row, file } = await send(path)
      expect(row).toMatchObject({
        mime: 'image/jpeg',
        size_bytes: file.length,
        preview: 'ready',
      })
      expect(row.file_name).toMatch(/^\w+\.jpg$/)
      const { format, exif, xmp } = await sharp(file).metadata()
      expect([format, exif, xmp]).toEqual(['jpeg', undefined, undefined])
    },
  )

  test('HEIC bytes sent as fis.jpg are stored as an upright JPEG', async () => {
    const file = ['fis.jpg', sampleBytes('heic/arrow.heic'), 'image/jpeg']
    const { body } = await login.post(
      '/documents',
      formOf({ category: 'receipt' }, file),
    )
    expect(body.file_name).toBe('fis.jpg')
    const { bytes } = await login.get(`/documents/${body.id}/file`)
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 3024,
      height: 4032,
    })
  })

  test('a HEIC that was cut short is refused by name', async () => {
    const bytes = sampleBytes('heic/pug.heic').subarray(0, 500_000)
    const { status, body } = await upload(login, { name: 'yarım.heic', bytes })
    expect([status, body.code]).toEqual([422, 'damaged_photo'])
    expect(body.message).toContain('yarım.heic')
  })

  test('pages are counted', async () => {
    expect((await send('pdf/four-pages.pdf')).row.page_count).toBe(4)
  })
})

test('a file that cannot be previewed is stored, and says why', async () => {
  const { body } = await upload(login)
  await server.jobs.runQueued()
  expect((await login.get(`/documents/${body.id}`)).body.preview).toBe(
    'damaged',
  )
  expect((await login.get(`/documents/${body.id}/thumbnail`)).body.code).toBe(
    'no_preview',
  )
  expect((await login.get(`/documents/${body.id}/file`)).status).toBe(200)
})

test('a thumbnail is there before the job has run', async () => {
  const create = { width: 900, height: 4000, channels: 3, background: 'white' }
  const bytes = await sharp({ create }).png().toBuffer()
  const { body } = await upload(login, { name: 'ekran.jpg', bytes })
  expect(body).toMatchObject({ file_name: 'ekran.png', preview: 'pending' })
  const thumbnail = await login.get(`/documents/${body.id}/thumbnail`)
  expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({
    width: 320,
    height: 480,
  })
})
