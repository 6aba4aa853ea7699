import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { brotliCompressSync } from 'node:zlib'
import { afterAll, expect, test } from 'vitest'
import { useServer } from '#/testing/use-server'
import { serveWebApp } from './web-app'

const outer = await mkdtemp(join(tmpdir(), 'web-'))
const folder = join(outer, 'app')
await mkdir(join(folder, '_expo'), { recursive: true })
await writeFile(join(outer, 'private.txt'), 'private')
await writeFile(join(folder, 'index.html'), 'page')
await writeFile(join(folder, '_expo/a.js'), 'script')
await writeFile(join(folder, '_expo/a.js.br'), brotliCompressSync('script'))
afterAll(() => rm(outer, { recursive: true }))

const { http, nobody } = await useServer()
await serveWebApp(http, folder)

test.each(['/app', '/app/', '/app/office/clients/1?tab=returns'])(
  '%s is the page, under a policy that names no other host',
  async (path) => {
    const { status, bytes, headers } = await nobody.get(path)
    expect([status, String(bytes)]).toEqual([200, 'page'])
    expect(headers['cache-control']).toBe('no-cache')
    expect(headers['content-security-policy']).toContain("default-src 'self'")
    expect(headers['content-security-policy']).not.toMatch(
      /http|\*|'unsafe-eval'/,
    )
  },
)

test('a script comes compressed and lasting, and an unknown one is not the page', async () => {
  const { headers } = await nobody.get('/app/_expo/a.js', {
    'accept-encoding': 'br',
  })
  expect(headers['content-encoding']).toBe('br')
  expect(headers['cache-control']).toContain('immutable')
  expect((await nobody.get('/app/_expo/b.js')).status).toBe(404)
})

test.each([
  '%00',
  '%',
  '..%2fprivate.txt',
  '%2e%2e/private.txt',
  'a'.repeat(5000),
  '_expo/',
  'index.html/x',
])('a malformed address (%#) gives no other file and no 500', async (path) => {
  const { status, bytes } = await nobody.get(`/app/${path}`)
  expect(status).toBeLessThan(500)
  expect(String(bytes)).not.toBe('private')
})

test("the API's replies are neither cached nor sniffed", async () => {
  expect((await nobody.get('/clients')).headers).toMatchObject({
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
  })
})
