import { sql } from 'drizzle-orm'
import { forbidden } from '@portal/contract/common-refusals'
import { arrayOf, isAnyId } from '#/db/queries'
import { addressOf } from './cell-id'
import { cellOfClientAndTerm, termsTable, toCell } from './cell-sql'
import { loadOfficeCalendar } from './office-calendar'
import type { Scope } from '#/db/scope'
import type { CellRow, StoredCell } from './cell-sql'
import type { Term } from './office-calendar'

/** The cells with these ids that the caller may reach, tracked or not. */
export async function findCells(
  scope: Scope,
  ids: ReadonlyArray<string>,
): Promise<Map<string, StoredCell>> {
  const { termOf } = await loadOfficeCalendar(scope)
  const addresses = [...new Set(ids)].flatMap((id) => addressOf(id) ?? [])
  const terms = termsTable(
    addresses.map(({ type, period }) => termOf(type, period)),
    {
      client_part: arrayOf(
        addresses.map((each) => each.clientPart),
        'text',
      ),
    },
  )
  const { rows } = await scope.db.execute<CellRow>(sql`
    select cell.* from ${terms},
    lateral (
      select * from clients
      where id between (k.client_part || '0000000')::uuid and (k.client_part || 'fffffff')::uuid limit 1
    ) c,
    ${cellOfClientAndTerm}`)
  return new Map(rows.map(toCell).map((cell) => [cell.id, cell]))
}

/** In the order asked. One foreign or unknown id refuses them all. */
export async function requireCells(
  scope: Scope,
  ids: ReadonlyArray<string>,
): Promise<Array<StoredCell>> {
  const cells = await findCells(scope, ids)
  return ids.map((id) => {
    const cell = cells.get(id)
    if (!cell) throw forbidden()
    return cell
  })
}

/** The tracked cells of these clients, by client name and then by period. */
export async function readCells(
  { db }: Scope,
  clientIds: Array<string>,
  terms: Array<Term>,
): Promise<Array<StoredCell>> {
  const { rows } = await db.execute<CellRow>(sql`
    select cell.* from clients c, ${termsTable(terms)}, ${cellOfClientAndTerm}
    where ${isAnyId(sql`c.id`, clientIds)} and cell.tracked
    order by c.sort_key, c.id, k.period collate "C"`)
  return rows.map(toCell)
}
