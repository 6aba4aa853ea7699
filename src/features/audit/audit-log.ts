import { sql } from 'drizzle-orm'
import { columnsOf } from '#/db/queries'
import type { AuditAction, AuditSubject } from '@portal/contract/enums'
import type { Scope } from '#/db/scope'

interface AuditedRow {
  id?: string | null
  client_id?: string | null
}

/** Records who did what to which rows, in the transaction that does it. */
export async function audit(
  { db, caller, now }: Scope,
  action: AuditAction,
  subject: AuditSubject,
  rows: AuditedRow | Array<AuditedRow>,
  detail?: Record<string, unknown>,
): Promise<void> {
  await db.execute(sql`
    insert into audit_events (actor_id, action, subject, detail, at, subject_id, client_id)
    select ${caller.user_id}::uuid, ${action}, ${subject}, ${detail ?? null}::jsonb, ${now}::timestamptz, *
    from unnest(${columnsOf([rows].flat(), { id: 'uuid', client_id: 'uuid' })})`)
}
