import { Directory, Paths } from 'expo-file-system'
import { openEncryptedStore } from './encrypted-store'

export interface CacheStore {
  read: () => Promise<string | undefined>
  write: (value: string) => Promise<void>
  wipe: () => Promise<void>
}

const KEY = 'replies'

// Neither iOS nor Android backs up the cache folder.
const store = openEncryptedStore('cache', new Directory(Paths.cache, 'replies'))

/** The last copy of the server's replies. */
export const cacheStore: CacheStore = {
  read: () => Promise.resolve(store.getString(KEY)),
  write: (value) => Promise.resolve(store.set(KEY, value)),
  wipe: () => Promise.resolve(store.clearAll()),
}
