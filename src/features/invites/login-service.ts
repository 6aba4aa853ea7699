import { addHours } from 'date-fns/addHours'
import { RESET_CODE_HOURS } from '@portal/contract/invites'
import { notJoinedYet, ownerStays, staffInactive } from '@portal/contract/staff'
import { newCode } from '#/integrations/auth/codes'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { listInvitesOf } from './invite-store'
import * as store from './login-store'
import type {
  ClientLogin,
  IssuedCode,
  OpenInvite,
} from '@portal/contract/invites'
import type { Scope } from '#/db/scope'
import type { LoginKey } from './login-store'

export async function listAccess(
  scope: Scope,
  clientId: string,
): Promise<{ logins: Array<ClientLogin>; invites: Array<OpenInvite> }> {
  const [, logins, invites] = await Promise.all([
    requireClients(scope, [clientId]),
    store.listLoginsOf(scope, clientId),
    listInvitesOf(scope, clientId),
  ])
  return { logins, invites }
}

export async function removeLogin(scope: Scope, key: LoginKey): Promise<void> {
  await store.deleteLogin(scope, key)
  await audit(scope, 'delete', 'login', { ...key, id: key.user_id })
}

export async function keepLogin(scope: Scope, key: LoginKey): Promise<void> {
  await store.clearReview(scope, key)
  const row = { ...key, id: key.user_id }
  await audit(scope, 'update', 'login', row, { change: 'kept' })
}

/** The owner's own code comes from the server's console: a stolen token must not become the password. */
export async function issueResetCode(
  scope: Scope,
  user_id: string,
  origin: string,
): Promise<IssuedCode> {
  const { active, joined } = await store.lockProfile(scope, user_id)
  if (user_id === scope.caller.user_id) throw ownerStays()
  if (!active) throw staffInactive()
  if (!joined) throw notJoinedYet()

  const { code, code_hash } = newCode()
  const expires_at = addHours(scope.now, RESET_CODE_HOURS).toISOString()
  await store.saveResetCode(scope, { user_id, code_hash, expires_at })
  await audit(
    scope,
    'update',
    'login',
    { id: user_id },
    { change: 'reset_code' },
  )
  return { code, expires_at, link: `${origin}/app/reset?code=${code}` }
}
