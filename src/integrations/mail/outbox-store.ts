import { and, eq, gt, lte, sql } from 'drizzle-orm'
import { arrayOf } from '#/db/queries'
import { mailOutbox } from '#/db/schema/mail-outbox'
import type { Scope } from '#/db/scope'

export interface WaitingMail {
  id: string
  sealed_mail: string
}

export async function insertMails(
  { db, now }: Scope,
  sealedMails: Array<string>,
  expiries: Array<Date>,
): Promise<void> {
  await db.execute(sql`
    insert into mail_outbox (due_at, sealed_mail, expires_at)
    select ${now}::timestamptz, *
    from unnest(${arrayOf(sealedMails, 'text')}, ${arrayOf(expiries, 'timestamptz')})`)
}

/**
 * Takes the most urgent mail and books its next attempt, in 1, 2, 4 ... 32
 * minutes. That keeps other servers off it, and brings it back after a crash.
 */
export async function claimMail({
  db,
  now,
}: Scope): Promise<WaitingMail | undefined> {
  const instant = now.toISOString()
  const mostUrgent = db
    .select({ id: mailOutbox.id })
    .from(mailOutbox)
    .where(
      and(lte(mailOutbox.due_at, instant), gt(mailOutbox.expires_at, instant)),
    )
    .orderBy(mailOutbox.expires_at)
    .limit(1)
    .for('update', { skipLocked: true })
  const [mail] = await db
    .update(mailOutbox)
    .set({
      attempts: sql`attempts + 1`,
      due_at: sql`${instant}::timestamptz + interval '1 minute' * (1 << least(attempts, 5))`,
    })
    .where(eq(mailOutbox.id, mostUrgent))
    .returning({ id: mailOutbox.id, sealed_mail: mailOutbox.sealed_mail })
  return mail
}

export async function deleteMail({ db }: Scope, id: string): Promise<void> {
  await db.delete(mailOutbox).where(eq(mailOutbox.id, id))
}

export async function deleteExpiredMails({ db, now }: Scope): Promise<number> {
  const { rowCount } = await db
    .delete(mailOutbox)
    .where(lte(mailOutbox.expires_at, now.toISOString()))
  return rowCount ?? 0
}
