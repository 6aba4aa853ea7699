import { Redirect, Slot, usePathname } from 'expo-router'
import { homeOf, useSession } from '@/lib/session'
import { createStore } from '@/lib/store'
import type { ReactNode } from 'react'

/** Where a link from a mail led before its reader had signed in. */
export const wantedAddress = createStore<string | null>(null)

/** Leads to sign-in, or to where this user belongs. */
export function Landing(): ReactNode {
  const signedIn = useSession()
  if (!signedIn) return <Redirect href="/sign-in" />
  const home = homeOf(signedIn.profile)
  const wanted = wantedAddress.get()
  return <Redirect href={wanted?.startsWith(home) ? wanted : home} />
}

/** An invite stays open to someone who is signed in: it may add a company. */
export function SignedOutLayout(): ReactNode {
  const signedIn = useSession()
  const isInvite = usePathname() === '/invite'
  return signedIn && !isInvite ? <Landing /> : <Slot />
}
