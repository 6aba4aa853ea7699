import { expect, test, vi } from 'vitest'
import { createOffice } from '#/testing/builders'
import { sendList } from '#/testing/client-lists'
import { useServer } from '#/testing/use-server'

// With so little time, any list exhausts its reader.
vi.mock('#/integrations/workers/workers', async (original) => {
  const workers = await original()
  const defineWorker = (settings) =>
    workers.defineWorker({ ...settings, timeoutMs: 1 })
  return { ...workers, defineWorker }
})

const server = await useServer()

test('a list that exhausts its reader is refused', async () => {
  const { owner } = await createOffice(server)
  const reply = await sendList(owner, [
    'Ünvan;Vergi No',
    'Işık Gıda;1002003001',
  ])
  expect(reply.status).toBe(413)
  expect(reply.body.code).toBe('sheet_too_heavy')
})
