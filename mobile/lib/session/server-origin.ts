import { page } from '@/lib/device/page'
import { secureStore } from '@/lib/device/secure-store'
import { createStore, useStore } from '@/lib/store'

const KEY = 'server'

/** A browser's server is the one that served it. A phone is told. */
export const canChooseServer = page.origin === null

export const serverOrigin = createStore(page.origin ?? secureStore.get(KEY))

export function useServerOrigin(): string | null {
  return useStore(serverOrigin)
}

export function rememberServer(origin: string): void {
  secureStore.set(KEY, origin)
  serverOrigin.set(origin)
}
