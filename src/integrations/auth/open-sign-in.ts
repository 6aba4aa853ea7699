import { and, eq, sql } from 'drizzle-orm'
import { accountClosed } from '@portal/contract/auth-refusals'
import { found } from '#/db/queries'
import { clientLogins } from '#/db/schema/people'
import { enterUser } from '#/db/scopes'
import { signToken } from './tokens'
import type { SignedIn } from '@portal/contract/session'
import type { Db } from '#/db/connection'
import type { BoundAuth } from './better-auth'
import type { AuthContext, Visitor, Welcome } from './context'
import type { Login } from './login-store'

interface Opening {
  login: Pick<Login, 'id' | 'role' | 'active'>
  /** Without one, a client comes back to the company that they used last. */
  clientId?: string | null
  visitor: Visitor
  welcome: Welcome
}

async function takeCompany(
  db: Db,
  { login, clientId }: Opening,
  now: Date,
): Promise<string> {
  const lastUsed = sql`(select l.client_id from client_logins l where l.user_id = ${login.id}
    order by coalesce(l.last_used_at, l.joined_at) desc limit 1)`
  const rows = await db
    .update(clientLogins)
    .set({ last_used_at: now.toISOString() })
    .where(
      and(
        eq(clientLogins.user_id, login.id),
        eq(clientLogins.client_id, clientId ?? lastUsed),
      ),
    )
    .returning()
  return found(rows).client_id
}

/** The last step of every way in. Afterwards the transaction has only the new token's reach. */
export async function openSignIn(
  { secret, clock }: AuthContext,
  db: Db,
  auth: BoundAuth,
  opening: Opening,
): Promise<SignedIn> {
  const { login, visitor, welcome } = opening
  if (!login.active) throw accountClosed()
  const now = clock()
  const { token } = await auth.records.createSession(login.id, false, {
    clientId:
      login.role === 'client' ? await takeCompany(db, opening, now) : null,
    ipAddress: visitor.address,
    userAgent: visitor.userAgent?.slice(0, 300),
  })
  const profile = await welcome(await enterUser(db, token, now))
  return { token: signToken(token, secret), profile }
}
