import { pino } from 'pino'
import { expect, test, vi } from 'vitest'
import { createOffice } from '#/testing/builders'
import { sendList } from '#/testing/client-lists'
import { formOf } from '#/testing/http-caller'
import { upload } from '#/testing/papers'
import { useServer } from '#/testing/use-server'

// With so little time, any work exhausts its worker.
vi.mock('#/integrations/workers/workers', async (original) => {
  const workers = await original()
  const defineWorker = (settings) =>
    workers.defineWorker({ ...settings, timeoutMs: 1 })
  return { ...workers, defineWorker }
})

const logged = []
const log = pino({ level: 'error' }, { write: (line) => logged.push(line) })
const server = await useServer({ log })

test('a list that exhausts its reader is refused', async () => {
  const { owner } = await createOffice(server)
  const reply = await sendList(owner, [
    'Ünvan;Vergi No',
    'Işık Gıda;1002003001',
  ])
  expect(reply.status).toBe(413)
  expect(reply.body.code).toBe('sheet_too_heavy')
})

const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')

test.each([
  ['a HEIC', (owner, client_id) => upload(owner, { client_id, bytes: heic })],
  [
    'a scan',
    (owner) => owner.post('/assistant', formOf({}, ['a.pdf', '%PDF-1.7'])),
  ],
  [
    'a paste',
    (owner) => owner.post('/assistant', { text: '100;20\n'.repeat(1000) }),
  ],
  ['an export', (owner) => owner.get('/clients/export')],
])('%s that exhausts its worker is refused, and logged', async (_, send) => {
  const { owner, addClient } = await createOffice(server)
  const { status, body } = await send(owner, (await addClient()).id)
  expect([status, body.code]).toEqual([413, 'too_heavy'])
  expect(logged.splice(0)).toHaveLength(1)
})
