import { sql } from 'drizzle-orm'
import { categories } from '@portal/contract/enums'
import { fewClientsOf } from '#/db/few-clients'
import { arrayOf } from '#/db/queries'
import type { Category } from '@portal/contract/enums'
import type { Period } from '@portal/domain/days'
import type { Scope } from '#/db/scope'

const EVERY_SET = [...Array(2 ** categories.length).keys()]

const setsWithout = (category: Category): Array<number> =>
  EVERY_SET.filter((set) => !(set & (1 << categories.indexOf(category))))

/** Everyone who may not have been asked for the category, or for anything, where they are few. */
export function fewUnasked(
  scope: Scope,
  period: Period,
  category: Category | undefined,
): Promise<Array<string> | undefined> {
  const sets = category ? setsWithout(category) : [0]
  return fewClientsOf(
    scope,
    sql`unnest(${arrayOf(sets, 'int')}) wanted, lateral (
      select client_id from asked_spans
      where asked = wanted and month_number(${period}) between first_month and last_month offset 0) spans`,
  )
}

/** Makes exact what two writers at once have left saying too little. */
export async function settleAskedSpans({ db }: Scope): Promise<void> {
  await db.execute(sql`select settle_asked_spans()`)
}
