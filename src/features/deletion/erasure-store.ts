import { and, eq, isNull, sql } from 'drizzle-orm'
import { clients } from '#/db/schema/clients'
import { deletionRequests, erasureLog } from '#/db/schema/deletion'
import { documents } from '#/db/schema/documents'
import { offices } from '#/db/schema/offices'
import { clientLogins, profiles } from '#/db/schema/people'
import type { Scope } from '#/db/scope'
import type { RequestRow } from './deletion-store'

export type Requester = Pick<
  typeof profiles.$inferSelect,
  'email' | 'language'
> & { reference: string }

/** Who made this request, or else all who have asked and are not erased yet. */
export function readRequesters(
  { db }: Scope,
  requestId?: string,
): Promise<Array<Requester>> {
  const { email, language } = profiles
  return db
    .select({ email, language, reference: deletionRequests.id })
    .from(deletionRequests)
    .innerJoin(profiles, eq(profiles.id, deletionRequests.user_id))
    .where(requestId ? eq(deletionRequests.id, requestId) : undefined)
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
