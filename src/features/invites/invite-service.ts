import { randomUUID } from 'node:crypto'
import { addDays } from 'date-fns/addDays'
import { INVITE_DAYS, archivedNotInvited } from '@portal/contract/invites'
import { newCode } from '#/integrations/auth/codes'
import { audit } from '../audit/audit-log'
import { requireClients } from '../clients/client-access'
import { inviteLetter } from './invite-letter'
import * as store from './invite-store'
import type { ClientInvite, IssuedCode } from '@portal/contract/invites'
import type { Scope, UserScope } from '#/db/scope'
import type { Mailer } from '#/integrations/mail/mail'
import type { Guest } from './invite-store'

export interface Delivery {
  /** The address of the server, as the people invited will reach it. */
  origin: string
  /** Left out where the links are only shared by hand. */
  mail?: Mailer
}

type Issued<T> = T & IssuedCode & { id: string; mailed: boolean }

export function inviteLink(origin: string, code: string): string {
  return `${origin}/app/invite?code=${code}`
}

export async function issueInvites<T extends Guest>(
  scope: UserScope,
  guests: Array<T>,
  { origin, mail }: Delivery,
): Promise<Array<Issued<T>>> {
  const expires_at = addDays(scope.now, INVITE_DAYS).toISOString()
  const issued = guests.map((guest) => {
    const { code, code_hash } = newCode()
    return {
      ...guest,
      id: randomUUID(),
      code,
      code_hash,
      link: inviteLink(origin, code),
      expires_at,
      mailed: Boolean(mail && guest.email),
    }
  })
  await store.saveInvites(scope, issued, expires_at)
  await audit(scope, 'create', 'invite', issued)

  if (mail) {
    const host = await store.readHost(scope)
    const letters = issued.flatMap(({ email, ...invite }) =>
      email ? [inviteLetter(email, invite, host)] : [],
    )
    await mail.send(scope, letters)
  }
  return issued
}

/** `email` stands in for the clients' own addresses; with null the invite names none. */
export async function inviteClients(
  scope: UserScope,
  ids: Array<string>,
  delivery: Delivery,
  email?: string | null,
): Promise<Array<ClientInvite>> {
  const archived = (await requireClients(scope, ids)).find((c) => c.archived)
  if (archived) throw archivedNotInvited(archived.name)
  const guests = (await store.readClientGuests(scope, ids)).map((guest) => ({
    ...guest,
    client_name: guest.name,
    email: email === undefined ? guest.email : email,
  }))
  return issueInvites(scope, guests, delivery)
}

export async function revokeInvite(scope: Scope, id: string): Promise<void> {
  await audit(scope, 'delete', 'invite', await store.deleteInvite(scope, id))
}
