import { expect, test } from 'vitest'
import { makeNationalId } from '@portal/domain/tax-numbers'
import { auditEvents } from '#/db/schema/audit'
import { clientNotes } from '#/db/schema/clients'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'

const server = await useServer()
const kaya = { name: 'Kaya Gıda', tax_no: '1234567890' }
const partner = (full_name, share_pct) => ({
  full_name,
  role: 'partner',
  share_pct,
})

async function addKaya() {
  const office = await createOffice(server)
  const { body: client } = await office.owner.post('/clients', {
    ...kaya,
    phone: '0212 000 00 00',
    notes: 'Geç öder',
    officers: [partner('Zeynep Kaya', 100)],
  })
  const url = `/clients/${client.id}`
  return {
    ...office,
    client,
    url,
    edit: (changes) => office.owner.patch(url, changes),
  }
}

test('changes only what is sent, and records which fields', async () => {
  const { owner, client, url, edit } = await addKaya()
  const { body } = await edit({
    name: 'Zirve Gıda',
    phone: null,
    tax_no: kaya.tax_no,
  })
  expect(body).toEqual({
    ...client,
    name: 'Zirve Gıda',
    phone: null,
    version: 2,
  })
  expect((await owner.get(url)).body).toEqual(body)
  expect((await owner.get('/clients?q=zirve zeynep')).body.items).toHaveLength(
    1,
  )
  const events = await owner.inScope(({ db }) => db.select().from(auditEvents))
  expect(events).toContainEqual(
    expect.objectContaining({
      action: 'update',
      detail: { fields: ['name', 'phone'] },
    }),
  )
})

test('replaces officers and clears notes', async () => {
  const { owner, url, edit } = await addKaya()
  await edit({
    officers: [partner('Can Ak', 50), partner('Ada Ak', 50)],
    notes: '',
  })
  expect((await owner.get(url)).body).toMatchObject({
    officers: [partner('Can Ak', 50), partner('Ada Ak', 50)],
    notes: null,
  })
  expect((await owner.get('/clients?q=zeynep')).body.items).toEqual([])
})

test('refuses the second of two edits of one version, with the current state', async () => {
  const { edit } = await addKaya()
  const replies = await Promise.all([
    edit({ notes: 'A', version: 1 }),
    edit({ notes: 'B', version: 1 }),
  ])
  const [won, lost] = replies.sort((a, b) => a.status - b.status)
  expect([won.status, lost.status]).toEqual([200, 409])
  expect(lost.body.current).toEqual(won.body)
})

test('does not take a save that is sent again for a conflict', async () => {
  const { edit } = await addKaya()
  const changes = { officers: [partner('Can Ak', 50)], version: 1 }
  const first = await edit(changes)
  expect((await edit(changes)).body).toEqual(first.body)
})

test('checks the numbers of the client as a whole', async () => {
  const { edit } = await addKaya()
  expect((await edit({ tax_no: null })).status).toBe(422)
  const person = await edit({
    kind: 'person',
    tax_no: null,
    national_id: makeNationalId(1),
  })
  expect(person.body).toMatchObject({ kind: 'person', tax_no: null })
})

test('archives and restores', async () => {
  const { owner, url, edit } = await addKaya()
  const count = async (query) =>
    (await owner.get(`/clients${query}`)).body.items.length
  await edit({ archived: true })
  expect([await count(''), await count('?archived=true')]).toEqual([0, 1])
  expect((await owner.get(url)).body.archived).toBe(true)
  await edit({ archived: false })
  expect([await count(''), await count('?archived=true')]).toEqual([1, 0])
})

test('the database itself keeps office notes from the client', async () => {
  const { addLogin, client, url } = await addKaya()
  const login = await addLogin(client)
  expect((await login.get(url)).body).toMatchObject({
    name: kaya.name,
    notes: null,
  })
  expect(
    await login.inScope(({ db }) => db.select().from(clientNotes)),
  ).toEqual([])
  expect((await login.patch(url, { name: 'X' })).status).toBe(403)
})
