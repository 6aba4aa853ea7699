import { cacheStore } from '@/lib/device/cache-store'
import { persistenceFor } from './offline-copy'
import { accountKey, endSession, session } from './session-store'

const signedIn = {
  origin: 'https://office.example.com',
  token: 'token',
  profile: { id: 'user', role: 'owner' },
}
const [one, two, three, four] = [1, 2, 3, 4].map((id) => ({ items: [{ id }] }))
const write = jest.spyOn(cacheStore, 'write')
let persister
let replies = 0

beforeEach(() => {
  jest.useFakeTimers()
  write.mockClear()
  session.set(signedIn)
  persister = persistenceFor(accountKey(signedIn)).persister
})

function receive(...pages) {
  const data = { pages, pageParams: pages.map((_, index) => index) }
  const list = {
    queryKey: ['replies', '/clients', {}, 'pages'],
    state: { data, dataUpdatedAt: (replies += 1) },
  }
  void persister.persistClient({ clientState: { queries: [list] } })
}

async function keptPages() {
  await jest.runAllTimersAsync()
  const copy = await persister.restoreClient()
  return copy?.clientState.queries[0].state.data.pages
}

test('a long list is saved again only when a page that is kept changes', async () => {
  receive(one, two, three)
  expect(await keptPages()).toEqual([one, two])
  receive(one, two, three, four)
  expect(await keptPages()).toEqual([one, two])
  expect(write).toHaveBeenCalledTimes(1)
  receive(one, three, four)
  expect(await keptPages()).toEqual([one, three])
})

test('a save that has begun does not outlive a sign-out', async () => {
  receive(one)
  endSession()
  expect(await keptPages()).toBeUndefined()
})
