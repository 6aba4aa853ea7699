import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { afterEach, beforeEach, expect, test } from 'vitest'
import { STAGING_FOLDER, createDiskStore } from './disk-store'
import { FileMissingError, newFileKey } from './file-store'

let dir, store
const office = randomUUID()

beforeEach(async () => {
  dir = await mkdtemp(join(tmpdir(), 'files-'))
  store = createDiskStore(dir)
})
afterEach(() => rm(dir, { recursive: true }))

async function keysOf(officeId) {
  const keys = []
  for await (const file of store.list(officeId)) keys.push(file.key)
  return keys
}

test('a kept file reads back byte for byte, until it is removed', async () => {
  const bytes = randomBytes(700_000)
  const key = newFileKey(office)
  const staged = await store.stage(bytes)
  expect(staged.size).toBe(bytes.length)
  expect(staged.sha256).toBe(createHash('sha256').update(bytes).digest('hex'))
  await store.keep(staged, key)
  await staged.discard()

  expect(bytes.equals(await buffer(await store.read(key)))).toBe(true)
  expect(bytes.equals(await store.withLocalPath(key, readFile))).toBe(true)
  await store.remove(key)
  await store.remove(key)
  await expect(store.read(key)).rejects.toThrow(FileMissingError)
})

test('large files that arrive together each get their own checksum', async () => {
  const files = [0, 1, 7, 15, 23].map((chunks) =>
    Array.from({ length: chunks }, () => randomBytes(300_001)),
  )
  const staged = await Promise.all(
    files.map((chunks) => store.stage(Readable.from(chunks))),
  )
  expect(staged.map(({ sha256 }) => sha256)).toEqual(
    files.map((chunks) =>
      createHash('sha256').update(Buffer.concat(chunks)).digest('hex'),
    ),
  )
})

test('a list holds kept files only, of one office or of all', async () => {
  const keys = [newFileKey(office), newFileKey(randomUUID())]
  for (const key of keys)
    await store.keep(await store.stage(randomBytes(9)), key)
  await store.stage(randomBytes(9))

  expect(await keysOf(office)).toEqual([keys[0]])
  expect((await keysOf()).sort()).toEqual([...keys].sort())
})

test('a stream that breaks leaves no file', async () => {
  async function* broken() {
    yield randomBytes(1000)
    throw new Error('connection lost')
  }
  await expect(store.stage(broken())).rejects.toThrow('connection lost')
  expect(await readdir(join(dir, STAGING_FOLDER))).toEqual([])
})

test('a stream that breaks before its first read rejects with its own fault', async () => {
  const stream = new Readable({ read() {} })
  const staging = store.stage(stream)
  stream.destroy(new Error('connection lost'))
  await expect(staging).rejects.toThrow('connection lost')
})

test('a stream is let go when no file can be made for it', async () => {
  await writeFile(join(dir, STAGING_FOLDER), '')
  const stream = new Readable({ read() {} })
  await expect(store.stage(stream)).rejects.toThrow('ENOTDIR')
  expect(stream.destroyed).toBe(true)
})

test.each(['../x', `${office}/../x`, `${office}/a/..`, 'staging/x', ''])(
  'the key "%s" is refused',
  async (key) => {
    await expect(store.read(key)).rejects.toThrow('is not a file key')
  },
)
