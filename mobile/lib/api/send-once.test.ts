import { expect, test, vi } from 'vitest'
import { ApiError } from '@portal/api-client'
import { createSendOnce } from './send-once'

function setUp() {
  const clock = { now: 0 }
  let keys = 0
  const sendOnce = createSendOnce(
    () => `key-${(keys += 1)}`,
    () => clock.now,
  )
  const send = vi.fn().mockResolvedValue('reply')
  const write = (signature = 'save') => sendOnce(signature, send).reply
  return { clock, send, write, sentKeys: () => send.mock.calls.flat() }
}
const failure = (status: number) =>
  new ApiError(status, { code: 'test', message: '' })

test('a double tap sends once, whether or not the reply came between', async () => {
  const { clock, write, sentKeys } = setUp()
  expect(await Promise.all([write(), write()])).toEqual(['reply', 'reply'])
  clock.now += 200
  await write()
  expect(sentKeys()).toEqual(['key-1'])
})

test('the same write is a new one later, or after another write', async () => {
  const { clock, write, sentKeys } = setUp()
  await write()
  clock.now += 1000
  await write()
  await write('undo')
  await write()
  expect(sentKeys()).toEqual(['key-1', 'key-2', 'key-3', 'key-4'])
})

test('a write without an answer is retried under its key, and a refused one under a new key', async () => {
  const { send, write, sentKeys } = setUp()
  send.mockRejectedValueOnce(failure(0)).mockRejectedValueOnce(failure(422))
  await expect(write()).rejects.toMatchObject({ status: 0 })
  await expect(write()).rejects.toMatchObject({ status: 422 })
  await write()
  expect(sentKeys()).toEqual(['key-1', 'key-1', 'key-2'])
})
