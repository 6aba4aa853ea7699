import { and, eq, ne, sql } from 'drizzle-orm'
import { alreadyColleague } from '@portal/contract/staff'
import { keyset } from '#/db/keyset'
import { found, onViolation } from '#/db/queries'
import { invites, resetCodes } from '#/db/schema/invites'
import { profiles } from '#/db/schema/people'
import { holdTallies } from '#/db/tallies'
import type { SQL } from 'drizzle-orm'
import type { Page, PageQuery } from '@portal/contract/paging'
import type { Colleague } from '@portal/contract/staff'
import type { Scope } from '#/db/scope'

type ProfileValues = typeof profiles.$inferInsert

const order = keyset(profiles, ['created_at', 'id'])
const inOffice = ne(profiles.role, 'client')
const refuseSecondAddress = onViolation({
  one_colleague_per_address: () => alreadyColleague().at('email'),
})

const columns = {
  id: profiles.id,
  display_name: profiles.display_name,
  email: profiles.email,
  role: sql<Colleague['role']>`${profiles.role}`,
  active: profiles.active,
  joined: profiles.joined,
  created_at: profiles.created_at,
  invite_expires_at: sql<string | null>`
    (select max(i.expires_at) from invites i where i.staff_id = profiles.id)`.mapWith(
    invites.expires_at,
  ),
  client_count: sql<number>`(select count(*) from staff_access a
    join clients c on c.id = a.client_id
    where a.staff_id = profiles.id and not c.archived)::int`,
}

function colleagues({ db }: Scope, where: SQL | undefined) {
  return db.select(columns).from(profiles).where(and(inOffice, where))
}

export async function pageColleagues(
  scope: Scope,
  { cursor, limit }: PageQuery,
): Promise<Page<Colleague>> {
  const rows = await colleagues(scope, order.after(cursor))
    .orderBy(...order.by)
    .limit(limit + 1)
  return order.page(rows, limit)
}

export async function readColleague(
  scope: Scope,
  userId: string,
): Promise<Colleague> {
  return found(await colleagues(scope, eq(profiles.id, userId)))
}

/** Changes to one office's staff take turns, since each can touch two people. */
export async function lockStaff(scope: Scope): Promise<void> {
  const { db, caller } = scope
  await holdTallies(scope)
  await db.execute(
    sql`select from offices where id = ${caller.office_id} for no key update`,
  )
}

export async function readOwnerId({ db }: Scope): Promise<string> {
  const rows = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.role, 'owner'))
  return found(rows).id
}

export async function insertStaff(
  { db, now }: Scope,
  person: Pick<ProfileValues, 'email' | 'display_name'>,
): Promise<string> {
  const created_at = now.toISOString()
  const rows = await db
    .insert(profiles)
    .values({ ...person, role: 'staff', joined: false, created_at })
    .returning({ id: profiles.id })
    .catch(refuseSecondAddress)
  return found(rows).id
}

/** A trigger ends the sign-ins of whoever is deactivated. */
export async function saveColleague(
  { db }: Scope,
  userId: string,
  change: Partial<ProfileValues>,
): Promise<void> {
  await db
    .update(profiles)
    .set(change)
    .where(eq(profiles.id, userId))
    .catch(refuseSecondAddress)
}

export async function deleteInviteFor(
  { db }: Scope,
  staffId: string,
): Promise<void> {
  await db.delete(invites).where(eq(invites.staff_id, staffId))
}

/** The codes that only an owner can issue. */
export async function deleteOwnersCodes({ db }: Scope): Promise<void> {
  await db.delete(resetCodes)
  await db.delete(invites).where(sql`${invites.staff_id} is not null`)
}
