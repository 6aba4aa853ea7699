import type { Language } from '@portal/contract/phrase'
import type { Profile } from '@portal/contract/session'
import type { Db } from '#/db/connection'
import type { UserScope } from '#/db/scope'
import type { Clock } from '#/db/scopes'
import type { Limits } from './limits'

/** Signing in comes before any scope, so this folder works past row security. */
export interface AuthContext {
  transact: <T>(work: (db: Db) => Promise<T>) => Promise<T>
  secret: string
  clock: Clock
  limits: Limits
}

/** Who is at the door. */
export interface Visitor {
  address: string
  userAgent?: string
  language: Language
}

/** Ends the transaction that opens a sign-in, already within that sign-in's reach. */
export type Welcome = (scope: UserScope) => Promise<Profile>
