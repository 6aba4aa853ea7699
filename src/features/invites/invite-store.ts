import { and, eq, gt, sql } from 'drizzle-orm'
import { arrayOf, columnsOf, found, isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { invites } from '#/db/schema/invites'
import { offices } from '#/db/schema/offices'
import { profiles } from '#/db/schema/people'
import type { OpenInvite } from '@portal/contract/invites'
import type { Language } from '@portal/contract/phrase'
import type { Scope, UserScope } from '#/db/scope'

export interface Guest {
  client_id: string | null
  staff_id: string | null
  name: string
  email: string | null
}

export interface Host {
  office_name: string
  language: Language
}

type NewInvite = Guest & { id: string; code_hash: string }

export async function readHost({ db, caller }: UserScope): Promise<Host> {
  const rows = await db
    .select({ office_name: offices.name, language: profiles.language })
    .from(profiles)
    .innerJoin(offices, eq(offices.id, profiles.office_id))
    .where(eq(profiles.id, caller.user_id))
  return found(rows)
}

export function readClientGuests(
  { db }: Scope,
  ids: Array<string>,
): Promise<Array<Guest & { client_id: string }>> {
  return db
    .select({
      client_id: clients.id,
      staff_id: sql<null>`null`,
      name: clients.name,
      email: clients.email,
    })
    .from(clients)
    .where(isAnyId(clients.id, ids))
    .orderBy(clients.sort_key, clients.id)
}

export async function listUninvited({
  db,
  now,
}: Scope): Promise<{ ids: Array<string> }> {
  // Not a join: straight after an import the statistics are stale, and its plan was quadratic.
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from clients where not archived
    except select client_id from client_logins
    except select client_id from invites where expires_at > ${now}`)
  return { ids: rows.map(({ id }) => id) }
}

/** Replaces a client's open invite to the same address. */
export async function saveInvites(
  { db, caller }: UserScope,
  list: Array<NewInvite>,
  expiresAt: string,
): Promise<void> {
  const guests = sql`unnest(${columnsOf(list, { client_id: 'uuid', email: 'text' })})`
  await db.execute(sql`
    delete from invites i using ${guests} as guest (client_id, email)
    where i.client_id = guest.client_id and i.email is not distinct from guest.email`)
  await db.execute(sql`
    insert into invites (invited_by, expires_at, id, client_id, staff_id, email, code_hash)
    select ${caller.user_id}::uuid, ${expiresAt}::timestamptz, * from unnest(
      ${columnsOf(list, { id: 'uuid', client_id: 'uuid', staff_id: 'uuid', email: 'text', code_hash: 'text' })})`)
}

export async function deleteInvite(
  { db }: Scope,
  id: string,
): Promise<{ id: string; client_id: string | null }> {
  return found(await db.delete(invites).where(eq(invites.id, id)).returning())
}

export function listInvitesOf(
  { db, now }: Scope,
  clientId: string,
): Promise<Array<OpenInvite>> {
  return db
    .select({
      id: invites.id,
      email: invites.email,
      invited_by_name: profiles.display_name,
      expires_at: invites.expires_at,
      expired: sql<boolean>`${invites.expires_at} <= ${now}`,
    })
    .from(invites)
    .leftJoin(profiles, eq(profiles.id, invites.invited_by))
    .where(eq(invites.client_id, clientId))
    .orderBy(invites.expires_at, invites.id)
}

interface SheetInvite {
  id: string
  client_id: string
  code_hash: string
  name: string
  phone: string | null
  email: string | null
  expires_at: string
}

export function findOpenInvites(
  { db, now }: Scope,
  hashes: Array<string>,
): Promise<Array<SheetInvite>> {
  return db
    .select({
      id: invites.id,
      client_id: clients.id,
      code_hash: invites.code_hash,
      name: clients.name,
      phone: clients.phone,
      email: invites.email,
      expires_at: invites.expires_at,
    })
    .from(invites)
    .innerJoin(clients, eq(clients.id, invites.client_id))
    .where(
      and(
        sql`${invites.code_hash} = any(${arrayOf(hashes, 'text')})`,
        gt(invites.expires_at, now.toISOString()),
      ),
    )
    .orderBy(clients.sort_key, invites.id)
}
