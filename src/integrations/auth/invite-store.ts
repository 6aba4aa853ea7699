import { and, eq, gt, sql } from 'drizzle-orm'
import { inviteInvalid } from '@portal/contract/auth-refusals'
import { clients } from '#/db/schema/clients'
import { invites } from '#/db/schema/invites'
import { offices } from '#/db/schema/offices'
import { profiles } from '#/db/schema/people'
import { hashOfCode } from './codes'
import type { InvitePreview } from '@portal/contract/auth'
import type { Db } from '#/db/connection'

export type Invite = typeof invites.$inferSelect & InvitePreview

// Losing a client cancels one's invites for it; this covers one made in the same instant.
const inviterStillMay = sql`exists (select from profiles inviter
  where inviter.id = invites.invited_by and inviter.active and (inviter.role = 'owner' or exists (
    select from staff_access a where a.staff_id = inviter.id and a.client_id = invites.client_id)))`

export async function readInvite(
  db: Db,
  code: string,
  now: Date,
): Promise<Invite> {
  const [row] = await db
    .select({
      invite: invites,
      office_name: offices.name,
      name: sql<string>`coalesce(${clients.name}, ${profiles.display_name})`,
    })
    .from(invites)
    .innerJoin(offices, eq(offices.id, invites.office_id))
    .leftJoin(clients, eq(clients.id, invites.client_id))
    .leftJoin(profiles, eq(profiles.id, invites.staff_id))
    .where(
      and(
        eq(invites.code_hash, hashOfCode(code)),
        gt(invites.expires_at, now.toISOString()),
        inviterStillMay,
      ),
    )
  if (!row) throw inviteInvalid().at('code')
  const { invite, ...names } = row
  return { ...invite, ...names, role: invite.staff_id ? 'staff' : 'client' }
}

export async function useUp(db: Db, invite: Invite): Promise<void> {
  const { rowCount } = await db.delete(invites).where(eq(invites.id, invite.id))
  if (!rowCount) throw inviteInvalid().at('code')
}
