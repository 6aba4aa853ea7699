import type { Role } from '@portal/contract/enums'
import type { Day } from '@portal/domain/days'
import type { Db } from './connection'

export interface Caller {
  user_id: string
  office_id: string
  role: Role
  /** Set for a client's login, and only then. */
  client_id: string | null
  session_id: string
}

/** A job acts for one office, with its owner's reach and no person behind it. */
export interface JobCaller {
  user_id: null
  office_id: string
  role: 'system'
  client_id: null
}

/** One row-secured transaction: the only handle on data that a feature has. */
export interface Scope {
  db: Db
  caller: Caller | JobCaller
  /** Its statements then see one moment, so one may build on another's answer. */
  readOnly: boolean
  now: Date
  /** In Istanbul. */
  today: Day
}

export interface UserScope extends Scope {
  caller: Caller
}

export type InScope<TScope extends Scope = Scope> = <T>(
  work: (scope: TScope) => Promise<T>,
) => Promise<T>
