import { sql } from 'drizzle-orm'
import { requestStates } from '@portal/domain/collection'
import { clientNameOf } from '#/db/client-name-sql'
import { isAnyId } from '#/db/queries'
import { requestState } from './papers-sql'
import type { SQL } from 'drizzle-orm'
import type { RequestBatch } from '@portal/contract/request-batches'
import type { Scope } from '#/db/scope'

type Figures = Pick<
  RequestBatch,
  'id' | 'due_date' | 'client_count' | 'client_name' | 'progress'
>

/** The whole office's tallies are stored. A staff member's are counted from their own clients' requests. */
function talliesOf({ caller }: Scope, batchIds: Array<string>): SQL {
  const wanted = isAnyId(sql`batch_id`, batchIds)
  if (caller.role !== 'staff') {
    return sql`select batch_id, stage, due_date, requests, clients from batch_tallies where ${wanted}`
  }
  return sql`
    select theirs.* from staff_access a cross join lateral (
      select batch_id, stage, due_date, 1 as requests, (row_number() over (partition by period, batch_id) = 1)::int as clients
      from document_requests r where r.client_id = a.client_id and ${wanted}) theirs
    where a.staff_id = ${caller.user_id}`
}

const inState = (state: string): SQL =>
  sql.raw(
    `'${state}', coalesce(sum(requests) filter (where state = '${state}'), 0)`,
  )

export async function figuresOf(
  scope: Scope,
  batchIds: Array<string>,
): Promise<Array<Figures>> {
  const { rows } = await scope.db.execute<Figures>(sql`
    select batch_id as id, sum(clients)::int as client_count,
      coalesce(
        max(due_date) filter (where requests > 0 and stage in ('waiting', 'some_sent')),
        max(due_date) filter (where requests > 0))::text as due_date,
      case when sum(clients) = 1
        then (select ${clientNameOf('one')} from document_requests one where one.batch_id = tally.batch_id order by one.created_at limit 1) end as client_name,
      json_build_object(${sql.join(requestStates.map(inState), sql`, `)}) as progress
    from (
      select batch_id, stage, due_date, ${requestState(scope.today)} as state, sum(requests)::int as requests, sum(clients)::int as clients
      from (${talliesOf(scope, batchIds)}) r group by batch_id, stage, due_date) tally
    group by batch_id`)
  return rows
}
