import { sql } from 'drizzle-orm'
import { unauthorized } from '@portal/contract/common-refusals'
import { dayAt } from '@portal/domain/days'
import { connectionOf } from './connection'
import { offices } from './schema/offices'
import { inSystemTransaction } from './transaction'
import type { Day } from '@portal/domain/days'
import type { Db } from './connection'
import type { Database } from './database'
import type { Caller, Scope, UserScope } from './scope'
import type { TransactionOptions } from './transaction'

export type Clock = () => Date

export interface Scopes {
  asUser: <T>(
    sessionToken: string,
    work: (scope: UserScope) => Promise<T>,
    options?: TransactionOptions,
  ) => Promise<T>
  asOffice: <T>(
    officeId: string,
    work: (scope: Scope) => Promise<T>,
  ) => Promise<T>
  officeIds: () => Promise<Array<string>>
}

const ENTER_SCOPE = {
  name: 'enter_scope',
  text: "select *, set_config('role', 'portal_app', true) as database_role from enter_scope($1)",
}

function scopeOf<T extends Scope['caller']>(
  db: Db,
  caller: T,
  now: Date,
  { readOnly = false }: TransactionOptions = {},
): Scope & { caller: T } {
  let today: Day | undefined
  return {
    db,
    caller,
    readOnly,
    now,
    get today() {
      return (today ??= dayAt(now))
    },
  }
}

/** Narrows the rest of a system transaction to what one sign-in may reach. */
export async function enterUser(
  db: Db,
  sessionToken: string,
  now: Date,
  options?: TransactionOptions,
): Promise<UserScope> {
  const { rows } = await connectionOf(db).query<Caller>(ENTER_SCOPE, [
    sessionToken,
  ])
  if (!rows[0]) throw unauthorized()
  return scopeOf(db, rows[0], now, options)
}

/** Narrows the rest of a system transaction to one office. */
export async function enterOffice(
  db: Db,
  officeId: string,
  now: Date,
): Promise<Scope> {
  await db.execute(sql`select
    set_config('app.office_id', ${officeId}, true),
    set_config('app.role', 'system', true),
    set_config('role', 'portal_app', true)`)
  return scopeOf(
    db,
    { user_id: null, office_id: officeId, role: 'system', client_id: null },
    now,
  )
}

export function createScopes(database: Database, clock: Clock): Scopes {
  return {
    asUser: (sessionToken, work, options) =>
      inSystemTransaction(
        database,
        async (db) => work(await enterUser(db, sessionToken, clock(), options)),
        options,
      ),

    asOffice: (officeId, work) =>
      inSystemTransaction(database, async (db) =>
        work(await enterOffice(db, officeId, clock())),
      ),

    officeIds: () =>
      inSystemTransaction(database, async (db) => {
        const rows = await db.select({ id: offices.id }).from(offices)
        return rows.map(({ id }) => id)
      }),
  }
}
