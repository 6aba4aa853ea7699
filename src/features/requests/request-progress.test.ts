import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'

const server = await useServer()

async function arrange() {
  const { owner, addClient, addLogin } = await createOffice(server)
  const client = await addClient()
  const login = await addLogin(client)
  const { body } = await owner.post('/requests', {
    client_ids: [client.id],
    category: 'invoice',
  })
  const request_id = body.items[0].id
  const url = `/requests/${request_id}`
  return {
    owner,
    login,
    url,
    send: async () => (await upload(login, { request_id })).body,
    answer: (answer) => login.put(`${url}/answer`, { answer }),
    sendAsOffice: () => upload(owner, { request_id }),
    accept: (more) =>
      owner.post('/documents/accept', { client_id: client.id, ...more }),
    read: async () => (await login.get(url)).body,
    onHome: async () =>
      (await login.get('/requests?collecting=true')).body.items.length === 1,
  }
}

test('the first file fulfils it; it takes more until "that is all"', async () => {
  const { send, answer, accept, read, onHome } = await arrange()
  await Promise.all([send(), send(), send()])
  expect(await read()).toMatchObject({ status: 'fulfilled', file_count: 3 })
  expect(await onHome()).toBe(true)
  expect((await answer('nothing')).body.code).toBe('files_already_sent')

  expect((await answer('all_sent')).body.stage).toBe('all_sent')
  expect(await onHome()).toBe(false)
  await accept()
  expect((await read()).stage).toBe('accepted')
  expect((await answer('more')).body.code).toBe('request_closed')
})

test('a rejection keeps it open, whatever else is accepted, until a new file comes', async () => {
  const { owner, send, accept, read } = await arrange()
  const [blurred] = [await send(), await send()]
  await owner.post(`/documents/${blurred.id}/reject`, { reason: 'Okunmuyor' })
  await accept()
  expect(await read()).toMatchObject({
    status: 'open',
    reason: 'Okunmuyor',
    file_count: 1,
  })
  await send()
  expect(await read()).toMatchObject({ stage: 'some_sent', reason: null })
})

test('withdrawing the only file opens it again', async () => {
  const { login, send, answer, read } = await arrange()
  const file = await send()
  await answer('all_sent')
  await login.delete(`/documents/${file.id}`)
  expect(await read()).toMatchObject({ status: 'open', outcome: null })
})

test('a file for a cancelled request is kept and flagged, and changes nothing', async () => {
  const { owner, url, send, read } = await arrange()
  await owner.patch(url, { status: 'cancelled' })
  expect((await send()).late).toBe(true)
  expect((await read()).status).toBe('cancelled')
})

test('accepting the first files leaves it on the home for the rest', async () => {
  const { send, answer, accept, read, onHome } = await arrange()
  await send()
  await accept()
  expect(await onHome()).toBe(true)
  expect((await send()).late).toBe(false)
  await accept()
  expect((await read()).stage).toBe('some_sent')
  expect((await answer('all_sent')).body.stage).toBe('accepted')
})

test("after accepting and closing, only the client's file puts it back under review", async () => {
  const { send, sendAsOffice, accept, read } = await arrange()
  await send()
  await accept({ close: true })
  await sendAsOffice()
  expect((await read()).stage).toBe('accepted')
  expect((await send()).late).toBe(true)
  expect((await read()).stage).toBe('some_sent')
})
