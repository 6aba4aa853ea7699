import { sql } from 'drizzle-orm'
import { requestStates } from '@portal/domain/collection'
import { clientNameOf } from '#/db/client-name-sql'
import { arrayOf } from '#/db/queries'
import { talliesOf } from '#/db/tallies'
import { requestState } from './papers-sql'
import type { SQL } from 'drizzle-orm'
import type { RequestBatch } from '@portal/contract/request-batches'
import type { Scope } from '#/db/scope'

type Figures = Pick<
  RequestBatch,
  'id' | 'due_date' | 'client_count' | 'client_name' | 'progress'
>

/** Each batch is a topic. A row with a stage counts requests, and one without counts clients. */
const batchTallies = (batchIds: Array<string>): SQL => sql`
  select batch_id, detail ->> 'stage' as stage, (detail ->> 'due_date')::date as due_date,
    case when detail ? 'stage' then amount else 0 end as requests,
    case when detail ? 'stage' then 0 else amount end as clients
  from unnest(${arrayOf(batchIds, 'uuid')}) batch_id, lateral (select * from ${talliesOf(sql`batch_id::text`)} mine offset 0) mine`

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
      from (${batchTallies(batchIds)}) r group by batch_id, stage, due_date) tally
    group by batch_id`)
  return rows
}
