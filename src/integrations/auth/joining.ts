import { randomUUID } from 'node:crypto'
import { hashPassword } from 'better-auth/crypto'
import { cannotJoinLogin } from '@portal/contract/auth-refusals'
import { clientLogins, profiles } from '#/db/schema/people'
import { bindAuth } from './better-auth'
import { readInvite, useUp } from './invite-store'
import { createLogin, lockLogin } from './login-store'
import { openSignIn } from './open-sign-in'
import { lockProven, provePassword } from './passwords'
import { failuresFrom } from './sign-in-limits'
import type { Acceptance, InvitePreview } from '@portal/contract/auth'
import type { SignedIn } from '@portal/contract/session'
import type { Db } from '#/db/connection'
import type { BoundAuth } from './better-auth'
import type { AuthContext, Visitor, Welcome } from './context'
import type { Invite } from './invite-store'
import type { Login } from './login-store'

export interface Joining {
  previewInvite: (code: string, visitor: Visitor) => Promise<InvitePreview>
  acceptInvite: (
    acceptance: Acceptance,
    visitor: Visitor,
    welcome: Welcome,
  ) => Promise<SignedIn>
}

/** An invite never reaches into another office or changes a role. */
function canTakeCompany(login: Login, invite: Invite): boolean {
  return (
    login.office_id === invite.office_id &&
    login.role === 'client' &&
    invite.role === 'client'
  )
}

export function createJoining(context: AuthContext): Joining {
  const { transact, secret, clock, limits } = context

  const findInvite = (code: string, visitor: Visitor): Promise<Invite> =>
    limits.countFailures([failuresFrom(visitor)], () =>
      transact((db) => readInvite(db, code, clock())),
    )

  function join(
    invite: Invite,
    visitor: Visitor,
    welcome: Welcome,
    loginIn: (db: Db, auth: BoundAuth) => Promise<string>,
  ): Promise<SignedIn> {
    const { office_id, client_id, invited_by, role } = invite
    return transact(async (db) => {
      await useUp(db, invite)
      const auth = await bindAuth(db, secret)
      const user_id = await loginIn(db, auth)
      if (client_id) {
        const joined_at = clock().toISOString()
        await db
          .insert(clientLogins)
          .values({ office_id, user_id, client_id, invited_by, joined_at })
          .onConflictDoNothing()
      }
      return openSignIn(context, db, auth, {
        login: { id: user_id, role, active: true },
        clientId: client_id,
        visitor,
        welcome,
      })
    })
  }

  return {
    previewInvite: findInvite,

    async acceptInvite({ code, password, ...given }, visitor, welcome) {
      const invite = await findInvite(code, visitor)
      const email = invite.email ?? given.email ?? null
      const existing =
        email && (await transact((db) => lockLogin(db, { email })))

      if (existing) {
        const refuse = (): Error => cannotJoinLogin().at('password')
        const proven = await provePassword(
          context,
          canTakeCompany(existing, invite) ? existing : undefined,
          { email, password, visitor, refuse },
        )
        return join(invite, visitor, welcome, async (db) => {
          return (await lockProven(db, proven)).id
        })
      }

      const passwordHash = await hashPassword(password)
      return join(invite, visitor, welcome, async (db, auth) => {
        const id = invite.staff_id ?? randomUUID()
        const arrival = {
          display_name: given.display_name ?? invite.name,
          language: visitor.language,
          joined: true,
        }
        const { office_id, role } = invite
        const created_at = clock().toISOString()
        await db
          .insert(profiles)
          .values({ id, office_id, role, email, created_at, ...arrival })
          .onConflictDoUpdate({ target: profiles.id, set: arrival })
        await createLogin(db, auth, { id, email }, passwordHash)
        return id
      })
    },
  }
}
