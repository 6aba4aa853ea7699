import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { makeNationalId, makeTaxNo } from '@portal/domain/tax-numbers'
import { paperPdf } from '#/demo/papers/paper-pdf'
import {
  PASSWORD,
  accept,
  newAddress,
  registerOffice,
} from '#/testing/accounts'
import { upload } from '#/testing/papers'
import { confirmDrop, drop, slipOf } from '#/testing/returns'
import { ok } from '#/testing/separation/cases'
import { useServer } from '#/testing/use-server'
import { carryOutDeletions, pruneErasureLog } from './erasure'

const server = await useServer()
beforeEach(() => server.setNow('2027-01-26T09:00:00Z'))

const DAY_29 = '2027-02-24T20:59:00Z'
const DAY_30 = '2027-02-24T21:05:00Z'
const query = async (text, ...values) =>
  (await server.database.pool.query(text, values)).rows

async function runAt(instant) {
  server.setNow(instant)
  await server.jobs.runScheduled(carryOutDeletions)
  return server.takeMail()
}

/** The tables in which any row holds this text. */
async function tablesHolding(text) {
  const tables = await query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  )
  const holding = []
  for (const { tablename } of tables) {
    const rows = await query(
      `select from "${tablename}" t where strpos(t::text, $1) > 0 limit 1`,
      text,
    )
    if (rows.length > 0) holding.push(tablename)
  }
  return holding
}

async function filesOf(officeId) {
  const keys = []
  for await (const { key } of server.services.files.list(officeId))
    keys.push(key)
  return keys
}

const signIn = async ({ email }) =>
  (await server.nobody.post('/auth/login', { email, password: PASSWORD }))
    .status

/** An office in which a staff member and a client's login have used every feature. */
async function livedIn(kind = 'person') {
  const owner = await registerOffice(server)
  const staff = await accept(
    server,
    await owner.post('/staff', {
      email: newAddress(),
      display_name: `Mehmet ${randomUUID()}`,
    }),
  )
  const client = await ok(
    staff.post('/clients', {
      name: 'Zeynep Kaya',
      kind,
      book_type: 'business_account',
      track_from: '2026-01',
      ...(kind === 'person'
        ? { national_id: makeNationalId(1) }
        : { tax_no: makeTaxNo(1) }),
      officers: [{ full_name: 'Ali Kaya', role: 'manager' }],
    }),
  )
  const invite = () =>
    staff.post(`/clients/${client.id}/invite`, { email: newAddress() })
  const login = await accept(server, await invite())
  const [client_id, client_ids] = [client.id, [client.id]]

  const asked = await ok(
    staff.post(
      '/requests',
      { client_ids, category: 'other', note: '' },
      { 'idempotency-key': 'a' },
    ),
  )
  await ok(staff.post('/reminders', { client_ids }))
  await ok(
    staff.post('/standing-requests', {
      client_ids,
      categories: ['receipt'],
      send_day: 1,
      due_day: 10,
    }),
  )
  const kept = [
    await ok(
      upload(login, { category: 'other', request_id: asked.items[0].id }),
    ),
    await ok(upload(login, { category: 'receipt' })),
    await ok(upload(staff, { client_id })),
  ]
  const bytes = await paperPdf([['Sağlık raporu']])
  const personal = await ok(upload(login, { category: 'other', bytes }))
  await ok(staff.post('/documents/accept', { client_id }))
  await ok(staff.get('/documents/archive'))
  await ok(confirmDrop(staff, await drop(staff, await slipOf(client))))
  await ok(
    owner.post('/return-extensions', {
      type: 'vat',
      period: '2027-01',
      due_date: '2027-03-05',
      client_ids,
    }),
  )
  const slot = await ok(
    staff.post('/slots', { starts_at: '2027-03-10T09:00:00Z', minutes: 30 }),
  )
  const appointment = await ok(
    login.post('/appointments', { slot_id: slot.id }),
  )
  await ok(
    staff.patch(`/appointments/${appointment.id}`, { status: 'approved' }),
  )
  const task = await ok(
    staff.post('/tasks', {
      title: 'Bordro',
      rule: 'monthly',
      day: 5,
      client_id,
    }),
  )
  await ok(staff.post(`/tasks/${task.id}/done`))
  await ok(
    staff.post('/invoices', {
      client_id,
      lines: [{ number: '1', date: '2027-01-02', net: '1', vat_rate: 0 }],
    }),
  )
  for (const user of [staff, login]) {
    await ok(user.post('/assistant', { text: 'eksik evrak' }))
    await ok(user.put('/notification-settings', { muted: [], mail: false }))
    await server.nobody.post('/auth/code/request', { email: user.email })
  }
  await server.takeMail()
  return {
    owner,
    staff,
    login,
    invite,
    kept,
    personal,
    officeId: owner.profile.office_id,
  }
}

const opens = async (user, { id }) =>
  (await user.get(`/documents/${id}/file`)).status === 200

describe('erasure', { timeout: 120_000 }, () => {
  it('can unlink a person from every table', async () => {
    const blocking = await query(
      "select conname from pg_constraint where confrelid = 'profiles'::regclass and confdeltype not in ('c', 'n')",
    )
    expect(blocking).toEqual([])
  })

  // Each deleted row looks up what refers to it, so a closing office would take quadratic time.
  it('finds what refers to a deleted row by an index', async () => {
    const unindexed = await query(`
      select conname from pg_constraint k
      where contype = 'f' and connamespace = 'public'::regnamespace and cardinality(conkey) > 1
        and not exists (
          select from pg_index i
          where i.indrelid = k.conrelid
            and (i.indpred is null or pg_get_expr(i.indpred, i.indrelid) ~ '^\\(\\w+ IS NOT NULL\\)$')
            and (i.indkey[0] = k.conkey[2] or array[i.indkey[0], i.indkey[1]] = k.conkey[1:2]))`)
    expect(unindexed).toEqual([])
  })

  it("removes a client's login and personal files on day 30, and keeps the records", async () => {
    const { owner, login, kept, personal, officeId } = await livedIn()
    const [{ file_key }] = await query(
      'select file_key from documents where id = $1',
      personal.id,
    )
    const copies = async () =>
      (await filesOf(officeId)).filter((key) => key.startsWith(file_key))
    const { id } = await ok(login.post('/deletion-requests'))

    await runAt(DAY_29)
    expect([await signIn(login), await copies()]).toEqual([
      200,
      [expect.any(String), expect.any(String)],
    ])

    const mail = await runAt(DAY_30)
    expect(mail).toMatchObject([
      { to: login.email, text: expect.stringContaining(id) },
    ])
    expect((await login.get('/me')).status).toBe(401)
    expect(await tablesHolding(login.email)).toEqual([])
    expect(await tablesHolding(login.id)).toEqual([])
    expect(await signIn(login)).not.toBe(200)
    expect([await opens(owner, personal), await copies()]).toEqual([false, []])
    for (const document of kept) expect(await opens(owner, document)).toBe(true)
    expect((await ok(owner.get('/deletion-requests'))).items).toMatchObject([
      { id, status: 'done', user_id: null, display_name: null },
    ])

    expect(await runAt('2027-02-26T09:00:00Z')).toEqual([])
    expect(
      await query('select * from erasure_log where office_id = $1', officeId),
    ).toMatchObject([{ id, role: 'client', logins: 1, documents: 1 }])
  })

  it.each(['company', 'person with a second login'])(
    'keeps every file of a %s',
    async (kind) => {
      const { owner, login, invite, personal } = await livedIn(
        kind.split(' ')[0],
      )
      if (kind !== 'company') await accept(server, await invite())
      await ok(login.post('/deletion-requests'))
      await runAt(DAY_30)
      expect((await login.get('/me')).status).toBe(401)
      expect(await opens(owner, personal)).toBe(true)
    },
  )

  it('removes a staff member, and leaves their work to the owner', async () => {
    const { owner, staff, login, kept, personal } = await livedIn()
    await ok(staff.post('/deletion-requests'))
    await runAt(DAY_30)
    for (const trace of [staff.id, staff.email, staff.profile.display_name]) {
      expect(await tablesHolding(trace)).toEqual([])
    }
    for (const document of [...kept, personal])
      expect(await opens(login, document)).toBe(true)
    expect((await ok(owner.get('/tasks'))).items).toMatchObject([
      { assignee: owner.id },
    ])
    expect((await ok(owner.get('/appointments'))).items).toMatchObject([
      { status: 'approved' },
    ])
  })

  it('carries out a request whose login the office has removed meanwhile', async () => {
    const { owner, login, personal } = await livedIn()
    const { id } = await ok(login.post('/deletion-requests'))
    await ok(
      owner.delete(`/clients/${login.profile.client_id}/logins/${login.id}`),
    )
    await runAt(DAY_30)
    expect(await tablesHolding(login.email)).toEqual([])
    expect(await tablesHolding(id)).toContain('erasure_log')
    expect(await opens(owner, personal)).toBe(true)
  })

  it('closes a whole office, keeping only the log, and touches no other', async () => {
    const neighbour = await livedIn()
    const { owner, staff, login, officeId } = await livedIn()
    const close_office = {
      office_name: owner.profile.office_name,
      password: PASSWORD,
    }
    await ok(login.post('/deletion-requests'))
    const { id } = await ok(owner.post('/deletion-requests', { close_office }))
    server.setNow('2027-01-28T09:00:00Z')
    await ok(staff.post('/deletion-requests'))
    const mail = await runAt(DAY_30)

    expect(mail.map(({ to }) => to).sort()).toEqual(
      [owner.email, staff.email, login.email].sort(),
    )
    expect(mail.find(({ to }) => to === owner.email).text).toContain(id)

    expect(await tablesHolding(officeId)).toEqual(['erasure_log'])
    expect(await filesOf(officeId)).toEqual([])
    for (const user of [owner, staff, login]) {
      expect(await tablesHolding(user.email)).toEqual([])
      expect(await signIn(user)).not.toBe(200)
    }
    expect(
      await query(
        'select closed_office, logins from erasure_log where office_id = $1 order by 1',
        officeId,
      ),
    ).toEqual([
      { closed_office: false, logins: 1 },
      { closed_office: true, logins: 2 },
    ])
    expect(await opens(neighbour.login, neighbour.personal)).toBe(true)

    for (const [now, holding] of [
      ['2030-02-24T09:00:00Z', ['erasure_log']],
      ['2030-02-25T09:00:00Z', []],
    ]) {
      server.setNow(now)
      await server.jobs.runScheduled(pruneErasureLog)
      expect(await tablesHolding(officeId)).toEqual(holding)
    }
  })
})
