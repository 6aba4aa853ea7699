import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import { clientNameOf } from '#/db/client-name-sql'
import { keyset } from '#/db/keyset'
import { found, mayBeRare } from '#/db/queries'
import { auditEvents as events } from '#/db/schema/audit'
import { clients } from '#/db/schema/clients'
import { profiles } from '#/db/schema/people'
import type { AuditEvent, AuditFilter } from '@portal/contract/audit'
import type { Page } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

const order = keyset(events, ['at', 'id'], 'desc')

// Names are looked up when the trail is read, so that erasing a person or a file leaves none here.
const subjectName = sql<string | null>`case
  when audit_events.subject = 'document'
    then (select d.file_name from documents d where d.id = audit_events.subject_id)
  when audit_events.subject in ('staff', 'login')
    then (select p.display_name from profiles p where p.id = audit_events.subject_id)
  when audit_events.subject = 'task'
    then (select t.title from recurring_tasks t where t.id = audit_events.subject_id)
  when audit_events.subject = 'invoice'
    then (select i.number from invoices i where i.id = audit_events.subject_id)
  end`

/** Returns and requests have no name: they are told apart by kind and period. */
const detail = sql<
  AuditEvent['detail']
>`nullif(coalesce(case audit_events.subject
  when 'return' then (select jsonb_build_object('type', r.type, 'period', r.period)
    from returns r where r.id = audit_events.subject_id)
  when 'request' then (select jsonb_build_object('category', r.category, 'period', r.period)
    from document_requests r where r.id = audit_events.subject_id)
  end, '{}') || coalesce(audit_events.detail, '{}'), '{}')`

const actorName = sql<string | null>`
  (select p.display_name from profiles p where p.id = audit_events.actor_id)`

export async function pageEvents(
  { db }: Scope,
  { client_id, actor_id, action, cursor, limit }: AuditFilter,
): Promise<Page<AuditEvent>> {
  if (client_id)
    found(await db.select().from(clients).where(eq(clients.id, client_id)))
  if (actor_id)
    found(await db.select().from(profiles).where(eq(profiles.id, actor_id)))

  const rows = await db
    .select({
      ...getTableColumns(events),
      detail,
      subject_name: subjectName,
      actor_name: actorName,
      client_name: clientNameOf<string | null>('audit_events'),
    })
    .from(events)
    .where(
      and(
        client_id ? eq(events.client_id, client_id) : undefined,
        actor_id ? eq(events.actor_id, actor_id) : undefined,
        actor_id && !client_id
          ? mayBeRare(events.actor_id, actor_id)
          : undefined,
        action && eq(events.action, action),
        order.after(cursor),
      ),
    )
    .orderBy(...order.by)
    .limit(limit + 1)
  return order.page(rows, limit)
}
