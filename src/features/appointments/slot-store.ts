import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import { toPage } from '#/db/paging'
import { found, waitForTurn } from '#/db/queries'
import { slots } from '#/db/schema/appointments'
import { inWindow, timeKey } from './time-paging'
import type {
  Slot,
  SlotFields,
  SlotFilter,
  SlotState,
} from '@portal/contract/appointments'
import type { Page } from '@portal/contract/paging'
import type { Scope } from '#/db/scope'

export async function pageSlots(
  { db, now }: Scope,
  filter: SlotFilter,
): Promise<Page<Slot>> {
  // A hold lapses when its time passes.
  const state = sql<SlotState>`case when ${slots.state} = 'held' and ${slots.starts_at} <= ${now} then 'open' else ${slots.state} end`
  const rows = await db
    .select({ ...getTableColumns(slots), state })
    .from(slots)
    .where(
      and(inWindow(slots, filter), filter.state && eq(state, filter.state)),
    )
    .orderBy(slots.starts_at, slots.id)
    .limit(filter.limit + 1)
  return toPage(rows, filter.limit, timeKey)
}

export async function readSlot({ db }: Scope, id: string): Promise<Slot> {
  return found(await db.select().from(slots).where(eq(slots.id, id)))
}

/** Holds the office's calendar until the transaction ends, so that the answer stays true. */
export async function isFree(
  { db, caller }: Scope,
  { starts_at, minutes }: SlotFields,
): Promise<boolean> {
  await waitForTurn(db, `slots ${caller.office_id}`)
  const start = sql`${starts_at}::timestamptz`
  const overlapping = await db.$count(
    slots,
    sql`${slots.starts_at} < ${start} + make_interval(mins => ${minutes})
      and ${slots.starts_at} + make_interval(mins => ${slots.minutes}) > ${start}`,
  )
  return overlapping === 0
}

export async function insertSlot(
  { db }: Scope,
  fields: SlotFields,
): Promise<Slot> {
  return found(await db.insert(slots).values(fields).returning())
}

export async function deleteOpenSlot(
  { db }: Scope,
  id: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(slots)
    .where(and(eq(slots.id, id), eq(slots.state, 'open')))
  return rowCount === 1
}
