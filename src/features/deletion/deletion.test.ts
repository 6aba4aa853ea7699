import { beforeEach, describe, expect, it } from 'vitest'
import { headlineOf } from '@portal/contract/notification-headline'
import {
  PASSWORD,
  accept,
  newAddress,
  registerOffice,
} from '#/testing/accounts'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import { carryOutDeletions } from './erasure'

const server = await useServer()
beforeEach(() => server.setNow('2027-01-10T21:30:00Z'))

const requestsOf = async (user, query = '') =>
  (await user.get(`/deletion-requests${query}`)).body.items
const toldOf = async (owner) =>
  (await owner.get('/notifications')).body.items
    .filter(({ kind }) => kind === 'deletion_request')
    .map(({ ref_id }) => ref_id)
const closing = { office_name: 'yılmaz mali müşavirlik', password: PASSWORD }

describe('a deletion request', () => {
  it('is recorded once, and shown to the owner alone', async () => {
    const { owner, addClient, addLogin, addStaff } = await createOffice(server)
    const client = await addClient()
    const [login, staff] = [await addLogin(client), await addStaff([client])]
    const first = await login.post('/deletion-requests')
    expect([first.status, first.body]).toMatchObject([
      201,
      { user_id: login.id, status: 'received', due_date: '2027-02-10' },
    ])
    expect((await login.post('/deletion-requests')).body).toEqual(first.body)
    expect(await toldOf(owner)).toEqual([first.body.id])
    expect(await requestsOf(owner)).toMatchObject([
      { display_name: 'Zeynep Kaya' },
    ])
    expect(await requestsOf(owner, '?mine=true')).toEqual([])
    expect([await requestsOf(staff), await toldOf(staff)]).toEqual([[], []])
  })

  it('can be withdrawn by whoever made it, and by nobody else', async () => {
    const { owner, addStaff } = await createOffice(server)
    const staff = await addStaff()
    const { id } = (await staff.post('/deletion-requests')).body
    expect((await owner.delete(`/deletion-requests/${id}`)).status).toBe(403)
    expect((await staff.delete(`/deletion-requests/${id}`)).status).toBe(204)
    expect(await toldOf(owner)).toEqual([])
    server.setNow('2027-03-01T09:00:00Z')
    await server.jobs.runScheduled(carryOutDeletions)
    expect((await staff.get('/me')).status).toBe(200)
  })

  it("takes an owner's password and the office's name", async () => {
    const owner = await registerOffice(server)
    const close = (change) =>
      owner.post('/deletion-requests', {
        close_office: { ...closing, ...change },
      })
    expect((await owner.post('/deletion-requests')).body.code).toBe(
      'owner_must_choose',
    )
    for (const field of ['password', 'office_name']) {
      const refused = await close({ [field]: 'başka bir şey' })
      expect(Object.keys(refused.body.fields)).toEqual([
        `close_office.${field}`,
      ])
    }
    expect(await requestsOf(owner)).toEqual([])
    expect((await close()).body).toMatchObject({ closes_office: true })
  })

  it('tells everyone in the office that it closes, and that it does not', async () => {
    const owner = await registerOffice(server)
    const stranger = await (await createOffice(server)).addStaff()
    const email = newAddress()
    const staff = await accept(
      server,
      await owner.post('/staff', { email, display_name: 'Mehmet' }),
    )
    const { body: client } = await owner.post('/clients', {
      name: 'Kaya',
      kind: 'company',
      tax_no: '1234567890',
    })
    const login = await accept(
      server,
      await owner.post(`/clients/${client.id}/invite`, { email: newAddress() }),
    )
    const news = async (user) =>
      (await user.get('/notifications?unread=true')).body.items.map(
        (item) => headlineOf(item, 'client').en,
      )

    const { body } = await owner.post('/deletion-requests', {
      close_office: closing,
    })
    const warning = ['The office closes on 10.02.2027: download your documents']
    expect(await Promise.all([staff, login, stranger].map(news))).toEqual([
      warning,
      warning,
      [],
    ])

    await login.post('/notifications/read', {})
    await owner.delete(`/deletion-requests/${body.id}`)
    expect(await news(login)).toEqual(['The office is not closing after all'])
  })

  it('ends for both when the office is handed over', async () => {
    const owner = await registerOffice(server)
    const staff = await accept(
      server,
      await owner.post('/staff', {
        email: newAddress(),
        display_name: 'Mehmet',
      }),
    )
    expect(
      (await staff.post('/deletion-requests', { close_office: closing }))
        .status,
    ).toBe(403)
    await staff.post('/deletion-requests')
    await owner.post('/deletion-requests', { close_office: closing })
    await owner.post(`/staff/${staff.id}/ownership`, { password: PASSWORD })
    expect(await requestsOf(staff)).toEqual([])
    expect((await owner.post('/deletion-requests')).body).toMatchObject({
      role: 'staff',
      closes_office: false,
    })
  })
})
