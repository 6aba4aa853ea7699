import { eq, sql } from 'drizzle-orm'
import { found, isAnyId } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { invites } from '#/db/schema/invites'
import { offices } from '#/db/schema/offices'
import { profiles } from '#/db/schema/people'
import type { ProfileChange } from '@portal/contract/me'
import type { Profile } from '@portal/contract/session'
import type { Scope, UserScope } from '#/db/scope'

export async function readProfile({ db, caller }: UserScope): Promise<Profile> {
  const rows = await db
    .select({
      id: profiles.id,
      role: profiles.role,
      office_id: profiles.office_id,
      client_id: clients.id,
      display_name: profiles.display_name,
      email: profiles.email,
      office_name: offices.name,
      client_name: clients.name,
    })
    .from(profiles)
    .innerJoin(offices, eq(offices.id, profiles.office_id))
    .leftJoin(clients, sql`${clients.id} = ${caller.client_id}`)
    .where(eq(profiles.id, caller.user_id))
  return found(rows)
}

export async function saveProfile(
  { db, caller }: UserScope,
  change: ProfileChange,
): Promise<void> {
  await db.update(profiles).set(change).where(eq(profiles.id, caller.user_id))
}

export async function saveOfficeName(
  { db, caller }: Scope,
  name: string,
): Promise<void> {
  await db.update(offices).set({ name }).where(eq(offices.id, caller.office_id))
}

/** The login, its password, its sign-ins and its codes go with the profile. */
export async function deleteProfiles(
  { db }: Scope,
  ids: Array<string>,
): Promise<void> {
  const these = isAnyId(profiles.id, ids)
  await db
    .delete(invites)
    .where(sql`${invites.email} in (select email from profiles where ${these})`)
  await db.delete(profiles).where(these)
}
