import { clear, createStore, get, set } from 'idb-keyval'
import type { CacheStore } from './cache-store'

const KEY = 'replies'
const store = createStore('cache', 'replies')

export const cacheStore: CacheStore = {
  read: () => get<string>(KEY, store),
  write: (value) => set(KEY, value, store),
  wipe: () => clear(store),
}
