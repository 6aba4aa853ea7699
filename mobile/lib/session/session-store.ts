import { cacheStore } from '@/lib/device/cache-store'
import { secureStore } from '@/lib/device/secure-store'
import { createStore, useStore } from '@/lib/store'
import { originOf } from './server-address'
import { rememberServer, serverOrigin } from './server-origin'
import type { Profile, SignedIn } from '@portal/contract/session'

const KEY = 'session'

export interface Session extends SignedIn {
  origin: string
}

function stored(): Session | null {
  const saved = secureStore.get(KEY)
  return saved ? (JSON.parse(saved) as Session) : null
}

export const session = createStore(stored())
secureStore.watch(KEY, () => session.set(stored()))

/** Names whose data this is: one server, one user, one company. */
export function accountKey({ origin, profile }: Session): string {
  return [origin, profile.id, profile.role, profile.client_id].join(' ')
}

function replace(next: Session | null): void {
  const previous = session.get()
  secureStore.set(KEY, next && JSON.stringify(next))
  session.set(next)
  if (!next || !previous || accountKey(next) !== accountKey(previous)) {
    void cacheStore.wipe()
  }
}

/** Takes the reply of a sign-in or of a switch of company. The layouts then lead home. */
export function startSession({ token, profile }: SignedIn): void {
  const origin = serverOrigin.get()
  if (origin) replace({ origin, token, profile })
}

/** Forgets the token and the cached data. Queued uploads wait for the next sign-in. */
export function endSession(): void {
  replace(null)
}

export function updateProfile(profile: Profile): void {
  const current = session.get()
  if (current?.profile.id !== profile.id) return
  if (JSON.stringify(current.profile) !== JSON.stringify(profile))
    replace({ ...current, profile })
}

/** Points a phone at a server, or throws a refusal. Nothing of the old server goes along. */
export function chooseServer(address: string): void {
  const origin = originOf(address)
  if (origin === serverOrigin.get()) return
  endSession()
  rememberServer(origin)
}

/** Null when signed out. Screens behind sign-in use `useProfile`. */
export function useSession(): Session | null {
  return useStore(session)
}
