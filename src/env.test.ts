import { resolve } from 'node:path'
import { expect, test } from 'vitest'
import { readSettings } from './env'

const proxied = {
  TRUST_PROXY: '10.0.0.0/8, ::1',
  PUBLIC_URL: 'https://a.example.com/',
}

test('by default it is local, embedded and open to register', () => {
  expect(readSettings({ DATA_DIR: 'data', DATABASE_URL: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    databaseUrl: undefined,
    registrationOpen: true,
    backupDir: resolve('data-backups'),
  })
})

test('a public server closes registration, unless told otherwise', () => {
  expect(readSettings({ ...proxied, HOST: '0.0.0.0' })).toMatchObject({
    publicUrl: 'https://a.example.com',
    trustedProxies: ['10.0.0.0/8', '::1'],
    registrationOpen: false,
  })
  expect(
    readSettings({ ...proxied, REGISTRATION: 'open' }).registrationOpen,
  ).toBe(true)
})

test("mail comes from the account's own address", () => {
  const SMTP_URL = 'smtps://ofis%40example.com:pass@mail.example.com'
  expect(readSettings({ SMTP_URL }).smtp.from).toBe('ofis@example.com')
})

test.each([
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ HOST: '0.0.0.0' }, 'would serve plain HTTP beyond this machine'],
  [{ TLS_CERT: 'cert.pem' }, 'must be set together'],
  [
    { ...proxied, PUBLIC_URL: 'http://a.example.com' },
    'PUBLIC_URL must be the https://',
  ],
  [{ ...proxied, TRUST_PROXY: 'true' }, "TRUST_PROXY must be the proxy's IP"],
  [{ PUBLIC_URL: 'https://a.example.com/portal' }, 'with no path'],
  [{ DATABASE_URL: 'mysql://x' }, 'DATABASE_URL must be'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL must be'],
  [{ S3_URL: 'https://files.example.com' }, 'S3_URL must be'],
  [
    { S3_URL: 'https://a:b@example.com/files', DATABASE_URL: 'postgres://x' },
    'SECRET must be set',
  ],
  [{ DATA_DIR: 'data', BACKUP_DIR: 'data/backups' }, 'outside DATA_DIR'],
])('%o is refused', (env, sentence) => {
  expect(() => readSettings(env)).toThrow(sentence)
})
