import { createApiClient } from '@portal/api-client'
import { logout } from '@portal/contract/auth'
import { endSession, startSession } from '@/lib/session'
import { session } from '@/lib/session/session-store'
import type { SignedIn } from '@portal/contract/session'

/** The device forgets at once, offline too. The server is told if it can be reached. */
function leave(forget: () => void): void {
  const previous = session.get()
  forget()
  if (!previous) return
  createApiClient(previous)
    .call(logout, {})
    .catch(() => undefined)
}

export function signOut(): void {
  leave(endSession)
}

/** For a new token on a device that may have one: another company, or an accepted invite. */
export function replaceSignIn(next: SignedIn): void {
  leave(() => startSession(next))
}
