import { and, eq, ne } from 'drizzle-orm'
import { addressTaken } from '@portal/contract/auth-refusals'
import { unauthorized } from '@portal/contract/common-refusals'
import { onViolation } from '#/db/queries'
import { credentials, sessions, users } from '#/db/schema/auth'
import { resetCodes } from '#/db/schema/invites'
import { profiles } from '#/db/schema/people'
import type { Role } from '@portal/contract/enums'
import type { Language } from '@portal/contract/phrase'
import type { Db } from '#/db/connection'
import type { Caller } from '#/db/scope'
import type { BoundAuth } from './better-auth'

export interface Login {
  id: string
  office_id: string
  role: Role
  active: boolean
  language: Language
  email: string
  passwordHash: string | null
}

type LoginKey = { id: string } | { email: string }

/** Holds the login until the commit, so that sign-ins, codes and resets take turns. */
export async function lockLogin(
  db: Db,
  key: LoginKey,
): Promise<Login | undefined> {
  const isIt = 'id' in key ? eq(users.id, key.id) : eq(users.email, key.email)
  // Read after the lock is granted: a joined table would be read as it was before the wait.
  const [, [login]] = await Promise.all([
    db.select({ id: users.id }).from(users).where(isIt).for('no key update'),
    db
      .select({
        id: users.id,
        office_id: profiles.office_id,
        role: profiles.role,
        active: profiles.active,
        language: profiles.language,
        email: users.email,
        passwordHash: credentials.password,
      })
      .from(users)
      .innerJoin(profiles, eq(profiles.id, users.id))
      .leftJoin(credentials, eq(credentials.userId, users.id))
      .where(isIt),
  ])
  return login
}

async function addPassword(
  { records }: BoundAuth,
  userId: string,
  password: string,
): Promise<void> {
  await records.linkAccount({
    userId,
    accountId: userId,
    providerId: 'credential',
    password,
  })
}

/** Gives a profile its login. */
export async function createLogin(
  db: Db,
  auth: BoundAuth,
  { id, email }: { id: string; email: string | null },
  passwordHash: string,
): Promise<void> {
  // Better Auth needs an address for everyone; `.invalid` is never delivered to.
  // It deletes the password of a user whom it holds unverified, so all are verified.
  await db
    .insert(users)
    .values({ id, name: '', email: email ?? `${id}@none.invalid` })
    .catch(
      onViolation({ users_email_unique: () => addressTaken().at('email') }),
    )
  await addPassword(auth, id, passwordHash)
}

/** Refuses a caller whose sign-in has ended since the call began. */
export async function tokenOf(db: Db, caller: Caller): Promise<string> {
  const [session] = await db
    .select({ token: sessions.token })
    .from(sessions)
    .where(eq(sessions.id, caller.session_id))
  if (!session) throw unauthorized()
  return session.token
}

export async function endSessions(
  db: Db,
  userId: string,
  exceptId?: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        exceptId ? ne(sessions.id, exceptId) : undefined,
      ),
    )
}

/** Whoever knew the old password, or holds a reset code, is out. */
export async function replacePassword(
  db: Db,
  auth: BoundAuth,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await auth.records.deleteAccounts(userId)
  await addPassword(auth, userId, passwordHash)
  await db.delete(resetCodes).where(eq(resetCodes.user_id, userId))
  await endSessions(db, userId, keptSessionId)
}
