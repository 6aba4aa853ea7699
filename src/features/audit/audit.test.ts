import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'

const server = await useServer()

test('the owner reads who did what, by client and by person, newest first', async () => {
  const office = await createOffice(server)
  const client = await office.addClient({ name: 'Kaya Gıda' })
  const staff = await office.addStaff([client])
  server.setNow('2027-01-10T09:00:00Z')
  const sent = await upload(await office.addLogin(client), {
    name: 'Şubat.pdf',
  })
  server.setNow('2027-01-10T10:00:00Z')
  await staff.get(`/documents/${sent.body.id}/file`)
  await office.owner.patch('/office', { name: 'Yeni Ofis' })

  const trail = async (query) =>
    (await office.owner.get(`/audit?${query}`)).body.items
  const file = {
    subject: 'document',
    subject_name: 'Şubat.pdf',
    client_name: 'Kaya Gıda',
  }
  const download = { ...file, action: 'download', actor_name: 'Mehmet Demir' }
  expect(await trail(`client_id=${client.id}`)).toMatchObject([
    download,
    { ...file, action: 'create', actor_name: 'Zeynep Kaya' },
  ])
  expect(await trail(`actor_id=${staff.id}`)).toMatchObject([download])
  expect(await trail('action=update')).toMatchObject([{ subject: 'office' }])
})

test('events of one instant are paged without a gap or a repeat', async () => {
  const office = await createOffice(server)
  const clients = await Promise.all(
    [1, 2, 3, 4, 5].map(() => office.addClient()),
  )
  const client_ids = clients.map(({ id }) => id)
  await office.owner.post('/requests', {
    client_ids,
    category: 'receipt',
    note: 'x',
    period: '2026-12',
  })

  const seen = []
  let cursor = ''
  while (cursor !== null) {
    const { body } = await office.owner.get(`/audit?limit=2&cursor=${cursor}`)
    seen.push(...body.items)
    cursor = body.next_cursor
  }
  expect(seen.map(({ client_id }) => client_id).sort()).toEqual(
    client_ids.sort(),
  )
  expect(seen[0].detail).toEqual({ category: 'receipt', period: '2026-12' })
})
