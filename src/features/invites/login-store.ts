import { and, eq } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { keyset } from '#/db/keyset'
import { found } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { resetCodes } from '#/db/schema/invites'
import { clientLogins as logins, profiles } from '#/db/schema/people'
import type { SQL } from 'drizzle-orm'
import type { ClientLogin } from '@portal/contract/invites'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

export interface LoginKey {
  client_id: string
  user_id: string
}

const inviters = alias(profiles, 'inviters')
const order = keyset(logins, ['client_id', 'user_id'])
const MOST_FOR_ONE_CLIENT = 500

function isLogin({ client_id, user_id }: LoginKey): SQL | undefined {
  return and(eq(logins.client_id, client_id), eq(logins.user_id, user_id))
}

function selectLogins(
  { db }: Scope,
  where: SQL | undefined,
  limit: number,
): Promise<Array<ClientLogin>> {
  return db
    .select({
      user_id: logins.user_id,
      client_id: logins.client_id,
      client_name: clients.name,
      display_name: profiles.display_name,
      email: profiles.email,
      joined_at: logins.joined_at,
      invited_by_name: inviters.display_name,
      needs_review: logins.needs_review,
    })
    .from(logins)
    .innerJoin(clients, eq(clients.id, logins.client_id))
    .innerJoin(profiles, eq(profiles.id, logins.user_id))
    .leftJoin(inviters, eq(inviters.id, logins.invited_by))
    .where(where)
    .orderBy(...order.by)
    .limit(limit)
}

export function listLoginsOf(
  scope: Scope,
  clientId: string,
): Promise<Array<ClientLogin>> {
  const where = eq(logins.client_id, clientId)
  return selectLogins(scope, where, MOST_FOR_ONE_CLIENT)
}

export async function pageLoginsToReview(
  scope: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<ClientLogin>> {
  const where = and(eq(logins.needs_review, true), order.after(cursor))
  const rows = await selectLogins(scope, where, limit + 1)
  return order.page(rows, limit)
}

/** A trigger ends the login's sign-ins for that client. */
export async function deleteLogin({ db }: Scope, key: LoginKey): Promise<void> {
  found(await db.delete(logins).where(isLogin(key)).returning())
}

export async function clearReview({ db }: Scope, key: LoginKey): Promise<void> {
  found(
    await db
      .update(logins)
      .set({ needs_review: false })
      .where(isLogin(key))
      .returning(),
  )
}

export async function lockProfile(
  { db }: Scope,
  userId: string,
): Promise<typeof profiles.$inferSelect> {
  return found(
    await db
      .select()
      .from(profiles)
      .where(eq(profiles.id, userId))
      .for('no key update'),
  )
}

export async function saveResetCode(
  { db }: Scope,
  row: { user_id: string; code_hash: string; expires_at: string },
): Promise<void> {
  await db
    .insert(resetCodes)
    .values(row)
    .onConflictDoUpdate({ target: resetCodes.user_id, set: row })
}
