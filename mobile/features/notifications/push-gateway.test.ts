import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { POLL_MS, createPollingGateway } from './push-gateway'
import type { Notification } from '@portal/contract/notifications'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

const at = (minute: number) =>
  ({
    id: `n${minute}`,
    created_at: `2027-01-11T09:0${minute}:00.000Z`,
  }) as Notification

async function listen(waiting: Array<Notification>) {
  const fetchUnread = vi.fn().mockResolvedValue(waiting)
  const focus = {
    isFocused: vi.fn(() => true),
    subscribe: vi.fn((_: () => void) => () => {}),
  }
  const handler = vi.fn()
  const stop = createPollingGateway({ fetchUnread, focus }).onReceive(handler)
  await vi.advanceTimersByTimeAsync(0)
  return { fetchUnread, focus, handler, stop }
}

const nextPoll = () => vi.advanceTimersByTimeAsync(POLL_MS)

test('announces what arrives once, and not what was already waiting', async () => {
  const { fetchUnread, handler } = await listen([at(2)])
  fetchUnread.mockResolvedValue([at(3), at(2), at(1)])
  await nextPoll()
  await nextPoll()
  expect(handler.mock.calls).toEqual([[[at(3)]]])
})

test('goes on after a failed poll', async () => {
  const { fetchUnread, handler } = await listen([])
  fetchUnread.mockRejectedValueOnce(new Error()).mockResolvedValue([at(1)])
  await nextPoll()
  await nextPoll()
  expect(handler.mock.calls).toEqual([[[at(1)]]])
})

test('rests in the background, asks at once on return, and stops', async () => {
  const { fetchUnread, focus, stop } = await listen([])
  focus.isFocused.mockReturnValue(false)
  await nextPoll()
  expect(fetchUnread).toHaveBeenCalledTimes(1)

  focus.isFocused.mockReturnValue(true)
  focus.subscribe.mock.calls[0][0]()
  stop()
  await nextPoll()
  expect(fetchUnread).toHaveBeenCalledTimes(2)
})
