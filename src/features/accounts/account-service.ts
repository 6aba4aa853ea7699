import { audit } from '../audit/audit-log'
import { notify } from '../notifications/notify'
import { handOverWork } from '../staff/access-service'
import * as store from './profile-store'
import type { ProfileChange } from '@portal/contract/me'
import type { Profile } from '@portal/contract/session'
import type { Scope, UserScope } from '#/db/scope'

function auditOwnLogin(
  scope: UserScope,
  action: 'create' | 'update',
  change?: string,
): Promise<void> {
  const { user_id: id, client_id } = scope.caller
  const detail = change ? { change } : undefined
  return audit(scope, action, 'login', { id, client_id }, detail)
}

export async function welcomeOwner(scope: UserScope): Promise<Profile> {
  await audit(scope, 'create', 'office', { id: scope.caller.office_id })
  return store.readProfile(scope)
}

/** Whoever invited saw the code too, so the owner hears of every client who joins. */
export async function welcomeInvited(scope: UserScope): Promise<Profile> {
  const { client_id } = scope.caller
  await auditOwnLogin(scope, 'create')
  if (client_id) {
    await notify(scope, 'owner', 'client_joined', { id: client_id, client_id })
  }
  return store.readProfile(scope)
}

export function recordPasswordChange(scope: UserScope): Promise<void> {
  return auditOwnLogin(scope, 'update', 'password')
}

export async function welcomeAfterReset(scope: UserScope): Promise<Profile> {
  await recordPasswordChange(scope)
  return store.readProfile(scope)
}

export async function changeProfile(
  scope: UserScope,
  change: ProfileChange,
): Promise<Profile> {
  if (change.display_name ?? change.language) {
    await store.saveProfile(scope, change)
  }
  if (change.display_name) await auditOwnLogin(scope, 'update', 'name')
  return store.readProfile(scope)
}

export async function renameOffice(
  scope: UserScope,
  name: string,
): Promise<Profile> {
  await store.saveOfficeName(scope, name)
  const office = { id: scope.caller.office_id }
  await audit(scope, 'update', 'office', office, { change: 'name' })
  return store.readProfile(scope)
}

/** For a job. Removes the people and all that holds their addresses; their tasks go to the owner. */
export async function eraseLogins(
  scope: Scope,
  userIds: Array<string>,
): Promise<void> {
  for (const id of userIds) await handOverWork(scope, id)
  await store.deleteProfiles(scope, userIds)
}
