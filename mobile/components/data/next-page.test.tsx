import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Text } from 'react-native'
import { usePagedRead } from '@/lib/api'
import { whenIdle } from '@/lib/device/when-idle'
import { createQueryClient, refreshReplies } from '@/lib/session/query-cache'
import { NextPage } from './next-page'
import { ShowMore } from './show-more'

const REPLY_MS = 10
const mockApi = { call: jest.fn() }
const askForMore = createRef()
let queries

jest.mock('@/lib/device/when-idle', () => ({ whenIdle: jest.fn() }))
jest.mock('@/lib/session/account', () => ({ useApi: () => mockApi }))

function List() {
  const list = usePagedRead({ path: '/numbers' }, {})
  return (
    <>
      <Text testID="rows">{list.items.join()}</Text>
      <NextPage ref={askForMore} query={list} />
      <ShowMore query={list} />
    </>
  )
}

const scrollToEnd = () => askForMore.current()
const refresh = () => void refreshReplies(queries)
const showMore = () => fireEvent.press(screen.getByRole('button'))

/** Does all the steps before any reply comes. */
async function rowsAfter(...steps) {
  for (const step of steps) await act(async () => step())
  await act(() => jest.advanceTimersByTimeAsync(20 * REPLY_MS))
  return screen.getByTestId('rows').props.children
}

beforeEach(async () => {
  jest.useFakeTimers()
  whenIdle.mockReset()
  mockApi.call.mockImplementation(async (_, { query: { cursor = 1 } }) => {
    await new Promise((resolve) => setTimeout(resolve, REPLY_MS))
    return { items: [cursor], next_cursor: cursor + 1 }
  })
  queries = createQueryClient()
  render(
    <QueryClientProvider client={queries}>
      <List />
    </QueryClientProvider>,
  )
  await rowsAfter()
})

test('only the page that scrolling asks for waits for an idle moment', async () => {
  let becomeIdle
  whenIdle.mockImplementation(
    () => new Promise((resolve) => (becomeIdle = resolve)),
  )
  expect(await rowsAfter(scrollToEnd)).toBe('1')
  expect(await rowsAfter(becomeIdle)).toBe('1,2')
  expect(await rowsAfter(refresh)).toBe('1,2')
  expect(await rowsAfter(showMore)).toBe('1,2,3')
  expect(whenIdle).toHaveBeenCalledTimes(1)
})

test.each([
  ['is under way', [refresh, scrollToEnd, scrollToEnd]],
  ['interrupts it', [scrollToEnd, refresh]],
])('the next page comes, once, though a refresh %s', async (_, steps) => {
  expect(await rowsAfter(...steps)).toBe('1,2')
})

test('a page that failed is not asked for again unbidden', async () => {
  mockApi.call.mockRejectedValueOnce(new Error('Not now.'))
  expect(await rowsAfter(scrollToEnd)).toBe('1')
  expect(await rowsAfter(scrollToEnd)).toBe('1,2')
})

test('a list that was left asks for no more', async () => {
  mockApi.call.mockClear()
  await act(async () => scrollToEnd())
  screen.unmount()
  await jest.advanceTimersByTimeAsync(20 * REPLY_MS)
  expect(mockApi.call).toHaveBeenCalledTimes(1)
})
