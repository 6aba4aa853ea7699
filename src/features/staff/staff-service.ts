import { forbidden } from '@portal/contract/common-refusals'
import {
  alreadyJoined,
  notJoinedYet,
  ownerStays,
  staffInactive,
  unfitSuccessor,
} from '@portal/contract/staff'
import { found } from '#/db/queries'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { issueInvites } from '../invites/invite-service'
import { giveClients, handOverWork, takeClients } from './access-service'
import {
  assignedTo,
  grant,
  moveStandingRequests,
  revokeAllBut,
} from './access-store'
import * as store from './staff-store'
import type {
  Colleague,
  StaffChange,
  StaffInvite,
} from '@portal/contract/staff'
import type { Scope, UserScope } from '#/db/scope'
import type { Delivery } from '../invites/invite-service'

/** The office may have been handed over while this call waited for its turn. */
async function lockMember(scope: UserScope, id: string): Promise<Colleague> {
  await store.lockStaff(scope)
  const ownerId = await store.readOwnerId(scope)
  if (ownerId !== scope.caller.user_id) throw forbidden()
  if (ownerId === id) throw ownerStays()
  return store.readColleague(scope, id)
}

export async function readMember(
  scope: Scope,
  id: string,
): Promise<Colleague & { client_ids: Array<string> }> {
  const [member, client_ids] = await Promise.all([
    store.readColleague(scope, id),
    assignedTo(scope, id),
  ])
  return { ...member, client_ids }
}

async function sendInvite(
  scope: UserScope,
  { id, email, display_name }: Pick<Colleague, 'id' | 'email' | 'display_name'>,
  delivery: Delivery,
): Promise<StaffInvite> {
  const guest = { staff_id: id, client_id: null, name: display_name, email }
  return { ...found(await issueInvites(scope, [guest], delivery)), id }
}

export async function inviteMember(
  scope: UserScope,
  person: { email: string; display_name: string },
  delivery: Delivery,
): Promise<StaffInvite> {
  const id = await store.insertStaff(scope, person)
  await audit(scope, 'create', 'staff', { id })
  return sendInvite(scope, { id, ...person }, delivery)
}

export async function reinviteMember(
  scope: UserScope,
  id: string,
  email: string | undefined,
  delivery: Delivery,
): Promise<StaffInvite> {
  // Before the invite's row, which a deactivation or a hand-over deletes under this lock.
  await store.lockStaff(scope)
  // So that an acceptance under way has finished before `joined` is read.
  await store.deleteInviteFor(scope, id)
  const member = await lockMember(scope, id)
  if (member.joined) throw alreadyJoined()
  if (!member.active) throw staffInactive()
  if (email) await store.saveColleague(scope, id, { email })
  return sendInvite(
    scope,
    { ...member, email: email ?? member.email },
    delivery,
  )
}

export async function assignClients(
  scope: UserScope,
  id: string,
  client_ids: Array<string>,
): Promise<{ client_ids: Array<string> }> {
  await requireClients(scope, client_ids)
  await lockMember(scope, id)
  await giveClients(scope, id, client_ids)
  const lost = await takeClients(scope, id, client_ids)
  await handOverWork(scope, id, { clientIds: lost })
  return { client_ids }
}

async function deactivate(
  scope: Scope,
  id: string,
  successor?: Colleague,
): Promise<void> {
  await store.deleteInviteFor(scope, id)
  if (successor) {
    const clientIds = await takeClients(scope, id)
    if (successor.role === 'staff') {
      await giveClients(scope, successor.id, clientIds)
    }
  }
  await handOverWork(scope, id, { to: successor?.id })
}

export async function changeMember(
  scope: UserScope,
  id: string,
  { active, display_name, successor_id }: StaffChange,
): Promise<Colleague> {
  const member = await lockMember(scope, id)
  const successor = successor_id
    ? await store.readColleague(scope, successor_id)
    : undefined
  if (successor && (successor.id === id || !successor.active)) {
    throw unfitSuccessor().at('successor_id')
  }

  if (display_name) {
    await store.saveColleague(scope, id, { display_name })
    await audit(scope, 'update', 'staff', member, { change: 'name' })
  }
  if (active === false) await deactivate(scope, id, successor)
  if (active !== undefined && active !== member.active) {
    await store.saveColleague(scope, id, { active })
    const change = active ? 'reactivated' : 'deactivated'
    await audit(scope, 'update', 'staff', member, { change })
  }
  return store.readColleague(scope, id)
}

/** The former owner stays on as staff with every client, for the new owner to narrow. */
export async function handOverOffice(
  scope: UserScope,
  id: string,
): Promise<void> {
  const heir = await lockMember(scope, id)
  if (!heir.active) throw staffInactive()
  if (!heir.joined) throw notJoinedYet()

  const formerId = scope.caller.user_id
  await store.deleteOwnersCodes(scope)
  await store.saveColleague(scope, formerId, { role: 'staff' })
  await store.saveColleague(scope, id, { role: 'owner' })
  await grant(scope, formerId)
  await revokeAllBut(scope, id, [])
  // Only an owner may ask all clients.
  await moveStandingRequests(scope, formerId, id, [])
  await audit(scope, 'update', 'staff', heir, { change: 'owner' })
}
