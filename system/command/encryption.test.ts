import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { get } from 'node:https'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { PASSWORD, newAddress } from '#/testing/accounts'
import { freePort } from '#/testing/free-port'
import { canRun, newDataDir, scratchFolder, serve } from '../support/scratch'

test.runIf(canRun('openssl', 'version'))(
  'it serves HTTPS from a certificate and key',
  async () => {
    const folder = scratchFolder()
    const [TLS_CERT, TLS_KEY] = [join(folder, 'cert'), join(folder, 'key')]
    execFileSync(
      'openssl',
      [
        ...'req -x509 -newkey rsa:2048 -nodes -subj /CN=portal'.split(' '),
        ...['-addext', 'subjectAltName=IP:127.0.0.1'],
        ...['-out', TLS_CERT, '-keyout', TLS_KEY],
      ],
      { stdio: 'ignore' },
    )
    const PORT = String(await freePort())
    const PUBLIC_URL = `https://127.0.0.1:${PORT}`
    await serve({ DATA_DIR: newDataDir(), PORT, PUBLIC_URL, TLS_CERT, TLS_KEY })

    const call = get(`${PUBLIC_URL}/health`, { ca: readFileSync(TLS_CERT) })
    const [reply] = await once(call, 'response')
    expect(reply.resume().statusCode).toBe(200)
    expect(reply.headers['strict-transport-security']).toMatch(/^max-age=/)
    await expect(fetch(`http://127.0.0.1:${PORT}/health`)).rejects.toThrow()
  },
)

test('behind a proxy it answers only what came over HTTPS, and registering takes the printed code', async () => {
  const PORT = String(await freePort())
  const server = await serve({
    DATA_DIR: newDataDir(),
    PORT,
    PUBLIC_URL: 'https://portal.example.com',
    TRUST_PROXY: '127.0.0.1',
  })
  const [, setup_code] = await server.printed(/Set-up code: (\S+)/)
  async function register(protocol, fields) {
    const reply = await fetch(`http://127.0.0.1:${PORT}/auth/register`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-proto': protocol,
      },
      body: JSON.stringify({
        office_name: 'Yılmaz',
        email: newAddress(),
        password: PASSWORD,
        ...fields,
      }),
    })
    return reply.json()
  }

  expect(await register('http', { setup_code })).toMatchObject({
    code: 'not_encrypted',
  })
  expect(await register('https', {})).toHaveProperty('fields.setup_code')
  expect(await register('https', { setup_code })).toHaveProperty('token')
})
