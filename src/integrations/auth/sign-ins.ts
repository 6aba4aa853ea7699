import { addDays } from 'date-fns/addDays'
import { subHours } from 'date-fns/subHours'
import { and, desc, eq, gt, lt } from 'drizzle-orm'
import { found } from '#/db/queries'
import { rateLimits, sessions, verifications } from '#/db/schema/auth'
import { clients } from '#/db/schema/clients'
import { clientLogins } from '#/db/schema/people'
import { SIGN_IN_DAYS, bindAuth } from './better-auth'
import { endSessions, lockLogin, tokenOf } from './login-store'
import { openSignIn } from './open-sign-in'
import type { Company, SignIn } from '@portal/contract/me'
import type { SignedIn } from '@portal/contract/session'
import type { Caller } from '#/db/scope'
import type { AuthContext, Visitor, Welcome } from './context'

/** A caller's own sign-ins, which no scope can read. */
export interface SignIns {
  listSignIns: (caller: Caller) => Promise<Array<SignIn>>
  keepAlive: (caller: Caller, visitor: Visitor) => Promise<void>
  endSignIn: (caller: Caller, id: string) => Promise<void>
  endOtherSignIns: (caller: Caller) => Promise<void>
  listCompanies: (caller: Caller) => Promise<Array<Company>>
  switchCompany: (
    caller: Caller,
    clientId: string,
    visitor: Visitor,
    welcome: Welcome,
  ) => Promise<SignedIn>
  forgetExpired: () => Promise<void>
}

const MOST_LISTED = 101

// Better Auth and the rate limiter date their rows by the machine's clock, so this file does too.
export function createSignIns(context: AuthContext): SignIns {
  const { transact, secret } = context
  return {
    listSignIns: ({ user_id, session_id }) =>
      transact(async (db) => {
        const rows = await db
          .select()
          .from(sessions)
          .where(
            and(
              eq(sessions.userId, user_id),
              gt(sessions.expiresAt, new Date()),
            ),
          )
          .orderBy(desc(eq(sessions.id, session_id)), desc(sessions.updatedAt))
          .limit(MOST_LISTED)
        return rows.map((row) => ({
          id: row.id,
          current: row.id === session_id,
          user_agent: row.userAgent,
          address: row.ipAddress,
          created_at: row.createdAt.toISOString(),
          last_seen_at: row.updatedAt.toISOString(),
        }))
      }),

    keepAlive: ({ session_id }, { address }) =>
      transact(async (db) => {
        const now = new Date()
        await db
          .update(sessions)
          .set({
            updatedAt: now,
            expiresAt: addDays(now, SIGN_IN_DAYS),
            ipAddress: address,
          })
          .where(
            and(
              eq(sessions.id, session_id),
              lt(sessions.updatedAt, subHours(now, 1)),
            ),
          )
      }),

    endSignIn: ({ user_id }, id) =>
      transact(async (db) => {
        found(
          await db
            .delete(sessions)
            .where(and(eq(sessions.id, id), eq(sessions.userId, user_id)))
            .returning({ id: sessions.id }),
        )
      }),

    endOtherSignIns: ({ user_id, session_id }) =>
      transact(async (db) => {
        await lockLogin(db, { id: user_id })
        await endSessions(db, user_id, session_id)
      }),

    listCompanies: ({ user_id }) =>
      transact((db) =>
        db
          .select({ id: clients.id, name: clients.name })
          .from(clientLogins)
          .innerJoin(clients, eq(clients.id, clientLogins.client_id))
          .where(eq(clientLogins.user_id, user_id))
          .orderBy(clients.sort_key),
      ),

    switchCompany: (caller, clientId, visitor, welcome) =>
      transact(async (db) => {
        await lockLogin(db, { id: caller.user_id })
        await tokenOf(db, caller)
        return openSignIn(context, db, await bindAuth(db, secret), {
          login: { id: caller.user_id, role: caller.role, active: true },
          clientId,
          visitor,
          welcome,
        })
      }),

    forgetExpired: () =>
      transact(async (db) => {
        const now = new Date()
        await db.delete(sessions).where(lt(sessions.expiresAt, now))
        await db.delete(verifications).where(lt(verifications.expiresAt, now))
        await db.delete(rateLimits).where(lt(rateLimits.expire, now))
      }),
  }
}
