import { and, desc, eq, sql } from 'drizzle-orm'
import { waitForTurn } from '#/db/queries'
import { profiles } from '#/db/schema/people'
import { returnChanges } from '#/db/schema/returns'
import type { ChangeCause, HistoryEntry } from '@portal/contract/returns'
import type { Scope, UserScope } from '#/db/scope'
import type { StoredCell } from './stored-cell'

/** What is stored of a cell. A null status leaves it to the obligations. */
export type FilingState = Pick<
  HistoryEntry,
  'status' | 'filed_at' | 'amount' | 'pay_by'
>

export interface Step {
  return_id: string
  version: number
  before: FilingState
  after: FilingState
  /** Documents put on the cell, and taken off it. */
  attached: Array<string>
  detached: Array<string>
}

const HISTORY_SHOWN = 200

/** Changes to returns take turns within an office, so that each starts from the current state. */
export async function takeTurn({ db, caller }: Scope): Promise<void> {
  await waitForTurn(db, `returns ${caller.office_id}`)
}

export async function writeSteps(
  { db, caller, now }: Scope,
  change: { id: string; cause: ChangeCause },
  steps: Array<Step & StoredCell>,
): Promise<void> {
  await db.execute(sql`
    with step as (
      select * from json_to_recordset(${JSON.stringify(steps)}) as step (
        return_id uuid, client_id uuid, type text, period text, version int,
        before jsonb, after jsonb, attached uuid[], detached uuid[])
    ), stored as (
      insert into returns (id, client_id, type, period, version, status, filed_at, amount, pay_by, updated_by)
      select return_id, client_id, type, period, version, after ->> 'status', (after ->> 'filed_at')::date,
        (after ->> 'amount')::numeric, (after ->> 'pay_by')::date, ${caller.user_id}::uuid
      from step
      on conflict (client_id, type, period) do update set
        version = excluded.version, status = excluded.status, filed_at = excluded.filed_at,
        amount = excluded.amount, pay_by = excluded.pay_by, updated_by = excluded.updated_by
    )
    insert into return_changes (
      return_id, client_id, version, before, after, attached, detached,
      change_id, change_size, cause, changed_by, changed_at)
    select return_id, client_id, version, before, after, attached, detached,
      ${change.id}::uuid, ${steps.length}::int, ${change.cause}, ${caller.user_id}::uuid, ${now}::timestamptz
    from step`)
}

/** The steps of one of the caller's own changes, as far as they may still reach them. */
export async function readOwnChange(
  { db, caller }: UserScope,
  changeId: string,
): Promise<Array<Step & { change_size: number }>> {
  const rows = await db
    .select()
    .from(returnChanges)
    .where(
      and(
        eq(returnChanges.change_id, changeId),
        eq(returnChanges.changed_by, caller.user_id),
      ),
    )
  return rows.map((row) => ({
    ...row,
    before: row.before as FilingState,
    after: row.after as FilingState,
  }))
}

/** Newest first. Row security gives a client none. */
export async function readHistory(
  { db }: Scope,
  cellId: string,
): Promise<Array<HistoryEntry>> {
  const rows = await db
    .select({
      version: returnChanges.version,
      cause: returnChanges.cause,
      after: returnChanges.after,
      changed_at: returnChanges.changed_at,
      changed_by_name: profiles.display_name,
    })
    .from(returnChanges)
    .leftJoin(profiles, eq(profiles.id, returnChanges.changed_by))
    .where(eq(returnChanges.return_id, cellId))
    .orderBy(desc(returnChanges.version))
    .limit(HISTORY_SHOWN)
  return rows.map(({ after, ...row }) => ({
    ...row,
    ...(after as FilingState),
  }))
}
