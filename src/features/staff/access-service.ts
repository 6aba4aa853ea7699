import { audit } from '../audit/audit-log'
import { notify } from '../notifications/notify'
import * as store from './access-store'
import { readOwnerId } from './staff-store'
import type { Scope } from '#/db/scope'

function auditAccess(
  scope: Scope,
  staffId: string,
  clientIds: Array<string>,
  change: 'assigned' | 'unassigned',
): Promise<void> {
  const rows = clientIds.map((client_id) => ({ id: staffId, client_id }))
  return audit(scope, 'update', 'staff', rows, { change })
}

export async function giveClients(
  scope: Scope,
  staffId: string,
  clientIds: Array<string>,
): Promise<void> {
  const gained = await store.grant(scope, staffId, clientIds)
  await auditAccess(scope, staffId, gained, 'assigned')
}

/** Returns the clients that were taken. */
export async function takeClients(
  scope: Scope,
  staffId: string,
  kept: Array<string> = [],
): Promise<Array<string>> {
  const lost = await store.revokeAllBut(scope, staffId, kept)
  await auditAccess(scope, staffId, lost, 'unassigned')
  return lost
}

/**
 * For someone who has lost these clients, or all. They saw the codes of their
 * invites and may have used them, so the open ones are cancelled and the
 * accepted ones go to the owner to review. A standing request would let them go
 * on writing to a lost client, so it changes hands like a task.
 */
export async function handOverWork(
  scope: Scope,
  userId: string,
  { clientIds, to }: { clientIds?: Array<string>; to?: string } = {},
): Promise<void> {
  const heir = to ?? (await readOwnerId(scope))
  await store.moveTasks(scope, userId, heir, clientIds)
  await store.moveStandingRequests(scope, userId, heir, clientIds)
  await store.cancelInvitesBy(scope, userId, clientIds)
  const flagged = await store.flagLoginsInvitedBy(scope, userId, clientIds)
  const subjects = flagged.map((id) => ({ id, client_id: id }))
  await notify(scope, 'owner', 'login_review', subjects)
}
