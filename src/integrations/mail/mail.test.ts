import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { mailOutbox } from '#/db/schema/mail-outbox'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { createSmtpTransport } from './smtp-transport'

let received, down
const refuse = (responseCode) =>
  Object.assign(new Error('no'), { responseCode })
const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  onConnect: (_session, done) => done(down ? refuse(421) : undefined),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('unknown') ? refuse(550) : undefined),
  onData: (stream, _session, done) =>
    simpleParser(stream).then((mail) => {
      received.push(mail)
      done()
    }),
})
await once(smtp.listen(0, '127.0.0.1'), 'listening')
afterAll(() => smtp.close())

const server = await useServer({
  mailTransport: createSmtpTransport({
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    from: 'portal@example.com',
  }),
})
const office = await createOffice(server)
const login = await office.addLogin(await office.addClient())
const mail = { to: 'a@example.com', subject: 'Giriş kodu', text: 'Kod: 481516' }
const waiting = () => server.db.select().from(mailOutbox)

async function send(...mails) {
  await login.inScope((scope) => server.services.mail.send(scope, mails))
  await server.jobs.runQueued()
}

async function retryAt(instant) {
  server.setNow(instant)
  await server.jobs.runScheduled({ name: 'retry-mail' })
}

beforeEach(() => {
  received = []
  down = false
  server.setNow('2027-01-06T09:00:00Z')
})

test('a mail arrives with its Turkish letters, and leaves the outbox', async () => {
  await send({ ...mail, fromName: 'Işık Müşavirlik' })
  expect(received).toHaveLength(1)
  expect(received[0].subject).toBe('Giriş kodu')
  expect(received[0].text.trim()).toBe('Kod: 481516')
  expect(received[0].from.value).toEqual([
    { name: 'Işık Müşavirlik', address: 'portal@example.com' },
  ])
  expect(await waiting()).toEqual([])
})

test('line breaks in a name or a subject add no header', async () => {
  const text = 'x\r\nBcc: b@example.com'
  await send({ ...mail, subject: text, fromName: text })
  expect(received[0].headers.has('bcc')).toBe(false)
  expect(received[0].from.value).toHaveLength(1)
})

test('a rolled-back transaction sends nothing', async () => {
  const failing = login.inScope(async (scope) => {
    await server.services.mail.send(scope, [mail])
    throw new Error('refused later')
  })
  await expect(failing).rejects.toThrow('refused later')
  await server.jobs.runQueued()
  expect(received).toEqual([])
})

test('mail waits, encrypted, while the mail server is down, and then goes once', async () => {
  down = true
  await send(mail)
  expect(JSON.stringify(await waiting())).toMatch(/sealed_mail/)
  expect(JSON.stringify(await waiting())).not.toMatch(/481516|example\.com/)
  expect(await login.inScope(({ db }) => db.$count(mailOutbox))).toBe(0)

  down = false
  await retryAt('2027-01-06T09:01:00Z')
  await retryAt('2027-01-06T10:00:00Z')
  expect(received).toHaveLength(1)
})

test('an expired mail is dropped unsent', async () => {
  down = true
  await send({ ...mail, expiresAt: new Date('2027-01-06T09:10:00Z') })
  down = false
  await retryAt('2027-01-06T09:10:00Z')
  expect(received).toEqual([])
  expect(await waiting()).toEqual([])
})

test('an unknown address holds up none of a large batch', async () => {
  await send({ ...mail, to: 'unknown@example.com' }, ...Array(52).fill(mail))
  expect(received).toHaveLength(52)
  expect(await waiting()).toEqual([])
})

test('a last mail is tried again while the mail server is down', async () => {
  down = true
  await login.inScope((scope) => server.services.mail.sendLast(scope, mail))
  await server.jobs.runQueued()
  down = false
  await server.database.pool.query('update pgboss.job set start_after = now()')
  await server.jobs.runQueued()
  expect(received).toHaveLength(1)
})
