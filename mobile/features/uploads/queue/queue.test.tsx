import { createUploadServer } from '@/testing/upload-server'

const target = { request_id: 'request-1', category: 'receipt' }
let server
let app

/** Starts the app afresh: only the phone's disk and keychain remain. */
async function start(account = 'kaya') {
  app?.stop()
  jest.resetModules()
  const { ApiError } = require('@portal/api-client')
  const ledger = require('./ledger').createLedger(account)
  const sender = require('./sender').createSender(ledger, server)
  ledger.follow()
  app = {
    ledger,
    sender,
    stop: sender.start(() => undefined),
    error: (status, message = '') =>
      new ApiError(status, { code: 'test', message }),
    inState: (state) =>
      ledger.uploads.get().filter((upload) => upload.state === state),
    async send(files, kind = 'file') {
      for (const file of files) await ledger.add(file, target, kind)
      await ledger.submit(app.inState('draft'), target)
    },
  }
  await pass(0)
}

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000)
const pdfs = (count) =>
  Array.from({ length: count }, (_, index) => phone.picked(`${index + 1}.pdf`))
const unreachable = () => Promise.reject(app.error(0))

beforeEach(async () => {
  jest.useFakeTimers()
  phone.reset()
  server = createUploadServer()
  await start()
})

test('80 queued, the third invalid, the app restarted, the server back with no network event', async () => {
  server.before = unreachable
  await app.send(pdfs(80))
  await pass(600)
  await start()
  await pass(600)
  expect(app.inState('waiting')).toHaveLength(80)

  server.before = ({ file_name }) => {
    if (file_name === '3.pdf') throw app.error(415, '“3.pdf” is not a PDF.')
  }
  await pass(30)

  expect(server.received().map(({ file }) => file)).toEqual(
    pdfs(80)
      .map(({ name }) => name)
      .filter((name) => name !== '3.pdf'),
  )
  expect(app.inState('failed')).toMatchObject([
    { name: '3.pdf', reason: '“3.pdf” is not a PDF.' },
  ])
  expect(phone.queuedCopies()).toHaveLength(1)
})

test('a reply that is lost three times gives one document', async () => {
  server.after = () => {
    if (server.calls <= 3) throw app.error(0)
  }
  await app.send(pdfs(1))
  await pass(60)
  expect(server.calls).toBe(4)
  expect(server.received()).toHaveLength(1)
  expect(app.inState('received')).toHaveLength(1)
})

test('a kill after the server stored the file does not double it', async () => {
  server.after = () => {
    app.stop()
    throw app.error(0)
  }
  await app.send([phone.photo('a.jpg')], 'photo')
  await pass(1)
  server.after = () => undefined
  await start()
  expect(server.calls).toBe(2)
  expect(server.received()).toHaveLength(1)
})

test("killed after photo 12 and with the app's folder moved, the queue is intact", async () => {
  const { gather } = require('../gather')
  const camera = phone.imagePicker.launchCameraAsync.mockReturnValue(
    new Promise(() => undefined),
  )
  for (let shot = 1; shot <= 12; shot += 1)
    camera.mockResolvedValueOnce({ assets: [phone.photo(`${shot}.jpg`)] })
  void gather('camera', { account: 'kaya', target }, async ([photo], kind) =>
    Boolean(await app.ledger.add(photo, target, kind)),
  )
  await pass(1)
  expect(camera).toHaveBeenCalledTimes(13)

  phone.moveAppFolder()
  await start()
  expect(app.inState('draft')).toHaveLength(12)
  expect(server.calls).toBe(0)

  phone.imagePicker.getPendingResultAsync.mockResolvedValue({
    assets: [phone.photo('13.jpg')],
  })
  await require('../gather').recoverInterruptedPhotos(app.ledger, 'kaya')
  await app.send([])
  await pass(1)
  expect(server.received().map(({ file }) => JSON.parse(file).of)).toEqual(
    Array.from({ length: 13 }, (_, index) => `${index + 1}.jpg`),
  )
})

test('a photo is shrunk and loses its location; a chosen file goes as it is', async () => {
  const file = phone.photo('scan.jpg')
  const original = phone.disk.get(file.uri)
  await app.send([phone.photo('IMG_1.HEIC')], 'photo')
  await app.send([file])
  await pass(1)
  const [photo, scan] = server.received()
  expect(photo.file_name).toBe('IMG_1.jpg')
  expect(JSON.parse(photo.file)).toEqual({
    of: 'IMG_1.HEIC',
    width: 1733,
    height: 2311,
  })
  expect(scan.file).toBe(original)
  expect(
    [...phone.disk.keys()].filter((uri) => !uri.includes('uploads-index')),
  ).toEqual([])
})

test('a file goes only to the company that it was taken for', async () => {
  server.before = () => Promise.reject(app.error(401, 'Please sign in again.'))
  await app.send(pdfs(2))
  await pass(5)
  server.before = () => undefined

  await start('another company')
  await pass(60)
  expect(app.ledger.uploads.get()).toEqual([])
  expect(server.received()).toEqual([])

  await start('kaya')
  await pass(1)
  expect(server.received()).toHaveLength(2)
})

test('retries back off to two to four a minute', async () => {
  server.before = unreachable
  await app.send(pdfs(5))
  await pass(120)
  const before = server.calls
  await pass(600)
  expect(server.calls - before).toBeGreaterThanOrEqual(20)
  expect(server.calls - before).toBeLessThanOrEqual(40)
})

test('a file that the server keeps failing on blocks no other', async () => {
  server.before = ({ file_name }) => {
    if (file_name === '1.pdf')
      throw app.error(500, 'Something went wrong on the server.')
  }
  await app.send(pdfs(3))
  await pass(5)
  expect(server.received()).toHaveLength(2)
  expect(app.sender.activity.get()).toEqual({
    kind: 'paused',
    reason: 'Something went wrong on the server.',
  })
})

/** Reports progress each second for a while, then answers or goes silent. */
const trickle =
  (seconds, { thenAnswer }) =>
  (_, { onUploadProgress, signal, timeout }) =>
    new Promise((resolve, reject) => {
      expect(timeout).toBe(0)
      signal.addEventListener('abort', () => reject(app.error(0)))
      for (let second = 1; second <= seconds; second += 1)
        setTimeout(
          () => onUploadProgress({ progress: second / 100 }),
          second * 1000,
        )
      if (thenAnswer) setTimeout(resolve, seconds * 1000)
    })

test('4 MB at 0.5 Mbit/s takes 67 seconds, and completes at the first try', async () => {
  server.before = trickle(67, { thenAnswer: true })
  await app.send(pdfs(1))
  await pass(68)
  expect(server.calls).toBe(1)
  expect(app.inState('received')).toHaveLength(1)
})

test('an upload is tried again after 30 seconds without progress', async () => {
  server.before = trickle(10, { thenAnswer: false })
  await app.send(pdfs(1))
  await pass(39)
  expect(server.calls).toBe(1)
  server.before = () => undefined
  await pass(3)
  expect(server.calls).toBe(2)
  expect(app.inState('received')).toHaveLength(1)
})

test('a file that is removed on its way stops, and does not come back', async () => {
  server.before = trickle(20, { thenAnswer: true })
  await app.send(pdfs(2))
  await pass(5)
  await app.ledger.remove(app.inState('waiting')[0])
  await pass(60)
  expect(server.received()).toMatchObject([{ file_name: '2.pdf' }])
  expect(app.ledger.uploads.get()).toMatchObject([{ name: '2.pdf' }])
})

test('a photo that is removed while it is being shrunk is not sent', async () => {
  const codec = require('@/lib/device/photo-codec')
  const { openPhoto } = codec
  jest.spyOn(codec, 'openPhoto').mockImplementation(async (file) => {
    const photo = await openPhoto(file)
    await app.ledger.remove(app.inState('waiting')[0])
    return photo
  })
  await app.send([phone.photo('private.jpg')], 'photo')
  await pass(60)
  expect(server.calls).toBe(0)
  expect(app.ledger.uploads.get()).toEqual([])
  expect(phone.queuedCopies()).toEqual([])
})

test('a file for a request that was closed meanwhile is flagged', async () => {
  server.after = () => ({ late: true })
  await app.send(pdfs(1))
  await pass(1)
  expect(app.inState('received')).toMatchObject([{ late: true }])
})

test('an empty file, an oversized one and a full disk are refused by name', async () => {
  const add = (file) => app.ledger.add(file, target, 'file')
  await expect(add(phone.picked('boş.pdf', ''))).rejects.toThrow(
    '“boş.pdf” is empty.',
  )
  await expect(
    add({ ...phone.picked('big.pdf'), size: 20 * 1024 * 1024 + 1 }),
  ).rejects.toThrow('“big.pdf” is larger than 20 MB.')
  phone.diskIsFull = true
  await expect(add(phone.picked('a.pdf'))).rejects.toThrow(
    '“a.pdf” could not be saved on this device',
  )
  expect(app.ledger.uploads.get()).toEqual([])
})

test('the index and the cache are encrypted, and the cache lies where no backup looks', () => {
  require('@/lib/device/cache-store')
  const [index, cache] = phone.stores.slice(-2)
  const encrypted = {
    encryptionType: 'AES-256',
    encryptionKey: phone.keychain.get('storage-key'),
  }
  expect(encrypted.encryptionKey).toHaveLength(32)
  expect(index).toMatchObject(encrypted)
  expect(cache).toMatchObject({ ...encrypted, path: '/app-0/cache/replies/' })
})
