import { useQueryClient } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { createContext, use, useEffect, useMemo, useState } from 'react'
import { connect } from './connect'
import { online } from './connection'
import { persistenceFor } from './offline-copy'
import { createQueryClient, refreshReplies } from './query-cache'
import { useServerOrigin } from './server-origin'
import { accountKey, endSession, session } from './session-store'
import type { QueryClient } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import type { ApiClient } from '@portal/api-client'
import type { Profile } from '@portal/contract/session'
import type { Session } from './session-store'
import type { Side } from '@/lib/address'

interface Account extends Session {
  key: string
  api: ApiClient
  /** Apart from the replies, all of which are looked over for saving whenever one changes. */
  thumbnails: QueryClient
}

const AccountContext = createContext<Account | null>(null)

/** Gives its screens one account's client and cache. Mount it with the account's key. */
export function AccountProvider({
  signedIn,
  children,
}: {
  signedIn: Session
  children: ReactNode
}): ReactNode {
  const { origin, token } = signedIn
  const key = accountKey(signedIn)
  const [queries] = useState(createQueryClient)
  const [thumbnails] = useState(createQueryClient)
  const [persistence] = useState(() => persistenceFor(key))
  const api = useMemo(() => {
    const onUnauthorized = (): void => {
      if (session.get()?.token === token) endSession()
    }
    return connect({ origin, token, onUnauthorized })
  }, [origin, token])
  const account = useMemo(
    () => ({ ...signedIn, key, api, thumbnails }),
    [signedIn, key, api, thumbnails],
  )

  // So that a thumbnail that failed is asked for again when the app comes to the front.
  useEffect(() => {
    thumbnails.mount()
    return () => thumbnails.unmount()
  }, [thumbnails])
  useEffect(
    () =>
      online.subscribe(() => {
        if (!online.get()) return
        for (const client of [queries, thumbnails])
          void client.invalidateQueries({
            predicate: ({ state }) => state.status === 'error',
          })
        void refreshReplies(queries)
      }),
    [queries, thumbnails],
  )

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queries} persistOptions={persistence}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  )
}

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error('This screen needs a signed-in layout.')
  return account
}

export function useProfile(): Profile {
  return useAccount().profile
}

/** Where this user's screens live, for links in screens that serve both sides. */
export function useHome(): Side {
  return homeOf(useProfile())
}

export function homeOf({ role }: Profile): Side {
  return role === 'client' ? '/client' : '/office'
}

/** The account's client, or one without a token on the sign-in screens. */
export function useApi(): ApiClient {
  const signedIn = use(AccountContext)?.api
  const origin = useServerOrigin() ?? ''
  return useMemo(() => signedIn ?? connect({ origin }), [signedIn, origin])
}

/** Fetches again whatever is on screen. */
export function useRefresh(): () => Promise<void> {
  const queries = useQueryClient()
  return useMemo(() => () => refreshReplies(queries), [queries])
}
