import { and, eq, isNull, sql } from 'drizzle-orm'
import { found } from '#/db/queries'
import { clients } from '#/db/schema/clients'
import { erasureLog } from '#/db/schema/deletion'
import { documents } from '#/db/schema/documents'
import { offices } from '#/db/schema/offices'
import { clientLogins, profiles } from '#/db/schema/people'
import type { Scope } from '#/db/scope'
import type { RequestRow } from './deletion-store'

export type Person = Pick<
  typeof profiles.$inferSelect,
  'id' | 'email' | 'language'
>

export async function readPerson(
  { db }: Scope,
  userId: string,
): Promise<Person> {
  const { id, email, language } = profiles
  return found(
    await db
      .select({ id, email, language })
      .from(profiles)
      .where(eq(id, userId)),
  )
}

/** The unrequested `other` files of each person-client whose only login this is. */
export async function personalDocumentIds(
  { db }: Scope,
  userId: string,
): Promise<Array<string>> {
  const rows = await db
    .select({ id: documents.id })
    .from(clientLogins)
    .innerJoin(clients, eq(clients.id, clientLogins.client_id))
    .innerJoin(documents, eq(documents.client_id, clients.id))
    .where(
      and(
        eq(clientLogins.user_id, userId),
        eq(clients.kind, 'person'),
        eq(documents.category, 'other'),
        isNull(documents.request_id),
        sql`not exists (select from client_logins other where other.client_id = ${clients.id} and other.user_id <> ${userId})`,
      ),
    )
  return rows.map(({ id }) => id)
}

export async function countHoldings({
  db,
}: Scope): Promise<{ logins: number; documents: number }> {
  const [logins, files] = await Promise.all([
    db.$count(profiles),
    db.$count(documents),
  ])
  return { logins, documents: files }
}

export async function logErasure(
  { db, now }: Scope,
  request: RequestRow,
  counts: { logins: number; documents: number },
): Promise<void> {
  await db.insert(erasureLog).values({
    ...counts,
    id: request.id,
    role: request.role,
    closed_office: request.closes_office,
    requested_at: request.created_at,
    erased_at: now.toISOString(),
  })
}

/** Every other row follows by its foreign key. */
export async function eraseOffice({ db, caller }: Scope): Promise<void> {
  await db.delete(offices).where(eq(offices.id, caller.office_id))
}

export async function forgetOldErasures({ db, now }: Scope): Promise<void> {
  await db.execute(sql`select forget_old_erasures(${now})`)
}
